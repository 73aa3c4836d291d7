import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { explainingFaults, serveUntilStopped } from '../server/src/main';
import { reachOf } from '../server/src/network';
import { readSettings, SetupError } from '../server/src/settings';
import { ROOT } from './run';
import { buildWebApp } from './web-app';

function localAddress(): string {
  const local = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && reachOf(each.address) === 'private');
  if (!local)
    throw new SetupError('Join the Wi-Fi that the phone is on, then try again.');
  return local.address;
}

// Real settings are left out on purpose: this server shows its sign-in codes in the terminal.
const settings = await explainingFaults(() => ({
  ...readSettings({ PORT: process.env.PORT, DATA_DIR: join(ROOT, '.data-trial') }),
  HOST: localAddress(),
}));
buildWebApp();
const { url } = await serveUntilStopped(settings);
console.log(`
This is a trial, with its own data in .data-trial. Sign-in codes appear here.
Open ${url} in the phone's browser, or scan the code below with a development build.
`);
const bundler = spawn('npx expo start --lan', {
  cwd: join(ROOT, 'mobile'),
  shell: true,
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_PUBLIC_API_URL: url,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  },
});
// The bundler reads the keyboard, so it is the one that hears Ctrl+C.
bundler.on('exit', () => process.kill(process.pid, 'SIGINT'));
