import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@lorrybook/domain/time';
import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import { journeyCalls } from '@lorrybook/domain/tracking/journey';
import { vehicleCalls } from '@lorrybook/domain/vehicles/calls';
import { describe, expect, test } from 'vitest';
import { Firm } from '../../testing/firm';
import { DELHI, LONAVLA, PANVEL, PUNE, pingAt, sendPings } from '../../testing/pings';
import { testServer } from '../../testing/test-server';
import { endTrip, HIRED, planTrip, startTrip } from '../../testing/trips';
import { readReport } from './forms';

const server = await testServer();
const firm = await Firm.open(server);
const { admin } = firm;
const NOW = Math.floor(Date.now() / 1000) * 1000;
const ago = (minutes) => NOW - minutes * MINUTE_MS;
const iso = (at) => new Date(at).toISOString();

async function fitBox(owner = firm, vehicleNo = randomUUID().slice(0, 8)) {
  const vehicle = await owner.admin.send(vehicleCalls.create, {
    body: { id: randomUUID(), vehicleNo },
  });
  return {
    ...vehicle,
    ...(await owner.admin.send(vehicleCalls.connectTracker, { params: vehicle })),
  };
}

async function setOff({ vehicleNo }, at) {
  const goods = await firm.book({ at: iso(at) });
  const trip = await planTrip(firm, [goods], { vehicleNo, ...HIRED });
  return startTrip(admin, trip, { at: iso(at) });
}

const fields = (id, { lat, lng }, at) =>
  new URLSearchParams({ id, lat, lon: lng, timestamp: String(at / 1000), speed: '0.0' });
const asJson = (body) => ({
  method: 'POST',
  headers: { 'content-type': 'application/json; charset=utf-8' },
  body: JSON.stringify(body),
});

// The shapes that Traccar's OsmAndProtocolDecoder reads and its PositionForwarderJson writes.
const FORMS = {
  'a query': (url, ...fix) => fetch(`${url}?${fields(...fix)}`),
  'a posted query with no body': (url, ...fix) =>
    fetch(`${url}?${fields(...fix)}`, {
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
    }),
  'a form': (url, ...fix) => fetch(url, { method: 'POST', body: fields(...fix) }),
  'Traccar Client 9': (url, id, { lat, lng }, at) =>
    fetch(
      url,
      asJson({
        device_id: id,
        location: {
          timestamp: iso(at),
          coords: { latitude: lat, longitude: lng, accuracy: -1, speed: -1, heading: -1 },
          is_moving: false,
          extras: {},
        },
      })
    ),
  'a Traccar server': (url, id, { lat, lng }, at) =>
    fetch(
      url,
      asJson({
        device: { id: 7, name: 'Truck', uniqueId: id },
        position: {
          deviceId: 7,
          serverTime: iso(NOW),
          fixTime: iso(at).replace('Z', '+00:00'),
          valid: true,
          latitude: lat,
          longitude: lng,
          accuracy: 0,
        },
      })
    ),
};

async function report({ url, deviceId }, point, at, form = FORMS['a query']) {
  const response = await form(url, deviceId, point, at);
  return response.status === 200 ? (await response.json()).outcome : response.status;
}
const cityOf = async (trip) =>
  (await admin.send(journeyCalls.ofTrip, { params: trip })).location?.city;
const timesOf = async (trip) =>
  (await admin.send(trackingCalls.listPings, { params: trip, query: {} })).items.map(
    ({ at }) => Date.parse(at)
  );

test.each(Object.entries(FORMS))(
  '%s: late, repeated and unusable fixes',
  async (_, form) => {
    const box = await fitBox();
    const trip = await setOff(box, ago(180));
    expect(await report(box, LONAVLA, ago(30), form)).toBe('stored');
    expect(await report(box, PUNE, ago(120), form)).toBe('stored');
    expect(await report(box, LONAVLA, ago(30), form)).toBe('duplicate');
    expect(await report(box, { lat: 999, lng: 73 }, ago(20), form)).toBe('unusable');
    expect(await report(box, PUNE, ago(-90 * 24 * 60), form)).toBe('unusable');
    expect(await report(box, DELHI, ago(29), form)).toBe('stored');
    expect(await report({ ...box, deviceId: 'guess' }, PANVEL, ago(1), form)).toBe(401);
    expect(await timesOf(trip)).toEqual([ago(120), ago(30), ago(29)]);
    expect(await cityOf(trip)).toBe('Lonavla');
  }
);

