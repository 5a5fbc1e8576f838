import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import appConfig from '../app.config';

const HEBREW_ONLY = /^[^a-z]*[א-ת][^a-z]*$/i;

let android;
let ios;

beforeAll(() => {
  const commandArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  ({ android, ios } = JSON.parse(execFileSync(process.execPath, commandArguments, { env }))._internal.modResults);
});

const getName = (element) => element.$['android:name'];
const getApplication = () => android.manifest.manifest.application[0];

function getMimeTypes(action) {
  const filter = getApplication().activity[0]['intent-filter'].find((entry) => getName(entry.action[0]) === action);
  return filter.data.map((data) => data.$['android:mimeType']);
}

describe('Android', () => {
  test('declares no permission but INTERNET', () => {
    const permissions = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

    expect(permissions.map(getName)).toEqual(['android.permission.INTERNET']);
  });

  test('receives shared text files and archives', () => {
    expect(getMimeTypes('android.intent.action.SEND')).toEqual(
      expect.arrayContaining(['text/plain', 'application/zip']),
    );
    expect(getMimeTypes('android.intent.action.SEND_MULTIPLE')).toEqual(['text/*', 'application/zip']);
  });

  test('delivers a share to the running activity', () => {
    expect(getApplication().activity[0].$['android:launchMode']).toBe('singleTask');
  });

  test('keeps the cache out of backups and transfers', () => {
    expect(getApplication().$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('raises the size limit of AsyncStorage', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  test('supports right-to-left layout without resetting it at launch', () => {
    expect(getApplication().$['android:supportsRtl']).toBe('true');
    expect(JSON.stringify(android.strings)).not.toContain('ExpoLocalization');
  });

  test.each([
    ['colors', { colorAccent: '#43610A', splashscreen_background: '#F5F5EF' }],
    ['colorsNight', { colorAccent: '#C9F04F', splashscreen_background: '#0E1612' }],
  ])('has the accent and splash colours in %s', (resourceName, expectedColors) => {
    const entries = android[resourceName].resources.color.map(({ $, _: value }) => [$.name, value]);

    expect(Object.fromEntries(entries)).toMatchObject(expectedColors);
  });
});

describe('iOS', () => {
  // expo-dev-client adds this key, and removes it from release builds.
  const DEVELOPMENT_KEY = 'NSLocalNetworkUsageDescription';
  const getPermissionKeys = () =>
    Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_KEY);

  test('declares no permission but adding calendar events', () => {
    expect(getPermissionKeys().sort()).toEqual([
      'NSCalendarsUsageDescription',
      'NSCalendarsWriteOnlyAccessUsageDescription',
    ]);
  });

  test('has the name and every permission text in Hebrew', () => {
    for (const key of ['CFBundleDisplayName', ...getPermissionKeys()]) {
      expect(appConfig.locales.he.ios[key]).toMatch(HEBREW_ONLY);
    }
  });

  test('shares an app group and a URL scheme with the share extension', () => {
    expect(ios.entitlements['com.apple.security.application-groups']).toEqual(['group.app.tachles']);
    expect(ios.infoPlist.ExpoShareIntoAppGroupId).toBe('group.app.tachles');
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('tachles');
  });

  test('supports both languages without resetting the direction at launch', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'he']);
    expect(JSON.stringify(ios.infoPlist)).not.toContain('ExpoLocalization');
  });
});

test('every image that the configuration names exists', () => {
  const imagePaths = JSON.stringify(appConfig).match(/\.\/assets\/[\w-]+\.png/g);

  expect(imagePaths.filter((path) => !existsSync(path))).toEqual([]);
});
