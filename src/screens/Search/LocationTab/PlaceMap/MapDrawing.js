import { memo } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { FONTS, useTheme } from '@/theme';
import {
  buildGraticulePath,
  buildLinePath,
  buildRingPath,
  getScaleKm,
  placeTownLabels,
} from './mapGeometry';

/** The coastline is exact to about a kilometer. Nearer than this it would put photos in the sea. */
const MIN_RADIUS_KM_FOR_LAND = 3;

function Land({ view, map }) {
  const { colors } = useTheme();
  const landPaths = map.landPolygons.map((rings) => buildRingPath(view, rings));
  // Outlines go under all fills, which hides the edges where tiles were cut.
  return (
    <>
      <Rect width={view.width} height={view.height} fill={colors.water} />
      <Path
        d={landPaths.join('')}
        fill="none"
        stroke={colors.foreground}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {landPaths.map((landPath, index) => (
        <Path key={index} d={landPath} fillRule="evenodd" fill={colors.background} />
      ))}
      <Path
        d={buildLinePath(view, map.borders)}
        fill="none"
        stroke={colors.danger}
        strokeWidth={1.5}
        strokeDasharray="6 2 1 2"
      />
    </>
  );
}

function TownLabel({ name, x, y }) {
  const { colors } = useTheme();
  const textProps = { x: x + 6, y: y + 4, fontFamily: FONTS.semiBold, fontSize: 11 };
  return (
    <G>
      <Rect x={x - 2} y={y - 2} width={4} height={4} fill={colors.foreground} />
      <Text {...textProps} stroke={colors.background} strokeWidth={3} strokeLinejoin="round">
        {name}
      </Text>
      <Text {...textProps} fill={colors.foreground}>
        {name}
      </Text>
    </G>
  );
}

/** `map` is undefined while it loads. `obstacles` are the boxes that town names keep clear of. */
function MapDrawingView({ view, center, radiusKm, map, obstacles }) {
  const { colors } = useTheme();
  const circleProps = { cx: view.width / 2, cy: view.height / 2 };
  const scaleKm = getScaleKm(view);
  const ringCount = Math.ceil(radiusKm / scaleKm - 0.1) - 1;

  return (
    <Svg width={view.width} height={view.height}>
      {map && radiusKm >= MIN_RADIUS_KM_FOR_LAND && <Land view={view} map={map} />}
      <Path
        d={buildGraticulePath(view, center)}
        fill="none"
        stroke={colors.secondaryText}
        strokeOpacity={0.2}
      />
      <Circle
        {...circleProps}
        r={radiusKm * view.pixelsPerKm}
        fill={colors.accentTint}
        stroke={colors.foreground}
        strokeWidth={2}
        strokeDasharray="6 4"
      />
      {Array.from({ length: ringCount }, (_, index) => (
        <Circle
          key={index}
          {...circleProps}
          r={(index + 1) * scaleKm * view.pixelsPerKm}
          fill="none"
          stroke={colors.foreground}
          strokeOpacity={0.3}
        />
      ))}
      {map &&
        placeTownLabels(view, map.towns, obstacles).map((label, index) => (
          <TownLabel key={index} {...label} />
        ))}
    </Svg>
  );
}

export const MapDrawing = memo(MapDrawingView);
