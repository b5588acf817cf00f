const path = require('node:path');

const NAVY = '#0F1B2D';
const APPLICATION_ID = 'hk.plumbline.app';

const LOCALES = {
  en: require('./assets/locales/en.json'),
  'zh-Hant': require('./assets/locales/zh-Hant.json'),
  'zh-Hans': require('./assets/locales/zh-Hans.json'),
};

// The native template and the file libraries declare these; the app uses none.
const UNUSED_ANDROID_PERMISSIONS = [
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

// Absolute, because the dev project reuses this configuration from its own directory.
const getAssetPath = (fileName) => path.join(__dirname, 'assets', fileName);

module.exports = {
  name: 'Plumbline',
  slug: 'plumbline',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: getAssetPath('icon.png'),
  locales: LOCALES,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true, ITSAppUsesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: NAVY,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: getAssetPath('splash-icon.png'), imageWidth: 160, backgroundColor: NAVY },
    ],
    'expo-sqlite',
    'expo-asset',
    'expo-font',
    'expo-localization',
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCALES.en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    require('./plugins/withoutDataExtraction'),
    '@rnmapbox/maps',
  ],
};
