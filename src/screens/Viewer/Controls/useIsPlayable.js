import { useViewableUri } from '@/store/queries/useViewableUri';

/** Returns whether `file` is a video that has not failed. Call it from a MobX observer. */
export function useIsPlayable(file) {
  // The page loads the file; this only observes the result.
  const { error } = useViewableUri(file, { isEnabled: false });
  return file.mediaType === 'video' && !error;
}
