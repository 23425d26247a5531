import { useTranslation } from 'react-i18next';

/** Returns the function that gives "3 photos, 1 folder", or "" when both counts are 0. */
export function useFormatCounts() {
  const { t } = useTranslation();
  return ({ photoCount, directoryCount }) =>
    [
      photoCount > 0 && t('sidecars:transfer.photos', { count: photoCount }),
      directoryCount > 0 && t('sidecars:transfer.directories', { count: directoryCount }),
    ]
      .filter(Boolean)
      .join(', ');
}
