import { Platform, StyleSheet } from 'react-native';
import sharp from 'sharp';
import { buildImage } from '@dev/testing/buildImage';
import { findOnStage, launchViewer } from '@dev/testing/launchViewer';

const testOnIos = Platform.OS === 'ios' ? test : test.skip;

/** Returns the size of a view whose insets are percentages of `parentSize`. */
function measureView(style, parentSize) {
  const {
    inset,
    left = inset,
    right = inset,
    top = inset,
    bottom = inset,
  } = StyleSheet.flatten(style);
  const toRatio = (start, end) => 1 - (parseFloat(start) + parseFloat(end)) / 100;
  return {
    width: parentSize.width * toRatio(left, right),
    height: parentSize.height * toRatio(top, bottom),
  };
}

/** The long side of SDWebImage's decode, which ignores the EXIF orientation of `storedSize`. */
function getDecodedLongSide(storedSize, viewSize) {
  const scale = Math.min(viewSize.width / storedSize.width, viewSize.height / storedSize.height);
  return scale * Math.max(storedSize.width, storedSize.height);
}

testOnIos(
  'a photo that is stored sideways is decoded at the size at which it is shown',
  async () => {
    const storedSize = { width: 96, height: 72 };
    const photo = await sharp(await buildImage(storedSize))
      .withMetadata({ orientation: 6 })
      .toBuffer();
    await launchViewer({ files: { 'a.jpg': photo } });

    const { style } = (await findOnStage('original-a.jpg')).props;

    expect(
      getDecodedLongSide(storedSize, measureView(style, { width: 300, height: 400 })),
    ).toBeCloseTo(400);
  },
);
