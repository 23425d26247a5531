import { CodedError } from '@/core/errors';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { createErrorLog, formatErrorLog, MAX_ENTRY_COUNT } from './createErrorLog';

const createLog = (device = createTestDevice()) => createErrorLog(device.createAdapters());

test('records the codes of an error and its cause', async () => {
  const errorLog = createLog();
  const cause = new TypeError('x is not a function');

  await errorLog.recordError('action', new CodedError('IO_ERROR', 'Failed', { cause }));

  expect(await errorLog.getEntries()).toMatchObject([{ codes: ['IO_ERROR', 'TypeError'] }]);
});

test('records no path or name from a message or a stack', async () => {
  const errorLog = createLog();

  await errorLog.recordError('action', new Error('Cannot open Home/\n    at Anna.jpg (x:1)'));

  expect(formatErrorLog(await errorLog.getEntries())).not.toMatch(/Home|Anna|\//);
});

test('counts a repeated error in one entry', async () => {
  const errorLog = createLog();

  await Promise.all([1, 2].map(() => errorLog.recordError('query', { code: 'TIMEOUT' })));

  expect(await errorLog.getEntries()).toMatchObject([{ count: 2 }]);
});

test('keeps only the latest entries', async () => {
  const errorLog = createLog();

  for (let index = 0; index <= MAX_ENTRY_COUNT; index += 1) {
    await errorLog.recordError('action', { code: `CODE_${index}` });
  }

  expect((await errorLog.getEntries()).at(-1).codes).toEqual(['CODE_1']);
});

test('does not record a cancellation', async () => {
  const errorLog = createLog();

  await errorLog.recordError('action', { code: 'CANCELLED' });

  expect(await errorLog.getEntries()).toEqual([]);
});
