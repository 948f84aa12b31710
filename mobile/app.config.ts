import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Fruit Wholesale',
  slug: 'fruit-wholesale',
  scheme: 'fruitwholesale',
  version: '0.1.0',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.fruitwholesale', supportsTablet: true },
  android: {
    package: 'app.fruitwholesale',
    // The session token sits in AsyncStorage, which a backup would copy off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: '#0A7EA4' },
    blockedPermissions: [
      // Expo's template asks for these two, and nothing here uses them.
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      // Downloads are only ever written; expo-media-library asks for these whatever its options say.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    // No async routes: React holds each nested lazy layout back by 300 ms, and every screen has to open offline.
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#151718' },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr', 'es'] }],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: 'Save downloaded certificates to your photos.',
        granularPermissions: [],
      },
    ],
    '@react-native-community/datetimepicker',
  ],
  extra: { apiUrl: process.env.API_URL },
};

export default config;
