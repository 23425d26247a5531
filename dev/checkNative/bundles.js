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
const ADAPTERS_SOURCE = '/src/adapters/createNativeAdapters.js';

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

async function checkBundle(outputDirectory, platform) {
  const { bundle } = readJson(outputDirectory, 'metadata.json').fileMetadata[platform];
  await compileBundle(path.join(outputDirectory, bundle));
  const { sources } = readJson(outputDirectory, `${bundle}.map`);
  return [
    !sources.includes(ADAPTERS_SOURCE) && `The ${platform} bundle lacks ${ADAPTERS_SOURCE}`,
    ...sources
      .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
      .map((source) => `The ${platform} bundle contains ${source}`),
  ].filter(Boolean);
}

/** Builds the release bundles, compiles them for Hermes and checks which files went into them. */
export async function checkBundles() {
  const outputDirectory = createOutputDirectory('bundles');
  await runNodeScript('expo/bin/cli', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory, '--source-maps', '--no-bytecode', '--no-minify'],
  ]);
  const checks = PLATFORMS.map((platform) => checkBundle(outputDirectory, platform));
  return (await Promise.all(checks)).flat();
}
