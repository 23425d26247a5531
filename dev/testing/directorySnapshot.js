import fs from 'node:fs';
import path from 'node:path';

/** Returns a Map of each path under `directory` to whether it is a directory, parents first. */
function listEntries(directory, entries = new Map()) {
  for (const entry of fs.readdirSync(directory, { withFileTypes: true })) {
    const hostPath = path.join(directory, entry.name);
    entries.set(hostPath, entry.isDirectory());
    if (entry.isDirectory()) {
      listEntries(hostPath, entries);
    }
  }
  return entries;
}

/**
 * Reads `directory` into memory and returns the function that puts it back. That writes only the
 * entries that are missing or have another mtime, so it can run hundreds of times in a test.
 */
export function snapshotDirectory(directory) {
  const savedEntries = listEntries(directory);
  const savedFiles = [...savedEntries.keys()]
    .filter((hostPath) => !savedEntries.get(hostPath))
    .map((hostPath) => {
      // Whole seconds survive utimes exactly, and differ from the time of any later write.
      const mtime = new Date(1000 * Math.floor(fs.statSync(hostPath).mtimeMs / 1000));
      return { hostPath, mtime, bytes: fs.readFileSync(hostPath) };
    });

  return function restoreDirectory() {
    const entries = listEntries(directory);
    for (const hostPath of entries.keys()) {
      if (!savedEntries.has(hostPath)) {
        fs.rmSync(hostPath, { recursive: true, force: true });
      }
    }
    for (const [hostPath, isDirectory] of savedEntries) {
      if (isDirectory && !entries.has(hostPath)) {
        fs.mkdirSync(hostPath);
      }
    }
    for (const { hostPath, mtime, bytes } of savedFiles) {
      if (!entries.has(hostPath) || fs.statSync(hostPath).mtimeMs !== mtime.getTime()) {
        fs.writeFileSync(hostPath, bytes);
        fs.utimesSync(hostPath, mtime, mtime);
      }
    }
  };
}
