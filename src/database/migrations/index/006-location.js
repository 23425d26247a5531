export const createLocationIndex = [
  'CREATE INDEX files_by_location ON files (lat, lon) WHERE lat IS NOT NULL',
];
