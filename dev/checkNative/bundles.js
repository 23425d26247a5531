import os from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import {
  createOutputDirectory,
  PLATFORMS,
  readJson,
  resolvePath,
  runNodeScript,
  runProgram,
} from './repository';

// Source map paths are relative to the repository root and start with "/".
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|benchmarks|node_modules\/react-native-web)\/|\.test\.js$/;
const STAND_IN_SOURCE_PATTERN = /\/(standIns|contracts|preview|react-native-web)\//;
const LIBRARIES_SOURCE = '/src/adapters/nativeLibraries.js';

const COMPILER_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Uses React Native's own compiler. Its optimizer takes most of the time, and checks no syntax. */
function compileBundle(bundlePath) {
  const packagePath = require.resolve('hermes-compiler/package.json', {
    paths: [require.resolve('react-native/package.json')],
  });
  const compilerPath = path.join(packagePath, '../hermesc', COMPILER_PATHS[process.platform]);
  const options = ['-w', '-O0', '-emit-binary', '-out', bundlePath.replace(/\.js$/, '.hbc')];
  return runProgram(compilerPath, [...options, bundlePath]);
}

async function checkBundle(bundlePath, { expectedSources, forbiddenPattern }) {
  await compileBundle(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);
  const name = path.relative(resolvePath('.'), bundlePath);
  return [
    ...expectedSources
      .filter((expectedSource) => !sources.some((source) => source.endsWith(expectedSource)))
      .map((source) => `The bundle ${name} lacks ${source}`),
    ...sources
      .filter((source) => forbiddenPattern.test(source))
      .map((source) => `The bundle ${name} contains ${source}`),
  ];
}

/** One bundler runs at a time, so that the next finds the shared modules in Metro's cache. */
const limitBundlers = pLimit(1);

function runBundler(parameters) {
  // Metro's default leaves one of two cores idle.
  const workerOptions = ['--max-workers', String(Math.min(4, os.availableParallelism()))];
  return limitBundlers(() => runNodeScript('expo/bin/cli', [...parameters, ...workerOptions]));
}

export async function checkBundles() {
  const outputDirectory = createOutputDirectory('bundles');
  await runBundler([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory, '--source-maps', '--no-bytecode', '--no-minify'],
  ]);
  const { fileMetadata } = readJson(outputDirectory, 'metadata.json');
  const checks = PLATFORMS.map((platform) =>
    checkBundle(path.join(outputDirectory, fileMetadata[platform].bundle), {
      expectedSources: [LIBRARIES_SOURCE],
      forbiddenPattern: FORBIDDEN_SOURCE_PATTERN,
    }),
  );
  return (await Promise.all(checks)).flat();
}

/** Uses the command of the native builds, which takes an entry file of the app's own project. */
export async function checkDeviceCheckBundles() {
  const outputDirectory = createOutputDirectory('deviceCheck');
  const checks = PLATFORMS.map(async (platform) => {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    await runBundler([
      ...['export:embed', '--entry-file', 'dev/deviceCheck/index.js', '--platform', platform],
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    ]);
    return checkBundle(bundlePath, {
      expectedSources: [LIBRARIES_SOURCE, '/runDeviceCheck.js'],
      forbiddenPattern: STAND_IN_SOURCE_PATTERN,
    });
  });
  return (await Promise.all(checks)).flat();
}
