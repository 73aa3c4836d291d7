import { randomUUID } from 'node:crypto';
import {
  type Ping,
  type PingReceipt,
  trackingCalls,
} from '@lorrybook/domain/tracking/calls';
import type { Point } from '@lorrybook/domain/tracking/distance';
import type { Client } from './client';

export const PUNE = { lat: 18.5204, lng: 73.8567 };
export const LONAVLA = { lat: 18.7546, lng: 73.4062 };
export const PANVEL = { lat: 18.9894, lng: 73.1175 };
export const MUMBAI = { lat: 19.076, lng: 72.8777 };
export const DELHI = { lat: 28.6139, lng: 77.209 };

export function pingAt(point: Point, at: number | string, accuracyM = 10): Ping {
  return { id: randomUUID(), ...point, accuracyM, at: new Date(at).toISOString() };
}

export function sendPings(
  by: Client,
  { id }: { id: string },
  ...pings: unknown[]
): Promise<PingReceipt> {
  return by.send(trackingCalls.sendPings, { params: { id }, body: { pings } });
}

export function partWay(from: Point, to: Point, share: number): Point {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
  };
}
