import { readUint } from '../../bytes';
import { assertWithinFile, readOptionalPart } from '../../corruption';
import { findBox, listBoxes, selectBox } from './boxes';

/** A trailer behind the last box can look like a box of any other type and any size. */
const CONTENT_BOX_TYPES = ['mdat', 'moov', 'meta', 'moof', 'uuid', 'mpvd'];

/** Resolves with the position of the last chunk of `track`, or with 0 when it has none. */
async function readLastChunkPosition(reader, track) {
  const sampleTable = await findBox(reader, track, ['mdia', 'minf', 'stbl']);
  const tables = sampleTable ? await listBoxes(reader, sampleTable) : [];
  const table = selectBox(tables, 'co64') ?? selectBox(tables, 'stco');
  const entrySize = table?.type === 'co64' ? 8 : 4;
  const entryCount = table ? readUint(await reader.read(table.position, 8), 4, 4) : 0;
  if (entryCount === 0 || 8 + entryCount * entrySize > table.length) {
    return 0;
  }
  const entry = await reader.read(table.position + 8 + (entryCount - 1) * entrySize, entrySize);
  return readUint(entry, 0, entrySize);
}

/** Rejects with INCOMPLETE_FILE when top-level `boxes`, or the samples of a track, are cut off. */
export async function assertBoxesAreComplete(reader, boxes) {
  for (const { type, declaredEnd } of boxes.filter((box) => CONTENT_BOX_TYPES.includes(box.type))) {
    assertWithinFile(reader, declaredEnd, `${type} box`);
  }
  // The media data is the last box, whose size may be left open, or is missing.
  const movie = selectBox(boxes, 'moov');
  const mediaData = selectBox(boxes, 'mdat');
  if (movie && (!mediaData || mediaData.position > movie.position)) {
    for (const track of (await listBoxes(reader, movie)).filter(({ type }) => type === 'trak')) {
      const position = await readOptionalPart(() => readLastChunkPosition(reader, track));
      assertWithinFile(reader, position ?? 0, 'last chunk of a track');
    }
  }
}
