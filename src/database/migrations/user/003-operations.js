export const createOperations = [];
