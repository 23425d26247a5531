import { createOutputDirectory, PLATFORMS, readJson, runNodeScript } from './repository';

// Source map paths are relative to the repository root and start with "/".
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|benchmarks|node_modules\/react-native-web)\/|\.test\.js$/;
const ADAPTERS_SOURCE = '/src/adapters/createNativeAdapters.js';

function checkBundle(outputDirectory, platform) {
  const { bundle } = readJson(outputDirectory, 'metadata.json').fileMetadata[platform];
  const { sources } = readJson(outputDirectory, `${bundle}.map`);
  return [
    !bundle.endsWith('.hbc') && `The ${platform} bundle is not Hermes bytecode`,
    !sources.includes(ADAPTERS_SOURCE) && `The ${platform} bundle lacks ${ADAPTERS_SOURCE}`,
    ...sources
      .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
      .map((source) => `The ${platform} bundle contains ${source}`),
  ].filter(Boolean);
}

/** Builds the release Hermes bundles and checks which files went into them. */
export async function checkBundles() {
  const outputDirectory = createOutputDirectory('bundles');
  await runNodeScript('expo/bin/cli', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory, '--source-maps'],
  ]);
  return PLATFORMS.flatMap((platform) => checkBundle(outputDirectory, platform));
}
