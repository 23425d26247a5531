export const createSidecarRecords = [];
