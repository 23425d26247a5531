export const addMetadataFields = [];
