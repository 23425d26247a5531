export const createSearchQueries = [];
