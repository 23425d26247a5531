import { createTestDevice } from '@dev/testing/createTestDevice';
import { createErrorLog } from './createErrorLog';
import { recordUncaughtErrors } from './recordUncaughtErrors';

test('stores an uncaught error before the default handler ends the app', async () => {
  const { keyValueStorage } = createTestDevice().ports;
  let entriesAtExit;
  let handler = () => {
    entriesAtExit = createErrorLog({ keyValueStorage }).getEntries();
  };
  const errorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: (newHandler) => (handler = newHandler),
  };
  recordUncaughtErrors({ errorUtils, errorLog: createErrorLog({ keyValueStorage }) });

  await handler(new TypeError('a is not a function'), true);

  expect(await entriesAtExit).toMatchObject([{ origin: 'uncaught', codes: ['TypeError'] }]);
});
