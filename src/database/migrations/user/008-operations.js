export const updateOperations = [];
