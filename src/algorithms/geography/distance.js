// A point is { lat, lon } in degrees.

export const EARTH_RADIUS_KM = 6371.0088;

const RADIANS_PER_DEGREE = Math.PI / 180;

export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Returns the haversine distance. */
export function getDistanceKm(first, second) {
  const latSine = Math.sin(((second.lat - first.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((second.lon - first.lon) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(first.lat * RADIANS_PER_DEGREE) * Math.cos(second.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/**
 * Returns `{ south, north, west, east }` around every point within `radiusKm` of `center`. At the
 * antimeridian `west` is below -180 or `east` above 180. Around a pole the box has all longitudes.
 */
export function getBoundingBox(center, radiusKm) {
  // The margin keeps a point at exactly radiusKm inside despite rounding.
  const radiusDegrees = radiusKm / KM_PER_DEGREE + 1e-9;
  const south = Math.max(-90, center.lat - radiusDegrees);
  const north = Math.min(90, center.lat + radiusDegrees);
  if (south === -90 || north === 90) {
    return { south, north, west: -180, east: 180 };
  }
  const lonSine =
    Math.sin(radiusDegrees * RADIANS_PER_DEGREE) / Math.cos(center.lat * RADIANS_PER_DEGREE);
  const lonRadius = Math.asin(lonSine) / RADIANS_PER_DEGREE;
  return { south, north, west: center.lon - lonRadius, east: center.lon + lonRadius };
}
