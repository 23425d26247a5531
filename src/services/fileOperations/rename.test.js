import { launchWithLibraries } from '@dev/testing/fileOperations';
import { getConflicts } from './planning/plans';

async function renameFiles(paths, selectedPaths, baseName, volumeOptions) {
  const context = await launchWithLibraries();
  const library = await context.addLibrary(paths, volumeOptions);
  const plan = await context.planRename(await library.getRowIds(...selectedPaths), baseName);
  return { ...context, library, plan, operation: await context.runPlan(plan) };
}

test('changes only the letter case on a case-insensitive volume', async () => {
  const { library, plan } = await renameFiles(['img.jpg'], ['img.jpg'], 'IMG', {
    isCaseInsensitive: true,
  });

  expect(getConflicts(plan)).toEqual([]);
  expect(library.listFiles()).toEqual(['IMG.jpg']);
  expect(await library.getIndexedPaths()).toEqual(['IMG.jpg']);
});

test.each([
  ['letter case', 'B.JPG', 'b'],
  ['Unicode form', 'e\u0301.jpg', '\u00e9'],
])('sees a name in another %s as a conflict', async (_, existingName, baseName) => {
  const { library, plan } = await renameFiles(['a.jpg', existingName], ['a.jpg'], baseName);

  expect(getConflicts(plan)).toHaveLength(1);
  expect(library.readFile(existingName)).toEqual(library.contents[existingName]);
  expect(library.readFile(`${baseName} (2).jpg`)).toEqual(library.contents['a.jpg']);
});

test('takes the next free suffix', async () => {
  const { library } = await renameFiles(['a.jpg', 'a (2).jpg', 'b.jpg'], ['b.jpg'], 'a');

  expect(library.listFiles()).toEqual(['a (2).jpg', 'a (3).jpg', 'a.jpg']);
});

test('refuses an invalid name with its reason', async () => {
  const { addLibrary, planRename } = await launchWithLibraries();
  const rowIds = await (await addLibrary(['a.jpg'])).getRowIds('a.jpg');
  const codesByName = {
    '   ': 'NAME_EMPTY',
    '.': 'NAME_LEADING_DOT',
    '..': 'NAME_LEADING_DOT',
    '.hidden': 'NAME_LEADING_DOT',
    'a\u0007b': 'NAME_CONTROL_CHARACTER',
    ['я'.repeat(126)]: 'NAME_TOO_LONG',
    ...Object.fromEntries([...'/\\:*?"<>|'].map((text) => [`a${text}`, 'NAME_INVALID_CHARACTER'])),
  };

  for (const [name, code] of Object.entries(codesByName)) {
    await expect(planRename(rowIds, name)).rejects.toMatchObject({ code });
  }
});

test('keeps a character of the old name that could not be typed', async () => {
  const { library } = await renameFiles(['why?.jpg', 'why?.xmp'], ['why?.jpg'], 'Trip <name>');

  expect(library.listFiles()).toEqual(['Trip why?.jpg', 'Trip why?.xmp']);
});

test('renames companions and sidecars with the file', async () => {
  const paths = ['a.jpg', 'a.jpg.xmp', 'a.nef', 'a.xmp', 'a.txt'];

  const { library } = await renameFiles(paths, ['a.jpg'], 'b');

  expect(library.listFiles()).toEqual(['a.txt', 'b.jpg', 'b.jpg.xmp', 'b.nef', 'b.xmp']);
});

test('copies a sidecar that another image still needs', async () => {
  const { library } = await renameFiles(['a.jpg', 'a.png', 'a.xmp'], ['a.jpg'], 'b');

  expect(library.listFiles()).toEqual(['a.png', 'a.xmp', 'b.jpg', 'b.xmp']);
});

test('gives a RAW and its JPEG one counter value', async () => {
  const paths = ['DSC1.NEF', 'DSC1.JPG', 'DSC2.JPG'];

  const { library } = await renameFiles(paths, paths, 'Trip');

  expect(library.listFiles()).toEqual(['Trip 01.JPG', 'Trip 01.NEF', 'Trip 02.JPG']);
});

test('gives a RAW and its JPEG one suffix when only one name is taken', async () => {
  const { library } = await renameFiles(['DSC1.NEF', 'DSC1.JPG', 'b.JPG'], ['DSC1.NEF'], 'b');

  expect(library.listFiles()).toEqual(['b (2).JPG', 'b (2).NEF', 'b.JPG']);
});

test('undoes a rename, and removes the sidecar that it had copied', async () => {
  const paths = ['a.jpg', 'a.png', 'a.xmp'];
  const { library, operations, operation } = await renameFiles(paths, ['a.jpg'], 'b');

  await operations.undoOperation(operation.id);

  expect(library.listFiles()).toEqual(paths);
});

test('refuses to undo twice', async () => {
  const { operations, operation } = await renameFiles(['a.jpg'], ['a.jpg'], 'b');
  await operations.undoOperation(operation.id);

  await expect(operations.undoOperation(operation.id)).rejects.toMatchObject({
    code: 'OPERATION_OUTDATED',
  });
});

test('does not undo onto a name that has been taken', async () => {
  const context = await renameFiles(['a.jpg', 'c.jpg'], ['a.jpg'], 'b');
  const { library, operations, operation, planRename, runPlan } = context;
  await runPlan(planRename(await library.getRowIds('c.jpg'), 'a'));

  const undo = await operations.undoOperation(operation.id);

  expect(undo.error).toBe('ALREADY_EXISTS');
  expect(library.readFile('a.jpg')).toEqual(library.contents['c.jpg']);
});

test.each([
  ['rose.jpg', 'rose.jpg'],
  ['rose.JPEG', 'rose.jpg'],
  ['rose.v2', 'rose.v2.jpg'],
])('renames a.jpg to the typed name %s as %s', async (typedName, expectedName) => {
  const { library } = await renameFiles(['a.jpg'], ['a.jpg'], typedName);

  expect(library.listFiles()).toEqual([expectedName]);
});
