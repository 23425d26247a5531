import sharp from 'sharp';
import { buildPage, buildPhoto, drawDigits, encodeJpeg } from '@dev/testing/buildImageVariants';
import { assessMember } from '@dev/testing/assessMember';
import { buildShadedReceipt } from '@dev/testing/buildShadedReceipt';

const buildUnmarked = (reason) => ({ reason, advantages: [] });

let photo;

beforeAll(async () => {
  photo = await buildPhoto();
});

describe('a picture that differs in one digit', () => {
  const encodings = {
    'a PNG': (image) => image,
    'an equally compressed JPEG': (image) => encodeJpeg(image),
    'a more compressed JPEG': (image) => encodeJpeg(image, { quality: 50 }),
    'a smaller JPEG': (image) => encodeJpeg(image, { width: 300, quality: 75 }),
  };

  async function assessDigits(background, encodeMember, style) {
    const kept = await encodeJpeg(await drawDigits(background, '4371', style));
    const member = await encodeMember(await drawDigits(background, '4971', style));
    return assessMember({ kept, member });
  }

  test.each(Object.entries(encodings))(
    'is not marked when it is a photo in %s',
    async (_, encode) => {
      expect(await assessDigits(photo, encode, { color: '#fff' })).toEqual(
        buildUnmarked('difference'),
      );
    },
  );

  test.each(Object.entries(encodings).slice(1))(
    'is not marked when it is a document in %s, however faint the digit is',
    async (_, encode) => {
      const style = { size: 5, color: '#e8e8e8' };

      expect(await assessDigits(await buildPage(), encode, style)).toEqual(
        buildUnmarked('document'),
      );
    },
  );

  test('is not marked when the digit is 5 pixels high on a more compressed photo', async () => {
    const encode = (image) => encodeJpeg(image, { quality: 60 });

    expect(await assessDigits(photo, encode, { size: 5, color: '#333' })).toEqual(
      buildUnmarked('unproven'),
    );
  });

  test('is not marked when the digit is below the noise of a smaller photo', async () => {
    const encode = (image) => encodeJpeg(image, { width: 433, quality: 60 });

    expect(await assessDigits(photo, encode, { size: 6, color: '#444' })).toEqual(
      buildUnmarked('unproven'),
    );
  });

  test('is not marked when it is a shaded receipt at half size', async () => {
    const encode = (image) => encodeJpeg(image, { width: 200, quality: 70 });

    expect(
      await assessDigits(await buildShadedReceipt(), encode, { size: 9, color: '#aaa' }),
    ).toEqual(buildUnmarked('document'));
  });

  test.each([
    ['top', 8, { quality: 35 }],
    ['bottom', 295, { width: 240, quality: 70 }],
  ])('is not marked when it has an orange timestamp at the %s', async (_, top, options) => {
    const background = await sharp(photo).blur(1).linear(0.3, 110).toBuffer();
    const [kept, member] = await Promise.all(
      ['124307', '124807'].map((digits) =>
        drawDigits(background, digits, { size: 9, color: '#fa3', top }),
      ),
    );

    expect(
      await assessMember({
        kept: await encodeJpeg(kept),
        member: await encodeJpeg(member, options),
      }),
    ).toEqual(buildUnmarked('document'));
  });

  test.each([{ quality: 60 }, { width: 360, quality: 75 }])(
    'is not marked when the digit is as bright as its background, in a copy of %j',
    async (options) => {
      const panel = { create: { width: 160, height: 60, channels: 3, background: '#a0a0a0' } };
      const background = await sharp(photo)
        .composite([{ input: panel, left: 20, top: 240 }])
        .toBuffer();
      const encode = (image) => encodeJpeg(image, options);

      expect(await assessDigits(background, encode, { size: 18, color: '#ff8c1a' })).toEqual(
        buildUnmarked('unproven'),
      );
    },
  );

  test('is not marked when both are PNG files that differ by one level', async () => {
    const [kept, member] = await Promise.all(
      ['3', '9'].map(async (digit) => drawDigits(await buildPage(), digit, { color: '#f3f3f3' })),
    );

    expect(await assessMember({ kept, member })).toEqual(buildUnmarked('difference'));
  });

  test('is not marked when the digit lies across two bands of a large photo', async () => {
    const background = await sharp(photo).resize(2000).png({ compressionLevel: 0 }).toBuffer();
    const encode = (image) => encodeJpeg(image, { quality: 70 });

    expect(await assessDigits(background, encode, { top: 497 })).toEqual(
      buildUnmarked('difference'),
    );
  });
});
