export const createProtectedDirectories = [];
