import { MINUTE_MS } from '@lorrybook/domain/time';
import type { Fix } from '@lorrybook/domain/tracking/ping-rule';
import { z } from 'zod';
import { CLOCK_SLACK_MS } from '../fix-checks';

const IST_OFFSET_MS = 330 * MINUTE_MS;
/** A smaller number is in seconds. */
const FIRST_EPOCH_MS = 1e11;
const LAST_EPOCH_MS = Date.UTC(2100, 0);
const DAY_AND_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d{1,9})?)(Z|[+ -][\d:]{4,5})?$/;

/** What a box said, in whichever form. */
interface Said {
  deviceId?: unknown;
  valid?: unknown;
  lat?: unknown;
  lng?: unknown;
  accuracy?: unknown;
  time?: unknown;
}

export interface BoxReport {
  deviceId: string;
  /** Left out of a heartbeat, and where the box's own fix is of no use. */
  fix?: Fix;
}

type Fields = Record<string, unknown>;
const fieldsOf = (value: unknown): Fields => Object(value);

/** OsmAnd's names, in a query or a form. */
function saidInFields(fields: Fields): Said {
  const [lat, lng] = String(fields.location ?? '').split(',');
  return {
    deviceId: fields.id ?? fields.deviceid,
    valid: fields.valid,
    lat: fields.lat ?? lat,
    lng: fields.lon ?? lng,
    accuracy: fields.accuracy,
    time: fields.timestamp,
  };
}

/** A Traccar server sends a `position`, and Traccar Client 9 a `location`. */
function saidInJson({ device, position, device_id, location }: Fields): Said {
  const { coords, timestamp } = fieldsOf(location);
  const { latitude, longitude, accuracy, valid, fixTime } = fieldsOf(position ?? coords);
  return {
    deviceId: fieldsOf(device).uniqueId ?? device_id,
    valid,
    lat: latitude,
    lng: longitude,
    accuracy,
    time: fixTime ?? timestamp,
  };
}

function parseJson(text: string): Fields {
  try {
    return fieldsOf(JSON.parse(text));
  } catch {
    return {};
  }
}

function numberIn(value: unknown): number {
  if (typeof value === 'number') return value;
  return typeof value === 'string' && value.trim() ? Number(value) : Number.NaN;
}

function timeIn(value: unknown, now: number): number {
  if (value === undefined || value === null || value === '') return now;
  const epoch = numberIn(value);
  if (epoch >= 0) return Math.round(epoch < FIRST_EPOCH_MS ? epoch * 1000 : epoch);
  const [, day, time, zone] =
    DAY_AND_TIME.exec(typeof value === 'string' ? value : '') ?? [];
  // A query reads an unescaped plus as a space.
  const at = Date.parse(`${day}T${time}${zone?.replace(' ', '+') ?? 'Z'}`);
  // With no zone it is UTC, unless that is yet to come: then the box keeps Indian time.
  return !zone && at > now + CLOCK_SLACK_MS ? at - IST_OFFSET_MS : at;
}

const fixSchema = z.compile(
  z.object({
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    accuracyM: z.number().max(1_000_000),
    at: z.number().max(LAST_EPOCH_MS),
  })
);

function fixIn(
  { valid = true, lat, lng, accuracy, time }: Said,
  now: number
): Fix | undefined {
  if (![true, 1, 'true', 'True', 'TRUE', '1'].includes(valid as string)) return undefined;
  return fixSchema.safeParse({
    lat: numberIn(lat),
    lng: numberIn(lng),
    // Both 0 and -1 mean unknown.
    accuracyM: Math.max(0, numberIn(accuracy) || 0),
    at: timeIn(time, now),
  }).data;
}

export function readReport(query: Fields, body: string, now: number): BoxReport {
  const said = body.trimStart().startsWith('{')
    ? saidInJson(parseJson(body))
    : saidInFields({ ...Object.fromEntries(new URLSearchParams(body)), ...query });
  // The address can carry the id, for a box that knows itself only by its IMEI.
  const deviceId = query.id ?? query.deviceid ?? said.deviceId;
  return {
    deviceId: typeof deviceId === 'string' ? deviceId : '',
    fix: fixIn(said, now),
  };
}
