import { hasPath, listNames, PLATFORMS, readJson, runNodeScript } from './repository';

const librariesByPlatform = new Map();

async function resolveLibraries(platform) {
  const runCommand = async (command, platformName) =>
    JSON.parse(
      await runNodeScript('expo/bin/autolinking', [command, '-p', platformName, '--json']),
    );
  const { dependencies } = await runCommand('react-native-config', platform);
  const { modules } = await runCommand('resolve', platform === 'ios' ? 'apple' : platform);
  return [
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      name,
      sourceDirectories: [platforms.android?.sourceDir].filter(Boolean),
    })),
    ...modules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      sourceDirectories: projects.map((project) => project.sourceDir),
    })),
  ];
}

/** Resolves with the libraries that a build links. `sourceDirectories` are Android projects. */
export function getLinkedLibraries(platform) {
  if (!librariesByPlatform.has(platform)) {
    librariesByPlatform.set(platform, resolveLibraries(platform));
  }
  return librariesByPlatform.get(platform);
}

async function checkPlatform(platform) {
  const nativeNames = [
    ...Object.keys(readJson('package.json').dependencies).filter((name) =>
      hasPath('node_modules', name, platform),
    ),
    ...listNames('modules').filter((name) => hasPath('modules', name, 'expo-module.config.json')),
  ];
  const linkedNames = (await getLinkedLibraries(platform)).map(({ name }) => name);
  return nativeNames
    .filter((name) => !linkedNames.includes(name))
    .map((name) => `${name} has native code but is not linked on ${platform}`);
}

export async function checkAutolinking() {
  return (await Promise.all(PLATFORMS.map(checkPlatform))).flat();
}
