import { MINUTE_MS } from '../time';

export const PING_EVERY_MS = 2 * MINUTE_MS;
export const PING_EVERY_M = 200;

/** A position from the device. `at` is in epoch milliseconds. */
export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number;
  at: number;
}
