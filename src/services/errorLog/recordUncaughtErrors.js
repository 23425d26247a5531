/**
 * Logs what an event handler or a timer throws, which no error boundary sees. `errorUtils` is React
 * Native's ErrorUtils. Its default handler ends a release build, so it runs after the log's write.
 */
export function recordUncaughtErrors({ errorUtils, errorLog }) {
  const defaultHandler = errorUtils.getGlobalHandler();
  errorUtils.setGlobalHandler((error, isFatal) =>
    errorLog.recordError('uncaught', error).finally(() => defaultHandler(error, isFatal)),
  );
}
