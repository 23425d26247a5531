import fs from 'node:fs';
import { createPhonePorts } from '@/adapters/createPhonePorts';
import { PHONE_IMPLEMENTATIONS } from '../contracts/implementations';
import { createTestDevice } from '../testing/createTestDevice';
import { assertClose, assertEqual, assertOneOf, assertRejects } from './assertions';
import { formatReport } from './formatReport';
import { isolateAppData } from './isolateAppData';
import { runDeviceCheck } from './runDeviceCheck';

async function runCases(runs, options) {
  const device = createTestDevice();
  const volume = device.createVolume({ files: { 'a.jpg': 'abc' } });
  const results = [];
  await runDeviceCheck({
    ports: device.ports,
    accessToken: device.grantAccess(volume),
    cases: runs.map((run, index) => ({ group: 'Group', name: `case ${index}`, run })),
    onResult: (result) => results.push(result),
    ...options,
  });
  return { results, volume };
}

test.each([
  ['assertEqual', async () => assertEqual({ bytes: Uint8Array.of(1) }, { bytes: [2] })],
  ['assertOneOf', async () => assertOneOf('a', ['b', 'c'])],
  ['assertClose', async () => assertClose([1], [1, 5], 3)],
  ['assertRejects', () => assertRejects(Promise.resolve(), 'NOT_FOUND')],
])('a case fails through %s, and the next one runs', async (_, run) => {
  const { results } = await runCases([run, async () => {}]);

  expect(results.map(({ hasPassed }) => hasPassed)).toEqual([false, true, true]);
});

test('a case that never settles fails with TIMEOUT', async () => {
  const { results } = await runCases([() => new Promise(() => {})], { timeoutMs: 200 });

  expect(results[0]).toMatchObject({ hasPassed: false, detail: expect.stringMatching(/^TIMEOUT/) });
});

test('leaves the picked directory as it was, also after a failure', async () => {
  const { volume } = await runCases([
    async ({ createFile }) => assertEqual(await createFile('a.jpg', 'other'), null),
  ]);

  expect(fs.readdirSync(volume.directory)).toEqual(['a.jpg']);
});

test('the report has the outcome, time and detail of each case', () => {
  const results = [
    { group: 'Database', name: 'opens', hasPassed: true, durationMs: 1200 },
    { group: 'File system', name: 'trashes', hasPassed: false, durationMs: 30, detail: 'IO_ERROR' },
  ];

  expect(formatReport(results, 'ios 18.0').split('\n')).toEqual([
    'Proofsheet device check on ios 18.0',
    '1 passed, 1 failed, 1.2 s',
    '',
    'PASS   1200 ms  Database: opens',
    'FAIL     30 ms  File system: trashes',
    '                IO_ERROR',
    '',
  ]);
});

describe.each(PHONE_IMPLEMENTATIONS)('isolateAppData on %s', (_, createDevice) => {
  test("does not see the app's settings", async () => {
    const { ports, libraries } = createDevice();
    await ports.keyValueStorage.setItem('settings', '{}');

    const { keyValueStorage } = createPhonePorts(isolateAppData(libraries));

    expect(await keyValueStorage.getItem('settings')).toBeNull();
  });

  test('keeps both databases in the cache directory', async () => {
    const { libraries } = createDevice();
    const { database } = createPhonePorts(isolateAppData(libraries));
    await database.open();

    const rows = await database.query("SELECT file FROM pragma_database_list WHERE file != ''");
    await database.close();

    const isInCache = ({ file }) => file.startsWith(libraries.nativeFs.CachesDirectoryPath);
    expect(rows.map(isInCache)).toEqual([true, true]);
  });
});
