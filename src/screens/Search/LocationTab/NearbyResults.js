import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText, Button, Slider } from '@/components/atoms';
import { ErrorState, FileTile, LoadingState } from '@/components/molecules';
import { useOpenViewer } from '@/components/hooks/useOpenViewer';
import { useAppStores } from '@/store/AppContext';
import { useNearbyArea } from '@/store/queries/locationQueries';
import { CoverageNote } from '../CoverageNote';
import { FixedFooter } from '../TabBody/TabBody';
import { useFormatDistance } from '../useFormatDistance';
import { useSearchActions } from '../useSearchActions';
import { PlaceMap } from './PlaceMap/PlaceMap';
import { useStyles } from './styles';
import { useTileLayout } from './useTileLayout';

/** Round values at nearly equal ratios make the slider logarithmic. */
const RADIUS_STOPS_KM = [0.1, 0.15, 0.2, 0.3, 0.5, 0.7, 1, 1.5, 2, 3, 5, 7, 10, 15, 20, 30, 50];
const PREVIEW_ROW_COUNT = 6;
const MAP_HEIGHT_SHARE = 0.3;
const MIN_MAP_HEIGHT = 190;
const MIN_HEIGHT_FOR_FIXED_BUTTON = 600;

function RadiusSlider({ radiusKm, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const valueText = useFormatDistance()(radiusKm);
  return (
    <View style={styles.radiusRow}>
      <AppText variant="label">{t('location:radius')}</AppText>
      <Slider
        label={t('location:radius')}
        valueText={valueText}
        value={RADIUS_STOPS_KM.indexOf(radiusKm)}
        minimumValue={0}
        maximumValue={RADIUS_STOPS_KM.length - 1}
        step={1}
        onValueChange={(stopIndex) => onChange(RADIUS_STOPS_KM[stopIndex])}
        style={styles.slider}
      />
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.4} style={styles.radiusValue}>
        {valueText}
      </AppText>
    </View>
  );
}

function MatchGrid({ matches, referenceRowId, hasFilters, tileLayout, onOpen }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const shownMatches = matches.slice(0, tileLayout.columnCount * PREVIEW_ROW_COUNT);
  return (
    <>
      <View style={styles.matchGrid}>
        {shownMatches.map(({ rowId, distanceKm }) => (
          <FileTile
            key={rowId}
            rowId={rowId}
            size={tileLayout.tileSize}
            badgeText={formatDistance(distanceKm)}
            onPress={onOpen}
          />
        ))}
      </View>
      {shownMatches.every(({ rowId }) => rowId === referenceRowId) && (
        <AppText color="secondaryText" style={styles.note}>
          {hasFilters ? t('search:filtersApplied') : t('location:nothingNearby')}
        </AppText>
      )}
    </>
  );
}

/** The files around `reference`: one query feeds the map and the grid, so they change together. */
function NearbyResultsView({ scope, reference, radiusKm, onChangeReference, onChangeRadius }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { filterGroups } = useAppStores().search;
  const { showResults } = useSearchActions();
  const openViewer = useOpenViewer();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const tileLayout = useTileLayout(isLandscape ? 0.5 : 1);
  const center = useMemo(
    () => ({ lat: reference.lat, lon: reference.lon }),
    [reference.lat, reference.lon],
  );

  const { data: area, error, refetch } = useNearbyArea({ center, radiusKm, scope, filterGroups });
  if (error) {
    return <ErrorState title={t('search:failed')} error={error} onRetry={refetch} />;
  }
  if (!area) {
    return <LoadingState />;
  }

  const openFiles = (rowIds, initialRowId) => openViewer({ getRowIds: () => rowIds, initialRowId });
  const payload = { referenceRowId: reference.rowId, center, radiusKm };
  const isButtonFixed = height >= MIN_HEIGHT_FOR_FIXED_BUTTON;
  const map = (
    <PlaceMap
      area={area}
      reference={reference}
      onOpenFiles={openFiles}
      onChangeReference={onChangeReference}
      style={
        isLandscape
          ? styles.sideMap
          : [styles.topMap, { height: Math.max(MIN_MAP_HEIGHT, height * MAP_HEIGHT_SHARE) }]
      }
    />
  );
  const resultsButton = (
    <Button
      variant="primary"
      title={t('location:showResults', { count: area.matches.length })}
      isDisabled={area.matches.length === 0}
      onPress={() => showResults({ type: 'location', scope, payload })}
    />
  );

  return (
    <View style={styles.columns}>
      {isLandscape && map}
      <View style={{ width: tileLayout.width }}>
        <ScrollView>
          {!isLandscape && map}
          <RadiusSlider radiusKm={radiusKm} onChange={onChangeRadius} />
          <MatchGrid
            matches={area.matches}
            referenceRowId={reference.tileRowId}
            hasFilters={filterGroups.length > 0}
            tileLayout={tileLayout}
            onOpen={(rowId) =>
              openFiles(
                area.matches.map((match) => match.rowId),
                rowId,
              )
            }
          />
          <CoverageNote scope={scope} style={styles.note} />
          {!isButtonFixed && <View style={styles.resultsButton}>{resultsButton}</View>}
        </ScrollView>
        {isButtonFixed && <FixedFooter>{resultsButton}</FixedFooter>}
      </View>
    </View>
  );
}

export const NearbyResults = observer(NearbyResultsView);
