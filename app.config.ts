// Lets this file import the app's TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { withDetox } from './plugins/with-detox';
import { withNoDataTransfer } from './plugins/with-no-data-transfer';
import { CATALOG } from './src/i18n/catalog';

const ID = process.env.APP_ID ?? 'app.screenshotsearch';
/** The default is the release configuration. Metro and Detox need the network, and must ask for it. */
const forDetox = process.env.DETOX === '1';
const allowsNetwork = forDetox || process.env.ALLOW_NETWORK === '1';
const [ACCENT, LIGHT, DARK] = ['#08727A', '#F3F6F7', '#0C1316'];

/**
 * Libraries ask for these, for features that the app does not use. DETECT_SCREEN_CAPTURE is unused
 * too, but must stay: from Android 14 on, expo-screen-capture needs it as the app starts.
 */
const UNUSED = ['WRITE_EXTERNAL_STORAGE', 'READ_CALENDAR', 'WRITE_CALENDAR', 'SYSTEM_ALERT_WINDOW'];

/** Why React Native, Expo and SQLite use the APIs that Apple asks a reason for. */
const API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

const locales = Object.fromEntries(
  Object.entries(CATALOG).map(([language, strings]) => [
    language === 'zh' ? 'zh-Hans' : language,
    {
      android: { app_name: strings['app.shortName'] },
      ios: {
        CFBundleDisplayName: strings['app.shortName'],
        NSPhotoLibraryUsageDescription: strings['permission.photos'],
        NSCalendarsUsageDescription: strings['permission.calendar'],
        NSCalendarsFullAccessUsageDescription: strings['permission.calendar'],
        NSFaceIDUsageDescription: strings['permission.faceId'],
      },
    },
  ]),
);

const config: ExpoConfig = {
  name: CATALOG.en['app.name'],
  slug: 'screenshot-search',
  scheme: 'screenshotsearch',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales,
  ios: {
    bundleIdentifier: ID,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([api, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ACCENT,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      ...[...UNUSED, ...(allowsNetwork ? [] : ['INTERNET'])].map(
        (name) => `android.permission.${name}`,
      ),
      // From Firebase and the install referrer, which expo-notifications links.
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // One bundle, so that every screen still opens when the launcher has stopped.
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 140,
        backgroundColor: LIGHT,
        dark: { image: './assets/splash.png', backgroundColor: DARK },
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: CATALOG.en['permission.photos'],
        savePhotosPermission: false,
        granularPermissions: ['photo'],
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT, enableRemoteNotifications: false },
    ],
    [
      'expo-calendar',
      { calendarPermission: CATALOG.en['permission.calendar'], remindersPermission: false },
    ],
    ['expo-local-authentication', { faceIDPermission: CATALOG.en['permission.faceId'] }],
    'expo-sqlite',
    'expo-iap',
  ],
};

export default withNoDataTransfer(forDetox ? withDetox(config) : config);
