import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { launchWithLibraries, waitUntilSettled } from '@dev/testing/fileOperations';
import { matchMethod } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';

const NEW_CONTENT = 'new édits';

async function arrangeWrite(paths) {
  const context = await launchWithLibraries();
  const library = await context.addLibrary(paths);
  const oldContent = library.contents['a.xmp'];
  const item = {
    action: 'write',
    from: library.locate('a.jpg'),
    to: library.locate('a.xmp'),
    content: NEW_CONTENT,
    replacedHash: oldContent ? createHash('sha256').update(oldContent).digest('hex') : null,
  };
  const runWrite = () => context.runPlan({ kind: 'sidecars', destination: null, items: [item] });
  const readSidecar = () => [library.listFiles(), library.readFile('a.xmp').toString()];
  return { ...context, library, oldContent, runWrite, readSidecar };
}

describe.each([
  ['a new sidecar', ['a.jpg']],
  ['an existing sidecar', ['a.jpg', 'a.xmp']],
])('%s', (_, paths) => {
  test('gets its content', async () => {
    const { runWrite, readSidecar } = await arrangeWrite(paths);

    await runWrite();

    expect(readSidecar()).toEqual([['a.jpg', 'a.xmp'], NEW_CONTENT]);
  });

  test('is left alone when another program has written it since the plan', async () => {
    const { library, runWrite, readSidecar } = await arrangeWrite(paths);
    fs.writeFileSync(library.getHostPath('a.xmp'), 'other edits');

    const { error } = await runWrite();

    expect([error, readSidecar()]).toEqual(['FILE_CHANGED', [['a.jpg', 'a.xmp'], 'other edits']]);
  });
});

test.each([
  ['copyFile', 0, 'corrupt'],
  ['copyFile', 0, 'fail'],
  ['renameEntry', 0, 'failAfter'],
  ['renameEntry', 1, 'fail'],
])('keeps the old sidecar when %s call %i ends with %s', async (methodName, skipCount, effect) => {
  const { device, oldContent, runWrite, readSidecar } = await arrangeWrite(['a.jpg', 'a.xmp']);
  device.injectFault({ matches: matchMethod(methodName), skipCount, effect });

  await runWrite();

  expect(readSidecar()).toEqual([['a.jpg', 'a.xmp'], oldContent]);
});

test.each([
  ['copyFile', 0, 'killDuring'],
  ['renameEntry', 0, 'killAfter'],
  ['renameEntry', 1, 'killAfter'],
])('finishes at launch when %s call %i ends with %s', async (methodName, skipCount, effect) => {
  const { device, runWrite, readSidecar } = await arrangeWrite(['a.jpg', 'a.xmp']);
  const kill = device.injectFault({ matches: matchMethod(methodName), skipCount, effect });
  runWrite();
  await kill;

  await waitUntilSettled((await launchServices(device)).services);

  expect(readSidecar()).toEqual([['a.jpg', 'a.xmp'], NEW_CONTENT]);
});
