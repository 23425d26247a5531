import fs from 'node:fs';
import { buildXmpRecord } from '@/formats/metadata/xmp';
import { parseXmpProperties } from '@/formats/metadata/xmpProperties';
import { waitUntilSettled } from './fileOperations';
import { launchWithUserData } from './userData';

/** Returns the keywords, rating and date of an XMP file, as the reader of the index finds them. */
export function readXmpValues(bytes) {
  const { iptcKeywords, rating, captureTime } = buildXmpRecord(parseXmpProperties(bytes));
  return { keywords: iptcKeywords, rating, date: captureTime?.takenAt ?? null };
}

/** Waits for operations, scans and the reading back of sidecars. */
export async function waitForSidecars(services) {
  await waitUntilSettled(services);
  await services.sidecars.waitUntilIdle();
}

/** Launches the services with one library of `files`, and with shortcuts for its sidecars. */
export async function launchSidecars(files) {
  const context = await launchWithUserData(files);
  const { services, library } = context;
  const scope = { type: 'source', sourceId: library.id };

  async function save(options) {
    const result = await services.sidecars.saveSidecars(scope, options);
    await waitForSidecars(services);
    return result;
  }

  async function rescan() {
    await library.rescan();
    await waitForSidecars(services);
  }

  /** Changes a file as another program would, without a scan. */
  function replaceText(filePath, pattern, replacement) {
    const text = fs.readFileSync(library.getHostPath(filePath), 'utf8');
    library.writeFile(filePath, text.replace(pattern, replacement));
  }

  async function countUnsaved() {
    const { rawCount, otherCount } = await services.sidecars.countUnsavedPhotos(scope);
    return rawCount + otherCount;
  }

  const withRowIds =
    (change) =>
    async (filePath, ...parameters) =>
      change(await library.getRowIds(filePath), ...parameters);

  return {
    ...context,
    scope,
    save,
    rescan,
    replaceText,
    countUnsaved,
    addTag: library.addTag,
    removeTag: withRowIds(services.tags.removeTag),
    setRating: withRowIds(services.ratings.setRating),
    resetRating: withRowIds(services.ratings.resetRating),
    setDate: withRowIds(services.dates.setDate),
    resetDate: withRowIds(services.dates.resetDate),
    readValues: (filePath) => readXmpValues(library.readFile(filePath)),
    listSidecars: () => library.listFiles().filter((filePath) => /\.xmp$/i.test(filePath)),
  };
}
