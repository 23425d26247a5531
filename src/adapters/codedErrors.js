import { CodedError } from '@/core/errors';

/** Returns `methods` with each library error replaced by a CodedError of code `getCode(error)`. */
export function withErrorCodes(getCode, methods) {
  const wrapMethod =
    (methodName, method) =>
    async (...parameters) => {
      try {
        return await method(...parameters);
      } catch (cause) {
        if (cause instanceof CodedError) {
          throw cause;
        }
        throw new CodedError(await getCode(cause), `${methodName} failed: ${cause.message}`, {
          cause,
        });
      }
    };
  return Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [name, wrapMethod(name, method)]),
  );
}

/** For ports whose failures the app does not tell apart. */
export function withIoErrorCode(methods) {
  return withErrorCodes(() => 'IO_ERROR', methods);
}
