export const addStorageCounts = [];
