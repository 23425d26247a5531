// A record's column saved_sidecars holds `{ file, stem }`: a link to each sidecar that was written,
// "a.jpg.xmp" and "a.xmp". docs/sidecars.md describes how the states in a link are used.

import * as z from 'zod';
import { getBaseName, splitFileName } from '@/core/paths';
import { MAX_RATING, NO_RATING, REJECTED_RATING } from '@/core/ratings';
import { foldText } from '@/core/text';
import { VALUE_PROPERTY_NAMES } from '@/formats/xmpWriting/valueProperties';

export const VALUE_NAMES = ['rating', 'date'];

const PROPERTIES_SCHEMA = z.partialRecord(z.enum(VALUE_PROPERTY_NAMES), z.string().nullable());

/** What one save left in a sidecar. */
const STATE_SCHEMA = z.object({
  // Also written to the sidecar, where they identify it under any name.
  sidecarId: z.string(),
  revision: z.int(),
  // The sidecar's source id and path.
  fileId: z.string(),
  tags: z.array(z.string()),
  rating: z.int().min(REJECTED_RATING).max(MAX_RATING).nullable(),
  date: z.string().nullable(),
  // The tags that were not keywords of the photo before. No other keyword is ever removed.
  addedKeywords: z.array(z.string()),
  // What the rating and the date overwrote. It is restored when the user resets the value.
  replaced: z.object({ rating: PROPERTIES_SCHEMA, date: PROPERTIES_SCHEMA }),
  // darktable had the photo before the save, and by default writes over a save without reading it.
  isInDarktable: z.boolean().optional(),
});

const LINK_SCHEMA = z.object({
  saved: STATE_SCHEMA.optional(),
  // Stored before a write, which may or may not have happened since.
  pending: STATE_SCHEMA.optional(),
  // The sidecar is missing, unreadable or not the one that was saved.
  isLost: z.boolean().optional(),
});

export const LINKS_SCHEMA = z.partialRecord(z.enum(['file', 'stem']), LINK_SCHEMA);

export const EMPTY_STATE = {
  tags: [],
  rating: null,
  date: null,
  addedKeywords: [],
  replaced: { rating: {}, date: {} },
};

/** Returns the key of a sidecar in the links of `file`. */
export function getLinkKey(file, sidecarName) {
  const ownerName = splitFileName(sidecarName).stem;
  return foldText(ownerName) === foldText(getBaseName(file.path)) ? 'file' : 'stem';
}

/** Returns the user's `{ tags, rating, date }` for a photo, from the values of its files. */
export function getPhotoValues(files) {
  const ratings = files.map((file) => file.userRating).filter((rating) => rating !== null);
  const decidingRatings = ratings.filter((rating) => rating !== NO_RATING);
  return {
    tags: [...new Set(files.flatMap((file) => file.tags))].sort(),
    rating: decidingRatings.length > 0 ? Math.max(...decidingRatings) : (ratings[0] ?? null),
    date: files.find((file) => file.userDate !== null)?.userDate ?? null,
  };
}

export function hasSameValues(state, values) {
  return (
    VALUE_NAMES.every((name) => state[name] === values[name]) &&
    state.tags.length === values.tags.length &&
    state.tags.every((tag) => values.tags.includes(tag))
  );
}

export function hasUnsavedChanges(files) {
  const values = getPhotoValues(files);
  return files.some((file) => {
    const states = Object.values(file.links)
      .filter((link) => link.saved && !link.isLost)
      .map((link) => link.saved);
    return (states.length > 0 ? states : [EMPTY_STATE]).some(
      (state) => !hasSameValues(state, values),
    );
  });
}

/** Returns the state of `link` that `sidecar` is, or is a later version of, or else undefined. */
export function findBaseState(link, { sidecarId, revision }) {
  return [link?.pending, link?.saved].find(
    (state) => state && state.sidecarId === sidecarId && state.revision <= revision,
  );
}
