import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { getProjectPath } from './projectFiles';

const NATIVE_PACKAGES = Object.keys(dependencies).filter(name =>
  existsSync(getProjectPath('node_modules', name, 'android')),
);

const ML_KIT_PACKAGE = 'react-native-vision-camera-barcode-scanner';
const ANDROID_ONLY_PACKAGES = ['react-native-android-widget', ML_KIT_PACKAGE];

function runAutolinking(...commandArguments) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), ...commandArguments, '--json'],
    { cwd: getProjectPath(), encoding: 'utf8' },
  );
  return JSON.parse(output);
}

function getLinkedPackages(platform) {
  const expoModules = runAutolinking('resolve', '--platform', platform).modules;
  const reactNativeConfig = runAutolinking('react-native-config', '--platform', platform);
  return [
    ...expoModules.map(module => module.packageName),
    ...Object.keys(reactNativeConfig.dependencies),
  ];
}

describe('autolinking', () => {
  it('links every native dependency on Android', () => {
    expect(getLinkedPackages('android')).toEqual(expect.arrayContaining(NATIVE_PACKAGES));
  });

  it('links every native dependency and the widget module on iOS', () => {
    const expected = NATIVE_PACKAGES.filter(name => !ANDROID_ONLY_PACKAGES.includes(name));

    expect(getLinkedPackages('ios')).toEqual(
      expect.arrayContaining([...expected, 'widget-timeline']),
    );
  });

  it('does not link ML Kit on iOS', () => {
    expect(getLinkedPackages('ios')).not.toContain(ML_KIT_PACKAGE);
  });

  it('finds no native module installed in two versions', () => {
    expect(runAutolinking('verify').duplicates).toEqual([]);
  });
});
