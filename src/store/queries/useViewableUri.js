import { useQuery, useQueryClient } from '@tanstack/react-query';
import { CodedError } from '@/core/errors';
import { EVENTS } from '@/core/events';
import { useAppServices, useAppStores } from '../AppContext';

/** Indexing refused these files unread. Decoding a large one could exhaust the phone's memory. */
const REFUSAL_CODES = ['EMPTY_FILE', 'TOO_MANY_PIXELS', 'FILE_TOO_LARGE'];

async function loadViewableUri({ fileSystem, previews, sources }, file) {
  if (REFUSAL_CODES.includes(file.errorCode)) {
    return { error: new CodedError(file.errorCode, `Indexing refused ${file.name}`) };
  }
  try {
    // An image view reports a missing file and a damaged one alike.
    await fileSystem.statFile(sources.getEntryUri(file));
    return { uri: fileSystem.getDisplayUri(await previews.getViewableUri(file)) };
  } catch (error) {
    return { error: await sources.classifyError(file.sourceId, error) };
  }
}

/**
 * Returns `{ uri, error, isRetrying, retry, reportDecodeFailure }` for showing the original of
 * `file`. Every caller for one file shares the result. Call it from a MobX observer: it loads again
 * when the file's source returns.
 */
export function useViewableUri(file, { isEnabled = true } = {}) {
  const services = useAppServices();
  const queryClient = useQueryClient();
  const { id, relativeUri, providerMtime, sizeBytes, format, errorCode, sourceId } = file;
  const isAvailable = useAppStores().sources.isAvailable(sourceId);
  const version = { relativeUri, providerMtime, sizeBytes, format, errorCode };
  const queryKey = ['viewableUri', id, version, isAvailable];
  const query = useQuery({
    queryKey,
    queryFn: () => loadViewableUri(services, file),
    enabled: isEnabled,
    staleTime: Infinity,
  });

  const emitError = (error) => services.events.emit(EVENTS.backgroundError, error);

  /** A view also fails when its drive disappears, so the source is checked first. */
  async function reportDecodeFailure() {
    const decodeError = new CodedError('DECODE_FAILED', `The view could not decode ${file.name}`);
    const error = await services.sources.classifyError(sourceId, decodeError);
    queryClient.setQueryData(queryKey, { error });
  }

  /** A source that has returned changes the query key, which loads every page again. */
  async function retry() {
    await services.sources.checkSource(sourceId);
    await queryClient.refetchQueries({ queryKey, type: 'active' });
  }

  return {
    uri: query.data?.uri,
    error: query.data?.error ?? query.error,
    isRetrying: query.isRefetching,
    retry: () => retry().catch(emitError),
    reportDecodeFailure: () => reportDecodeFailure().catch(emitError),
  };
}
