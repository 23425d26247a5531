export const updateDirectoryRules = [];
