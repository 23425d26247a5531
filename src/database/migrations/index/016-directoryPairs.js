export const addDirectoryPairs = [];
