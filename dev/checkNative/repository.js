import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { EXPO_ENVIRONMENT } from '../expoEnvironment';

export const PLATFORMS = ['android', 'ios'];

export const resolvePath = (...segments) => path.resolve(__dirname, '../..', ...segments);

export const readText = (...segments) => fs.readFileSync(resolvePath(...segments), 'utf8');

export const readJson = (...segments) => JSON.parse(readText(...segments));

export const hasPath = (...segments) => fs.existsSync(resolvePath(...segments));

export const listNames = (...segments) => fs.readdirSync(resolvePath(...segments));

/** Runs `program` in the repository and resolves with its output. */
export async function runProgram(program, parameters) {
  const { stdout } = await promisify(execFile)(program, parameters, {
    cwd: resolvePath('.'),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    maxBuffer: Infinity,
  });
  return stdout;
}

export function runNodeScript(moduleName, parameters) {
  return runProgram(process.execPath, [require.resolve(moduleName), ...parameters]);
}

/** Returns the tracked and new files that match `patterns`, without build output. */
export async function findSourceFiles(patterns) {
  const options = ['-z', '--cached', '--others', '--exclude-standard'];
  return (await runProgram('git', ['ls-files', ...options, ...patterns]))
    .split('\0')
    .filter(Boolean);
}

export function createOutputDirectory(name) {
  const outputDirectory = resolvePath('.output/native', name);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  return outputDirectory;
}

/** Returns the languages that the app is translated into. */
export function getLanguages() {
  return listNames('src/translations').filter((name) => /^[a-z]{2}$/.test(name));
}
