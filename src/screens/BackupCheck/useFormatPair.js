import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';

/** Returns `formatPair(pair)`, which names each side by its directory, or by its path if those are equal. */
export function useFormatPair() {
  const { formatLocation, formatName } = useOperationTexts();

  return ({ directory, backup }) => {
    const format = formatName(directory) === formatName(backup) ? formatLocation : formatName;
    return { name: format(directory), backupName: format(backup) };
  };
}
