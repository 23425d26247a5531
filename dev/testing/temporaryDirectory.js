import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { addCleanup } from './cleanup';

/** Returns a new directory that is deleted after the current test. */
export function createTemporaryDirectory() {
  const directory = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'proofsheet-')));
  addCleanup(() => fs.promises.rm(directory, { recursive: true, force: true, maxRetries: 5 }));
  return directory;
}

/** Writes `contentsByPath`, a record of relative paths to bytes or text, under `directory`. */
export function writeFiles(directory, contentsByPath) {
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(directory, relativePath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, content);
  }
}

/** Returns the sorted relative paths of all files under `directory`. */
export function listFiles(directory) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((relativePath) => fs.statSync(path.join(directory, relativePath)).isFile())
    .sort();
}
