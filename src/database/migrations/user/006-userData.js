export const createUserData = [];
