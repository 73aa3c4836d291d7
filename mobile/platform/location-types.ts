import type { Fix } from '@lorrybook/domain/tracking/ping-rule';

/** `blocked` is a refusal that only the device's settings can undo. `approximate` is kilometres out. */
export type LocationAccess =
  'granted' | 'approximate' | 'refused' | 'blocked' | 'switchedOff';

/** The system may put the app to sleep once this resolves. */
export type FixHandler = (fixes: Fix[]) => Promise<void>;