test('a fix goes to the trip of its own time, and between trips only its hearing is kept', async () => {
  const box = await fitBox();
  const first = await setOff(box, ago(300));
  await endTrip(admin, first, { at: iso(ago(200)), reason: 'Hub' });
  await planTrip(firm, [await firm.book()], { vehicleNo: box.vehicleNo, ...HIRED });
  expect(await report(box, PUNE, ago(150))).toBe('no_trip');
  const { items } = await admin.send(vehicleCalls.list, { query: { q: box.vehicleNo } });
  expect(Date.parse(items[0].lastHeardAt)).toBeGreaterThanOrEqual(NOW);

  const second = await setOff(box, ago(100));
  await Promise.all([ago(50), ago(250), ago(400)].map((at) => report(box, PUNE, at)));
  expect([await timesOf(first), await timesOf(second)]).toEqual([[ago(250)], [ago(50)]]);
});

test('a box and a phone make one track', async () => {
  const box = await fitBox();
  const trip = await setOff(box, ago(200));
  await report(box, PUNE, ago(180));
  await sendPings(admin, trip, pingAt(LONAVLA, ago(100)));
  await report(box, PANVEL, ago(10));
  await sendPings(admin, trip, pingAt(DELHI, ago(9)));
  const { towns } = await admin.send(journeyCalls.ofTrip, { params: trip });
  expect(towns.map(({ city }) => city)).toEqual(['Panvel', 'Lonavla', 'Pune']);
});

test('a device id reaches only its own company’s trips, and ends at once', async () => {
  const box = await fitBox();
  const trip = await setOff(box, ago(60));
  const namesake = await fitBox(await Firm.open(server), box.vehicleNo);
  expect(await report(namesake, PUNE, ago(9))).toBe('no_trip');
  const replaced = await admin.send(vehicleCalls.connectTracker, { params: box });
  expect(await report(box, PUNE, ago(8))).toBe(401);
  const typed = { ...replaced, deviceId: replaced.deviceId.toUpperCase() };
  expect(await report(typed, PUNE, ago(7))).toBe('stored');
  await admin.send(vehicleCalls.disconnectTracker, { params: box });
  expect(await report(replaced, PUNE, ago(6))).toBe(401);
  expect(await timesOf(trip)).toEqual([ago(7)]);
});

describe('reading a report', () => {
  const now = Date.parse('2027-01-06T10:00:00Z');
  const read = (query, body = '') =>
    readReport(Object.fromEntries(new URLSearchParams(query)), body, now);
  const at = now - HOUR_MS;

  test.each([
    [`timestamp=${at / 1000}`, at],
    [`timestamp=${at}`, at],
    ['timestamp=2027-01-06T09%3A00%3A00Z', at],
    ['timestamp=2027-01-06T14:30:00+05:30', at],
    ['timestamp=2027-01-06+09%3A00%3A00', at],
    ['timestamp=2027-01-06+14%3A30%3A00', at],
    ['valid=1', now],
  ])('%s', (time, expected) => {
    expect(read(`deviceid=a&location=18.5,73.8&accuracy=12.5&${time}`)).toEqual({
      deviceId: 'a',
      fix: { lat: 18.5, lng: 73.8, accuracyM: 12.5, at: expected },
    });
  });

  test.each([
    ['id=a&timestamp=1377177267&batt=87'],
    ['id=a&lat=&lon='],
    ['id=a&lat=18&lon=73&valid=false'],
    ['id=a&lat=18&lon=73&timestamp=yesterday'],
    ['id=a&lat=18&lon=73&timestamp=1e300'],
    ['id=a', '{"position":'],
    ['', '{"device_id":"a","location":{"timestamp":"2027-01-06T09:00:00Z"}}'],
    [
      '',
      '{"device":{"uniqueId":"a"},"position":{"valid":false,"latitude":18,"longitude":73}}',
    ],
  ])('%s %s is heard, and gives no fix', (query, body) => {
    expect(read(query, body)).toEqual({ deviceId: 'a' });
  });

  test('the id in the address comes before a box’s own IMEI', () => {
    const body =
      '{"device":{"uniqueId":"86100"},"position":{"latitude":18,"longitude":73}}';
    expect(read('id=a', body)).toMatchObject({ deviceId: 'a', fix: { lat: 18 } });
  });
});
