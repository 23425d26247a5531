export const createBrowsingIndexes = [];
