import fs from 'node:fs';
import path from 'node:path';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import { launchDuplicates, readGroups } from '@dev/testing/launchDuplicates';

const OLD_DATE = new Date('2001-01-01');

/** Launches with an old backup/a.jpg and its newer copies, and no rule. */
async function launchWithBackup(copyPaths = ['a.jpg', 'sent/a.jpg'], volumeOptions) {
  const image = await buildImage();
  const files = Object.fromEntries(['backup/a.jpg', ...copyPaths].map((name) => [name, image]));
  const mtimes = { 'backup/a.jpg': OLD_DATE };
  const app = await launchDuplicates(files, { mtimes, ...volumeOptions });
  const backup = { sourceId: app.source.id, path: 'backup' };
  const protectBackup = () => app.duplicates.addDirectoryRule({ ...backup, kind: 'protected' });
  return { ...app, backup, protectBackup };
}

async function getRulePaths({ duplicates }, sourceId) {
  const rules = await duplicates.getDirectoryRules();
  return rules.filter((rule) => rule.sourceId === sourceId).map((rule) => rule.path);
}

const ONE_WORKING_COPY_KEPT = [
  { kept: 'a.jpg', marked: ['sent/a.jpg'], unmarked: { 'backup/a.jpg': 'protected' } },
];

test('keeps an unprotected copy although the protected one is older', async () => {
  const { findGroups, protectBackup } = await launchWithBackup();
  await protectBackup();

  expect(await findGroups('exact')).toEqual(ONE_WORKING_COPY_KEPT);
});

test('keeps an unprotected copy when the kept file becomes protected', async () => {
  const { findGroups, protectBackup, services } = await launchWithBackup();
  await findGroups('exact');

  await protectBackup();

  expect(await readGroups(services)).toEqual(ONE_WORKING_COPY_KEPT);
});

test('marks nothing against a kept file that was moved into a protected directory', async () => {
  const { backup, findGroups, getRowId, protectBackup, services } = await launchWithBackup([
    'b.jpg',
    'sent/b.jpg',
  ]);
  const { fileOperations } = services;
  await protectBackup();
  await findGroups('exact');

  await fileOperations.runOperation(
    await fileOperations.planTransfer('move', [await getRowId('b.jpg')], backup),
  );

  expect(await readGroups(services)).toMatchObject([
    { marked: [], unmarked: { 'sent/b.jpg': 'keptProtected' } },
  ]);
});

describe('when the user prefers the protected directory', () => {
  async function launchWithPreference() {
    const app = await launchWithBackup();
    await app.protectBackup();
    await app.findGroups('exact');
    await app.duplicates.preferDirectory(app.backup);
    return app;
  }

  test('marks every other copy', async () => {
    const { services } = await launchWithPreference();

    expect(await readGroups(services)).toMatchObject([{ marked: ['a.jpg', 'sent/a.jpg'] }]);
  });

  test('keeps the preference in a new search', async () => {
    const { findGroups } = await launchWithPreference();

    expect(await findGroups('exact')).toMatchObject([{ marked: ['a.jpg', 'sent/a.jpg'] }]);
  });

  test('keeps an unprotected copy again once the group has a new member', async () => {
    const { addSource, findGroups } = await launchWithPreference();
    await addSource({ name: 'New', files: { 'new/deep/a.jpg': await buildImage() } });

    expect(await findGroups('exact')).toMatchObject([{ kept: 'a.jpg' }]);
  });
});

describe('after the source is removed', () => {
  async function launchWithRemovedSource() {
    const otherFiles = ['a.jpg', 'backup/2019/b.jpg'];
    const app = await launchWithBackup(otherFiles, { kind: 'external' });
    await app.protectBackup();
    await app.services.maintenance.removeSource(app.source.id);
    return app;
  }

  test.each([
    ['its directory', '', ['backup']],
    ['the protected directory', 'backup', ['']],
    ['a directory inside the protected one', 'backup/2019', ['']],
  ])('restores the rule when %s is added', async (_, volumePath, expectedPaths) => {
    const app = await launchWithRemovedSource();

    const source = await app.indexVolume(app.volume, volumePath);

    expect(await getRulePaths(app, source.id)).toEqual(expectedPaths);
  });

  test('restores the rule when the drive is added under another URI', async () => {
    const app = await launchWithRemovedSource();
    const { directory } = app.volume;

    const source = await app.indexVolume(
      app.device.addVolume({ directory, id: 'remounted', kind: 'external' }),
    );

    expect(await getRulePaths(app, source.id)).toEqual(['backup']);
  });

  test('does not protect a directory of the same name on another drive', async () => {
    const app = await launchWithRemovedSource();
    const files = { 'backup/a.jpg': await buildImage({ seed: 9 }) };

    const { source } = await app.addSource({ name: 'Other', kind: 'external', files });

    expect(await getRulePaths(app, source.id)).toEqual([]);
  });
});

