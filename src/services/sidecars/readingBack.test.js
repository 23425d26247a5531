import { buildXmp } from '@dev/testing/formats/buildMetadata';
import { launchSidecars } from '@dev/testing/launchSidecars';

const SIDECAR = 'a.jpg.xmp';

/** a.jpg has the saved tag Keep, three stars and the date 1987. */
async function launchWithSavedPhoto(paths = ['a.jpg']) {
  const app = await launchSidecars(paths);
  await app.addTag('a.jpg', 'Keep');
  await app.setRating('a.jpg', 3);
  await app.setDate('a.jpg', '1987');
  await app.save();

  async function getShownValues(filePath = 'a.jpg', library = app.library) {
    const { tags, tileRating, displayDate } = await library.findFile(filePath);
    return { tags, rating: tileRating, date: displayDate };
  }
  return { ...app, getShownValues };
}

const SAVED_VALUES = { tags: ['Keep'], rating: 3, date: '1987' };

test.each([
  ['rating', '>3<', '>5<', { rating: 5 }],
  ['date', '>1987<', '>1990-05<', { date: '1990-05' }],
  ['removed keyword', /<rdf:li>Keep<\/rdf:li>/g, '', { tags: [] }],
])("takes over another program's %s", async (_, pattern, replacement, expectedValues) => {
  const app = await launchWithSavedPhoto();
  app.replaceText(SIDECAR, pattern, replacement);

  await app.rescan();

  expect(await app.getShownValues()).toEqual({ ...SAVED_VALUES, ...expectedValues });
  expect(await app.countUnsaved()).toBe(0);
});

test('keeps a rating that the user has changed too, as unsaved', async () => {
  const app = await launchWithSavedPhoto();
  await app.setRating('a.jpg', 1);
  app.replaceText(SIDECAR, '>3<', '>5<');

  await app.rescan();

  expect([(await app.getShownValues()).rating, await app.countUnsaved()]).toEqual([1, 1]);
});

test('a save does not revert an edit that no scan has seen yet', async () => {
  const app = await launchWithSavedPhoto();
  await app.addTag('a.jpg', 'Print');
  app.replaceText(SIDECAR, '>3<', '>5<');

  await app.save();

  expect([app.readValues(SIDECAR).rating, (await app.getShownValues()).rating]).toEqual([5, 5]);
});

test("keeps a year when an editor adds the camera's date beside it", async () => {
  const app = await launchWithSavedPhoto();
  const cameraDate =
    'xmlns:exif="http://ns.adobe.com/exif/1.0/" exif:DateTimeOriginal="2020-01-02T03:04:05"';
  app.replaceText(SIDECAR, 'rdf:about=""', cameraDate);

  await app.rescan();

  expect(await app.getShownValues()).toEqual(SAVED_VALUES);
});

test.each([
  ['is deleted', (app) => app.library.deleteEntry(SIDECAR)],
  ['is damaged', (app) => app.replaceText(SIDECAR, /<dc:subject>[^]*/, '')],
  ['is replaced by an empty one', (app) => app.library.writeFile(SIDECAR, buildXmp())],
])('keeps all values, as unsaved, when the sidecar %s', async (_, changeSidecar) => {
  const app = await launchWithSavedPhoto();
  changeSidecar(app);

  await app.rescan();

  expect([await app.getShownValues(), await app.countUnsaved()]).toEqual([SAVED_VALUES, 1]);
});

test('takes the rating of a sidecar that another program wrote anew', async () => {
  const app = await launchWithSavedPhoto();
  const attributes = 'xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmp:Rating="1"';
  app.library.writeFile(SIDECAR, buildXmp({ attributes }));

  await app.rescan();

  expect(await app.getShownValues()).toEqual({ ...SAVED_VALUES, rating: 1 });
});

