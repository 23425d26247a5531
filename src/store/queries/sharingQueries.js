import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAppServices } from '../AppContext';

/** A larger file is read and copied only when the user asks for it. */
const MAX_AUTOMATIC_BYTES = 16 * 1024 * 1024;
/** A file that the user swipes past is not read. */
const PREPARATION_DELAY_MS = 400;

/** Resolves after the delay, or never when `signal` aborts first. */
function waitForDelay(signal) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PREPARATION_DELAY_MS);
    signal.addEventListener('abort', () => clearTimeout(timer));
  });
}

/**
 * Returns `{ source, isPreparing, prepareSource }`. A drag needs its file before it starts, so
 * `source`, the result of prepareDrag, is prepared in advance for a small file, and otherwise by
 * `prepareSource({ signal })`.
 */
export function useDragSource(file, { isEnabled }) {
  const { sharing } = useAppServices();
  const queryClient = useQueryClient();
  const { id, relativeUri, providerMtime, sizeBytes } = file;
  const queryKey = ['dragSource', id, relativeUri, providerMtime, sizeBytes];
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => waitForDelay(signal).then(() => sharing.prepareDrag(file, { signal })),
    enabled: isEnabled && sizeBytes <= MAX_AUTOMATIC_BYTES,
    staleTime: Infinity,
    // The service deletes older copies.
    gcTime: 0,
  });

  async function prepareSource({ signal }) {
    const source = await sharing.prepareDrag(file, { signal });
    queryClient.setQueryData(queryKey, source);
    return source;
  }

  return { source: query.data, isPreparing: query.isFetching, prepareSource };
}
