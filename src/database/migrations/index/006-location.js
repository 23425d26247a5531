export const createLocationIndex = [];
