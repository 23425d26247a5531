import { IOSConfig, XML } from 'expo/config-plugins';
import { getLanguages, hasPath, listNames, readJson, readText, resolvePath } from './repository';

const EXPECTED_USAGE_KEYS = [
  'NSLocalNetworkUsageDescription',
  // Never shown. App Store Connect refuses an upload without it, because react-native-share 12 links
  // the Photos framework: https://github.com/react-native-share/react-native-share/issues/1783
  'NSPhotoLibraryUsageDescription',
];

const unquote = (value = '') => value.replaceAll('"', '');

/** Returns the absolute paths of the files under the Xcode group `groupId`. */
function listGroupPaths(objects, groupId, parentPath) {
  const { path: groupPath, children } = objects.PBXGroup[groupId];
  const directory = resolvePath(parentPath, unquote(groupPath));
  return children.flatMap(({ value: childId }) => {
    if (objects.PBXGroup[childId]) {
      return listGroupPaths(objects, childId, directory);
    }
    const { path: filePath, sourceTree } = objects.PBXFileReference[childId];
    return unquote(sourceTree) === '<group>' ? [resolvePath(directory, unquote(filePath))] : [];
  });
}

function checkXcodeProject() {
  const project = IOSConfig.XcodeUtils.getPbxproj(resolvePath());
  const { objects } = project.hash.project;
  const { mainGroup } = project.getFirstProject().firstProject;
  const { version } = readJson('package.json');
  const versions = Object.values(objects.XCBuildConfiguration).flatMap(
    (configuration) => configuration.buildSettings?.MARKETING_VERSION ?? [],
  );
  return [
    ...listGroupPaths(objects, mainGroup, 'ios')
      // `pod install` adds references to the files that it generates.
      .filter((filePath) => !hasPath(filePath) && !filePath.startsWith(resolvePath('ios/Pods')))
      .map((filePath) => `The Xcode project refers to the missing ${filePath}`),
    versions.some((value) => value !== version) && `MARKETING_VERSION is not ${version}`,
  ];
}

async function checkInfoPlist() {
  const plistText = readText('ios/Proofsheet/Info.plist');
  const keys = (await XML.parseXMLAsync(plistText)).plist.dict[0].key;
  const fontNames = listNames('assets/fonts').filter((name) => name.endsWith('.ttf'));
  const expectedValues = ['_smb._tcp', 'MaterialDesignIcons.ttf', ...fontNames, ...getLanguages()];
  return [
    ...EXPECTED_USAGE_KEYS.filter((key) => !keys.includes(key)).map(
      (key) => `Info.plist lacks ${key}`,
    ),
    ...keys
      .filter((key) => key.endsWith('UsageDescription') && !EXPECTED_USAGE_KEYS.includes(key))
      .map((key) => `Info.plist declares the permission ${key}`),
    ...expectedValues
      .filter((value) => !plistText.includes(`<string>${value}</string>`))
      .map((value) => `Info.plist does not list ${value}`),
  ];
}

function checkTranslations() {
  return getLanguages()
    .map((language) => `ios/Proofsheet/Supporting/${language}.lproj/InfoPlist.strings`)
    .flatMap((filePath) =>
      EXPECTED_USAGE_KEYS.filter(
        (key) => !hasPath(filePath) || !readText(filePath).includes(key),
      ).map((key) => `${filePath} lacks ${key}`),
    );
}

export async function checkIosProject() {
  return [...checkXcodeProject(), ...(await checkInfoPlist()), ...checkTranslations()].filter(
    Boolean,
  );
}
