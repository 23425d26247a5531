import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { splitFileName } from '@/core/paths';
import { assertOutside, resolveLinks } from './parseOptions';

/** Adds " (2)" and so on to the name until nothing has it. */
function findFreePath(filePath) {
  const { stem, extension } = splitFileName(path.basename(filePath));
  let freePath = filePath;
  for (let number = 2; fs.lstatSync(freePath, { throwIfNoEntry: false }); number += 1) {
    freePath = path.join(path.dirname(filePath), `${stem} (${number})${extension}`);
  }
  return freePath;
}

/**
 * Writes what Share hands over with its default options into `shareDirectory`, under each file's
 * path in its source. Nothing is overwritten. Resolves with `{ fileId, outcome, path }` of each
 * file; `path` is relative to `shareDirectory`, and null for a file that is left out.
 */
export async function shareFiles({ sharing }, rowIds, { shareDirectory, directories }) {
  fs.mkdirSync(shareDirectory, { recursive: true });
  const records = [];
  for (const rowId of rowIds) {
    const stagedFiles = await sharing.stageFiles([rowId]);
    const [{ file, outcome, uri }] = stagedFiles;
    let outputPath = null;
    if (uri) {
      const stagedPath = fileURLToPath(uri);
      const directory = path.join(shareDirectory, file.directoryPath);
      assertOutside(resolveLinks(directory), directories, 'The output directory');
      fs.mkdirSync(directory, { recursive: true });
      outputPath = findFreePath(path.join(directory, path.basename(stagedPath)));
      fs.copyFileSync(stagedPath, outputPath, fs.constants.COPYFILE_EXCL);
    }
    await sharing.discardStagedFiles(stagedFiles);
    records.push({
      fileId: file.id,
      outcome,
      path: outputPath && path.relative(shareDirectory, outputPath),
    });
  }
  return records;
}
