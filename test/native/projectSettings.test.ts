import { existsSync, readdirSync, readFileSync } from 'node:fs';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

import appConfig from '../../app.json';
import packageJson from '../../package.json';
import { EVIDENCE_DIRECTORY } from '../../src/native/directories';

jest.mock('@dr.pogodin/react-native-fs', () => ({ DocumentDirectoryPath: '/files' }));

const readText = (path) => readFileSync(path, 'utf8');
const infoPlist = plist.parse(readText('ios/Scuffproof/Info.plist'));

async function readManifest() {
  const path = 'android/app/src/main/AndroidManifest.xml';
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
}

async function getPermissionNames(mergeAction) {
  return (await readManifest())['uses-permission']
    .filter(({ $ }) => $['tools:node'] === mergeAction)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

async function readExtractionRules() {
  const path = 'android/app/src/main/res/xml/data_extraction_rules.xml';
  return (await XML.readXMLAsync({ path }))['data-extraction-rules'];
}

describe('Android', () => {
  test('requests only the permissions that the app uses', async () => {
    expect(await getPermissionNames(undefined)).toEqual([
      'CAMERA',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('requests or removes every permission that a dependency declares', async () => {
    const handledNames = [
      ...(await getPermissionNames(undefined)),
      ...(await getPermissionNames('remove')),
    ];

    const declaredNames = Object.keys(packageJson.dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((path) => existsSync(path))
      .flatMap((path) => [...readText(path).matchAll(/android\.permission\.(\w+)/g)])
      .map((match) => match[1]);

    expect(declaredNames).toContain('WRITE_EXTERNAL_STORAGE');
    expect(handledNames).toEqual(expect.arrayContaining(declaredNames));
  });

  test('turns backup off and names the extraction rules', async () => {
    expect((await readManifest()).application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('excludes the app’s files from cloud backup', async () => {
    const [cloudBackup] = (await readExtractionRules())['cloud-backup'];

    expect(cloudBackup.exclude).toContainEqual({ $: { domain: 'file', path: '.' } });
  });

  test('transfers only the evidence directory to a new phone', async () => {
    const [deviceTransfer] = (await readExtractionRules())['device-transfer'];

    expect(deviceTransfer.include.map(({ $ }) => [$.domain, `/files/${$.path}`])).toEqual([
      ['file', EVIDENCE_DIRECTORY],
    ]);
  });

  test('does not allow cleartext traffic', async () => {
    expect((await readManifest()).application[0].$['android:usesCleartextTraffic']).toBeUndefined();
  });

  test('never signs a release with the debug key', () => {
    expect(readText('android/app/build.gradle')).not.toContain('signingConfigs.debug');
  });
});

describe('iOS', () => {
  test('has purpose strings only for the camera, location in use and photo import', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('compiles only the camera and location permission handlers', () => {
    expect(readText('ios/Podfile')).toContain("setup_permissions(['Camera', 'LocationWhenInUse'])");
  });

  test.each(['UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace', 'UIBackgroundModes'])(
    'does not set %s',
    (key) => {
      expect(infoPlist[key]).toBeUndefined();
    },
  );

  test('does not allow cleartext traffic to the internet', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('declares no tracking and no collected data', () => {
    expect(plist.parse(readText('ios/Scuffproof/PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('registers the icon font, so that icons are in the first frame', () => {
    const fontDirectory = 'node_modules/@react-native-vector-icons/ionicons/fonts';

    expect(infoPlist.UIAppFonts).toEqual(readdirSync(fontDirectory));
  });

  test('adopts the scene lifecycle', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
  });

  test('has the date picker’s patch applied', () => {
    const { codegenConfig } = require('react-native-date-picker/package.json');

    expect(Object.keys(codegenConfig.ios)).toEqual(['componentProvider']);
  });
});

test('every project file states the version that Settings shows', () => {
  const { version } = appConfig.expo;

  expect({
    npm: packageJson.version,
    android: readText('android/app/build.gradle').match(/versionName "(.+)"/)[1],
    ios: infoPlist.CFBundleShortVersionString,
  }).toEqual({ npm: version, android: version, ios: version });
});
