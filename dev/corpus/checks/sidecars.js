import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { launchSidecars } from '../../testing/launchSidecars';

const TAG = 'Größe <1> & Тег';
const DATE = '1987-06-05T10:20:30';
/** Their sidecars are new. */
const SIDECAR_NAMES = {
  'nikon-d70.nef': 'nikon-d70.xmp',
  'xmp-subject.jpg': 'xmp-subject.jpg.xmp',
  'pug.heic': 'pug.heic.xmp',
  'with-gps.mp4': 'with-gps.mp4.xmp',
};
/** ExifTool extracts their XMP to a sidecar first, with its edit history and structures. */
const EXTRACTED_NAMES = ['bluesquare.jpg', 'iptc-photometadataref-std2021-1.jpg', 'img-6455.jpg'];
const WRITTEN_TAG_PATTERN =
  /^XMP-proofsheet:|:(Subject|HierarchicalSubject|TagsList|Rating|DateTimeOriginal|DateCreated)$/;

const runExifTool = (...args) => execFileSync('exiftool', ['-q', ...args]);
const toList = (value) => [value ?? []].flat().map(String);

function readTags(filePath) {
  const output = runExifTool('-j', '-G1', '-struct', '-n', '-XMP:all', '-Warning', filePath);
  const [tags] = JSON.parse(output);
  assert.equal(tags['ExifTool:Warning'], undefined);
  return tags;
}

const omitWrittenTags = (tags) =>
  Object.fromEntries(Object.entries(tags).filter(([name]) => !WRITTEN_TAG_PATTERN.test(name)));

function assertValues(tags, ownKeywords) {
  assert.deepEqual(toList(tags['XMP-dc:Subject']), [...ownKeywords, TAG]);
  assert.ok(toList(tags['XMP-lr:HierarchicalSubject']).includes(TAG));
  assert.ok(toList(tags['XMP-digiKam:TagsList']).includes(TAG));
  assert.equal(tags['XMP-xmp:Rating'], 4);
  assert.equal(tags['XMP-exif:DateTimeOriginal'], '1987:06:05 10:20:30');
  assert.equal(tags['XMP-photoshop:DateCreated'], '1987:06:05 10:20:30');
}

/** Saves sidecars for real files, reads them with ExifTool, and reads ExifTool's edit back. */
export async function runCheck({ corpusDirectory, verify }) {
  const toCorpusPath = (name) => path.join(corpusDirectory, 'formats', name);
  const names = [...Object.keys(SIDECAR_NAMES), ...EXTRACTED_NAMES];
  const app = await launchSidecars(
    Object.fromEntries([
      ...names.map((name) => [name, fs.readFileSync(toCorpusPath(name))]),
      ...EXTRACTED_NAMES.map((name) => [
        `${name}.xmp`,
        runExifTool('-b', '-XMP', toCorpusPath(name)),
      ]),
    ]),
  );
  const readSidecar = (name) =>
    readTags(app.library.getHostPath(SIDECAR_NAMES[name] ?? `${name}.xmp`));
  const oldTags = new Map(EXTRACTED_NAMES.map((name) => [name, readSidecar(name)]));
  const ownKeywords = new Map();
  for (const name of names) {
    const keywords = toList(oldTags.get(name)?.['XMP-dc:Subject']);
    const { iptcKeywords } = await app.library.findFile(name);
    ownKeywords.set(name, keywords.length > 0 ? keywords : iptcKeywords);
    await app.addTag(name, TAG);
    await app.setRating(name, 4);
    await app.setDate(name, DATE);
  }
  await app.save();

  for (const name of names) {
    await verify(name, () => assertValues(readSidecar(name), ownKeywords.get(name)));
  }
  for (const [name, tags] of oldTags) {
    await verify(`${name} keeps its other properties`, () =>
      assert.deepEqual(omitWrittenTags(readSidecar(name)), omitWrittenTags(tags)),
    );
  }

  await verify('a reject and a partial date', async () => {
    await app.setRating('pug.heic', -1);
    await app.setDate('pug.heic', '1965-07');
    await app.save();
    const tags = readSidecar('pug.heic');
    const tagNames = ['xmp:Rating', 'xmpDM:Pick', 'digiKam:PickLabel', 'photoshop:DateCreated'];
    assert.deepEqual(
      [...tagNames, 'exif:DateTimeOriginal'].map((tagName) => tags[`XMP-${tagName}`]),
      [-1, -1, 1, '1965:07', undefined],
    );
  });

  await verify('an edit by ExifTool is read back', async () => {
    const sidecarPath = app.library.getHostPath('nikon-d70.xmp');
    runExifTool('-overwrite_original', '-Rating=2', `-Subject-=${TAG}`, sidecarPath);
    await app.rescan();
    const { tags, tileRating } = await app.library.findFile('nikon-d70.nef');
    assert.deepEqual({ tags, tileRating }, { tags: [], tileRating: 2 });
  });
}
