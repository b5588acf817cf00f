const path = require('node:path');

const NAVY = '#0F1B2D';
const APPLICATION_ID = 'hk.plumbline.app';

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
  locales: {
    en: require('./assets/locales/en.json'),
    'zh-Hant': require('./assets/locales/zh-Hant.json'),
    'zh-Hans': require('./assets/locales/zh-Hans.json'),
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true, ITSAppUsesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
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
    'expo-location',
    '@rnmapbox/maps',
  ],
};
