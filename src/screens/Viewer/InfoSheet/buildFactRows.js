import { REJECTED_RATING } from '@/core/ratings';
import { DATE_SOURCE, hasTimeOfDay } from '@/formats/metadata/captureTime';
import { FIELD_PRESENTATION, listPresentedFields } from '@/screens/fieldPresentation';
import { toEntryFilter } from '@/services/search/filterRows';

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

function formatDateOrigin(
  { correctedDate, takenAt, takenAtOffset, takenAtSource },
  { t, formatDate },
) {
  if (correctedDate) {
    const ownDateText = takenAt && t('location:info.inFile', { value: formatDate(takenAt, 'day') });
    return joinParts(t('location:info.dateSources.user'), ownDateText);
  }
  const sourceName = takenAt === null ? 'modification' : (takenAtSource ?? DATE_SOURCE.camera);
  return joinParts(
    takenAtOffset && formatOffset(takenAtOffset),
    sourceName !== DATE_SOURCE.camera && t(`location:info.dateSources.${sourceName}`),
  );
}

function buildDateRow(file, formatters) {
  const { displayDate } = file;
  const { formatDate } = formatters;
  return (
    displayDate !== '' && {
      icon: FIELD_PRESENTATION.date.icon,
      title: formatDate(displayDate, 'fullDay'),
      filter: toEntryFilter({ type: 'date', text: displayDate.slice(0, 'YYYY-MM-DD'.length) }),
      details: joinParts(
        hasTimeOfDay(displayDate) && formatDate(displayDate, 'exactTime'),
        formatDateOrigin(file, formatters),
      ),
    }
  );
}

function buildCameraRow(file, { t, formatNumber }) {
  const { camera, lens, focalLengthMm, aperture, exposureSec, iso } = file;
  const formatExposure = () =>
    exposureSec < MAX_FRACTION_EXPOSURE_SEC
      ? `1/${Math.round(1 / exposureSec)}`
      : formatNumber(exposureSec, 1);
  const details = joinParts(
    lens,
    focalLengthMm && t('location:info.focalLength', { value: formatNumber(focalLengthMm, 1) }),
    aperture && `f/${formatNumber(aperture, aperture < 1 ? 2 : 1)}`,
    exposureSec && t('location:info.exposure', { value: formatExposure() }),
    iso && `ISO\u00a0${iso}`,
  );
  return (
    (camera || details) && {
      icon: FIELD_PRESENTATION.camera.icon,
      title: camera ?? t('location:info.unknownCamera'),
      filter: camera && toEntryFilter({ type: 'camera', text: camera }),
      details,
    }
  );
}

function buildFormatRow(file, { t, formatBytes, formatDuration }) {
  return {
    icon: file.mediaType === 'video' ? 'video-outline' : 'image-outline',
    title: joinParts(file.width && `${file.width} × ${file.height}`, formatBytes(file.sizeBytes)),
    details: joinParts(
      (file.format ?? file.ext).toUpperCase(),
      file.isRaw && 'RAW',
      file.isHdr && 'HDR',
      file.hasMotion && t('location:info.motion'),
      file.hasDepth && t('location:info.depth'),
      file.width && findRatioName(file),
      file.durationSec && formatDuration(file.durationSec),
    ),
  };
}

function buildCoordinateRow({ lat, lon, altitudeM }, { t, formatNumber }) {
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

function buildPlaceNameRow({ city, state, country }, { t }) {
  const names = [...new Set([city, state, country])].filter(Boolean);
  return {
    icon: 'city-variant-outline',
    title: names.join(', '),
    details: t('location:info.place'),
  };
}

function buildRatingRow({ tileRating, userRating = null, rating }, { t }) {
  const formatRating = (value) =>
    value === REJECTED_RATING
      ? t('location:info.rejected')
      : t('location:info.stars', { count: value });
  const ownRatingText =
    rating && rating !== tileRating && t('location:info.inFile', { value: formatRating(rating) });
  return (
    Boolean(tileRating) && {
      icon: tileRating === REJECTED_RATING ? 'close-box-outline' : FIELD_PRESENTATION.rating.icon,
      title: formatRating(tileRating),
      details:
        userRating === null
          ? t('location:info.rating')
          : joinParts(t('location:info.userRating'), ownRatingText),
    }
  );
}

function buildListRow(field, texts, details) {
  return {
    icon: FIELD_PRESENTATION[field].icon,
    title: texts.join(', '),
    items: texts.map((text) => ({ text, filter: toEntryFilter({ type: field, text }) })),
    details,
  };
}

function buildPeopleRow({ people = [] }, { t }) {
  return buildListRow('people', people, t('location:info.fields.people'));
}

/** A flat keyword that is also the last level of a hierarchical one is shown once. */
function buildKeywordRow({ iptcKeywords, otherKeywords = [] }, { t }) {
  const lastLevels = otherKeywords.map((keyword) => keyword.split('/').at(-1));
  const flatKeywords = iptcKeywords.filter((keyword) => !lastLevels.includes(keyword));
  const keywords = [...new Set([...flatKeywords, ...otherKeywords])];
  return buildListRow('keyword', keywords, t('location:info.keywords'));
}

function buildSingleFieldRows(file, { t }) {
  return listPresentedFields()
    .filter(({ fileField }) => fileField)
    .map(({ key, icon, fileField }) => ({
      icon,
      title: [file[fileField] ?? []].flat().join(', '),
      details: t(`location:info.fields.${key}`),
    }));
}

function buildCompanionRow({ companionNames = [] }, { t }) {
  return {
    icon: 'file-multiple-outline',
    title: companionNames.join('\n'),
    details: t('location:info.companions'),
  };
}

const ROW_BUILDERS = [
  buildDateRow,
  buildCameraRow,
  buildFormatRow,
  buildCoordinateRow,
  buildPlaceNameRow,
  buildRatingRow,
  buildPeopleRow,
  buildKeywordRow,
  buildSingleFieldRows,
  buildCompanionRow,
];

/**
 * Returns `{ icon, title, details }` for each kind of fact that `file` has. A fact that other files
 * can share also has the `filter` that finds them, or `items` of `{ text, filter }`.
 */
export function buildFactRows(file, formatters) {
  return ROW_BUILDERS.flatMap((buildRow) => buildRow(file, formatters)).filter((row) => row?.title);
}
