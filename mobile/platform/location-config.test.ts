import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

// What `expo prebuild` would write, after every config plugin has run.
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: join(__dirname, '..'), env: { ...process.env, EXPO_OFFLINE: '1' } }
  ).toString()
);

test('iOS may keep location running in the background, and says why', () => {
  const { UIBackgroundModes, NSLocationWhenInUseUsageDescription } = config.ios.infoPlist;
  expect(UIBackgroundModes).toContain('location');
  expect(NSLocationWhenInUseUsageDescription).toContain('while your trip is running');
});

test('Android has what its foreground service and persisted jobs need, and no more', () => {
  const permissions = config.android.permissions.map((name: string) =>
    name.split('.').pop()
  );
  expect(permissions).toEqual(
    expect.arrayContaining([
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'RECEIVE_BOOT_COMPLETED',
    ])
  );
  expect(permissions).not.toContain('ACCESS_BACKGROUND_LOCATION');
});
