import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from '@/theme';

const MIN_SEGMENT_COUNT = 2;
/** A path of this many characters fits one line of a row on a phone. */
const MAX_WHOLE_LENGTH = 21;
/** The same in a row of MAX_CONTENT_WIDTH. */
const MAX_WIDE_WHOLE_LENGTH = 56;

export const PATH_SEPARATOR = ' / ';

export const joinTexts = (texts, separator = ' · ') => texts.filter(Boolean).join(separator);

/**
 * Shortens each long one of `paths` to its last segments, as "… / Pictures / Import", and keeps as many as
 * it takes to tell it from the other paths.
 */
export function shortenPaths(paths, maxWholeLength = MAX_WHOLE_LENGTH) {
  const getSuffix = (path, segmentCount) =>
    path.split('/').slice(-segmentCount).join(PATH_SEPARATOR);
  return paths.map((path) => {
    const wholeText = path.split('/').join(PATH_SEPARATOR);
    if (wholeText.length <= maxWholeLength) {
      return wholeText;
    }
    const isAmbiguous = (count) =>
      paths.some((other) => other !== path && getSuffix(other, count) === getSuffix(path, count));
    let segmentCount = MIN_SEGMENT_COUNT;
    while (isAmbiguous(segmentCount)) {
      segmentCount += 1;
    }
    const isShortened = segmentCount < path.split('/').length;
    return `${isShortened ? `…${PATH_SEPARATOR}` : ''}${getSuffix(path, segmentCount)}`;
  });
}

/** Returns `paths` as shortenPaths does, for the width of a row in this window. */
export function useShortenedPaths(paths) {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= MAX_CONTENT_WIDTH * fontScale;
  return shortenPaths(paths, isWide ? MAX_WIDE_WHOLE_LENGTH : MAX_WHOLE_LENGTH);
}
