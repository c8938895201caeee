import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { version } from '../../package.json';
import { findInProjectFile, getProjectPath, readProjectFile } from './projectFiles';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = getProjectPath('android/app/src/main/res');
/** Resources that AppCompat and react-native-android-widget define. */
const LIBRARY_RESOURCE_PATTERN = /\/(abc_|rn_widget$)/;

const resourcePaths = readdirSync(RESOURCE_DIRECTORY, { recursive: true })
  .filter(entry => path.extname(entry) !== '')
  .map(entry => path.join(RESOURCE_DIRECTORY, entry));
const xmlResourcePaths = resourcePaths.filter(filePath => filePath.endsWith('.xml'));

/** Returns "type/name" for each resource that a file defines. */
function getResourceIds(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(filePath).name}`];
  }
  const definitions = readProjectFile(filePath).matchAll(/<(string|color|style) name="(.+?)"/g);
  return Array.from(definitions, ([, tagName, name]) => `${tagName}/${name}`);
}

function getAndroidName(element) {
  return element.$['android:name'];
}

describe('Android manifest', () => {
  let document;
  let application;

  beforeAll(async () => {
    document = await AndroidConfig.Manifest.readAndroidManifestAsync(getProjectPath(MANIFEST_PATH));
    application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);
  });

  it('requests only the permissions in use', () => {
    const permissions = document.manifest['uses-permission']
      .filter(permission => permission.$['tools:node'] !== 'remove')
      .map(permission => getAndroidName(permission).replace('android.permission.', ''));

    expect(permissions).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('removes the backend that uploads ML Kit metrics', () => {
    expect(application.service.map(service => service.$)).toContainEqual({
      'android:name': 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'tools:node': 'remove',
    });
  });

  it.each([
    ['shared text', 'SEND', { 'android:mimeType': 'text/plain' }],
    ['app links', 'VIEW', { 'android:scheme': 'navreme' }],
    ['the sign-in link', 'VIEW', { 'android:pathPrefix': '/__/auth/links' }],
  ])('has an intent filter for %s', (_, action, data) => {
    const filters = application.activity[0]['intent-filter'].map(filter => ({
      action: getAndroidName(filter.action[0]),
      data: filter.data?.[0].$,
    }));

    expect(filters).toContainEqual({
      action: `android.intent.action.${action}`,
      data: expect.objectContaining(data),
    });
  });

  it('names only classes that exist', () => {
    const sourcePaths = [application, ...application.activity, ...application.receiver]
      .map(component => getAndroidName(component).replaceAll('.', '/'))
      .map(classPath => getProjectPath(`android/app/src/main/java/app/navreme${classPath}.kt`));

    expect(sourcePaths.filter(sourcePath => !existsSync(sourcePath))).toEqual([]);
  });

  it('excludes app data from backup and device transfer', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('does not allow cleartext traffic in a release build', () => {
    expect(application.$).not.toHaveProperty('android:usesCleartextTraffic');
  });
});

describe('Android resources', () => {
  it('are well-formed XML', async () => {
    const documents = xmlResourcePaths.map(filePath =>
      XML.parseXMLAsync(readProjectFile(filePath)),
    );

    await expect(Promise.all(documents)).resolves.not.toContain(null);
  });

  it('define every referenced resource', () => {
    const referencedIds = [MANIFEST_PATH, ...xmlResourcePaths]
      .flatMap(filePath => findInProjectFile(filePath, /@([a-z]+\/[\w.]+)/g))
      .filter(resourceId => !LIBRARY_RESOURCE_PATTERN.test(resourceId));

    expect(resourcePaths.flatMap(getResourceIds)).toEqual(expect.arrayContaining(referencedIds));
  });

  it('translate every translatable string', () => {
    const [englishNames, serbianNames] = ['values', 'values-b+sr+Latn'].map(directory =>
      findInProjectFile(`${RESOURCE_DIRECTORY}/${directory}/strings.xml`, /name="(\w+)">/g),
    );

    expect(englishNames).not.toEqual([]);
    expect(serbianNames).toEqual(englishNames);
  });
});

describe('Gradle project', () => {
  it('has the version of package.json', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain(`versionName '${version}'`);
  });

  it('lists a Maven repository that contains app.notifee:core', () => {
    const [repositoryPath] = findInProjectFile('android/build.gradle', /url "\$rootDir\/(.+)"/g);

    expect(existsSync(getProjectPath('android', repositoryPath, 'app/notifee/core'))).toBe(true);
  });
});
