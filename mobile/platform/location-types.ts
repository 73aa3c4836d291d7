import type { Fix } from '@lorrybook/domain/tracking/ping-rule';

/** `blocked` is a refusal that only the device's settings can undo. */
export type LocationAccess = 'granted' | 'refused' | 'blocked' | 'switchedOff';

/** The system may put the app to sleep once this resolves. */
export type FixHandler = (fixes: Fix[]) => Promise<void>;
