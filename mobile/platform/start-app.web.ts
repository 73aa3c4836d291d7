import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { flushSync } from 'react-dom';

/**
 * Chromium keeps, for the next start, whatever it had compiled when the script ended. So the
 * first screen is drawn before then, and not in the later task that React would choose.
 */
export function startApp(app: ComponentType): void {
  flushSync(() => registerRootComponent(app));
}
