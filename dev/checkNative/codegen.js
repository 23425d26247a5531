import fs from 'node:fs';
import { createOutputDirectory, hasPath, PLATFORMS, readJson, runNodeScript } from './repository';

function getSpecNames() {
  return Object.keys(readJson('package.json').dependencies)
    .filter((name) => name !== 'react-native' && hasPath('node_modules', name, 'package.json'))
    .map((name) => readJson('node_modules', name, 'package.json').codegenConfig)
    .filter((config) => config && !config.includesGeneratedCode)
    .map((config) => config.name);
}

async function checkPlatform(platform) {
  const outputDirectory = createOutputDirectory(`codegen/${platform}`);
  const parameters = ['-p', '.', '-t', platform, '-o', outputDirectory];
  await runNodeScript('react-native/scripts/generate-codegen-artifacts.js', parameters);
  const outputPaths = fs.readdirSync(outputDirectory, { recursive: true });
  return getSpecNames()
    .filter((specName) => !outputPaths.some((outputPath) => outputPath.includes(specName)))
    .map((specName) => `Codegen wrote nothing for ${specName} on ${platform}`);
}

/** Generates the New Architecture bindings of every library, as the native builds do. */
export async function checkCodegen() {
  return (await Promise.all(PLATFORMS.map(checkPlatform))).flat();
}
