import type { ExpoConfig } from 'expo/config';
import firebaseFiles from './firebase-files';

const APP_ID = 'in.lorrybook.app';
const GROUND = '#000000';
const MARIGOLD = '#FF8F3F';
const LOCATION_USE =
  'Lorrybook shares the truck’s position with your office while your trip is running.';

const FIREBASE_PLUGINS: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const FIREBASE_LINKING = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

const config: ExpoConfig = {
  name: 'Lorrybook',
  slug: 'lorrybook',
  scheme: 'lorrybook',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: GROUND,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: firebaseFiles?.ios,
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: MARIGOLD,
    },
    // expo-task-manager schedules jobs that outlive a restart.
    permissions: ['RECEIVE_BOOT_COMPLETED'],
    // Expo's template and expo-file-system ask for these. The app keeps to its own folders.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  // The server holds its API at the root, and the web build here.
  experiments: { baseUrl: '/app' },
  plugins: [
    ...(firebaseFiles ? FIREBASE_PLUGINS : []),
    // Built with Xcode 27, an app without the scene life cycle does not launch.
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true, ...(firebaseFiles && FIREBASE_LINKING) } },
    ],
    './http1-plugin',
    'expo-background-task',
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 220, backgroundColor: GROUND },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: MARIGOLD }],
    [
      'expo-camera',
      {
        cameraPermission:
          'Lorrybook uses the camera to scan labels and to photograph delivered goods.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USE,
        locationAlwaysAndWhenInUsePermission: LOCATION_USE,
        locationAlwaysPermission: false,
        // expo-location holds motion code, for which the App Store wants a purpose, used or not.
        motionUsagePermission: 'Lorrybook does not read your motion activity.',
        isIosBackgroundLocationEnabled: true,
        // A foreground service, with its notification, needs no all-the-time permission.
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
      },
    ],
  ],
};

export default config;
