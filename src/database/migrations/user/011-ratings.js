export const addRatingsAndDates = [];
