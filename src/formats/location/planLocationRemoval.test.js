import { deflateSync } from 'node:zlib';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { encodeUint32, joinBytes } from '@dev/testing/formats/binary';
import {
  buildJpeg,
  buildJpegSegment,
  buildPng,
  buildWebp,
} from '@dev/testing/formats/buildImageFiles';
import { buildBox, buildVideo } from '@dev/testing/formats/buildIsoMedia';
import {
  buildLocatedVideo,
  HOME,
  HOME_TRACES,
  LOCATED_FILE_BUILDERS,
} from '@dev/testing/formats/buildLocatedFiles';
import { buildExif, buildIptc, buildXmp } from '@dev/testing/formats/buildMetadata';
import { buildRaw, RAW_FORMATS } from '@dev/testing/formats/buildRaw';
import { createMemoryInput, readFromMemory } from '@dev/testing/formats/readFromMemory';
import { planLocationRemoval } from './planLocationRemoval';
import { applyPatches } from './regions';

const FILE_NAMES = Object.keys(LOCATED_FILE_BUILDERS);
const UNREMOVABLE = { code: 'LOCATION_NOT_REMOVABLE' };

const planRemoval = (bytes, options) => planLocationRemoval(createMemoryInput(bytes), options);
const findTraces = (bytes) => HOME_TRACES.filter((trace) => bytes.includes(trace));

async function removeLocation(bytes) {
  return Buffer.from(applyPatches(bytes, (await planRemoval(bytes)).patches));
}

function buildDataTrack({ position, length }) {
  const buildTable = (type, ...integers) => buildBox(type, encodeUint32(0, ...integers));
  const sampleTable = buildBox(
    'stbl',
    buildBox('stsd', encodeUint32(0, 1), buildBox('gpmd')),
    buildTable('stsz', length, 1),
    buildTable('stsc', 1, 1, 1, 1),
    buildTable('stco', 1, position),
  );
  const handler = buildBox('hdlr', encodeUint32(0, 0), 'meta');
  return buildBox('trak', buildBox('mdia', handler, buildBox('minf', sampleTable)));
}

test.each(FILE_NAMES)('finds the location in %s', async (name) => {
  const { status } = await planRemoval(await LOCATED_FILE_BUILDERS[name]());

  expect(['present', 'possible']).toContain(status);
});

test.each(FILE_NAMES)('overwrites the location in %s', async (name) => {
  const copy = await removeLocation(await LOCATED_FILE_BUILDERS[name]());

  expect(findTraces(copy)).toEqual([]);
  expect(await planRemoval(copy)).toEqual({ status: 'absent', patches: [] });
});

test.each(RAW_FORMATS)('changes nothing but the location of a %s file', async (format) => {
  const raw = await buildRaw(format, { ...HOME, dateTimeOriginal: '2021:03:05 18:22:41' });
  const { metadata, ...facts } = await readFromMemory(raw);

  const copy = await removeLocation(raw);

  expect(await readFromMemory(copy)).toEqual({
    ...facts,
    metadata: { ...metadata, lat: null, lon: null },
  });
});

test.each([
  ['JPEG', (exif) => buildJpeg({ exif })],
  ['PNG', (exif) => buildPng({ leadingChunks: { eXIf: exif } })],
  ['WebP', (exif) => buildWebp({ exif })],
])('keeps the pixels and the orientation of a %s', async (_, buildFile) => {
  const original = await buildFile(buildExif({ ...HOME, orientation: 6 }));
  const decode = (bytes) => sharp(bytes).rotate().raw().toBuffer();

  const copy = await removeLocation(original);

  expect((await decode(copy)).equals(await decode(original))).toBe(true);
});

test('keeps the other words of XMP and IPTC', async () => {
  const xmp = buildXmp({ caption: 'Lunch', attributes: 'exif:GPSLatitude="48,51.504N"' });
  const iptc = buildIptc({ keywords: ['family', 'geo:lat=48.8584', 'summer'] });

  const copy = await removeLocation(await buildJpeg({ xmp, iptc }));

  expect((await readFromMemory(copy)).metadata).toMatchObject({
    iptcCaption: 'Lunch',
    iptcKeywords: ['family', 'summer'],
  });
});

test.each(['google-motion.jpg', 'samsung-motion.jpg'])('keeps the video of %s', async (name) => {
  const copy = await removeLocation(await LOCATED_FILE_BUILDERS[name]());

  expect((await readFromMemory(copy)).hasMotion).toBe(true);
});

test('erases the samples of a telemetry track', async () => {
  const sample = { position: 32, length: 8 };
  const video = buildVideo({ movieBoxes: [buildDataTrack(sample)] });
  video.write('48.8584', sample.position);

  expect(findTraces(await removeLocation(video))).toEqual([]);
});

