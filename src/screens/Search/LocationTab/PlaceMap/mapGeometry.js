// A view is { width, height, pixelsPerKm }, centered on the reference photo.
import { geoGraticule } from 'd3-geo';
import { getBoundingBox, KM_PER_DEGREE } from '@/algorithms/geography/distance';
import { clipLines, clipRings, createLocalProjection } from '@/algorithms/geography/projection';
import { MAP_RANGE_KM } from '@/services/location/createMapLoader';

const CIRCLE_MARGIN = 20;
const CLIP_MARGIN = 8;
const MAX_SCALE_BAR_WIDTH = 100;
const MAX_GRATICULE_SPACING = 150;
const MAX_LABEL_COUNT = 9;
const LABEL_HEIGHT = 16;
const LABEL_CHARACTER_WIDTH = 6.6;

export function createView({ width, height }, radiusKm) {
  const fittedScale = (Math.min(width, height) / 2 - CIRCLE_MARGIN) / radiusKm;
  const coveringScale = (Math.max(width, height) / 2 + CLIP_MARGIN) / MAP_RANGE_KM;
  return { width, height, pixelsPerKm: Math.max(fittedScale, coveringScale) };
}

export function toScreenPoint({ width, height, pixelsPerKm }, { x, y }) {
  return { x: width / 2 + x * pixelsPerKm, y: height / 2 + y * pixelsPerKm };
}

/** Returns the largest of 1, 2, 5, 10, 20, … times a power of ten that is at most `value`. */
function roundDownToStep(value) {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= value) ?? 1);
}

/** The length of the scale bar, which is also the distance between rings. */
export function getScaleKm(view) {
  return roundDownToStep(MAX_SCALE_BAR_WIDTH / view.pixelsPerKm);
}

/** Returns the SVG path of each visible part of `lines`, which are in kilometers. */
function buildVisiblePaths(view, lines, clip) {
  const toRangeKm = (side) => (side / 2 + CLIP_MARGIN) / view.pixelsPerKm;
  const formatPoint = ([x, y]) => {
    const point = toScreenPoint(view, { x, y });
    return `${point.x.toFixed(1)} ${point.y.toFixed(1)}`;
  };
  return clip(lines, toRangeKm(view.width), toRangeKm(view.height)).map(
    (line) => `M${line.map(formatPoint).join('L')}`,
  );
}

export function buildRingPath(view, rings) {
  return buildVisiblePaths(view, rings, clipRings)
    .map((path) => `${path}Z`)
    .join('');
}

export function buildLinePath(view, lines) {
  return buildVisiblePaths(view, lines, clipLines).join('');
}

export function buildGraticulePath(view, center) {
  const rangeKm = Math.hypot(view.width, view.height) / view.pixelsPerKm;
  const { south, north, west, east } = getBoundingBox(center, rangeKm);
  const maxLatStep = MAX_GRATICULE_SPACING / view.pixelsPerKm / KM_PER_DEGREE;
  const maxLonStep = Math.min(30, (maxLatStep * (east - west)) / (north - south));
  const graticule = geoGraticule()
    .extent([
      [west, south],
      [east, north],
    ])
    .stepMinor([roundDownToStep(maxLonStep), roundDownToStep(maxLatStep)]);
  const project = createLocalProjection(center);
  return buildLinePath(
    view,
    graticule().coordinates.map((line) => line.map(project)),
  );
}

function isOverlapping(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Returns `{ name, x, y }` of the largest towns whose labels touch neither each other nor `obstacles`. */
export function placeTownLabels(view, towns, obstacles) {
  const takenBoxes = [...obstacles];
  const labels = [];
  for (const town of towns) {
    const { x, y } = toScreenPoint(view, town);
    const width = 16 + town.name.length * LABEL_CHARACTER_WIDTH;
    const box = { x: x - 4, y: y - LABEL_HEIGHT / 2, width, height: LABEL_HEIGHT };
    const isInView =
      box.x > 0 && box.y > 0 && box.x + width < view.width && box.y + box.height < view.height;
    if (isInView && !takenBoxes.some((takenBox) => isOverlapping(takenBox, box))) {
      takenBoxes.push(box);
      labels.push({ name: town.name, x, y });
    }
    if (labels.length === MAX_LABEL_COUNT) {
      break;
    }
  }
  return labels;
}
