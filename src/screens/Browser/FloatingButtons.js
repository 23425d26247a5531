import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/atoms';
import { useOverlays, useToast } from '@/components/hooks';
import { SPACING } from '@/theme';
import { SortSheet } from './SortSheet/SortSheet';
import { useStyles } from './styles';

const BUTTON_HEIGHT = 50;
/** Keeps the buttons away between two flicks. */
const RETURN_DELAY_MS = 300;
/** A narrower row has room for the two titles, but not for their icons. */
const MIN_WIDTH_FOR_ICONS = 340;

/** Returns the distance from the bottom of the screen to the buttons. */
export function useFloatingButtonsBottom() {
  return Math.max(useSafeAreaInsets().bottom + SPACING.sm, SPACING.lg);
}

/** Returns the height at the bottom of the screen that the buttons cover. */
export function useFloatingButtonsHeight() {
  return useFloatingButtonsBottom() + BUTTON_HEIGHT + SPACING.md;
}

function useSlideStyle(isAway) {
  const distance = useFloatingButtonsHeight() + SPACING.lg;
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(isAway ? withTiming(1) : withDelay(RETURN_DELAY_MS, withTiming(0))),
    [isAway, progress],
  );
  return useAnimatedStyle(() => ({ transform: [{ translateY: progress.get() * distance }] }));
}

/** Search takes the scopes that it can name and store; for any other it looks in all sources. */
function getSearchScope({ routeScope, resultSet }) {
  const { rating, showsEachFile, ...scope } = routeScope ?? resultSet.query.scope;
  return scope.type === 'rows' ? { type: 'all' } : scope;
}

function FloatingButtonsView({ browser, hasSearch }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showOverlay } = useOverlays();
  const { showError } = useToast();
  const bottom = useFloatingButtonsBottom();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const slideStyle = useSlideStyle(browser.isScrollingDown);

  async function chooseSort() {
    const sort = await showOverlay(SortSheet, {
      sort: browser.sort,
      isRanked: Boolean(browser.resultSet?.isRanked),
    });
    if (sort) {
      await browser.setSort(sort);
    }
  }

  return (
    <Animated.View style={[styles.floatingButtons, { bottom }, slideStyle]}>
      <Button
        variant="inverted"
        icon={hasIcons && 'sort'}
        title={t('browser:sort.open')}
        onPress={() => chooseSort().catch(showError)}
        style={styles.sortButton}
      />
      {hasSearch && (
        <Button
          variant="primary"
          icon={hasIcons && 'magnify'}
          title={t('browser:search')}
          onPress={() => navigation.push('Search', { scope: getSearchScope(browser) })}
        />
      )}
    </Animated.View>
  );
}

export const FloatingButtons = observer(FloatingButtonsView);
