import { encodeUint16, encodeUint32 } from '@dev/testing/formats/binary';
import {
  buildBox,
  buildColorBox,
  buildKeyedMetadata,
  buildVideo,
} from '@dev/testing/formats/buildIsoMedia';
import { readFromMemory } from '@dev/testing/formats/readFromMemory';

const readVideo = (options) => readFromMemory(buildVideo(options));

test.each([
  ['mp42', 'mp4'],
  ['qt  ', 'mov'],
  ['M4V ', 'm4v'],
  ['3gp4', '3gp'],
])('reads brand "%s" as a video of format %s', async (brand, format) => {
  expect(await readVideo({ brand, durationSec: 2.5 })).toMatchObject({
    format,
    mediaType: 'video',
    durationSec: 2.5,
  });
});

test.each([
  [90, 64, 96],
  [180, 96, 64],
  [270, 64, 96],
])('gives a rotation of %i degrees the size %i by %i', async (rotation, width, height) => {
  expect(await readVideo({ rotation })).toMatchObject({ width, height });
});

test('takes the duration of a fragmented video from its extends header', async () => {
  const movieBoxes = [buildBox('mvex', buildBox('mehd', encodeUint32(0, 1800)))];

  expect((await readVideo({ durationSec: 0, movieBoxes })).durationSec).toBe(3);
});

test('dates a video by its movie header', async () => {
  expect((await readVideo({ createdAt: '2024-01-28T11:09:05Z' })).metadata.takenAt).toBe(
    '2024-01-28T11:09:05',
  );
});

test('has no date when the movie header holds 0', async () => {
  expect((await readVideo()).metadata.takenAt).toBeNull();
});

test('prefers QuickTime keys, whose date is local', async () => {
  const keys = buildKeyedMetadata({
    'com.apple.quicktime.make': 'Apple',
    'com.apple.quicktime.model': 'iPhone X',
    'com.apple.quicktime.creationdate': '2019-02-12T15:27:12+0800',
    'com.apple.quicktime.location.ISO6709': '+27.1281+100.2508+012.500/',
  });

  const { metadata } = await readVideo({ createdAt: '2019-02-12T07:27:12Z', movieBoxes: [keys] });

  expect(metadata).toMatchObject({
    camera: 'Apple iPhone X',
    takenAt: '2019-02-12T15:27:12',
    takenAtOffset: '+08:00',
    lat: 27.1281,
    lon: 100.2508,
    altitudeM: 12.5,
  });
});

test.each([
  ['an Android', buildBox('©xyz', encodeUint16(16, 0), '-33.5000-070.25/')],
  [
    'a 3GPP',
    buildBox(
      'loci',
      Buffer.alloc(6),
      'Place\0\0',
      encodeUint32(-70.25 * 0x10000, -33.5 * 0x10000, 0),
    ),
  ],
])('reads %s location', async (_, locationBox) => {
  const { metadata } = await readVideo({ movieBoxes: [buildBox('udta', locationBox)] });

  expect(metadata).toMatchObject({ lat: -33.5, lon: -70.25, altitudeM: null });
});

test('marks an HLG video as HDR', async () => {
  expect((await readVideo({ sampleEntryBoxes: [buildColorBox(18)] })).isHdr).toBe(true);
});

test('refuses a movie that has only sound', async () => {
  await expect(readVideo({ handlerType: 'soun' })).rejects.toMatchObject({
    code: 'UNSUPPORTED_FORMAT',
  });
});
