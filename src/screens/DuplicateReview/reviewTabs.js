export const TAB_NAMES = ['pairs', 'marked', 'undecided'];

/** Returns the pairs when they are fewer than the groups, for a result of getReviewLists. */
export function selectFirstTab({ pairs, markedGroupIds, undecidedGroupIds }) {
  if (pairs.length > 0 && pairs.length < markedGroupIds.length + undecidedGroupIds.length) {
    return 'pairs';
  }
  return markedGroupIds.length > 0 ? 'marked' : 'undecided';
}
