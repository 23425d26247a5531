import { buildImages } from '@dev/testing/buildImage';
import { launchServices } from '@dev/testing/launchServices';
import { SAMPLE_BACKUP_DIRECTORY, SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { selectFiles } from '../support/browser';
import { test } from '../support/screenshots';
import { openSource } from '../support/sources';

const tapControl = (page, role, name) => page.getByRole(role, { name, exact: true }).tap();

/** Indexes the sample library, with tags and with favorites in every state. */
async function arrangeLibrary(device) {
  const { services, addSource } = await launchServices(device);
  const { source } = await addSource({ copyOf: SAMPLE_PHOTOS_DIRECTORY });
  const backup = await addSource({
    name: 'Backup',
    copyOf: SAMPLE_BACKUP_DIRECTORY,
    kind: 'external',
  });
  const files = await services.files.getCoverFiles({ type: 'source', sourceId: source.id }, 50);
  const rowIds = files.map((file) => file.rowId);
  await services.tags.addTag(rowIds.slice(0, 12), 'summer');
  await services.tags.addTag(rowIds.slice(0, 1), 'portfolio');
  await services.tags.addTag(rowIds.slice(20, 27), 'to print');
  await services.ratings.setRating(rowIds.slice(2, 5), 5);
  await services.ratings.setRating(rowIds.slice(5, 14), 4);
  await services.ratings.setRating(rowIds.slice(14, 30), 2);
  await services.ratings.setRating(rowIds.slice(30, 36), -1);

  const targets = {
    1: { targetType: 'directory', sourceId: source.id, path: 'Coast' },
    2: { targetType: 'file', ...files[9] },
    3: { targetType: 'directory', sourceId: source.id, path: 'Night' },
    4: { targetType: 'file', ...files[25] },
    6: { targetType: 'directory', sourceId: backup.source.id, path: '' },
    8: { targetType: 'file', sourceId: source.id, path: 'IMG_0412.jpg' },
  };
  for (const [slot, target] of Object.entries(targets)) {
    await services.favorites.assignSlot(Number(slot), target);
  }
  await services.favorites.assignSlot(5, { targetType: 'file', ...files[40] });
  const plan = await services.fileOperations.planDelete([files[40].rowId], {});
  await services.fileOperations.runOperation(await services.trash.planTrashing(plan));
  backup.volume.isConnected = false;
  return files;
}

test('favorites and tags', async ({ page, device, launchApp, capture }) => {
  await arrangeLibrary(device);
  await launchApp();

  await tapControl(page, 'tab', 'Favorites');
  await page.getByText('Rejected').waitFor();
  await capture('favorites');
  await capture('favorites-sets', {
    scrollTo: page.getByRole('button', { name: 'Tags', exact: true }),
  });
  await page.getByRole('button', { name: 'Slot 8' }).tap();
  await capture('favorites-missing');
  await tapControl(page, 'button', 'Cancel');
  await tapControl(page, 'button', 'Tags');
  await page.getByRole('button', { name: 'Options for portfolio' }).waitFor();
  await capture('tags');
  await tapControl(page, 'button', 'Options for summer');
  await capture('tags-menu');
  await tapControl(page, 'button', 'Delete tag');
  await capture('tags-delete');
  await tapControl(page, 'button', 'Cancel');
  await tapControl(page, 'button', 'Options for summer');
  await tapControl(page, 'button', 'Rename');
  await page.getByLabel('Tag name').fill('Portfolio');
  await capture('tags-rename');
});

test('tag editor and slot chooser', async ({ page, device, launchApp, capture }) => {
  const files = await arrangeLibrary(device);
  await launchApp();
  await openSource(page, 'Photos');
  await selectFiles(page, [files[0].name]);

  await tapControl(page, 'button', 'More');
  await tapControl(page, 'button', 'Favorite');
  await page.getByText('Not connected').waitFor();
  await capture('favorites-chooser');
  await page.getByRole('button', { name: 'Slot 1' }).tap();
  await capture('favorites-replace');
  await tapControl(page, 'button', 'Cancel');
  await selectFiles(page, [files[0].name, files[1].name]);
  await tapControl(page, 'button', 'Tag');
  await page.getByText('portfolio').waitFor();
  await capture('tags-editor');
  await page.getByLabel('Find or add a tag').fill('port');
  await tapControl(page, 'button', 'Done');
  await page.getByText('Add nothing').waitFor();
  await capture('tags-question');
});

test('many tags', async ({ page, device, launchApp, capture }) => {
  const { services, addSource } = await launchServices(device);
  const { source } = await addSource({ files: await buildImages(['a.jpg']) });
  const [file] = await services.files.getCoverFiles({ type: 'source', sourceId: source.id }, 1);
  const dayTags = [1, 2, 3, 4, 5, 10, 11].map((day) => `Day ${day}`);
  for (const tag of ['Anna and Jonas, the wedding by the lake', ...dayTags]) {
    await services.tags.addTag([file.rowId], tag);
  }
  await launchApp();

  await tapControl(page, 'tab', 'Favorites');
  await tapControl(page, 'button', 'Tags');
  await page.getByLabel('Find a tag').waitFor();
  await capture('tags-many');
  await page.getByLabel('Find a tag').fill('zebra');
  await capture('tags-no-match');
});

test('first use of favorites and tags', async ({ page, launchApp, capture }) => {
  await launchApp();

  await tapControl(page, 'tab', 'Favorites');
  await capture('favorites-empty');
  await tapControl(page, 'button', 'Tags');
  await page.getByText('No tags yet').waitFor();
  await capture('tags-empty');
});

test('settings', async ({ page, device, launchApp, capture }) => {
  await arrangeLibrary(device);
  await launchApp();

  await tapControl(page, 'tab', 'Settings');
  await page.getByText('on this phone').waitFor();
  await capture('settings');
  await capture('settings-index', { scrollTo: page.getByRole('heading', { name: 'Index' }) });
  await capture('settings-about', { scrollTo: page.getByRole('heading', { name: 'About' }) });
  await page.getByRole('button', { name: 'Language' }).tap();
  await capture('settings-language');
  await tapControl(page, 'button', 'Close');
  await page.getByRole('button', { name: 'Duplicate level' }).tap();
  await capture('settings-duplicate-level');
  await tapControl(page, 'button', 'Close');
  await tapControl(page, 'button', 'Re-index');
  await capture('settings-reindex');
  await tapControl(page, 'button', 'Cancel');
  await page.getByRole('button', { name: 'Could not be read' }).tap();
  await page.getByText('Every file could be read').waitFor();
  await capture('unreadable-files-empty');
  await tapControl(page, 'button', 'Back');
  await tapControl(page, 'button', 'Clear index');
  await capture('settings-clear-index');
  await tapControl(page, 'button', 'Cancel');
  await tapControl(page, 'button', 'Licenses and credits');
  await capture('settings-licenses');
  await page.getByRole('button', { name: 'Inter, ' }).tap();
  await capture('settings-license-text');
});

test('a cleared index', async ({ page, device, launchApp, capture }) => {
  const { services, addSource } = await launchServices(device);
  await addSource({ files: await buildImages(['a.jpg']) });
  await services.maintenance.clearIndex();
  await launchApp();

  await page.getByRole('button', { name: 'Index now' }).waitFor();
  await capture('sources-unindexed');
});

test('failed start', async ({ device, launchApp, capture }) => {
  device.injectFault({
    matches: (call) => call.methodName === 'open',
    effect: 'fail',
    code: 'NO_SPACE',
  });
  await launchApp();

  await capture('start-failed');
});
