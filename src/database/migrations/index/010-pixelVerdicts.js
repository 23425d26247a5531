export const createPixelVerdicts = [
  // What the decoded pixels of two contents showed, by SHA-256. The first has at least as many
  // pixels. A release that changes the comparison deletes these rows in a migration.
  `CREATE TABLE pixel_verdicts (
    first_hash BLOB NOT NULL,
    second_hash BLOB NOT NULL,
    verdict TEXT NOT NULL,
    PRIMARY KEY (first_hash, second_hash)
  ) WITHOUT ROWID`,
];
