import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Chip } from '@/components/atoms';
import { MAX_RATING, NO_RATING, REJECTED_RATING } from '@/core/ratings';
import { SPACING } from '@/theme';
import { useFormatters } from '@/translations/useFormatters';
import { styles } from './Directories/styles';
import { useFormatRatingRange } from './useFormatRatingRange';

const STARRED = { minimum: 1, maximum: MAX_RATING };
const UNRATED = { minimum: NO_RATING, maximum: NO_RATING };
const REJECTED = { minimum: REJECTED_RATING, maximum: REJECTED_RATING };
const HIGHER_RANGES = [2, 3, 4, 5].map((minimum) => ({ minimum, maximum: MAX_RATING }));

function countTiles(ratingCounts, { minimum, maximum }) {
  return [...ratingCounts]
    .filter(([rating]) => rating >= minimum && rating <= maximum)
    .reduce((sum, [, tileCount]) => sum + tileCount, 0);
}

/** The higher ranges appear beside the starred one once that is chosen. */
function listRanges({ ratingCounts, ratingFilter }) {
  const isNarrower = (range) =>
    ratingCounts.has(range.minimum) &&
    countTiles(ratingCounts, range) < countTiles(ratingCounts, STARRED);
  const higherRanges = HIGHER_RANGES.filter(
    (range) => range === ratingFilter || (ratingFilter?.minimum > 0 && isNarrower(range)),
  );
  return [STARRED, ...higherRanges, UNRATED, REJECTED];
}

/** Returns whether the list has ratings to filter by. Call it from an observer. */
export function hasRatingChips({ ratingCounts, ratingFilter }) {
  return ratingCounts.size > 0 || ratingFilter !== null;
}

function RatingChipsView({ browser }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatRange = useFormatRatingRange();
  const scrollRef = useRef(null);
  const { width } = useWindowDimensions();

  /** A new filter mounts the row again, at its start. */
  function revealChip({ nativeEvent: { layout } }) {
    const x = Math.max(0, layout.x + layout.width + SPACING.lg - width);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  function getChipTexts(range) {
    const countText = formatNumber(countTiles(browser.ratingCounts, range));
    const name = formatRange(range);
    const label = `${name}, ${countText}`;
    if (range.minimum <= 0) {
      return { label, title: `${name} ${countText}` };
    }
    const stars = range.minimum === MAX_RATING ? range.minimum : `${range.minimum}+`;
    return {
      label,
      icon: 'star',
      title: range === STARRED ? countText : `${stars} (${countText})`,
    };
  }

  const renderChip = (range, texts) => (
    <Chip
      key={range?.minimum ?? 'all'}
      role="radio"
      aria-checked={range === browser.ratingFilter}
      variant={range === browser.ratingFilter ? 'inverted' : 'plain'}
      isDisabled={browser.selection.isSelecting}
      onPress={() => browser.setRatingFilter(range)}
      onLayout={range === browser.ratingFilter ? revealChip : undefined}
      {...texts}
    />
  );

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('browser:ratings.filter')}
      showsHorizontalScrollIndicator={false}
      style={styles.chipRow}
      contentContainerStyle={styles.chips}
    >
      {renderChip(null, { title: t('browser:ratings.all') })}
      {listRanges(browser).map((range) => renderChip(range, getChipTexts(range)))}
    </ScrollView>
  );
}

export const RatingChips = observer(RatingChipsView);
