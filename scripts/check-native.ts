import assert from 'node:assert/strict';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT, run } from './run';

// Generates both native projects outside the checkout, which needs no SDK, and reads what
// they would ask of a phone.

const SOURCES = [
  'app.config.ts',
  'assets',
  'firebase-files.js',
  'http1-plugin.js',
  'package.json',
];

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];
const IOS_PURPOSES = {
  Camera: /scan labels/,
  LocalNetwork: /development servers/,
  LocationAlwaysAndWhenInUse: /while your trip is running/,
  LocationWhenInUse: /while your trip is running/,
  Motion: /does not/,
};
// expo-task-manager adds `fetch` by itself.
const IOS_BACKGROUND_MODES = ['fetch', 'location', 'processing'];

const FIREBASE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<plist version="1.0"><dict></dict></plist>',
};

const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, capture = '']) => capture).sort();

function checkAndroid(manifest: string): void {
  const asked = /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*node="remove")/g;
  assert.deepEqual(captures(manifest, asked), ANDROID_PERMISSIONS);
  assert.match(manifest, /android:scheme="lorrybook"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
}

function checkIos(plist: string): void {
  const entry = (key: string): string =>
    plist.split(`<key>${key}</key>`)[1]?.split('<key>')[0] ?? '';
  assert.deepEqual(
    captures(plist, /<key>NS(\w+)UsageDescription</g),
    Object.keys(IOS_PURPOSES)
  );
  for (const [name, purpose] of Object.entries(IOS_PURPOSES)) {
    assert.match(entry(`NS${name}UsageDescription`), purpose);
  }
  assert.deepEqual(
    captures(entry('UIBackgroundModes'), /<string>(\w+)</g),
    IOS_BACKGROUND_MODES
  );
  assert.match(entry('BGTaskSchedulerPermittedIdentifiers'), /backgroundtask/);
  assert.match(entry('UISceneDelegateClassName'), /EXExpoAppSceneDelegate/);
  assert.match(entry('NSAllowsArbitraryLoads'), /<false\/>/);
}

for (const withFirebase of [false, true]) {
  const folder = mkdtempSync(join(tmpdir(), 'lorrybook-native-'));
  const read = (path: string): string => readFileSync(join(folder, path), 'utf8');
  try {
    for (const name of SOURCES) {
      cpSync(join(ROOT, 'mobile', name), join(folder, name), { recursive: true });
    }
    symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
    for (const [name, text] of withFirebase ? Object.entries(FIREBASE_FILES) : []) {
      writeFileSync(join(folder, name), text);
    }
    run('npx expo prebuild --no-install', folder, {
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    });
    checkAndroid(read('android/app/src/main/AndroidManifest.xml'));
    checkIos(read('ios/Lorrybook/Info.plist'));
    assert.equal(read('android/app/build.gradle').includes('crashlytics'), withFirebase);
    assert.match(
      read('android/app/src/main/java/in/lorrybook/app/MainApplication.kt'),
      /Protocol\.HTTP_1_1/
    );
    const appDelegate = read('ios/Lorrybook/AppDelegate.swift');
    assert.equal(appDelegate.includes('FirebaseApp.configure()'), withFirebase);
    assert.doesNotMatch(appDelegate, /startReactNative/);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
console.log('Both native projects ask for what they should, with and without Firebase.');
