import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { EXPO_ENVIRONMENT } from '@dev/expoEnvironment';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const BUNDLE_INPUTS = [
  'src',
  'assets',
  'dev/preview',
  'dev/deviceCheck',
  'dev/index.js',
  'package-lock.json',
];

export const EXPORT_DIRECTORY = path.join(REPOSITORY_ROOT, '.output/preview-export');

function getNewestMtime(entryPath) {
  const stats = fs.statSync(entryPath, { throwIfNoEntry: false });
  const childNames = stats?.isDirectory() ? fs.readdirSync(entryPath) : [];
  const childMtimes = childNames.map((name) => getNewestMtime(path.join(entryPath, name)));
  return Math.max(stats?.mtimeMs ?? 0, ...childMtimes);
}

/** Bundles the preview, unless the previous export is newer than every input. */
export default function exportPreview() {
  const inputMtimes = BUNDLE_INPUTS.map((input) =>
    getNewestMtime(path.join(REPOSITORY_ROOT, input)),
  );
  if (getNewestMtime(path.join(EXPORT_DIRECTORY, 'index.html')) > Math.max(...inputMtimes)) {
    return;
  }
  const options = [
    ...['--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY],
    // Metro's default leaves one of two cores idle.
    ...['--max-workers', String(Math.min(4, os.availableParallelism()))],
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: path.join(REPOSITORY_ROOT, 'dev'),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    encoding: 'utf8',
  });
}
