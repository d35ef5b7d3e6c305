import type { ExpoConfig } from 'expo/config';

const CARBON = '#3D2C8D';
const APP_ID = process.env.GARSON_APP_ID ?? 'com.garsonpos.staff';

/** Contact info, user content, identifiers and usage data: all linked to the user, none used for tracking. */
const COLLECTED_DATA = ['Name', 'OtherUserContactInfo', 'OtherUserContent', 'UserID', 'DeviceID', 'ProductInteraction'];

const config: ExpoConfig = {
  name: 'Garson POS',
  slug: 'garson-pos',
  version: '0.1.0',
  scheme: 'garsonpos',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // iPadOS honours the kitchen display's landscape lock only in an app that takes the whole screen.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'tr',
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'Siparişleri işletmenizin ağındaki Garson POS sunucusuna iletmek için gerekir.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-mask.png',
      backgroundColor: CARBON,
    },
    // A backup restored onto another phone would bring old queued orders back.
    allowBackup: false,
    permissions: ['INTERNET', 'VIBRATE', 'POST_NOTIFICATIONS'],
    // Added by the template and by libraries, for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { bundler: 'metro', output: 'single', lang: 'tr' },
  plugins: [
    ['expo-font', { fonts: ['./assets/fonts/GarsonSans-Regular.ttf', './assets/fonts/GarsonSans-SemiBold.ttf'] }],
    // A server on the restaurant's own network has no certificate.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-splash-screen', { image: './assets/icon-foreground.png', imageWidth: 240, backgroundColor: CARBON }],
    ['expo-notifications', { icon: './assets/icon-notification.png', color: CARBON }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  ],
};

export default config;
