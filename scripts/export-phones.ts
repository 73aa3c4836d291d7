import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT, run } from './run';

// Catches imports and syntax that only the web accepts. Hermes has no compiler for Linux on Arm.
const bytecode =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
const folder = mkdtempSync(join(tmpdir(), 'lorrybook-bundles-'));
run(
  `npx expo export --platform ios --platform android ${bytecode} --output-dir "${folder}"`,
  join(ROOT, 'mobile'),
  {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  }
);
rmSync(folder, { recursive: true });
