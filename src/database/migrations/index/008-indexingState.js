export const addIndexingState = [];
