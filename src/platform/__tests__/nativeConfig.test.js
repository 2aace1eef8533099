/** Checks the native project files that Expo generates from app.json and the config plugins. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

let config;
let android;
let ios;

beforeAll(() => {
  const args = ['run', '--silent', 'expo', '--', 'config', '--type', 'introspect', '--json'];
  config = JSON.parse(execFileSync('npm', args));
  ({ android, ios } = config._internal.modResults);
});

function listPermissions({ isRemoved }) {
  return android.manifest.manifest['uses-permission']
    .filter((element) => (element.$['tools:node'] === 'remove') === isRemoved)
    .map((element) => element.$['android:name'].replace('android.permission.', ''))
    .sort();
}

function getApplicationAttribute(name) {
  return android.manifest.manifest.application[0].$[`android:${name}`];
}

test('Android backup is off', () => {
  expect(getApplicationAttribute('allowBackup')).toBe('false');
});

test('Android device transfer excludes every storage domain', () => {
  const rulesName = getApplicationAttribute('dataExtractionRules').replace('@xml/', '');

  const rules = readFileSync(`plugins/${rulesName}.xml`, 'utf8').split('<device-transfer>')[1];

  const excludedDomains = rules.match(/(?<=<exclude domain=")\w+(?=" path="\.")/g);
  expect(excludedDomains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
});

test("the app's Android manifest requests only the permissions that it uses", () => {
  expect(listPermissions({ isRemoved: false })).toEqual([
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('unused Android permissions of libraries are removed', () => {
  expect(listPermissions({ isRemoved: true })).toEqual([
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ]);
});

test('the minimum Android version opens the camera without a storage permission', () => {
  const property = android.gradleProperties.find(({ key }) => key === 'android.minSdkVersion');

  expect(property.value).toBe('29');
});

test('Firebase has no project to contact', () => {
  expect(config.android.googleServicesFile).toBeUndefined();
});

test('iOS has no remote push entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

test('iOS refuses unencrypted connections outside the local network', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test.each(['Camera', 'FaceID', 'PhotoLibrary'])('iOS explains the %s permission', (name) => {
  expect(ios.infoPlist[`NS${name}UsageDescription`]).toMatch(/^Hushcards /);
});

test('iOS declares no microphone use', () => {
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});
