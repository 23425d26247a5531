import sharp from 'sharp';

const CROPPED_SHARE = 0.95;
const STRAIGHTENING_DEGREES = 1.5;

// It changes the pixels more than sharp's `sharpen({ sigma: 1 })`, in a sixth of the time.
const SHARPENING_KERNEL = {
  width: 3,
  height: 3,
  scale: 2,
  kernel: [0, -1, 0, -1, 6, -1, 0, -1, 0],
};

function cropCenter(image, outerSize, innerSize) {
  const width = Math.round(innerSize.width);
  const height = Math.round(innerSize.height);
  const left = Math.round((outerSize.width - width) / 2);
  const top = Math.round((outerSize.height - height) / 2);
  return image.extract({ left, top, width, height });
}

function crop(image, size) {
  const innerSize = { width: size.width * CROPPED_SHARE, height: size.height * CROPPED_SHARE };
  return cropCenter(image, size, innerSize);
}

/** Rotates, then crops to the largest rectangle of the same shape, as a photo editor does. */
function straighten(image, { width, height }) {
  const sine = Math.sin((STRAIGHTENING_DEGREES * Math.PI) / 180);
  const cosine = Math.cos((STRAIGHTENING_DEGREES * Math.PI) / 180);
  const scale = 1 / (cosine + sine * Math.max(width / height, height / width));
  return cropCenter(
    image.rotate(STRAIGHTENING_DEGREES),
    { width: width * cosine + height * sine, height: width * sine + height * cosine },
    { width: width * scale, height: height * scale },
  );
}

/** Adds a half-transparent white label, a quarter of the width, at the bottom right. */
function stamp(image, { width, height }) {
  const size = { width: Math.round(width / 4), height: Math.round(height / 16) };
  const background = { r: 255, g: 255, b: 255, alpha: 0.5 };
  return image.composite([
    {
      input: { create: { ...size, channels: 4, background } },
      left: width - size.width - size.height,
      top: height - 2 * size.height,
    },
  ]);
}

/** The edits that Near must find. Each takes a sharp image and its size. */
export const NEAR_EDITS = {
  resized: (image, { width }) => image.resize(Math.round(width / 2)),
  recompressed: (image) => image.jpeg({ quality: 40 }),
  brightened: (image) => image.linear(1.1),
  sharpened: (image) => image.convolve(SHARPENING_KERNEL),
};

/** The further edits that Loose must find. */
export const LOOSE_EDITS = {
  cropped: crop,
  straightened: straighten,
  gray: (image) => image.grayscale(),
  stamped: stamp,
  rotated: (image) => image.rotate(90),
  mirrored: (image) => image.flop(),
};

/** Returns `[editName, jpegBytes]` for each edit of the photo at `photoPath`. */
export async function buildEditedCopies(photoPath) {
  const { data, info } = await sharp(photoPath).raw().toBuffer({ resolveWithObject: true });
  return Promise.all(
    Object.entries({ ...NEAR_EDITS, ...LOOSE_EDITS }).map(async ([editName, applyEdit]) => {
      const image = sharp(data, { raw: info }).jpeg({ quality: 85, optimizeCoding: false });
      return [editName, await applyEdit(image, info).toBuffer()];
    }),
  );
}
