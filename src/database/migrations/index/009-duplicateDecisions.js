export const addDuplicateDecisions = [];
