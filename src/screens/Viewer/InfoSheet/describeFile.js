const NAMED_RATIOS = [
  [1, 1],
  [5, 4],
  [4, 3],
  [3, 2],
  [16, 10],
  [16, 9],
  [2, 1],
];
const RATIO_TOLERANCE = 0.012;
const MAX_FRACTION_EXPOSURE_SEC = 0.3;

const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

/** Formats "+02:00" as "UTC+2" and "-03:30" as "UTC−3:30". */
function formatOffset(offset) {
  return `UTC${offset
    .replace(/^([+-])0/, '$1')
    .replace(/:00$/, '')
    .replace('-', '−')}`;
}

function findRatioName({ width, height }) {
  const aspect = Math.max(width, height) / Math.min(width, height);
  const ratio = NAMED_RATIOS.find(
    ([long, short]) => Math.abs(long / short - aspect) < RATIO_TOLERANCE,
  );
  return ratio && (width >= height ? ratio : [...ratio].reverse()).join(':');
}

function describeDate({ displayDate, takenAt, takenAtOffset }, { t, formatDate }) {
  return (
    displayDate !== '' && {
      icon: 'calendar',
      title: formatDate(displayDate, 'fullDay'),
      details: joinParts(
        formatDate(displayDate, 'time'),
        takenAtOffset && formatOffset(takenAtOffset),
        takenAt === null && t('location:info.fileDate'),
      ),
    }
  );
}

function describeCamera(file, { t, formatNumber }) {
  const { camera, lens, focalLengthMm, aperture, exposureSec, iso } = file;
  const formatExposure = () =>
    exposureSec < MAX_FRACTION_EXPOSURE_SEC
      ? `1/${Math.round(1 / exposureSec)}`
      : formatNumber(exposureSec, 1);
  const details = joinParts(
    lens,
    focalLengthMm && t('location:info.focalLength', { value: formatNumber(focalLengthMm, 1) }),
    aperture && `f/${formatNumber(aperture, 1)}`,
    exposureSec && t('location:info.exposure', { value: formatExposure() }),
    iso && `ISO\u00a0${iso}`,
  );
  return (
    (camera || details) && {
      icon: 'camera-outline',
      title: camera ?? t('location:info.unknownCamera'),
      details,
    }
  );
}

function describeFormat(file, { formatBytes, formatDuration }) {
  return {
    icon: file.mediaType === 'video' ? 'video-outline' : 'image-outline',
    title: joinParts(file.width && `${file.width} × ${file.height}`, formatBytes(file.sizeBytes)),
    details: joinParts(
      (file.format ?? file.ext).toUpperCase(),
      file.isRaw && 'RAW',
      file.isHdr && 'HDR',
      file.width && findRatioName(file),
      file.durationSec && formatDuration(file.durationSec),
    ),
  };
}

function describeLocation({ lat, lon, altitudeM }, { t, formatNumber }) {
  if (lat === null) {
    return null;
  }
  const formatDegrees = (degrees, compassPoint) =>
    `${formatNumber(Math.abs(degrees), 4)}° ${t(`location:compass.${compassPoint}`)}`;
  return {
    icon: 'map-marker-outline',
    title: `${formatDegrees(lat, lat < 0 ? 's' : 'n')}, ${formatDegrees(lon, lon < 0 ? 'w' : 'e')}`,
    details: altitudeM !== null && t('location:info.altitude', { value: formatNumber(altitudeM) }),
  };
}

function describeKeywords({ iptcKeywords }, { t }) {
  return (
    iptcKeywords.length > 0 && {
      icon: 'label-outline',
      title: iptcKeywords.join(', '),
      details: t('location:info.keywords'),
    }
  );
}

/** Returns `{ icon, title, details }` for each kind of fact that `file` has. */
export function describeFile(file, formatters) {
  return [describeDate, describeCamera, describeFormat, describeLocation, describeKeywords]
    .map((describeFact) => describeFact(file, formatters))
    .filter(Boolean);
}
