export const createLayouts = [];
