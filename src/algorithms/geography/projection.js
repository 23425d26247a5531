import { geoAzimuthalEquidistant } from 'd3-geo';
import lineclip from 'lineclip';
import { EARTH_RADIUS_KM } from './distance';

/**
 * Returns the d3 projection from [lon, lat] to kilometers east and south of `center`. It keeps
 * distances and bearings from the center, so a search radius is a circle, also at the poles.
 */
export function createLocalProjection(center) {
  return geoAzimuthalEquidistant()
    .rotate([-center.lon, -center.lat])
    .scale(EARTH_RADIUS_KM)
    .translate([0, 0]);
}

/** Cuts rings of [x, y] to the rectangle of ±`halfWidth` by ±`halfHeight`. */
export function clipRings(rings, halfWidth, halfHeight) {
  const bounds = [-halfWidth, -halfHeight, halfWidth, halfHeight];
  return rings.map((ring) => lineclip.polygon(ring, bounds)).filter((ring) => ring.length > 0);
}

/** Cuts lines of [x, y] to the rectangle of ±`halfWidth` by ±`halfHeight`. */
export function clipLines(lines, halfWidth, halfHeight) {
  const bounds = [-halfWidth, -halfHeight, halfWidth, halfHeight];
  return lines.flatMap((line) => lineclip.polyline(line, bounds));
}
