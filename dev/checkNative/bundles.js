import path from 'node:path';
import {
  createOutputDirectory,
  PLATFORMS,
  readJson,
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

async function checkBundle({ outputDirectory, platform, expectedSources, forbiddenPattern }) {
  const { bundle } = readJson(outputDirectory, 'metadata.json').fileMetadata[platform];
  await compileBundle(path.join(outputDirectory, bundle));
  const { sources } = readJson(outputDirectory, `${bundle}.map`);
  return [
    ...expectedSources
      .filter((expectedSource) => !sources.some((source) => source.endsWith(expectedSource)))
      .map((source) => `The ${platform} bundle lacks ${source}`),
    ...sources
      .filter((source) => forbiddenPattern.test(source))
      .map((source) => `The ${platform} bundle contains ${source}`),
  ];
}

/** Bundles the Expo project in `projectDirectory`, compiles it for Hermes and checks its files. */
async function checkProject({ projectDirectory, outputDirectory, ...expectations }) {
  const parameters = [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory, '--source-maps', '--no-bytecode', '--no-minify'],
  ];
  await runNodeScript('expo/bin/cli', parameters, projectDirectory);
  const checks = PLATFORMS.map((platform) =>
    checkBundle({ outputDirectory, platform, ...expectations }),
  );
  return (await Promise.all(checks)).flat();
}

export function checkBundles() {
  return checkProject({
    projectDirectory: '.',
    outputDirectory: createOutputDirectory('bundles'),
    expectedSources: [LIBRARIES_SOURCE],
    forbiddenPattern: FORBIDDEN_SOURCE_PATTERN,
  });
}

export function checkDeviceCheckBundles() {
  return checkProject({
    projectDirectory: 'dev/deviceCheck',
    outputDirectory: createOutputDirectory('deviceCheck'),
    expectedSources: [LIBRARIES_SOURCE, '/runDeviceCheck.js'],
    forbiddenPattern: STAND_IN_SOURCE_PATTERN,
  });
}
