export const addSourceLabels = [];
