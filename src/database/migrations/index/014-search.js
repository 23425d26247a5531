export const addSearchIndexes = [];
