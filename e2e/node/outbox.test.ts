import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { podCalls } from '@lorrybook/domain/pods/calls';
import { DAY_MS, HOUR_MS } from '@lorrybook/domain/time';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { describe, expect, test, vi } from 'vitest';
import { Device, goodLink, type Link, noSignal } from '../../bench/simulation/device';
import {
  bookingJob,
  fixOnTheRoad,
  partyJob,
  podJob,
  stepJob,
  storedPings,
} from '../../bench/simulation/drafts';
import { isStuck } from '../../mobile/outbox/job';
import type { Outbox } from '../../mobile/outbox/outbox';
import { Firm, partyBody } from '../../server/src/testing/firm';
import { testServer } from '../../server/src/testing/test-server';
import { deliver, planTrip, startTrip } from '../../server/src/testing/trips';

const server = await testServer();
const EARLIER = Date.now() - 6 * HOUR_MS;

const states = (outbox: Outbox) => outbox.state().jobs.map(({ state }) => state);
const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 30_000 });
const readBooking = ({ admin }: Firm, id: string) =>
  admin.send(bookingCalls.read, { params: { id } });
const readTrip = ({ admin }: Firm, id: string) =>
  admin.send(tripCalls.read, { params: { id } });
const bookingIds = async ({ admin }: Firm) =>
  (await admin.send(bookingCalls.list, { query: {} })).items.map(({ id }) => id);

async function clerk(link = goodLink) {
  const firm = await Firm.open(server);
  const device = new Device(firm.admin);
  device.link = link;
  return { firm, device, outbox: await device.launch() };
}

async function driver({ link = goodLink, startedAt = EARLIER as number | null } = {}) {
  const firm = await Firm.open(server);
  const ravi = await firm.hire('driver');
  const parcel = await firm.book();
  const trip = await planTrip(firm, [parcel], { driverMemberId: ravi.member.id });
  if (startedAt) await startTrip(ravi, trip, { at: new Date(startedAt).toISOString() });
  const device = new Device(ravi);
  device.link = link;
  return { firm, ravi, parcel, trip, device, outbox: await device.launch() };
}

async function reconnect(device: Device, outbox: Outbox) {
  await outbox.flush();
  device.link = goodLink;
  await outbox.flushNow();
}

/** A link on which calls to one path hang until they are let through. */
function stalling(ending: string) {
  const stall = { reached: false, release: () => {} };
  const released = new Promise<void>((resolve) => {
    stall.release = resolve;
  });
  const link: Link = async ({ path, deliver }) => {
    if (path.endsWith(ending)) {
      stall.reached = true;
      await released;
    }
    return deliver();
  };
  return { stall, link };
}

