import sharp from 'sharp';
import {
  addNoise,
  buildPage,
  buildPhoto,
  drawDigits,
  encodeJpeg,
} from '@dev/testing/buildImageVariants';
import { assessMember, assessPaths } from '@dev/testing/assessMember';
import { launchDuplicates } from '@dev/testing/launchDuplicates';

const MARKED = { reason: null, advantages: [] };
const buildUnmarked = (reason) => ({ reason, advantages: [] });

let photo;
let original;

beforeAll(async () => {
  photo = await buildPhoto();
  original = await encodeJpeg(photo);
});

describe('a copy of a photo', () => {
  test.each([30, 60, 85])('is marked when it is recompressed at quality %i', async (quality) => {
    const copy = await encodeJpeg(original, { quality });

    expect(await assessMember({ kept: original, member: copy })).toEqual(MARKED);
  });

  test.each([
    [432, 92],
    [333, 60],
    [240, 80],
    [120, 85],
  ])('is marked when it is %i pixels wide at quality %i', async (width, quality) => {
    const copy = await encodeJpeg(original, { width, quality });

    expect(await assessMember({ kept: original, member: copy })).toEqual(MARKED);
  });

  test.each(['linear', 'cubic'])('is marked when a %s filter resized it', async (kernel) => {
    const copy = await sharp(original).resize({ width: 300, kernel }).jpeg().toBuffer();

    expect(await assessMember({ kept: original, member: copy })).toEqual(MARKED);
  });

  test('is marked when it was resized from a decode at half size', async () => {
    const copy = await encodeJpeg(await encodeJpeg(original, { width: 240, quality: 100 }), {
      width: 150,
    });

    expect(await assessMember({ kept: original, member: copy })).toEqual(MARKED);
  });

  test('is marked when a decode at half size dropped its odd last row', async () => {
    const lastRow = { create: { width: 60, height: 1, channels: 3, background: '#fff' } };
    const kept = await sharp(await buildPhoto({ height: 193 }))
      .composite([{ input: lastRow, left: 40, top: 192 }])
      .jpeg({ quality: 90 })
      .toBuffer();

    expect(await assessMember({ kept, member: await encodeJpeg(kept, { width: 159 }) })).toEqual(
      MARKED,
    );
  });

  test('is marked when the decoder clips its highlights and shadows', async () => {
    const kept = await sharp(photo).linear(3, -256).jpeg({ quality: 95 }).toBuffer();

    expect(await assessMember({ kept, member: await encodeJpeg(kept, { quality: 50 }) })).toEqual(
      MARKED,
    );
  });

  test('is not called the original when it is smaller and sharpened', async () => {
    const member = await sharp(original).resize(300).sharpen({ sigma: 0.6 }).jpeg().toBuffer();

    expect(await assessMember({ kept: original, member })).toMatchObject({ advantages: [] });
  });

  test('is marked when it was saved again at a higher quality', async () => {
    const kept = await encodeJpeg(photo, { quality: 75 });

    expect(await assessMember({ kept, member: await encodeJpeg(kept) })).toEqual(MARKED);
  });

  test('is marked when an encoder with trellis quantization recompressed it', async () => {
    const member = await sharp(original).jpeg({ quality: 70, mozjpeg: true }).toBuffer();

    expect(await assessMember({ kept: original, member })).toEqual(MARKED);
  });

  test.each([2, 3, 5, 6, 8])(
    'is marked at Loose when it is recompressed and turned as by orientation %i',
    async (orientation) => {
      const image = sharp(photo).extract({ left: 0, top: 0, width: 477, height: 315 });
      const kept = await image.jpeg({ quality: 90 }).toBuffer();
      const member = await sharp(kept)
        .withMetadata({ orientation })
        .jpeg({ quality: 60 })
        .toBuffer();

      expect(await assessMember({ kept, member, level: 'loose' })).toEqual(MARKED);
    },
  );

  test('is marked when it is a JPEG of the kept PNG', async () => {
    expect(await assessMember({ kept: photo, member: original })).toEqual(MARKED);
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'is marked at Loose when its pixels are turned as by orientation %i',
    async (orientation) => {
      const tagged = await sharp(photo).withMetadata({ orientation }).jpeg().toBuffer();
      const copy = await sharp(tagged).autoOrient().resize(250).jpeg({ quality: 60 }).toBuffer();
      const kept = await encodeJpeg(photo, { quality: 80 });

      expect(await assessMember({ kept, member: copy, level: 'loose' })).toEqual(MARKED);
    },
  );

  test('is marked when it is a JPEG of the kept WebP', async () => {
    const kept = await sharp(photo).webp({ quality: 90 }).toBuffer();

    expect(await assessMember({ kept, member: await encodeJpeg(kept, { quality: 80 }) })).toEqual(
      MARKED,
    );
  });

  test('is not marked when it is a smaller WebP, whose compression is unknown', async () => {
    const copy = await sharp(original).resize(240).webp({ quality: 90 }).toBuffer();

    expect(await assessMember({ kept: original, member: copy })).toEqual(buildUnmarked('unproven'));
  });
});

describe('an original', () => {
  test.each([35, 85])('is better than a kept copy of quality %i', async (quality) => {
    const kept = await encodeJpeg(original, { quality });

    expect(await assessMember({ kept, member: original })).toEqual({
      reason: 'better',
      advantages: ['quality'],
    });
  });

  test('is better than a kept copy that was saved again at a higher quality', async () => {
    const member = await encodeJpeg(photo, { quality: 75 });

    expect(await assessMember({ kept: await encodeJpeg(member), member })).toEqual({
      reason: 'better',
      advantages: ['quality'],
    });
  });

  test('is not marked against a kept copy of the same quality', async () => {
    const kept = await encodeJpeg(original);

    expect(await assessMember({ kept, member: original })).toEqual(buildUnmarked('unproven'));
  });

  test.each([90, 98])('is not marked against a kept WebP copy of quality %i', async (quality) => {
    const member = await encodeJpeg(photo, { quality: 60 });
    const kept = await sharp(member).webp({ quality }).toBuffer();

    expect(await assessMember({ kept, member })).toEqual(buildUnmarked('unproven'));
  });

  test('is better than a smaller kept copy', async () => {
    const kept = await encodeJpeg(original, { width: 240 });

    expect(await assessMember({ kept, member: original })).toEqual({
      reason: 'better',
      advantages: ['resolution'],
    });
  });

  test.each([
    [560, 95],
    [720, 70],
    [960, 80],
  ])('is better than a kept copy enlarged to %i pixels at quality %i', async (width, quality) => {
    const kept = await encodeJpeg(original, { width, quality });

    expect(await assessMember({ kept, member: original })).toEqual({
      reason: 'better',
      advantages: ['original'],
    });
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'of orientation %i is better than an upright enlargement',
    async (orientation) => {
      const image = sharp(photo).extract({ left: 0, top: 0, width: 477, height: 315 });
      const member = await image.withMetadata({ orientation }).jpeg().toBuffer();
      const kept = await sharp(member).autoOrient().resize(700).jpeg().toBuffer();

      expect(await assessMember({ kept, member })).toMatchObject({ advantages: ['original'] });
    },
  );

  test('that is kept leaves its enlargement unmarked and without an advantage', async () => {
    const member = await encodeJpeg(original, { width: 960 });

    expect(await assessMember({ kept: original, member })).toEqual(buildUnmarked('unproven'));
  });
});

test('marks a screenshot with equal pixels in other bytes', async () => {
  const kept = await drawDigits(await buildPage(), '4371');
  const member = await sharp(kept).ensureAlpha().png({ compressionLevel: 9 }).toBuffer();

  expect(await assessMember({ kept, member })).toEqual(MARKED);
});

test('does not mark a time-lapse frame that differs only in sensor noise', async () => {
  const [kept, member] = await Promise.all(
    [1, 2].map(async (seed) => encodeJpeg(await addNoise(photo, { seed, amplitude: 2 }))),
  );

  expect(await assessMember({ kept, member })).toEqual(buildUnmarked('unproven'));
});

test('does not mark a more compressed time-lapse frame that differs only in sensor noise', async () => {
  const kept = await encodeJpeg(await addNoise(photo, { seed: 1, amplitude: 4 }), { quality: 92 });
  const member = await encodeJpeg(await addNoise(photo, { seed: 2, amplitude: 4 }), {
    quality: 80,
  });

  expect(await assessMember({ kept, member })).toEqual(buildUnmarked('unproven'));
});

test('does not mark a smaller copy of a screenshot that shows a photo', async () => {
  const [keptPath, memberPath] = ['Screenshots/a.png', 'Sent/a.jpg'];
  const member = await encodeJpeg(photo, { width: 300 });
  const app = await launchDuplicates({ [keptPath]: photo, [memberPath]: member });

  expect(await assessPaths(app, { keptPath, memberPath })).toEqual(buildUnmarked('document'));
});

test('does not mark a smaller time-lapse frame that is slightly brighter', async () => {
  const member = await sharp(photo).linear(1, 12).resize(300).jpeg({ quality: 85 }).toBuffer();

  expect(await assessMember({ kept: original, member })).toEqual(buildUnmarked('difference'));
});

test('does not mark a copy in which a small area has another color of equal brightness', async () => {
  const paint = (background) =>
    sharp(photo)
      .composite([
        { input: { create: { width: 8, height: 8, channels: 3, background } }, left: 99, top: 99 },
      ])
      .toBuffer();
  const kept = await encodeJpeg(await paint('#e04040'));
  const member = await encodeJpeg(await paint('#409240'), { quality: 70 });

  expect(await assessMember({ kept, member })).toEqual(buildUnmarked('difference'));
});

test('does not mark a smaller copy with a warmer tint', async () => {
  const tinted = sharp(photo).linear([1, 1, 1], [6, 0, -8]);
  const member = await tinted.resize(300).jpeg({ quality: 85 }).toBuffer();

  expect(await assessMember({ kept: original, member })).toEqual(buildUnmarked('difference'));
});

test('does not mark a photo with muted colors against its black-and-white version', async () => {
  const muted = await sharp(photo).modulate({ saturation: 0.1 }).toBuffer();
  const kept = await sharp(muted).grayscale().jpeg({ quality: 95 }).toBuffer();
  const member = await encodeJpeg(muted, { quality: 60 });

  expect(await assessMember({ kept, member })).toEqual(buildUnmarked('unproven'));
});

test('does not mark a faintly colored photo against its black-and-white version', async () => {
  const faintPhoto = await sharp(photo).modulate({ saturation: 0.05 }).toBuffer();
  const kept = await sharp(faintPhoto).grayscale().jpeg({ quality: 95 }).toBuffer();
  const member = await encodeJpeg(faintPhoto, { width: 300, quality: 75 });

  expect(await assessMember({ kept, member })).toEqual(buildUnmarked('unproven'));
});

test('does not mark a soft original against its enlargement', async () => {
  const member = await sharp(photo).blur(1.5).jpeg().toBuffer();
  const kept = await encodeJpeg(member, { width: 960 });

  expect(await assessMember({ kept, member })).toMatchObject({ advantages: ['original'] });
});

test('does not mark a very soft original against a slight enlargement', async () => {
  const member = await sharp(photo).blur(5).jpeg({ quality: 90 }).toBuffer();
  const kept = await encodeJpeg(member, { width: 600, quality: 85 });

  expect(await assessMember({ kept, member })).toEqual(buildUnmarked('unproven'));
});

test('does not mark a stretched copy', async () => {
  const member = await sharp(original).resize(300, 300, { fit: 'fill' }).toBuffer();

  expect(await assessMember({ kept: original, member })).toEqual(buildUnmarked('difference'));
});