test.each([
  `48°51'30"N 2°17'40"E`,
  '48°51&#39;30&quot;N 2°17&#39;40&quot;E',
  '48&#xB0;51&apos;N',
  `48 deg 51' 30.24" N`,
  'N 48° 51.504 E 002° 17.670',
  'N48.8584 E2.2945',
  '48.8584° N, 2.2945° E',
  '48.8584, 2.2945',
  '-33.8568,151.2153',
  'https://maps.example/@51.500729,-0.124625,17z',
  '<![CDATA[geo:lat=48.8584]]>',
])('finds the position %s in a caption', async (position) => {
  const xmp = `<dc:description><rdf:li>At ${position}</rdf:li></dc:description>`;

  expect((await planRemoval(await buildJpeg({ xmp: Buffer.from(xmp) }))).status).toBe('present');
});

test.each(['0.512345, 0.623456', '1.000000, 1.000000, -1.000000', 'f/2.8, 1.25 s, 21° C'])(
  'does not count the numbers %s as a position',
  async (numbers) => {
    const xmp = buildXmp({ attributes: `crs:Setting="${numbers}"` });

    expect((await planRemoval(await buildJpeg({ xmp }))).status).toBe('absent');
  },
);

test('erases the compressed EXIF chunk of a PNG', async () => {
  const exif = deflateSync(buildExif(HOME));

  const copy = await removeLocation(await buildPng({ leadingChunks: { zxIf: exif } }));

  expect(copy.includes(exif)).toBe(false);
});

test('leaves the private data of a file without a location as it is', async () => {
  const jpeg = await buildJpeg({ segments: [buildJpegSegment(0xe5, 'private')] });

  expect(await planRemoval(joinBytes(jpeg, 'trailer'))).toEqual({ status: 'absent', patches: [] });
});

test.each([
  ['the position (0, 0)', { exif: buildExif({ lat: 0, lon: 0 }) }],
  ['an empty city', { xmp: buildXmp({ attributes: 'photoshop:City=""' }) }],
  ['the subject position', { xmp: buildXmp({ attributes: 'exif:SubjectLocation="10 20"' }) }],
])('does not count %s as a location', async (_, blocks) => {
  expect((await planRemoval(await buildJpeg(blocks))).status).toBe('absent');
});

test('reads only the header of a video that has gigabytes of samples', async () => {
  const video = buildLocatedVideo();
  const dataEnd = video.indexOf('moov') - 4;
  const extraLength = 5 * 1024 ** 3;
  video.writeBigUInt64BE(BigInt(dataEnd - 16 + extraLength), 24);
  const readRange = jest.fn(async (position, length) => {
    const offset = position < dataEnd ? position : position - extraLength;
    return Buffer.concat(
      [video.subarray(offset, position < dataEnd ? dataEnd : undefined)],
      length,
    );
  });

  await planLocationRemoval({
    readRange,
    sizeBytes: video.length + extraLength,
    fileName: 'a.mp4',
  });

  expect(readRange.mock.calls.length).toBeLessThan(10);
});

test.each([
  ['a damaged EXIF block', () => buildJpeg({ exif: joinBytes('II*\0\xff\xff\0\0') })],
  [
    'XMP in UTF-16',
    () => buildJpeg({ xmp: Buffer.from('<a exif:GPSLatitude="48,51N"/>', 'utf16le') }),
  ],
  [
    'the telemetry of a fragmented video',
    () =>
      joinBytes(
        buildVideo({ movieBoxes: [buildDataTrack({ position: 32, length: 8 })] }),
        buildBox('moof'),
      ),
  ],
  ['compressed XMP', () => buildJpeg({ xmp: deflateSync('<a exif:GPSLatitude="48,51N"/>') })],
  ['an MPEG stream that shows no metadata', () => joinBytes('\0\0\x01\xba', Buffer.alloc(64))],
  ['an unknown format', () => joinBytes('unknown bytes')],
])('refuses %s', async (_, buildFile) => {
  await expect(planRemoval(await buildFile())).rejects.toMatchObject(UNREMOVABLE);
});

test('a corrupted file gets patches within its length, or is refused', async () => {
  const files = await Promise.all(FILE_NAMES.map((name) => LOCATED_FILE_BUILDERS[name]()));
  const edits = fc.array(fc.tuple(fc.nat(), fc.constantFrom(0, 1, 0x3c, 0x7f, 0xff)), {
    minLength: 1,
    maxLength: 4,
  });

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), edits, async (file, byteEdits) => {
      const bytes = Buffer.from(file);
      byteEdits.forEach(([position, value]) => (bytes[position % bytes.length] = value));
      const { patches = [], code = UNREMOVABLE.code } = await planRemoval(bytes).catch((error) => ({
        code: error.code ?? error.stack,
      }));

      expect(code).toBe(UNREMOVABLE.code);
      expect(
        patches.filter(({ position, length }) => position < 0 || position + length > bytes.length),
      ).toEqual([]);
    }),
    { seed: 19, numRuns: 1500 },
  );
});
