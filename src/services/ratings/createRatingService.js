import { isRating } from '@/core/ratings';

/**
 * The user's rating outranks the one in the file. `options` is `{ signal, onProgress }`, and the
 * result is a change for `undoChange`.
 */
export function createRatingService({ userData }) {
  function changeRatings(rowIds, rating, options) {
    return userData.changeValues({ name: 'userRating', rowIds, getValue: () => rating }, options);
  }

  async function setRating(rowIds, rating, options) {
    if (!isRating(rating)) {
      throw new RangeError(`rating must be an integer from -1 to 5, received ${rating}`);
    }
    return changeRatings(rowIds, rating, options);
  }

  return {
    setRating,
    /** Returns the files to their own ratings. */
    resetRating: (rowIds, options) => changeRatings(rowIds, null, options),
    undoChange: userData.undoChange,
  };
}
