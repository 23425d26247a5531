import { EVENTS } from '@/core/events';
import { buildImage } from '@dev/testing/buildImage';
import { insertFiles } from '@dev/testing/insertFiles';
import { launchServices } from '@dev/testing/launchServices';
import { countStatements, findUnboundedSteps } from '@dev/testing/queryPlans';
import { launchWithUserData } from '@dev/testing/userData';

const TAKEN_AT = '2021-03-05T18:22:41';
/** More than one batch. */
const FILE_COUNT = 2100;

const matchWrite = (pattern) => (call) =>
  call.methodName === 'executeBatch' && call.parameters[0].some(([sql]) => pattern.test(sql));
const isRecordWrite = matchWrite(/^INSERT INTO file_records/);
const isIndexWrite = matchWrite(/^UPDATE files/);

async function launchWithRows(fileCount = FILE_COUNT) {
  const { device, services, addSource } = await launchServices();
  const { source } = await addSource({ files: { 'other.jpg': await buildImage() } });
  const files = Array.from({ length: fileCount }, (_, index) => ({
    path: `${index}.jpg`,
    takenAt: TAKEN_AT,
  }));
  const rowIds = await insertFiles(services.database, source.id, files);
  const readDates = async () =>
    new Set((await services.files.getFiles(rowIds)).map((file) => file.displayDate));
  return { ...services, device, rowIds, readDates };
}

test('a change of several batches reloads the lists once', async () => {
  const { events, ratings, rowIds } = await launchWithRows();
  const handleChange = jest.fn();
  events.on(EVENTS.filesChanged, handleChange);

  await ratings.setRating(rowIds, 3);

  expect(handleChange).toHaveBeenCalledTimes(1);
});

test('Undo restores all batches', async () => {
  const { dates, rowIds, readDates } = await launchWithRows();

  await dates.undoChange(await dates.shiftDate(rowIds, { days: 1 }));

  expect(await readDates()).toEqual(new Set([TAKEN_AT]));
});

test('Undo keeps a value that has changed again', async () => {
  const { dates, rowIds, readDates } = await launchWithRows(2);
  const change = await dates.setDate(rowIds, '1978');
  await dates.setDate([rowIds[0]], '1965');

  await dates.undoChange(change);

  expect(await readDates()).toEqual(new Set(['1965', TAKEN_AT]));
});

test('an undefined value is refused and removes nothing', async () => {
  const { dates, userData, rowIds, readDates } = await launchWithRows(1);
  await dates.setDate(rowIds, '1978');

  const change = userData.changeValues({ name: 'userDate', rowIds, getValue: () => undefined });

  await expect(change).rejects.toThrow(TypeError);
  expect(await readDates()).toEqual(new Set(['1978']));
});

test('a shift that is cancelled after its first batch moves no photo', async () => {
  const { dates, device, rowIds, readDates } = await launchWithRows();
  const calls = device.recordCalls();
  const controller = new AbortController();
  const onProgress = () => calls.some(isRecordWrite) && controller.abort();

  const shift = dates.shiftDate(rowIds, { days: 1 }, { signal: controller.signal, onProgress });

  await expect(shift).rejects.toThrow();
  expect(await readDates()).toEqual(new Set([TAKEN_AT]));
});

test.each([
  ['records', isRecordWrite],
  ['index rows', isIndexWrite],
])('a shift that cannot write the %s of its second batch moves no photo', async (_, matches) => {
  const { dates, device, rowIds, readDates } = await launchWithRows();
  device.injectFault({ matches, skipCount: 1, effect: 'fail', code: 'NO_SPACE' });

  await expect(dates.shiftDate(rowIds, { days: 1 })).rejects.toMatchObject({ code: 'NO_SPACE' });

  expect(await readDates()).toEqual(new Set([TAKEN_AT]));
});

test('the next launch writes a stored date that a kill kept from the index', async () => {
  const { device, library, services } = await launchWithUserData(['a.jpg']);
  const kill = device.injectFault({ matches: isIndexWrite, effect: 'killBefore' });
  services.dates.setDate(await library.getRowIds('a.jpg'), '1978');
  await kill;

  await launchServices(device);

  expect(await device.ports.database.query('SELECT display_date FROM files')).toEqual([
    { display_date: '1978' },
  ]);
});

test('no statement of a change visits all files or records', async () => {
  const { database, device, ratings, rowIds } = await launchWithRows(2);
  const calls = device.recordCalls();

  await ratings.setRating(rowIds, 3);

  const statements = [...countStatements(calls)].map(([sql, { parameters }]) => [sql, parameters]);
  expect(await findUnboundedSteps(database, statements)).toEqual([]);
});
