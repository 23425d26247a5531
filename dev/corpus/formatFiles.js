import fs from 'node:fs';
import path from 'node:path';

/**
 * Returns `{ fileName, filePath, expected }` for each file that formats/expected.json describes.
 */
export function listFormatFiles(corpusDirectory) {
  const directory = path.join(corpusDirectory, 'formats');
  const { files } = JSON.parse(fs.readFileSync(path.join(directory, 'expected.json'), 'utf8'));
  return Object.entries(files).map(([fileName, expected]) => ({
    fileName,
    filePath: path.join(directory, fileName),
    expected,
  }));
}
