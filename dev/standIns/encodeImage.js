function premultiplyAlpha(pixels) {
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const alpha = pixels[offset + 3];
    for (let channel = 0; alpha < 255 && channel < 3; channel += 1) {
      pixels[offset + channel] = Math.round((pixels[offset + channel] * alpha) / 255);
    }
  }
}

/** Runs the sharp pipeline `image` and resolves with `{ bytes, width, height }` in `format`. */
export async function encodeImage(image, format, quality) {
  const encoders = {
    jpeg: () => image.flatten({ background: 'white' }).jpeg({ quality }),
    png: () => image.png(),
    rgba: () => image.ensureAlpha().raw(),
  };
  image.toColourspace('srgb');
  const { data, info } = await encoders[format]().toBuffer({ resolveWithObject: true });
  if (format === 'rgba') {
    premultiplyAlpha(data);
  }
  return { bytes: data, width: info.width, height: info.height };
}
