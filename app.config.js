const { appName: englishName } = require('./locales/en/common.json');
const { appName: hebrewName } = require('./locales/he/common.json');
const { version } = require('./package.json');
const { colors } = require('./src/theme/tokens.json');

const APP_ID = 'app.tachles';
const STORAGE_MEGABYTES = 200;

// Only iOS 16 asks for this. Later versions, and Android, open the event form without a permission.
const CALENDAR_PERMISSION_TEXT = {
  en: 'Tachles adds the events and to-dos that you choose to your calendar.',
  he: 'הגישה ליומן נדרשת כדי להוסיף אליו את האירועים והמשימות שבחרת.',
};

/** Expo's template and the installed libraries declare these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_CALENDAR',
  'WRITE_EXTERNAL_STORAGE',
];

const SHARE_TARGET = {
  ios: { enabled: true, appGroupId: `group.${APP_ID}`, activationRule: { supportsFileWithMaxCount: 1 } },
  android: {
    enabled: true,
    singleShareMimeTypes: ['text/plain', 'application/zip', 'application/x-zip-compressed'],
    multipleShareMimeTypes: ['text/*', 'application/zip'],
  },
};

const SPLASH_SCREEN = {
  image: './assets/splash-light.png',
  imageWidth: 200,
  backgroundColor: colors.light.background,
  dark: { image: './assets/splash-dark.png', backgroundColor: colors.dark.background },
};

function buildNativeStrings(name, calendarPermissionText) {
  return {
    android: { app_name: name },
    ios: {
      CFBundleDisplayName: name,
      NSCalendarsUsageDescription: calendarPermissionText,
      NSCalendarsWriteOnlyAccessUsageDescription: calendarPermissionText,
    },
  };
}

module.exports = {
  name: englishName,
  slug: 'tachles',
  scheme: 'tachles',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: buildNativeStrings(englishName, CALENDAR_PERMISSION_TEXT.en),
    he: buildNativeStrings(hebrewName, CALENDAR_PERMISSION_TEXT.he),
    // Most Android versions look Hebrew resources up by the language's obsolete code.
    iw: { android: { app_name: hebrewName } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A backup would keep cached digests past their expiry. The rules that expo-secure-store's plugin adds exclude
    // them from a phone-to-phone transfer, which ignores this flag.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: colors.light.inverse,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-sharing', SHARE_TARGET],
    ['expo-splash-screen', SPLASH_SCREEN],
    ['expo-secure-store', { faceIDPermission: false }],
    // `supportsRTL` stays unset: with it, the plugin resets the direction to the phone's language at every launch.
    ['expo-localization', { supportedLocales: { ios: ['en', 'he'] } }],
    [
      'expo-calendar',
      {
        calendarPermission: CALENDAR_PERMISSION_TEXT.en,
        writeOnlyCalendarPermission: CALENDAR_PERMISSION_TEXT.en,
        writeOnlyAccess: true,
        remindersPermission: false,
      },
    ],
    ['./plugins/with-accent-color', { light: colors.light.accentText, dark: colors.dark.accentText }],
    './plugins/with-share-intent-fixes',
    ['./plugins/with-storage-size', { megabytes: STORAGE_MEGABYTES }],
  ],
};
