import { existsSync, readdirSync } from 'node:fs';
import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { version } from '../../package.json';
import { findInProjectFile, getProjectPath, readProjectFile } from './projectFiles';

const EXTENSION_NAMES = ['NavremeShare', 'NavremeWidget'];
const TARGET_NAMES = ['Navreme', ...EXTENSION_NAMES];
const STRING_KEY_PATTERN = /^"(.+)" = ".+";$/gm;

const project = XcodeProject.open(getProjectPath('ios/Navreme.xcodeproj/project.pbxproj'));

function getTarget(name) {
  return project.rootObject.props.targets.find(target => target.props.name === name);
}

function getPhaseFiles(targetName, phaseType) {
  const phase = getTarget(targetName).props.buildPhases.find(({ isa }) => isa === phaseType);
  return phase.props.files.map(buildFile => buildFile.props.fileRef);
}

/** Returns the paths of the files in a group and its subgroups, except build products. */
function getListedPaths({ props }, parentPath) {
  if (props.sourceTree === 'BUILT_PRODUCTS_DIR') {
    return [];
  }
  const basePath = props.sourceTree === 'SOURCE_ROOT' ? 'ios' : parentPath;
  const ownPath = getProjectPath(basePath, props.path ?? '');
  return props.children?.flatMap(child => getListedPaths(child, ownPath)) ?? [ownPath];
}

function readTargetPlist(targetName, buildSetting) {
  const filePath = getTarget(targetName).getDefaultBuildSetting(buildSetting);
  return plist.parse(readProjectFile('ios', filePath));
}

describe('Xcode project', () => {
  it('lists only files that exist', () => {
    const listedPaths = getListedPaths(project.rootObject.props.mainGroup, 'ios')
      // "pod install" adds references to files that it generates.
      .filter(filePath => !filePath.startsWith(getProjectPath('ios/Pods')));

    expect(listedPaths).toContain(getProjectPath('ios/Navreme/AppDelegate.swift'));
    expect(listedPaths.filter(filePath => !existsSync(filePath))).toEqual([]);
  });

  it('embeds both extensions in the app', () => {
    const embedded = getPhaseFiles('Navreme', 'PBXCopyFilesBuildPhase').map(({ uuid }) => uuid);

    expect(embedded).toEqual(
      EXTENSION_NAMES.map(name => getTarget(name).props.productReference.uuid),
    );
  });

  it('builds both extensions before the app', () => {
    const { dependencies } = getTarget('Navreme').props;

    expect(dependencies.map(({ props }) => props.target.props.name)).toEqual(EXTENSION_NAMES);
  });

  it('has the version of package.json', () => {
    expect(readProjectFile('ios/Config/Project.xcconfig')).toContain(
      `MARKETING_VERSION = ${version}\n`,
    );
  });

  it.each([
    ['Navreme', 'InfoPlist.strings'],
    ['NavremeWidget', 'Localizable.strings'],
  ])('translates every key of %s/%s', (directory, fileName) => {
    const [englishKeys, serbianKeys] = ['en', 'sr-Latn'].map(locale =>
      findInProjectFile(`ios/${directory}/${locale}.lproj/${fileName}`, STRING_KEY_PATTERN),
    );

    expect(englishKeys).not.toEqual([]);
    expect(serbianKeys).toEqual(englishKeys);
  });
});

describe.each(TARGET_NAMES)('target %s', targetName => {
  it('compiles every Swift file in its directory', () => {
    const expected = readdirSync(getProjectPath('ios', targetName))
      .filter(fileName => fileName.endsWith('.swift'))
      .map(fileName => getProjectPath('ios', targetName, fileName));

    const sourceFiles = getPhaseFiles(targetName, 'PBXSourcesBuildPhase');

    expect(sourceFiles.map(file => file.getRealPath())).toEqual(expect.arrayContaining(expected));
  });

  it('is entitled to the App Group that its Info.plist names', () => {
    const entitlements = readTargetPlist(targetName, 'CODE_SIGN_ENTITLEMENTS');

    expect(entitlements['com.apple.security.application-groups']).toEqual([
      readTargetPlist(targetName, 'INFOPLIST_FILE').AppGroupId,
    ]);
  });
});

describe('Info.plist of the app', () => {
  const info = readTargetPlist('Navreme', 'INFOPLIST_FILE');

  it('names the Objective-C class of the scene delegate that Expo provides', () => {
    const [configuration] =
      info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    expect(
      readProjectFile('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
    ).toContain(`@objc(${configuration.UISceneDelegateClassName})`);
  });

  it('has a localized string for each usage description', () => {
    const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(
      findInProjectFile('ios/Navreme/en.lproj/InfoPlist.strings', STRING_KEY_PATTERN),
    );
  });
});
