import { type Day, indianDay } from '@lorrybook/domain/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nextOffset } from './clock-offset';

const KEY = 'clock-offset';
let offset = 0;

export async function restoreClock(): Promise<void> {
  offset = Number(await AsyncStorage.getItem(KEY));
}

export function learnServerTime(serverTime: number, roundTripMs: number): void {
  const next = nextOffset(offset, { serverTime, roundTripMs, deviceTime: Date.now() });
  if (next === offset) return;
  offset = next;
  AsyncStorage.setItem(KEY, String(offset)).catch(console.warn);
}

export function clockOffset(): number {
  return offset;
}

/** The time by the server's clock, in epoch milliseconds, however wrong the device's is. */
export function serverNow(): number {
  return Date.now() + offset;
}

export function serverNowIso(): string {
  return new Date(serverNow()).toISOString();
}

export function serverToday(): Day {
  return indianDay(serverNow());
}
