export const createDuplicateGroups = [];