describe('writes', () => {
  test('a lost reply and a double tap make one booking', async () => {
    const { firm, device, outbox } = await clerk(async (hop) => {
      await hop.deliver();
      return noSignal(hop);
    });
    const job = bookingJob(firm.bookingBody());
    await Promise.all([outbox.saveJob(job), outbox.saveJob(job)]);
    await outbox.flush();
    expect([states(outbox), await bookingIds(firm)]).toEqual([['waiting'], [job.id]]);
    await reconnect(device, outbox);
    expect([states(outbox), await bookingIds(firm)]).toEqual([['sent'], [job.id]]);
  });

  test('a refused party is parked with its booking, the rest goes on, and a fix frees both', async () => {
    const { firm, device, outbox } = await clerk(noSignal);
    const party = partyBody({ phone: '12' });
    await outbox.saveJob(partyJob(party));
    await outbox.saveJob(bookingJob(firm.bookingBody({ consignorId: party.id })));
    await outbox.saveJob(bookingJob(firm.bookingBody()));
    await reconnect(device, outbox);

    const restarted = await device.launch();
    expect(states(restarted)).toEqual(['refused', 'waiting', 'sent']);
    expect(restarted.state().jobs[0]?.refusal?.errors).toEqual([
      { path: 'phone', message: 'Enter a 10-digit phone number' },
    ]);
    await restarted.saveJob(partyJob({ ...party, phone: '9822012345' }));
    await restarted.flush();
    expect(await bookingIds(firm)).toHaveLength(2);
  });

  const ours = (status: number) => () =>
    Response.json(
      { title: '', status, code: 'not_now', detail: 'Not now' },
      { status, headers: { 'X-Server-Time': String(Date.now()) } }
    );
  test.each([
    ['401', ours(401)],
    ['408', ours(408)],
    ['429', ours(429)],
    ['500', ours(500)],
    ["a proxy's 502", () => new Response('Bad Gateway', { status: 502 })],
    ["a firewall's 403", () => new Response('Blocked', { status: 403 })],
    ['a Wi-Fi login page', () => new Response('<h1>Free Wi-Fi</h1>')],
  ])(
    '%s is neither sent nor refused, and is tried again after a wait',
    async (_, answer) => {
      let tries = 0;
      const { firm, device, outbox } = await clerk(async ({ path, deliver }) => {
        if (path !== '/consignments') return deliver();
        tries++;
        return answer();
      });
      await outbox.saveJob(bookingJob(firm.bookingBody()));
      await outbox.flush();
      const triesAtFirst = tries;
      await outbox.flush();
      expect([states(outbox), tries]).toEqual([['waiting'], triesAtFirst]);

      device.link = goodLink;
      device.clock.advance(1000);
      await eventually(() => expect(states(outbox)).toEqual(['sent']));
    }
  );

  test('after a 429 it stays away for as long as the server asked', async () => {
    const { firm, device, outbox } = await clerk(async () => {
      const answer = ours(429)();
      answer.headers.set('Retry-After', '40');
      return answer;
    });
    await outbox.saveJob(bookingJob(firm.bookingBody()));
    await outbox.flush();
    device.link = goodLink;
    device.clock.advance(39_000);
    await outbox.flush();
    expect(states(outbox)).toEqual(['waiting']);
    device.clock.advance(1000);
    await eventually(() => expect(states(outbox)).toEqual(['sent']));
  });

  async function stuckOnFirstOfTwo() {
    const { firm, device, outbox } = await clerk(noSignal);
    const [cursed, next] = [firm.bookingBody(), firm.bookingBody()];
    for (const body of [cursed, next]) await outbox.saveJob(bookingJob(body));
    for (let tries = 0; tries < 9; tries++) await outbox.flushNow();
    expect(outbox.state().jobs.map(isStuck)).toEqual([false, false]);
    device.link = async ({ init, deliver }) =>
      String(init.body).includes(cursed.id) ? ours(500)() : deliver();
    for (let tries = 0; tries < 5; tries++) await outbox.flushNow();
    return { firm, device, cursed, next, outbox: await device.launch() };
  }

  test('a write that always gets a 5xx is marked stuck, and keeps its place', async () => {
    const { firm, device, cursed, next, outbox } = await stuckOnFirstOfTwo();
    await outbox.flushNow();
    expect(outbox.state().jobs.map(isStuck)).toEqual([true, false]);
    expect(await bookingIds(firm)).toEqual([]);
    await reconnect(device, outbox);
    expect(await bookingIds(firm)).toEqual([next.id, cursed.id]);
  });

  test('set aside, a stuck write lets the rest go, and is still there to retry', async () => {
    const { firm, device, cursed, next, outbox } = await stuckOnFirstOfTwo();
    await outbox.setJobAside(cursed.id);
    await reconnect(device, outbox);
    expect(await bookingIds(firm)).toEqual([next.id]);
    await outbox.retryJob(cursed.id);
    await outbox.flush();
    expect(await bookingIds(firm)).toEqual([cursed.id, next.id]);
  });

  test('a full disk fails the save, and spoils nothing that was saved before', async () => {
    const { firm, device } = await clerk(noSignal);
    let full = false;
    device.tamper = ({ storage, ...ports }) => ({
      ...ports,
      storage: {
        ...storage,
        setItem: (key, value) =>
          full ? Promise.reject(new Error('Disk full')) : storage.setItem(key, value),
      },
    });
    const outbox = await device.launch();
    const { id } = await outbox.saveJob(bookingJob(firm.bookingBody()));
    full = true;
    await expect(outbox.saveJob(bookingJob(firm.bookingBody()))).rejects.toThrow(
      'could not be saved on the device, which may be full'
    );
    await reconnect(device, outbox);
    full = false;
    await outbox.flushNow();
    expect([states(outbox), await bookingIds(firm)]).toEqual([['sent'], [id]]);
  });
});

