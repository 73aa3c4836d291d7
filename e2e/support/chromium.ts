import { fileURLToPath } from 'node:url';
import { type Browser, chromium } from 'playwright-core';
import { findProgram } from '../../server/src/testing/find-program';

/** The browser named by `CHROMIUM`, or the first one on the PATH. */
export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM ?? findProgram(['chromium', 'chromium-browser', 'google-chrome'])
  );
}

export function launchChromium(extraArgs: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    env: {
      ...process.env,
      FONTCONFIG_FILE: fileURLToPath(new URL('fonts.conf', import.meta.url)),
    },
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      ...extraArgs,
    ],
  });
}
