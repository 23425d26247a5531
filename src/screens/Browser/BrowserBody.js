import { when } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { ErrorState, LoadingState } from '@/components/molecules';
import { isLayoutSort, isMapSort } from '@/services/browsing/sorts';
import { useFile } from '@/store/useFile';
import { DirectoryChips, useDirectoryChips } from './Directories/DirectoryChips';
import { CHIP_ROW_HEIGHT } from './Directories/styles';
import { EmptyScope } from './EmptyScope';
import { FloatingButtons, useFloatingButtonsHeight } from './FloatingButtons';
import { hasRatingChips, RatingChips } from './RatingChips';
import { SimilarityMap } from './SimilarityMap/SimilarityMap';
import { useStyles } from './styles';
import { ThumbnailGrid } from './ThumbnailGrid/ThumbnailGrid';
import { useFileHandlers } from './useFileHandlers';
import { usePullToRefresh } from './usePullToRefresh';

const NO_ROW_ID = 0;

function LayoutProgressView({ browser }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  return (
    <LoadingState
      title={t(`browser:arranging.${browser.sort.key}`)}
      progress={browser.progress}
      onCancel={() => browser.setSort(browser.fallbackSort).catch(showError)}
    />
  );
}

const LayoutProgress = observer(LayoutProgressView);

function BrowserMapView({ browser, cells, ...mapProps }) {
  const { layout, selection } = browser;
  const shownLayout = useMemo(() => ({ ...layout, rowIds: cells }), [layout, cells]);
  const isSelected = useCallback((rowId) => selection.isSelected(rowId), [selection]);
  return (
    <SimilarityMap
      layout={shownLayout}
      isSelecting={selection.isSelecting}
      isSelected={isSelected}
      {...mapProps}
    />
  );
}

const BrowserMap = observer(BrowserMapView);

/** The grid or the map, or the loading, error or empty state. */
function BrowserBodyView({ browser, revealRowId: revealedFileRowId }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { listing, sort, error, selection } = browser;
  const window = useWindowDimensions();
  const [size, setSize] = useState({ width: window.width, height: window.height });
  const viewRef = useRef(null);
  const fileHandlers = useFileHandlers(browser, viewRef);
  const refresh = usePullToRefresh(browser);
  const bottomInset = useFloatingButtonsHeight();
  const scopeDirectories = useDirectoryChips(browser);
  const directories = isMapSort(sort) && browser.rowIds.length > 0 ? null : scopeDirectories;
  const ratingChips = hasRatingChips(browser) && <RatingChips browser={browser} />;
  const chips = (
    <>
      {directories && <DirectoryChips browser={browser} directories={directories} />}
      {ratingChips}
    </>
  );
  const chipsHeight = CHIP_ROW_HEIGHT * [directories, ratingChips].filter(Boolean).length;
  const revealRowId = useFile(revealedFileRowId ?? NO_ROW_ID)?.tileRowId;
  const hasFiles = !error && browser.rowIds.length > 0;

  useEffect(() => {
    if (!revealRowId) {
      return undefined;
    }
    // The delay lets the complete list render first.
    return when(
      () => browser.isComplete,
      () => requestAnimationFrame(() => viewRef.current?.revealFile(revealRowId)),
    );
  }, [browser, revealRowId]);

  function renderContent() {
    if (error) {
      return <ErrorState error={error} onRetry={() => browser.load()} />;
    }
    if (!listing) {
      return (
        <>
          {chips}
          {isLayoutSort(sort) ? <LayoutProgress browser={browser} /> : <LoadingState />}
        </>
      );
    }
    if (!hasFiles) {
      return (
        <>
          {chips}
          <EmptyScope browser={browser} refresh={refresh} />
        </>
      );
    }
    if (isMapSort(sort)) {
      return (
        <>
          {chips}
          <BrowserMap ref={viewRef} browser={browser} cells={listing.cells} {...fileHandlers} />
        </>
      );
    }
    return (
      <ThumbnailGrid
        ref={viewRef}
        browser={browser}
        listing={listing}
        size={size}
        header={chips}
        headerHeight={chipsHeight}
        bottomInset={bottomInset}
        refresh={refresh}
        highlightedRowId={selection.isSelecting ? undefined : revealRowId}
        {...fileHandlers}
      />
    );
  }

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that another one covers can measure as empty.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View style={styles.body} onLayout={handleLayout}>
      {renderContent()}
      {(hasFiles || error) && !selection.isSelecting && (
        <FloatingButtons browser={browser} hasSearch={hasFiles} />
      )}
      {!selection.isSelecting && browser.isLayoutOutdated && (
        <Chip
          variant="hatched"
          icon="refresh"
          title={t('browser:rearrange')}
          onPress={() => browser.load()}
          style={[styles.rearrangeChip, { marginTop: chipsHeight }]}
        />
      )}
    </View>
  );
}

export const BrowserBody = observer(BrowserBodyView);
