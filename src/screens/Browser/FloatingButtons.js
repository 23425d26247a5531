import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/atoms';
import { useOverlays, useToast } from '@/components/hooks';
import { SPACING } from '@/theme';
import { SortSheet } from './SortSheet/SortSheet';
import { useStyles } from './styles';

const BUTTON_HEIGHT = 50;
const MIN_HEIGHT_FOR_COLUMN = 500;

function useButtonLayout() {
  const isColumn = useWindowDimensions().height >= MIN_HEIGHT_FOR_COLUMN;
  return { isColumn, bottom: Math.max(useSafeAreaInsets().bottom + SPACING.sm, SPACING.lg) };
}

/** Returns the height at the bottom of the screen that the buttons cover. */
export function useFloatingButtonsHeight() {
  const { isColumn, bottom } = useButtonLayout();
  return bottom + (isColumn ? 2 : 1) * (BUTTON_HEIGHT + SPACING.md);
}

export function FloatingButtons({ browser, hasSearch }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showOverlay } = useOverlays();
  const { showError } = useToast();
  const { isColumn, bottom } = useButtonLayout();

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
    <View style={[styles.floatingButtons, !isColumn && styles.floatingRow, { bottom }]}>
      <Button
        variant="inverted"
        icon="sort"
        title={t('browser:sort.open')}
        onPress={() => chooseSort().catch(showError)}
        style={styles.sortButton}
      />
      {hasSearch && (
        <Button
          variant="primary"
          icon="magnify"
          title={t('browser:search')}
          onPress={() =>
            navigation.push('Search', {
              scope: browser.routeScope ?? browser.resultSet.query.scope,
            })
          }
          style={styles.searchButton}
        />
      )}
    </View>
  );
}
