export const copyFingerprintsToUserData = [];
