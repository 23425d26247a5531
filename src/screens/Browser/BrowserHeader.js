import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { ScreenHeader } from '@/components/molecules';
import { getBaseName } from '@/core/paths';
import { useResultTitle } from '@/screens/Search/useResultTitle';
import { isFieldSort, isMapSort, isReversedStrip } from '@/services/browsing/sorts';
import { useAppStores } from '@/store/AppContext';
import { useDirectoryActions } from './Directories/useDirectoryActions';
import { useFormatCounts } from './useFormatCounts';
import { useFormatRatingRange } from './useFormatRatingRange';

/** The width of the header's buttons and margins. */
const CONTROLS_WIDTH = 170;
/** An estimate for the subtitle's font, between the widths of Latin and Cyrillic text. */
const CHARACTER_WIDTH = 6.5;
const MAX_SUBTITLE_FONT_SCALE = 1.4;

function useTitle({ resultSet, location, routeScope }) {
  const { t } = useTranslation();
  const { sources } = useAppStores();
  const formatRatingRange = useFormatRatingRange();
  const resultTitle = useResultTitle(resultSet?.query);
  if (resultSet) {
    return resultTitle;
  }
  if (location) {
    return getBaseName(location.path) || (sources.getSource(location.sourceId)?.name ?? '');
  }
  if (routeScope.rating) {
    return formatRatingRange(routeScope.rating);
  }
  return routeScope.type === 'tag' ? routeScope.tag : t('common:allSources');
}

/** Returns the counts, and the order too where both fit. */
function useSubtitle({ listing, sort }) {
  const { t } = useTranslation();
  const formatCounts = useFormatCounts();
  const { width, fontScale } = useWindowDimensions();
  const sortName = isFieldSort(sort) ? `${sort.key}.${sort.direction}` : sort.key;
  const orderName = t(`browser:orders.${sortName}`);
  const order = isReversedStrip(sort) ? t('browser:reversed', { order: orderName }) : orderName;
  if (!listing || listing.tileCount === null) {
    return order;
  }
  const counts = formatCounts(listing);
  const fullText = `${counts} · ${order}`;
  const textWidth =
    fullText.length * CHARACTER_WIDTH * Math.min(fontScale, MAX_SUBTITLE_FONT_SCALE);
  return listing.tileCount > 0 && textWidth <= width - CONTROLS_WIDTH ? fullText : counts;
}

function GridViewButtonView({ isDisabled }) {
  const { t } = useTranslation();
  const { settings } = useAppStores();
  const { showError } = useToast();
  const gridView = settings.values.gridView === 'squares' ? 'proofSheet' : 'squares';
  return (
    <IconButton
      icon={gridView === 'squares' ? 'view-grid-outline' : 'image-text'}
      label={t(`browser:views.${gridView}`)}
      isDisabled={isDisabled}
      onPress={() => settings.updateSettings({ gridView }).catch(showError)}
    />
  );
}

const GridViewButton = observer(GridViewButtonView);

function BrowserHeaderView({ browser, title: routeTitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scopeTitle = useTitle(browser);
  const title = routeTitle ?? scopeTitle;
  const subtitle = useSubtitle(browser);
  const { showDirectoryMenu } = useDirectoryActions(browser);
  const isEmpty = browser.rowIds.length === 0;

  return (
    <ScreenHeader
      title={title}
      titleVariant={browser.resultSet ? 'bodyStrong' : 'heading'}
      subtitle={subtitle}
      titleLabel={t('browser:directories.actions', { name: title })}
      onPressTitle={browser.directory ? () => showDirectoryMenu(browser.location) : undefined}
      onBack={() => navigation.goBack()}
    >
      {!isMapSort(browser.sort) && <GridViewButton isDisabled={isEmpty} />}
      <IconButton
        icon="checkbox-multiple-marked-outline"
        label={t('browser:selection.start')}
        isDisabled={isEmpty}
        onPress={() => browser.selection.startSelecting()}
      />
    </ScreenHeader>
  );
}

export const BrowserHeader = observer(BrowserHeaderView);
