export const createTrash = [];
