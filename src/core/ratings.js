export const REJECTED_RATING = -1;
export const NO_RATING = 0;
export const MAX_RATING = 5;

export function isRating(value) {
  return Number.isInteger(value) && value >= REJECTED_RATING && value <= MAX_RATING;
}
