import { encodeIntegers, encodeUint32, joinBytes } from '@dev/testing/formats/binary';
import { buildTiff } from '@dev/testing/formats/buildImageFiles';
import { buildBox, buildHeif, buildVideo } from '@dev/testing/formats/buildIsoMedia';
import { buildNoise, buildNoiseImage } from '@dev/testing/formats/buildNoise';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import { buildTiffStructure, tiffValue } from '@dev/testing/formats/buildTiffStructure';
import { readFromMemory } from '@dev/testing/formats/readFromMemory';
import { PHOTOMETRIC, TAG } from './tiff/tags';

const DATA = buildNoise(1600);

/** The builder writes values in the order of their tags, so the data is moved to the end. */
function appendData(buildStructure) {
  return joinBytes(buildStructure(buildStructure(0).length), DATA);
}

function buildSensorFile({ offsetTag, lengthTag, tags, ...structureOptions }) {
  return appendData((position) => {
    const sensor = {
      [TAG.imageWidth]: 40,
      [TAG.imageLength]: 20,
      [TAG.photometricInterpretation]: PHOTOMETRIC.colorFilterArray,
      [offsetTag ?? TAG.stripOffsets]: position,
      [lengthTag ?? TAG.stripByteCounts]: DATA.length,
    };
    const main = { ...tags, [TAG.subDirectories]: tiffValue.offsets(sensor) };
    return buildTiffStructure(main, structureOptions);
  });
}

const FILE_BUILDERS = {
  cr2: () => buildSensorFile({ signature: 'CR\x02\0\0\0\0\0' }),
  nef: () => buildSensorFile({ tags: { [TAG.make]: 'NIKON' } }),
  orf: () => buildSensorFile({ magicNumber: 0x4f52 }),
  dng: () =>
    buildSensorFile({
      offsetTag: TAG.tileOffsets,
      lengthTag: TAG.tileByteCounts,
      tags: { [TAG.dngVersion]: 1 },
    }),
  rw2: () =>
    appendData((position) =>
      buildTiffStructure(
        { 2: 40, 3: 35, 4: 0, 5: 0, 6: 35, 7: 40, 0x2d: 4, 0x118: position },
        { magicNumber: 0x55 },
      ),
    ),
  raf: () => buildRaw('raf'),
  cr3: async () => joinBytes(await buildRaw('cr3'), buildBox('mdat', DATA)),
  heic: () => joinBytes(buildHeif(), buildBox('mdat', DATA)),
  avif: () => buildNoiseImage().avif({ effort: 0 }).toBuffer(),
  mp4: () => joinBytes(buildVideo(), buildBox('mdat', DATA)),
  png: () => buildNoiseImage().png().toBuffer(),
  webp: () => buildNoiseImage().webp().toBuffer(),
  gif: () => buildNoiseImage().gif({ effort: 1 }).toBuffer(),
  tiff: () =>
    appendData((position) =>
      buildTiff({ width: 40, height: 40, strips: [DATA], tags: { [TAG.stripOffsets]: position } }),
    ),
};

describe.each(Object.keys(FILE_BUILDERS))('a %s', (format) => {
  test('is read when it is whole', async () => {
    expect((await readFromMemory(FILE_BUILDERS[format]())).format).toBe(format);
  });

  test('is incomplete without its last 30 bytes', async () => {
    const bytes = (await FILE_BUILDERS[format]()).subarray(0, -30);

    await expect(readFromMemory(bytes)).rejects.toMatchObject({ code: 'INCOMPLETE_FILE' });
  });
});

test('a HEIF is incomplete when an image item leaves a box of open size', async () => {
  const avif = await FILE_BUILDERS.avif();
  avif.set(encodeUint32(0), avif.indexOf('mdat') - 4);

  await expect(readFromMemory(avif.subarray(0, -30))).rejects.toMatchObject({
    code: 'INCOMPLETE_FILE',
  });
});

test.each(['png', 'heic', 'mp4', 'nef'])('a %s is whole before a long trailer', async (format) => {
  const bytes = joinBytes(await FILE_BUILDERS[format](), buildNoise(200_000));

  expect((await readFromMemory(bytes)).format).toBe(format);
});

test('a TIFF of one page is whole with garbage for the next directory', async () => {
  const info = await readFromMemory(buildTiff({ tags: { next: 0x7fffffff } }));

  expect(info).toMatchObject({ format: 'tiff', isAnimated: false });
});

describe('a variable-rate RW2', () => {
  const buildStripeTable = (value) =>
    tiffValue.bytes(joinBytes([1, 0], encodeIntegers(4, [value], true)));
  const rw2 = appendData((position) =>
    buildTiffStructure(
      {
        ...{ 4: 0, 5: 0, 6: 35, 7: 40, 0x2d: 8 },
        0x44: buildStripeTable(position),
        0x46: buildStripeTable(DATA.length * 8),
      },
      { magicNumber: 0x55 },
    ),
  );

  test('is read when it is whole', async () => {
    expect((await readFromMemory(rw2)).format).toBe('rw2');
  });

  test('is incomplete without the end of its last stripe', async () => {
    await expect(readFromMemory(rw2.subarray(0, -1))).rejects.toMatchObject({
      code: 'INCOMPLETE_FILE',
    });
  });
});