describe('darktable', () => {
  const VERSION = 'xmlns:darktable="http://darktable.sf.net/" darktable:xmp_version="5"';

  /** darktable writes the rating and keywords of its library, and keeps unknown properties. */
  async function launchWithOverwrittenSave({ afterSave } = {}) {
    const app = await launchSidecars(['a.jpg']);
    app.library.writeFile(SIDECAR, buildXmp({ attributes: VERSION }));
    await app.rescan();
    await app.addTag('a.jpg', 'Keep');
    await app.setRating('a.jpg', 3);
    await app.save();
    await afterSave?.(app);
    app.replaceText(SIDECAR, '>3<', '>1<');
    app.replaceText(SIDECAR, /<rdf:li>Keep<\/rdf:li>/g, '');
    await app.rescan();
    return app;
  }

  test('keeps the values that it writes over, as unsaved', async () => {
    const app = await launchWithOverwrittenSave();

    const { tags, tileRating } = await app.library.findFile('a.jpg');

    expect([tags, tileRating, await app.countUnsaved()]).toEqual([['Keep'], 3, 1]);
  });

  test('keeps the values of a saved state that has no isInDarktable', async () => {
    const sql = `UPDATE file_records
      SET saved_sidecars = json_remove(saved_sidecars, '$.file.saved.isInDarktable')`;
    const app = await launchWithOverwrittenSave({
      afterSave: ({ services }) => services.database.executeBatch([[sql, []]]),
    });

    const { tags, tileRating } = await app.library.findFile('a.jpg');

    expect([tags, tileRating]).toEqual([['Keep'], 3]);
  });

  test('the next save writes those values again', async () => {
    const app = await launchWithOverwrittenSave();

    await app.save();

    expect(app.readValues(SIDECAR)).toMatchObject({ keywords: ['Keep'], rating: 3 });
  });

  test('takes over its edit of a photo that it imported after the save', async () => {
    const app = await launchWithSavedPhoto();
    app.replaceText(SIDECAR, 'rdf:about=""', VERSION);
    app.replaceText(SIDECAR, '>3<', '>5<');

    await app.rescan();

    expect((await app.getShownValues()).rating).toBe(5);
  });

  test('keeps the values that its first sidecar for a photo writes over', async () => {
    const app = await launchWithSavedPhoto();
    app.replaceText(SIDECAR, 'rdf:about=""', VERSION);
    app.replaceText(SIDECAR, '>3<', '>1<');
    app.replaceText(SIDECAR, '>1987<', '>2021-08-28<');
    app.replaceText(SIDECAR, /<rdf:li>Keep<\/rdf:li>/g, '');

    await app.rescan();

    expect([await app.getShownValues(), await app.countUnsaved()]).toEqual([SAVED_VALUES, 1]);
  });

  test('keeps the rating when its first sidecar replaces the saved one', async () => {
    const app = await launchWithSavedPhoto();
    const attributes = `${VERSION} xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmp:Rating="1"`;
    app.library.writeFile(SIDECAR, buildXmp({ attributes }));

    await app.rescan();

    expect(await app.getShownValues()).toEqual(SAVED_VALUES);
  });

  test.each([
    [0, 3],
    [1, 3],
    [5, 5],
  ])('its rating %i over a lone saved rating of 3 shows %i', async (rating, expectedRating) => {
    const app = await launchSidecars(['a.jpg']);
    await app.setRating('a.jpg', 3);
    await app.save();
    app.replaceText(SIDECAR, 'rdf:about=""', VERSION);
    app.replaceText(SIDECAR, '>3<', `>${rating}<`);

    await app.rescan();

    expect((await app.library.findFile('a.jpg')).tileRating).toBe(expectedRating);
  });
});

test('does not take an older version from a backup for an edit', async () => {
  const app = await launchWithSavedPhoto();
  const backup = app.library.readFile(SIDECAR);
  await app.setRating('a.jpg', 4);
  await app.save();
  app.library.writeFile(SIDECAR, backup);

  await app.rescan();

  expect([(await app.getShownValues()).rating, await app.countUnsaved()]).toEqual([4, 1]);
});

test("takes nothing from another photo's sidecar after names were swapped", async () => {
  const app = await launchWithSavedPhoto(['a.jpg', 'b.jpg']);
  await app.setRating('b.jpg', -1);
  await app.save();
  app.library.moveEntry('a.jpg', 'temporary');
  app.library.moveEntry('b.jpg', 'a.jpg');
  app.library.moveEntry('temporary', 'b.jpg');

  await app.rescan();

  expect(await app.getShownValues('b.jpg')).toEqual(SAVED_VALUES);
});

test('reads an edit after the photo and its sidecar were renamed', async () => {
  const app = await launchWithSavedPhoto();
  await app.runPlan(app.planRename(await app.library.getRowIds('a.jpg'), 'Harbor'));
  const [sidecarPath] = app.listSidecars();
  app.replaceText(sidecarPath, '>3<', '>5<');

  await app.rescan();

  expect((await app.getShownValues(sidecarPath.replace('.xmp', ''))).rating).toBe(5);
});

test('a rescan opens no saved sidecar that is unchanged', async () => {
  const app = await launchWithSavedPhoto();
  const calls = app.device.recordCalls();

  await app.rescan();

  expect(calls.filter(({ methodName }) => methodName === 'readRange')).toEqual([]);
});
