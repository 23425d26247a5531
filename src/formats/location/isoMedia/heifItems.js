import { readUint } from '../../bytes';
import { parseItemInfo, parseItemLocations } from '../../containers/isoMedia/heifTables';
import { createCorruptionError } from '../../corruption';
import { inspectEmbeddedBlocks } from '../embeddedBlocks';
import { inspectExif } from '../exif';
import { joinRegions, KIND, sliceRange } from '../regions';
import { inspectXml } from '../xml';
import { listChildren } from './boxRegions';
import { inspectTagBox } from './tags';

/** An Exif item starts with the offset of its TIFF header. */
export async function inspectExifItem(region) {
  const block = region.slice(4 + readUint(await region.read(0, 4), 0, 4));
  await inspectExif(block);
  await inspectEmbeddedBlocks(block);
}

/** Items of other types are pictures, or the parameters of gain maps and photographic styles. */
const ITEM_INSPECTORS = new Map([
  ['Exif', inspectExifItem],
  ['xmp', inspectXml],
  ['jpeg', inspectEmbeddedBlocks],
  ['mime', (region) => region.erase(KIND.opaque)],
]);

/** Inspects the items that `metaBoxes` describe, and resolves with their ranges in `file`. */
export async function inspectHeifItems(file, metaBoxes) {
  const [itemInfo, itemLocations, itemData] = ['iinf', 'iloc', 'idat'].map(
    (type) => metaBoxes.find((box) => box.type === type)?.payload,
  );
  if (!itemLocations) {
    throw createCorruptionError('The HEIF has no iloc box');
  }
  const locations = parseItemLocations(await itemLocations.readAll());
  const [version] = await itemInfo.read(0, 1);
  for (const entry of await listChildren(itemInfo.slice(version === 0 ? 6 : 8))) {
    const { id, type } = parseItemInfo(await entry.payload.readAll());
    const { isInItemData, extents = [] } = locations.get(id) ?? {};
    const parent = isInItemData ? itemData : file;
    const parts = extents.filter(({ length }) => parent && length > 0);
    if (ITEM_INSPECTORS.has(type) && parts.length > 0) {
      await ITEM_INSPECTORS.get(type)(joinRegions(parts.map((part) => sliceRange(parent, part))));
    }
  }
  for (const box of metaBoxes.filter(({ type }) => ['xml ', 'udta', 'free'].includes(type))) {
    await inspectTagBox(box);
  }
  // An extent of length 0 reaches to the end of the file.
  return [...locations.values()]
    .filter(({ isInItemData }) => !isInItemData)
    .flatMap(({ extents }) => extents)
    .map(({ position, length }) => ({ position, length: length || null }));
}
