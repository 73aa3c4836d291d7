import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';

const APP_ID = 'in.lorrybook.app';
const GROUND = '#000000';
const LOCATION_USE =
  'Lorrybook shares the truck’s position with your office while your trip is running.';

function ifPresent(file: string): string | undefined {
  return existsSync(join(__dirname, file)) ? `./${file}` : undefined;
}

const firebaseAndroid = ifPresent('google-services.json');
const firebaseIos = ifPresent('GoogleService-Info.plist');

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
    googleServicesFile: firebaseIos,
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseAndroid,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: GROUND },
    // expo-task-manager schedules jobs that outlive a restart.
    permissions: ['RECEIVE_BOOT_COMPLETED'],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  // The server holds its API at the root, and the web build here.
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-font',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 220, backgroundColor: GROUND },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: '#FF8F3F' }],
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
        isIosBackgroundLocationEnabled: true,
        // A foreground service, with its notification, needs no all-the-time permission.
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
      },
    ],
  ],
};

export default config;
