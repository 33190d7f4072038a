const path = require('node:path');

const { version } = require('./package.json');

/** Android's versionCode and iOS's build number. Each upload to a store needs a higher one. */
const BUILD_NUMBER = 1;

/** Colours of src/theme/palette.ts, which Node cannot import from this file. */
const LIGHT_BACKGROUND = '#F5F0E1';
const DARK_BACKGROUND = '#15110D';
const PRIMARY_COLOR = '#FF9384';

/** Everything that Expo's Android template or an autolinked library requests. */
const DEFAULT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
];

const PRODUCTION_VARIANT = {
  name: 'Wormwell',
  identifier: 'com.wormwell.app',
  scheme: 'wormwell',
  allowedPermissions: [],
};

/** Installs beside the store build, and loads its JavaScript from Metro over the network. */
const DEVELOPMENT_VARIANT = {
  name: 'Wormwell Dev',
  identifier: 'com.wormwell.app.dev',
  scheme: 'wormwell-dev',
  allowedPermissions: ['android.permission.INTERNET'],
};

/** Apple's required-reason APIs that the linked libraries call. docs/releasing.md lists which. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

/**
 * @param {import('expo/config').ConfigContext} context
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = function createAppConfig({ projectRoot }) {
  const variant =
    process.env.APP_VARIANT === 'development' ? DEVELOPMENT_VARIANT : PRODUCTION_VARIANT;
  // Expo resolves asset paths from projectRoot, which is dev/ for the development entry.
  const assetDirectory = path.relative(projectRoot, path.join(__dirname, 'assets'));

  return {
    name: variant.name,
    slug: 'wormwell',
    scheme: variant.scheme,
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: LIGHT_BACKGROUND,
    primaryColor: PRIMARY_COLOR,
    icon: `${assetDirectory}/icon.png`,
    updates: { enabled: false },
    ios: {
      bundleIdentifier: variant.identifier,
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: false,
      config: { usesNonExemptEncryption: false },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
          NSPrivacyAccessedAPIType: type,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
      },
    },
    android: {
      package: variant.identifier,
      versionCode: BUILD_NUMBER,
      allowBackup: false,
      blockedPermissions: DEFAULT_PERMISSIONS.filter(
        (permission) => !variant.allowedPermissions.includes(permission),
      ),
      adaptiveIcon: {
        backgroundImage: `${assetDirectory}/android-icon-background.png`,
        foregroundImage: `${assetDirectory}/android-icon-foreground.png`,
        monochromeImage: `${assetDirectory}/android-icon-monochrome.png`,
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-font',
      // The app is in English only, so its layout is never mirrored.
      ['expo-localization', { supportsRTL: false }],
      ['expo-navigation-bar', { enforceContrast: false }],
      [
        'expo-splash-screen',
        {
          // Android crops the splash image to a circle 192 dp wide.
          imageWidth: 184,
          image: `${assetDirectory}/splash-light.png`,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: `${assetDirectory}/splash-dark.png`, backgroundColor: DARK_BACKGROUND },
        },
      ],
    ],
  };
};
