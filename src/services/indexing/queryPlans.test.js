import fs from 'node:fs';
import { buildFiles } from '@dev/testing/fileOperations';
import { buildXmp } from '@dev/testing/formats/buildMetadata';
import { launchServices } from '@dev/testing/launchServices';
import { countStatements, findUnboundedSteps, getTriggerStatements } from '@dev/testing/queryPlans';
import { buildPaddedImage, launchWithUserData } from '@dev/testing/userData';

const CHANGE_NAMES = ['deleted', 'renamed', 'edited', 'shifted', 'annotated', 'copied'];
const PATHS = CHANGE_NAMES.flatMap((name) => [`${name}/1/a.jpg`, `${name}/2/a.jpg`]);
const HOUR_MS = 3_600_000;

async function recordStatements(device, task) {
  const calls = device.recordCalls();
  await task();
  return countStatements(calls);
}

/** Launches with user data, and with the statements that every scan runs, whatever its size. */
async function launchWithBaseline() {
  const context = await launchWithUserData(['only.jpg']);
  await context.library.addTag('only.jpg', 'Keep');
  const baseline = await recordStatements(context.device, context.library.rescan);

  /** Checks the statements that `task` runs more often than an unchanged scan of one file. */
  async function findUnboundedScanSteps(task) {
    const statements = [...(await recordStatements(context.device, task))]
      .filter(([sql, { runCount }]) => runCount > (baseline.get(sql)?.runCount ?? 0))
      .map(([sql, { parameters }]) => [sql, parameters]);
    expect(statements.length).toBeGreaterThan(10);
    return findUnboundedSteps(context.services.database, statements);
  }

  return { ...context, findUnboundedScanSteps };
}

async function changeDirectory(library, directoryName) {
  const getPath = (changeName, name = 'a.jpg') => `${changeName}/${directoryName}/${name}`;
  const { mtimeMs } = fs.statSync(library.getHostPath(getPath('shifted')));
  const shiftedMtimeSec = (Math.floor(mtimeMs) + HOUR_MS + 0.5) / 1000;
  library.deleteEntry(`deleted/${directoryName}`);
  library.moveEntry(`renamed/${directoryName}`, `renamed/new ${directoryName}`);
  library.writeFile(getPath('edited'), await buildPaddedImage(Number(directoryName)));
  library.writeFile(getPath('shifted'), library.readFile(getPath('shifted')), shiftedMtimeSec);
  library.writeFile(getPath('annotated', 'a.xmp'), buildXmp({ keywords: ['sea'] }));
  library.writeFile(getPath('copied', 'b.jpg'), library.readFile(getPath('copied')));
  library.deleteEntry(getPath('copied'));
}

describe('uses an index for each file, directory and batch', () => {
  test.each(['local', 'network'])('the first scan of a %s source', async (kind) => {
    const { addLibrary, findUnboundedScanSteps } = await launchWithBaseline();
    const files = { ...(await buildFiles([...PATHS, 'notes.txt'])), 'damaged.jpg': 'text' };

    expect(await findUnboundedScanSteps(() => addLibrary(files, { kind }))).toEqual([]);
  });

  test('a rescan after each kind of change to tagged files', async () => {
    const { addLibrary, findUnboundedScanSteps, services } = await launchWithBaseline();
    const library = await addLibrary(PATHS);
    await services.tags.addTag(await library.getRowIds(...PATHS), 'Keep');
    await changeDirectory(library, '1');
    await changeDirectory(library, '2');

    expect(await findUnboundedScanSteps(library.rescan)).toEqual([]);
  });

  test('the triggers of the tables that a scan writes', async () => {
    const { database } = (await launchServices()).services;
    const tableNames = ['files', 'pair_members', 'pair_regroupings', 'embeddings', 'file_records'];
    const statements = await getTriggerStatements(database, tableNames);

    expect(statements.length).toBeGreaterThan(10);
    expect(await findUnboundedSteps(database, statements)).toEqual([]);
  });
});
