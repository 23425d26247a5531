export const createPixelVerdicts = [];