describe('sessions', () => {
  test('three lanes that all get a 401 share one refresh', async () => {
    const { firm, parcel, trip, device, outbox } = await driver({ link: noSignal });
    await outbox.saveJob(podJob(parcel.id, EARLIER + HOUR_MS));
    await outbox.saveJob(stepJob('arrive', trip.id, EARLIER + HOUR_MS, [parcel.id]));
    await outbox.addPing(trip.id, fixOnTheRoad(EARLIER, 0));
    await outbox.flush();
    Object.assign(device.credentials ?? {}, { token: 'expired' });
    const paths: string[] = [];
    device.link = ({ path, deliver }) => {
      paths.push(path);
      return deliver();
    };
    await outbox.flushNow();
    expect(paths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
    expect((await readBooking(firm, parcel.id)).status).toBe('delivered');
  });

  test("a refresh whose reply is lost signs nobody out, and the server's refusal does", async () => {
    const { firm, device, outbox } = await clerk(async (hop) => {
      const response = await hop.deliver();
      return hop.path === '/auth/refresh' ? noSignal(hop) : response;
    });
    Object.assign(device.credentials ?? {}, { token: 'expired' });
    await outbox.saveJob(bookingJob(firm.bookingBody()));
    await reconnect(device, outbox);
    expect([states(outbox), device.sessionsEnded]).toEqual([['sent'], 0]);

    Object.assign(device.credentials ?? {}, {
      token: 'expired',
      refreshToken: 'revoked',
    });
    await outbox.saveJob(bookingJob(firm.bookingBody()));
    await outbox.flush();
    expect([states(outbox), device.sessionsEnded]).toEqual([['sent', 'waiting'], 1]);
  });

  test("the next person neither sees nor sends one's work, and it is still there", async () => {
    const { firm, device, outbox } = await clerk(noSignal);
    const other = await Firm.open(server);
    await outbox.saveJob(partyJob(partyBody({ name: 'Private' })));
    device.signIn(other.admin);
    await reconnect(device, outbox);
    const theirs = await device.launch();
    await theirs.flush();
    const found = async ({ admin }: Firm) =>
      (await admin.send(partyCalls.list, { query: { q: 'Private' } })).items.length;
    expect([states(theirs), await found(firm), await found(other)]).toEqual([[], 0, 0]);

    device.signIn(firm.admin);
    await (await device.launch()).flush();
    expect([await found(firm), await found(other)]).toEqual([1, 0]);
  });
});

describe('a trip', () => {
  test('a crawling photo holds up End Trip, but no ping or arrival', async () => {
    const { stall, link } = stalling('/pod');
    const { firm, parcel, trip, outbox } = await driver({ link });
    await outbox.saveJob(podJob(parcel.id, EARLIER + HOUR_MS));
    await outbox.saveJob(stepJob('arrive', trip.id, EARLIER + HOUR_MS));
    await outbox.saveJob(stepJob('end', trip.id, EARLIER + 2 * HOUR_MS));
    await outbox.addPing(trip.id, fixOnTheRoad(EARLIER, 0));
    await eventually(async () => {
      expect(states(outbox)).toEqual(['waiting', 'sent', 'waiting']);
      expect(await storedPings(firm.admin, trip.id)).toHaveLength(1);
    });
    stall.release();
    await outbox.flush();
    expect(await readTrip(firm, trip.id)).toMatchObject({
      status: 'completed',
      alerts: [],
    });
  });

  test('a POD is there after a kill just after "Saved", and its files go once it is sent', async () => {
    const { firm, parcel, device, outbox } = await driver({ link: noSignal });
    await outbox.saveJob(podJob(parcel.id, EARLIER + HOUR_MS));
    device.kill();
    expect(await device.files.list()).toHaveLength(2);
    await reconnect(device, await device.launch());
    expect((await readBooking(firm, parcel.id)).status).toBe('delivered');
    expect(await device.files.list()).toEqual([]);
  });

  test('a POD whose photo has vanished is parked with that reason', async () => {
    const { parcel, device, outbox } = await driver({ link: noSignal });
    const { files } = await outbox.saveJob(podJob(parcel.id, EARLIER + HOUR_MS));
    await device.files.remove(files?.photo ?? '');
    await reconnect(device, outbox);
    expect(outbox.state().jobs[0]?.refusal?.detail).toBe(
      'The photo is no longer on this device.'
    );
  });

  test("the office reassigns and delivers meanwhile: the driver's work is kept and flagged", async () => {
    const { firm, parcel, trip, device, outbox } = await driver({ link: noSignal });
    await outbox.addPing(trip.id, fixOnTheRoad(EARLIER, 0));
    await outbox.saveJob(podJob(parcel.id, EARLIER + HOUR_MS));
    const body = { driverMemberId: firm.admin.member.id };
    await firm.admin.send(tripCalls.update, { params: { id: trip.id }, body });
    await deliver(firm.admin, parcel);
    await reconnect(device, outbox);

    const pods = await firm.admin.send(podCalls.list, { params: { id: parcel.id } });
    expect(pods.items).toHaveLength(2);
    expect(await storedPings(firm.admin, trip.id)).toHaveLength(1);
    expect((await readTrip(firm, trip.id)).needsAttention).toBe(true);
    expect(outbox.state().endedTrips).toEqual([trip.id]);
  });

  test('a start made offline stands for the load that the driver saw', async () => {
    const { firm, parcel, trip, device, outbox } = await driver({
      link: noSignal,
      startedAt: null,
    });
    await outbox.saveJob(stepJob('start', trip.id, EARLIER, [parcel.id]));
    const late = await firm.book();
    const body = { consignmentIds: [late.id] };
    await firm.admin.send(tripCalls.load, { params: { id: trip.id }, body });
    await reconnect(device, outbox);

    const { consignments, alerts } = await readTrip(firm, trip.id);
    expect(consignments.map(({ id }) => id)).toEqual([parcel.id]);
    expect(alerts[0]?.message).toContain(late.number);
  });
});

describe('pings', () => {
  test('one impossible ping in 50 is dropped and counted, and the rest goes on', async () => {
    const { firm, trip, device, outbox } = await driver({ link: noSignal });
    for (let count = 0; count < 50; count++) {
      const fix = fixOnTheRoad(EARLIER, count);
      await outbox.addPing(trip.id, count === 20 ? { ...fix, lat: 999 } : fix);
    }
    await reconnect(device, outbox);
    expect(await storedPings(firm.admin, trip.id)).toHaveLength(49);
    const { pings, dropped } = (await device.launch()).state();
    expect([pings, dropped?.count]).toEqual([{}, 1]);
  });

  test('one queued while a batch uploads is not cleared with it', async () => {
    const { stall, link } = stalling('/pings');
    const { firm, trip, outbox } = await driver({ link });
    await outbox.addPing(trip.id, fixOnTheRoad(EARLIER, 0));
    await eventually(() => expect(stall.reached).toBe(true));
    await outbox.addPing(trip.id, fixOnTheRoad(EARLIER, 1));
    stall.release();
    await outbox.flush();
    expect(await storedPings(firm.admin, trip.id)).toHaveLength(2);
  });

  test('when one trip ends offline and the next starts, each gets its own', async () => {
    const { firm, ravi, parcel, trip, device, outbox } = await driver({ link: noSignal });
    const next = await planTrip(firm, [await firm.book()], {
      driverMemberId: ravi.member.id,
    });
    const at = (count: number) => fixOnTheRoad(EARLIER, count).at;
    for (const count of [0, 1])
      await outbox.addPing(trip.id, fixOnTheRoad(EARLIER, count));
    await outbox.saveJob(podJob(parcel.id, at(2)));
    await outbox.saveJob(stepJob('end', trip.id, at(3)));
    await outbox.saveJob(stepJob('start', next.id, at(4)));
    await outbox.addPing(next.id, fixOnTheRoad(EARLIER, 5));
    await reconnect(device, outbox);

    const times = async (id: string) =>
      (await storedPings(firm.admin, id)).map((ping) => Date.parse(ping.at));
    expect([await times(trip.id), await times(next.id)]).toEqual([
      [at(0), at(1)],
      [at(5)],
    ]);
  });

  test("those of a trip that is not the driver's are kept until discarded", async () => {
    const { firm, outbox } = await driver();
    const { id } = await planTrip(firm, [await firm.book()]);
    await outbox.addPing(id, fixOnTheRoad(EARLIER, 0));
    await outbox.flush();
    expect(outbox.state().pings).toEqual({ [id]: 1 });
    expect(outbox.state().refusedPings[id]).toContain('not found');
    await outbox.discardPings(id);
    expect([outbox.state().pings, outbox.state().refusedPings]).toEqual([{}, {}]);
  });

  test("seven days of driving fit well inside Android's storage, and all arrive", async () => {
    const weekAgo = Date.now() - 7 * DAY_MS;
    const { firm, trip, device, outbox } = await driver({
      link: noSignal,
      startedAt: weekAgo,
    });
    for (let count = 0; count < 50_400; count++) {
      await outbox.addPing(trip.id, fixOnTheRoad(weekAgo, count));
    }
    const sizes = [...device.storage.values].map((entry) => entry.join('').length);
    expect(Math.max(...sizes)).toBeLessThan(5_000);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(2_200_000);

    await reconnect(device, await device.launch());
    expect(await storedPings(firm.admin, trip.id)).toHaveLength(50_400);
    expect(device.storage.values.size).toBe(0);
  });
});
