import { isRating, MAX_RATING, REJECTED_RATING } from '@/core/ratings';
import { createRatingRepository } from '@/database/ratingRepository';
import { findCoverFile } from '../favorites/findCoverFile';

/** Each range of stars includes the one before it. */
const SET_RANGES = [
  { minimum: 5, maximum: MAX_RATING },
  { minimum: 4, maximum: MAX_RATING },
  { minimum: 1, maximum: MAX_RATING },
  { minimum: REJECTED_RATING, maximum: REJECTED_RATING },
];

/**
 * The user's rating outranks the one in the file. `options` is `{ signal, onProgress }`, and the
 * result is a change for `undoChange`.
 */
export function createRatingService({ database, files, userData }) {
  const repository = createRatingRepository(database);

  function changeRatings(rowIds, rating, options) {
    return userData.changeValues({ name: 'userRating', rowIds, getValue: () => rating }, options);
  }

  async function setRating(rowIds, rating, options) {
    if (!isRating(rating)) {
      throw new RangeError(`rating must be an integer from -1 to 5, received ${rating}`);
    }
    return changeRatings(rowIds, rating, options);
  }

  /** Returns `{ scope, photoCount, coverFile }` for each of SET_RANGES that has photos. */
  async function getRatedSets() {
    const sets = [];
    for (const rating of SET_RANGES) {
      const scope = { type: 'all', rating };
      const photoCount = await repository.countPhotos(scope);
      if (photoCount > 0) {
        sets.push({ scope, photoCount, coverFile: await findCoverFile(files, scope, sets) });
      }
    }
    return sets;
  }

  return {
    getRatedSets,
    setRating,
    /** Returns the files to their own ratings. */
    resetRating: (rowIds, options) => changeRatings(rowIds, null, options),
    undoChange: userData.undoChange,
  };
}
