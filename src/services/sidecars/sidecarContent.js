import { NO_RATING } from '@/core/ratings';
import { buildXmpRecord } from '@/formats/metadata/xmp';
import {
  getKeywords,
  isAmongSubjects,
  toKeywordKey,
  updateKeywords,
} from '@/formats/xmpWriting/keywords';
import { openXmpDocument } from '@/formats/xmpWriting/openXmpDocument';
import {
  lacksDay,
  setProperties,
  VALUE_PROPERTY_BUILDERS,
} from '@/formats/xmpWriting/valueProperties';
import { VALUE_NAMES } from './savedStates';

const ID_PROPERTY = 'proofsheet:SidecarId';
const REVISION_PROPERTY = 'proofsheet:Revision';

/** Returns `{ document, sidecarId, revision }`; for null `bytes`, those of a new sidecar. */
export function parseSidecar(bytes) {
  const document = openXmpDocument(bytes);
  return {
    document,
    sidecarId: document.getText(ID_PROPERTY),
    revision: parseInt(document.getText(REVISION_PROPERTY), 10) || 0,
  };
}

export const isFromDarktable = ({ document }) => document.getText('darktable:xmp_version') !== null;

/** Returns the `{ subjects, rating, date }` of a sidecar as the index reads them, and `dateCreated`. */
export function readSidecarValues({ document }) {
  const { iptcKeywords, rating, captureTime } = buildXmpRecord({
    getText: (name) => document.getText(name) ?? undefined,
    getTexts: document.getList,
    getStructures: () => [],
  });
  const dateCreated = document.getText('photoshop:DateCreated');
  return { subjects: iptcKeywords, rating, date: captureTime?.takenAt ?? null, dateCreated };
}

/** Returns `state` with the edits that another program has made to the values in it. */
export function applyOutsideEdits(state, { subjects, rating, date, dateCreated }) {
  // An editor adds the camera's DateTimeOriginal to a sidecar that has none, which is no edit.
  const hasSavedDate = dateCreated !== null && dateCreated === state.date && lacksDay(dateCreated);
  const currentValues = { rating: rating ?? NO_RATING, date: hasSavedDate ? state.date : date };
  const isPresent = (tag) => isAmongSubjects(subjects, tag);
  const newState = {
    ...state,
    tags: state.tags.filter(isPresent),
    addedKeywords: state.addedKeywords.filter(isPresent),
    replaced: { ...state.replaced },
  };
  for (const name of VALUE_NAMES) {
    if (state[name] !== null && state[name] !== currentValues[name]) {
      newState[name] = currentValues[name];
      newState.replaced[name] = {};
    }
  }
  return newState;
}

/** Returns the keywords that this app has added, after the edit. */
function writeTags(document, base, tags, fileKeywords) {
  const newTags = tags.filter((tag) => !base.tags.includes(tag));
  const removedKeywords = base.addedKeywords.filter((keyword) => !tags.includes(keyword));
  if (newTags.length === 0 && removedKeywords.length === 0) {
    return base.addedKeywords;
  }
  const { subjects, paths } = getKeywords(document, fileKeywords);
  const addedKeys = base.addedKeywords.map(toKeywordKey);
  const ownKeys = [...subjects, ...paths.map((levels) => levels.join('/'))]
    .map(toKeywordKey)
    .filter((key) => !addedKeys.includes(key));
  updateKeywords(document, { addedKeywords: newTags, removedKeywords, fileKeywords });
  return tags.filter((tag) =>
    newTags.includes(tag) ? !ownKeys.includes(toKeywordKey(tag)) : base.addedKeywords.includes(tag),
  );
}

/** Returns the properties that restore what the sidecar had before this app wrote value `name`. */
function writeValue(document, { base, editedBase }, name, value) {
  const replaced = editedBase.replaced[name];
  if (value === base[name]) {
    return base.replaced[name];
  }
  if (value === null) {
    setProperties(document, replaced);
    return {};
  }
  const properties = VALUE_PROPERTY_BUILDERS[name](document, value);
  return { ...setProperties(document, properties), ...replaced };
}

/**
 * Writes to `sidecar` only what differs between the user's `values` and `base`, the state of the
 * last save, so that another program's edit of anything else stays. Returns the new `content` and
 * `state`. `newSidecarId` is used unless the sidecar has an id.
 */
export function editSidecar(sidecar, { base, values, fileKeywords, newSidecarId }) {
  const { document } = sidecar;
  const bases = { base, editedBase: applyOutsideEdits(base, readSidecarValues(sidecar)) };
  const state = {
    sidecarId: sidecar.sidecarId ?? newSidecarId,
    revision: sidecar.revision + 1,
    ...values,
    isInDarktable: isFromDarktable(sidecar),
    addedKeywords: writeTags(document, base, values.tags, fileKeywords),
    replaced: {
      rating: writeValue(document, bases, 'rating', values.rating),
      date: writeValue(document, bases, 'date', values.date),
    },
  };
  document.setText(ID_PROPERTY, state.sidecarId);
  document.setText(REVISION_PROPERTY, String(state.revision));
  return { content: document.serialize(), state };
}
