/**
 * How each field appears on screen, in the order of the menus. Its texts are in the translations,
 * under its key.
 *
 * - `icon` stands beside it in the filter menu, the sort sheet and the info sheet.
 * - `presets` are values that a filter row offers as chips.
 * - `isMainSort`: the sort sheet lists it without "More".
 * - `fileField` names the file's text, list or number that the info sheet shows in a row of its
 *   own. The rows that combine several fields are in Viewer/InfoSheet/buildFactRows.js.
 */
export const FIELD_PRESENTATION = {
  name: { icon: 'file-outline', isMainSort: true },
  date: { icon: 'calendar', isMainSort: true },
  size: { icon: 'weight', isMainSort: true },
  rating: { icon: 'star-outline', isMainSort: true },
  aspect: {
    icon: 'aspect-ratio',
    isMainSort: true,
    presets: ['3:2', '2:3', '4:3', '3:4', '1:1', '16:9'],
  },
  kind: { icon: 'shape-outline' },
  camera: { icon: 'camera-outline' },
  lens: { icon: 'camera-iris' },
  iso: { icon: 'film' },
  caption: { icon: 'text' },
  people: { icon: 'account-outline' },
  keyword: { icon: 'label-outline' },
  tag: { icon: 'tag-outline' },
  comments: { icon: 'comment-text-outline', fileField: 'comments' },
  creator: { icon: 'account-edit-outline', fileField: 'creator' },
  copyright: { icon: 'copyright', fileField: 'copyright' },
};

/** The icon of each of FILE_KINDS. Their names are under `search:kinds` in the translations. */
export const KIND_ICONS = {
  video: 'play-box-outline',
  raw: 'raw',
  screenshot: 'cellphone-screenshot',
  panorama: 'panorama-horizontal-outline',
  hdr: 'hdr',
  photo: 'image-outline',
};

/** Returns `{ key, ...presentation }` of the fields in `keys`, in the order of the menus. */
export function listPresentedFields(keys = Object.keys(FIELD_PRESENTATION)) {
  return Object.entries(FIELD_PRESENTATION)
    .filter(([key]) => keys.includes(key))
    .map(([key, presentation]) => ({ key, ...presentation }));
}