test('restores the rule of a removed source when its parent directory is added', async () => {
  const app = await launchDuplicates({});
  const volume = app.device.createVolume({ name: 'Drive', files: await buildImages(['x/a.jpg']) });
  const { id } = await app.indexVolume(volume, 'x');
  await app.duplicates.addDirectoryRule({ sourceId: id, path: '', kind: 'protected' });
  await app.services.maintenance.removeSource(id);

  const source = await app.indexVolume(volume);

  expect(await getRulePaths(app, source.id)).toEqual(['x']);
});

describe('a share that is added twice', () => {
  async function launchWithShare() {
    const app = await launchWithBackup(['a.jpg', 'backup/2019/b.jpg'], { kind: 'network' });
    const { directory } = app.volume;
    const alias = app.device.addVolume({ directory, id: 'by-address', kind: 'network' });
    return { ...app, addAlias: (volumePath) => app.indexVolume(alias, volumePath) };
  }

  test.each([
    ['its root', '', ['backup']],
    ['the protected directory', 'backup', ['']],
    ['a directory inside the protected one', 'backup/2019', ['']],
  ])('is protected in a later source at %s', async (_, volumePath, expectedPaths) => {
    const app = await launchWithShare();
    await app.protectBackup();

    const source = await app.addAlias(volumePath);

    expect(await getRulePaths(app, source.id)).toEqual(expectedPaths);
  });

  test('has no protected file marked through the other source', async () => {
    const { addAlias, findGroups, protectBackup } = await launchWithShare();
    await addAlias();
    await protectBackup();

    expect(await findGroups('exact')).toMatchObject([{ kept: 'a.jpg', marked: ['a.jpg'] }]);
  });

  test('does not get back a copied rule that the user has removed', async () => {
    const app = await launchWithShare();
    await app.protectBackup();
    const { id } = await app.addAlias();
    await app.duplicates.removeDirectoryRule({ sourceId: id, path: 'backup', kind: 'protected' });

    await app.findGroups('exact');

    expect(await getRulePaths(app, id)).toEqual([]);
  });
});

test('does not copy a rule to a drive that mirrors the protected one', async () => {
  const app = await launchWithBackup([], { kind: 'external' });
  const mtimes = { 'backup/a.jpg': OLD_DATE };
  const copyOf = app.volume.directory;
  const { source } = await app.addSource({ name: 'Mirror', kind: 'external', copyOf, mtimes });

  await app.protectBackup();

  expect(await getRulePaths(app, source.id)).toEqual([]);
});

test('follows a rename of the directory in the app', async () => {
  const app = await launchWithBackup();
  const { fileOperations } = app.services;
  await app.protectBackup();

  await fileOperations.runOperation(await fileOperations.planDirectoryRename(app.backup, 'old'));

  expect(await getRulePaths(app, app.source.id)).toEqual(['old']);
});

test('follows a rename of the directory by another app', async () => {
  const app = await launchWithBackup();
  await app.protectBackup();
  const { directory } = app.volume;
  fs.renameSync(path.join(directory, 'backup'), path.join(directory, 'old'));

  await app.services.indexing.scanSource(app.source.id);

  expect(await getRulePaths(app, app.source.id)).toEqual(['old']);
});

test.each([
  ['a deletion', ({ duplicates }) => duplicates.planDeletion()],
  ['a move', ({ duplicates, backup }) => duplicates.planMove({ ...backup, path: 'Extra' })],
])('refuses to plan %s while a protected directory is missing', async (_, planCleanup) => {
  const app = await launchWithBackup();
  await app.protectBackup();
  await app.findGroups('exact');
  fs.rmSync(path.join(app.volume.directory, 'backup'), { recursive: true });
  await app.services.indexing.scanSource(app.source.id);

  await expect(planCleanup(app)).rejects.toMatchObject({ code: 'PROTECTED_DIRECTORY_MISSING' });
});
