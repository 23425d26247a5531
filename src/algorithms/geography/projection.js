import { geoAzimuthalEquidistant, geoPath } from 'd3-geo';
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

/** Returns the lines or rings, as arrays of [x, y], that d3 draws for a GeoJSON `geometry`. */
export function projectLines(geometry, projection) {
  const lines = [];
  const context = {
    moveTo: (x, y) => lines.push([[x, y]]),
    lineTo: (x, y) => lines[lines.length - 1].push([x, y]),
    closePath: () => lines[lines.length - 1].push(lines[lines.length - 1][0]),
  };
  geoPath(projection, context)(geometry);
  return lines;
}
