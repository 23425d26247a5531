export const addPairs = [];
