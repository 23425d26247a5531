import { CodedError } from '@/core/errors';

const CODES_BY_ERRNO = { ENOENT: 'NOT_FOUND', EEXIST: 'ALREADY_EXISTS', ENOSPC: 'NO_SPACE' };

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
