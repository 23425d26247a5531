import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Badge, IconButton, Thumbnail, Touchable } from '@/components/atoms';
import { CLUSTER_SPACING_RATIO } from '@/services/location/createLocationService';
import { useFile } from '@/store/useFile';
import { TOUCH_TARGET_SIZE } from '@/theme';
import { useFormatters } from '@/translations/useFormatters';
import { useFormatDistance } from '../../useFormatDistance';
import { useOfflineMap } from '../useOfflineMap';
import { MapDrawing } from './MapDrawing';
import { createView, getScaleKm, toScreenPoint } from './mapGeometry';
import { useStyles } from './styles';

const MAX_MARKER_SIZE = 56;
const MARKER_GAP = 3;

function ClusterMarker({ box, coverRowId, fileCount, isReference, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Touchable
      label={
        fileCount > 0 ? t('location:marker', { count: fileCount }) : t('location:excludedReference')
      }
      hitSlop={Math.max(0, (TOUCH_TARGET_SIZE - box.width) / 2)}
      isDisabled={fileCount === 0}
      onPress={onPress}
      style={[
        styles.marker,
        isReference && styles.referenceMarker,
        { left: box.x, top: box.y, width: box.width, height: box.height },
      ]}
    >
      <Thumbnail file={useFile(coverRowId)} style={styles.markerImage}>
        {fileCount > 1 && <Badge title={formatNumber(fileCount)} style={styles.markerBadge} />}
      </Thumbnail>
    </Touchable>
  );
}

function ScaleBar({ view }) {
  const styles = useStyles();
  const formatDistance = useFormatDistance();
  const scaleKm = getScaleKm(view);
  return (
    <View style={styles.scale}>
      <AppText variant="badge">{formatDistance(scaleKm)}</AppText>
      <View style={[styles.scaleBar, { width: scaleKm * view.pixelsPerKm }]} />
    </View>
  );
}

/** Returns the view, each cluster's marker box, and all boxes that cover the drawing. */
function layOutMap(size, { radiusKm, clusters }) {
  const view = createView(size, radiusKm);
  const spacing = radiusKm * CLUSTER_SPACING_RATIO * view.pixelsPerKm;
  const side = Math.min(MAX_MARKER_SIZE, spacing - MARKER_GAP);
  const markerBoxes = clusters.map((cluster) => {
    const { x, y } = toScreenPoint(view, cluster);
    return { x: x - side / 2, y: y - side / 2, width: side, height: side };
  });
  const cornerBoxes = [
    { x: 0, y: 0, width: 200, height: 26 },
    { x: view.width - 60, y: 0, width: 60, height: 60 },
    { x: 0, y: view.height - 40, width: 120, height: 40 },
  ];
  return { view, markerBoxes, obstacles: [...markerBoxes, ...cornerBoxes] };
}

/** A picture of `area`, from findNearbyClusters. It does not pan or zoom: the radius sets its scale. */
export function PlaceMap({ area, reference, onOpenFiles, onChangeReference, style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [size, setSize] = useState(null);
  const { map, placeText } = useOfflineMap(area.center);
  const layout = useMemo(() => size && layOutMap(size, area), [size, area]);

  function renderMarker({ rowIds }, index) {
    // The first marker shows the reference also when the scope or a filter excludes it.
    const showsReference =
      index === 0 && (rowIds.length === 0 || rowIds.includes(reference.tileRowId));
    const coverRowId = showsReference ? reference.tileRowId : rowIds[0];
    return (
      <ClusterMarker
        key={coverRowId}
        box={layout.markerBoxes[index]}
        coverRowId={coverRowId}
        fileCount={rowIds.length}
        isReference={index === 0}
        onPress={() => onOpenFiles(rowIds, coverRowId)}
      />
    );
  }

  return (
    <View style={[styles.map, style]} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {layout && (
        <>
          <View aria-hidden style={styles.drawing}>
            <MapDrawing
              view={layout.view}
              center={area.center}
              radiusKm={area.radiusKm}
              map={map}
              obstacles={layout.obstacles}
            />
          </View>
          <ScaleBar view={layout.view} />
          {area.clusters.map(renderMarker)}
        </>
      )}
      {placeText && <Badge icon="map-marker" title={placeText} style={styles.place} />}
      <IconButton
        icon="image-sync-outline"
        label={t('location:chooseAnother')}
        onPress={onChangeReference}
        style={styles.changeButton}
      />
    </View>
  );
}
