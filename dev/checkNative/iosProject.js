import { IOSConfig, XML } from 'expo/config-plugins';
import { getLanguages, hasPath, listNames, readJson, readText, resolvePath } from './repository';

const EXPECTED_USAGE_KEY = 'NSLocalNetworkUsageDescription';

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
    !keys.includes(EXPECTED_USAGE_KEY) && `Info.plist lacks ${EXPECTED_USAGE_KEY}`,
    ...keys
      .filter((key) => key.endsWith('UsageDescription') && key !== EXPECTED_USAGE_KEY)
      .map((key) => `Info.plist declares the permission ${key}`),
    ...expectedValues
      .filter((value) => !plistText.includes(`<string>${value}</string>`))
      .map((value) => `Info.plist does not list ${value}`),
  ];
}

function checkTranslations() {
  return getLanguages()
    .map((language) => `ios/Proofsheet/Supporting/${language}.lproj/InfoPlist.strings`)
    .filter((filePath) => !hasPath(filePath) || !readText(filePath).includes(EXPECTED_USAGE_KEY))
    .map((filePath) => `${filePath} lacks ${EXPECTED_USAGE_KEY}`);
}

export async function checkIosProject() {
  return [...checkXcodeProject(), ...(await checkInfoPlist()), ...checkTranslations()].filter(
    Boolean,
  );
}
