import { XML } from 'expo/config-plugins';
import { getLinkedLibraries } from './autolinking';
import {
  findSourceFiles,
  getLanguages,
  hasPath,
  readJson,
  readText,
  resolvePath,
} from './repository';

const APP_DIRECTORY = 'android/app';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_MEDIA_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CHANGE_WIFI_MULTICAST_STATE',
  'android.permission.INTERNET',
];

const ARCHITECTURES_64_BIT = ['arm64-v8a', 'x86_64'];

// Some libraries keep a second manifest, without a package name, for newer Gradle plugins.
const MANIFEST_NAMES = ['AndroidManifest.xml', 'AndroidManifestNew.xml'];

async function readPermissions(manifestPath) {
  const { manifest } = await XML.readXMLAsync({ path: manifestPath });
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isRemoved: attributes['tools:node'] === 'remove',
  }));
}

/** Merges the app's manifest with those of its npm libraries. Maven dependencies are not seen. */
async function checkPermissions() {
  const libraries = await getLinkedLibraries('android');
  const manifestPaths = [
    APP_DIRECTORY,
    ...libraries.flatMap((library) => library.sourceDirectories),
  ]
    .flatMap((directory) => MANIFEST_NAMES.map((name) => resolvePath(directory, 'src/main', name)))
    .filter((manifestPath) => hasPath(manifestPath));
  const permissions = (await Promise.all(manifestPaths.map(readPermissions))).flat();
  const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  const names = [...new Set(permissions.map(({ name }) => name))].filter(
    (name) => !removedNames.includes(name),
  );
  return [
    ...names
      .filter((name) => !EXPECTED_PERMISSIONS.includes(name))
      .map((name) => `The app would request ${name}`),
    ...EXPECTED_PERMISSIONS.filter((name) => !names.includes(name)).map(
      (name) => `The app would not request ${name}`,
    ),
  ];
}

async function checkResourceSyntax() {
  const problems = [];
  for (const filePath of await findSourceFiles(['android/*.xml'])) {
    await XML.parseXMLAsync(readText(filePath)).catch((error) => {
      problems.push(`${filePath} is not valid XML: ${error.message}`);
    });
  }
  return problems;
}

/** Without the property, React Native builds all four architectures. */
function checkArchitectures() {
  const properties = readText('android/gradle.properties');
  const [, architectures = 'all'] = /^reactNativeArchitectures=(.+)$/m.exec(properties) ?? [];
  return architectures
    .split(',')
    .filter((architecture) => !ARCHITECTURES_64_BIT.includes(architecture))
    .map(
      (architecture) =>
        `reactNativeArchitectures includes ${architecture}, but sqlite-vec loads only on 64-bit`,
    );
}

export async function checkAndroidProject() {
  const buildScript = readText(APP_DIRECTORY, 'build.gradle');
  const locales = readText(APP_DIRECTORY, 'src/main/res/xml/locales_config.xml');
  const { version } = readJson('package.json');
  const keystorePaths = await findSourceFiles(['*.keystore', '*.jks']);
  return [
    ...(await checkPermissions()),
    ...(await checkResourceSyntax()),
    ...checkArchitectures(),
    ...keystorePaths.map((filePath) => `${filePath} is a keystore in the repository`),
    ...getLanguages()
      .filter((language) => !locales.includes(`"${language}"`))
      .map((language) => `locales_config.xml lacks language ${language}`),
    buildScript.includes('signingConfigs.debug') && 'build.gradle signs with the debug key',
    !buildScript.includes(`versionName "${version}"`) && `versionName is not ${version}`,
  ].filter(Boolean);
}
