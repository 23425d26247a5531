// The kind of a file, as SQL on a row of table `files`. Each expression is 0 or 1, never NULL, and
// has no parameter. `table` names the row: `files`, an alias, or NEW or OLD in a trigger.

/** What phones and desktops call a screenshot and its directory, folded. */
const SCREENSHOT_NAMES = [
  'screenshot',
  'screen shot',
  'screen_shot',
  'bildschirmfoto',
  'captura de pantalla',
  'capturas de pantalla',
  'снимок экрана',
  'снимки экрана',
  'скриншот',
];

/** An iPhone names a screenshot as it does a photo, but stores it as a PNG. */
const IPHONE_SCREENSHOT_GLOB = 'img_[0-9][0-9][0-9][0-9]*.png';

const MIN_PANORAMA_ASPECT = 2;

/** Phone screens reach 21:9, so an upright picture has to be narrower than that. */
const MAX_UPRIGHT_PANORAMA_ASPECT = 0.4;

const isVideo = (table) => `(${table}.media_type = 'video')`;
const isRaw = (table) => `(${table}.is_raw = 1)`;
const isHdr = (table) => `(${table}.is_hdr = 1)`;

function isScreenshot(table) {
  const nameTests = SCREENSHOT_NAMES.flatMap((name) => [
    `instr(${table}.folded_name, '${name}') > 0`,
    `instr(${table}.folded_directory_path, '${name}') > 0`,
  ]);
  return `(${table}.camera IS NULL AND NOT ${isVideo(table)} AND NOT ${isRaw(table)}
    AND (${table}.folded_name GLOB '${IPHONE_SCREENSHOT_GLOB}' OR ${nameTests.join(' OR ')}))`;
}

function isPanorama(table) {
  return `(${table}.aspect IS NOT NULL
    AND (${table}.aspect >= ${MIN_PANORAMA_ASPECT} OR ${table}.aspect <= ${MAX_UPRIGHT_PANORAMA_ASPECT})
    AND NOT ${isVideo(table)} AND NOT ${isScreenshot(table)})`;
}

function isPhoto(table) {
  return `(NOT ${isVideo(table)} AND NOT ${isRaw(table)} AND NOT ${isScreenshot(table)})`;
}

const KIND_BUILDERS = {
  video: isVideo,
  raw: isRaw,
  screenshot: isScreenshot,
  panorama: isPanorama,
  hdr: isHdr,
  photo: isPhoto,
};

export const FILE_KINDS = Object.keys(KIND_BUILDERS);

/** Every file has exactly one of these kinds. Panorama and HDR come in addition. */
export const PRIMARY_KINDS = ['video', 'raw', 'screenshot', 'photo'];

export function buildKindSql(kind, table = 'files') {
  if (!FILE_KINDS.includes(kind)) {
    throw new RangeError(`kind must be one of ${FILE_KINDS.join(', ')}, received ${kind}`);
  }
  return KIND_BUILDERS[kind](table);
}

/** Returns an expression whose value is the row's item of PRIMARY_KINDS. */
export function buildPrimaryKindSql(table = 'files') {
  return `CASE WHEN ${isVideo(table)} THEN 'video' WHEN ${isRaw(table)} THEN 'raw'
    WHEN ${isScreenshot(table)} THEN 'screenshot' ELSE 'photo' END`;
}
