import { encodeUint16, encodeUint32 } from '@dev/testing/formats/binary';
import { buildJpeg } from '@dev/testing/formats/buildImageFiles';
import { buildBox, buildKeyedMetadata, buildVideo } from '@dev/testing/formats/buildIsoMedia';
import { buildExif } from '@dev/testing/formats/buildMetadata';
import { readFromMemory } from '@dev/testing/formats/readFromMemory';

const createdAt = '2021-06-23T18:51:01Z';

async function readMetadata(options, fileName = 'clip.mp4') {
  return (await readFromMemory(buildVideo({ createdAt, ...options }), fileName)).metadata;
}

test.each([
  ['Samsung', buildKeyedMetadata({ 'com.samsung.android.utc_offset': '-0330' })],
  ['GoPro', buildBox('udta', buildBox('GPMF', 'TZONs\x02\0\x01', encodeUint16(-210)))],
  [
    'Sony',
    buildBox(
      'uuid',
      Buffer.from('55534d5421d24fcebb88695cfac9c740', 'hex'),
      buildBox('MTDT', encodeUint16(1, 12), encodeUint32(0x0b), encodeUint16(0, 0, -210)),
    ),
  ],
])('applies the offset tag of %s', async (_, box) => {
  expect(await readMetadata({ movieBoxes: [box] })).toMatchObject({
    takenAt: '2021-06-23T15:21:01',
    takenAtOffset: '-03:30',
    takenAtSource: 'camera',
  });
});

test("reads the local time in Sony's XML", async () => {
  const xml =
    '<NonRealTimeMeta><CreationDate value="2021-06-23T20:51:01+02:00"/></NonRealTimeMeta>';
  const metaBox = buildBox('meta', '\0\0\0\0', buildBox('xml ', '\0\0\0\0', xml));

  const { metadata } = await readFromMemory(Buffer.concat([buildVideo({ createdAt }), metaBox]));

  expect(metadata.takenAt).toBe('2021-06-23T20:51:01');
});

test("reads the local time in Canon's thumbnail", async () => {
  const jpeg = await buildJpeg({ exif: buildExif({ dateTimeOriginal: '2021:06:23 20:51:01' }) });
  const movieBoxes = [buildBox('udta', buildBox('CNTH', buildBox('CNDA', jpeg)))];

  expect((await readMetadata({ movieBoxes })).takenAt).toBe('2021-06-23T20:51:01');
});

test('takes the local time from the file name', async () => {
  expect(await readMetadata({}, 'VID_20210624_003559.mp4')).toMatchObject({
    takenAt: '2021-06-24T00:35:59',
    takenAtOffset: '+05:45',
    takenAtSource: 'fileName',
  });
});

test('takes the name of a long recording whose header holds its end', async () => {
  expect(await readMetadata({ durationSec: 1260 }, '20210623_143001.mp4')).toMatchObject({
    takenAt: '2021-06-23T14:30:01',
    takenAtOffset: '-04:00',
  });
});

test.each(['PXL_20210623_185032000.mp4', 'VID_20210701_145059.mp4', 'VID-20210623-WA0001.mp4'])(
  'keeps the header of %s',
  async (fileName) => {
    expect(await readMetadata({}, fileName)).toMatchObject({
      takenAt: '2021-06-23T18:51:01',
      takenAtSource: 'videoHeader',
    });
  },
);

test('prefers the header to a tag that has only its year', async () => {
  const movieBoxes = [buildBox('udta', buildBox('©day', encodeUint16(4, 0), '2021'))];

  expect((await readMetadata({ movieBoxes })).takenAt).toBe('2021-06-23T18:51:01');
});
