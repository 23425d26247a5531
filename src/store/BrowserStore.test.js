import { when } from 'mobx';
import { FIRST_PAGE_SIZE } from '@/services/browsing/createListingReader';
import { buildImages } from '@dev/testing/buildImage';
import { addCleanup } from '@dev/testing/cleanup';
import { insertFiles } from '@dev/testing/insertFiles';
import { launchServices } from '@dev/testing/launchServices';
import { writeFiles } from '@dev/testing/temporaryDirectory';
import { BrowserStore } from './BrowserStore';

const COLOR_STRIP = { key: 'color-strip' };

function startBrowser(services, scope = { type: 'all' }) {
  const browser = new BrowserStore(services, { scope });
  addCleanup(browser.start());
  return browser;
}

async function launchWithImages(paths) {
  const { device, services, addSource } = await launchServices();
  const { source, volume } = await addSource({ files: await buildImages(paths) });

  async function addImage(path) {
    writeFiles(volume.directory, await buildImages([path], { firstSeed: 99 }));
    await services.indexing.scanSource(source.id);
  }

  return { device, services, source, addImage };
}

test('selects the whole list when Select all is used on the first page', async () => {
  const { services, source } = await launchWithImages([]);
  const files = Array.from({ length: FIRST_PAGE_SIZE + 1 }, (_, index) => ({ path: `${index}` }));
  await insertFiles(services.database, source.id, files);
  const browser = startBrowser(services);
  await when(() => browser.rowIds.length === FIRST_PAGE_SIZE);

  await browser.setAllSelected(true);

  expect(browser.selection.count).toBe(FIRST_PAGE_SIZE + 1);
});

test('lists a file that a scan finds', async () => {
  const { services, addImage } = await launchWithImages(['a.jpg']);
  const browser = startBrowser(services);

  await addImage('b.jpg');

  await when(() => browser.rowIds.length > 1);
  expect(browser.listing.fileCount).toBe(2);
});

test('keeps the list still while a finger is on it', async () => {
  const { services, addImage } = await launchWithImages(['a.jpg']);
  const browser = startBrowser(services);
  await when(() => browser.isComplete);
  browser.setInteracting(true);

  await addImage('b.jpg');
  const heldCount = browser.rowIds.length;
  browser.setInteracting(false);

  await when(() => browser.rowIds.length === 2);
  expect(heldCount).toBe(1);
});

test('drops a file from a tag scope when it loses the tag', async () => {
  const { services } = await launchWithImages(['a.jpg', 'b.jpg']);
  await services.tags.addTag([1, 2], 'Keep');
  const browser = startBrowser(services, { type: 'tag', tag: 'Keep' });
  await when(() => browser.isComplete);

  await services.tags.removeTag([1], 'Keep');

  await when(() => browser.rowIds.length < 2);
  expect(browser.rowIds).toEqual(Int32Array.of(2));
});

test('does not rearrange a layout when a file arrives', async () => {
  const { services, addImage } = await launchWithImages(['a.jpg', 'b.jpg']);
  await services.settings.updateSettings({ sort: COLOR_STRIP });
  const browser = startBrowser(services);
  await when(() => browser.isComplete);
  const { rowIds } = browser;

  await addImage('c.jpg');

  await when(() => browser.isLayoutOutdated);
  expect(browser.rowIds).toEqual(rowIds);
});

test('arranges the first files of a layout that was empty', async () => {
  const { services, addImage } = await launchWithImages([]);
  await services.settings.updateSettings({ sort: COLOR_STRIP });
  const browser = startBrowser(services);
  await when(() => browser.isComplete);

  await addImage('a.jpg');

  await when(() => browser.rowIds.length > 0);
  expect(browser.listing.unlistedCount).toBe(0);
});

test('offers no new arrangement after a rescan that retries an unreadable file', async () => {
  const { services, addSource } = await launchServices();
  const files = { ...(await buildImages(['a.jpg'])), 'empty.jpg': '' };
  const { source } = await addSource({ files });
  await services.settings.updateSettings({ sort: COLOR_STRIP });
  const browser = startBrowser(services);
  await when(() => browser.isComplete);

  await services.indexing.scanSource(source.id);
  await browser.loader.refresh();

  expect(browser.isLayoutOutdated).toBe(false);
});

test('reverses a strip, and keeps a file without a picture last', async () => {
  const { services, source } = await launchWithImages(['a.jpg', 'b.jpg', 'c.jpg']);
  await insertFiles(services.database, source.id, [{ path: 'pending.jpg' }]);
  await services.settings.updateSettings({ sort: COLOR_STRIP });
  const browser = startBrowser(services);
  await when(() => browser.isComplete);
  const [first, second, third, pending] = browser.rowIds;

  await browser.setSort({ ...COLOR_STRIP, direction: 'descending' });

  await when(() => browser.isComplete);
  expect([...browser.rowIds]).toEqual([third, second, first, pending]);
});

test('selects both files of an untagged pair, and neither of a pair with one tagged file', async () => {
  const { services, source } = await launchWithImages([]);
  const rowIds = await insertFiles(services.database, source.id, [
    ...['a.jpg', 'a.nef', 'b.nef', 'c.jpg'].map((path) => ({ path })),
    ...['b.jpg', 'c.nef'].map((path) => ({ path, tags: ['Pick'] })),
  ]);
  await services.settings.updateSettings({ sort: { key: 'tag', direction: 'ascending' } });
  const browser = startBrowser(services);

  await browser.setAllSelected(true, { key: null });

  expect(await browser.getSelectedFileRowIds()).toEqual(rowIds.slice(0, 2));
});

test('shows only the last of two quickly chosen sorts', async () => {
  const { services } = await launchWithImages(['a.jpg', 'b.jpg']);
  const browser = startBrowser(services);

  browser.setSort(COLOR_STRIP);
  await browser.setSort({ key: 'name', direction: 'descending' });

  await when(() => browser.isComplete);
  const files = await services.files.getFiles(browser.rowIds);
  expect(files.map((file) => file.name)).toEqual(['b.jpg', 'a.jpg']);
  expect(browser).toMatchObject({ layout: null, error: null });
});

test('starts with the sort that the previous Browser chose', async () => {
  const { device, services } = await launchWithImages(['a.jpg']);
  const sort = { key: 'iso', direction: 'descending' };
  await startBrowser(services).setSort(sort);

  const { services: restartedServices } = await launchServices(device);

  expect(startBrowser(restartedServices).sort).toEqual(sort);
});
