export const addUserValues = [];
