import { CodedError } from '@/core/errors';

const CODES_BY_ERRNO = { ENOENT: 'NOT_FOUND', EEXIST: 'ALREADY_EXISTS', ENOSPC: 'NO_SPACE' };

export function assertFreeSpace(state, byteCount) {
  if (byteCount > state.freeBytes) {
    throw new CodedError('NO_SPACE', `byteCount ${byteCount} exceeds freeBytes ${state.freeBytes}`);
  }
}

/** Returns `methods` with each node:fs error replaced by the port's coded error. */
export function withCodedErrors(methods) {
  const wrapMethod =
    (method) =>
    async (...parameters) => {
      try {
        return await method(...parameters);
      } catch (error) {
        if (error instanceof CodedError) {
          throw error;
        }
        throw new CodedError(CODES_BY_ERRNO[error.code] ?? 'IO_ERROR', error.message, {
          cause: error,
        });
      }
    };
  return Object.fromEntries(
    Object.entries(methods).map(([methodName, method]) => [methodName, wrapMethod(method)]),
  );
}
