import { randomUUID } from 'node:crypto';
import { authCalls } from '@lorrybook/domain/auth/calls';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { memberCalls } from '@lorrybook/domain/company/members';
import { HOUR_MS } from '@lorrybook/domain/time';
import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import { CLOSE_CODES } from '@lorrybook/domain/tracking/live';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { describe, expect, test } from 'vitest';
import { Firm, signIn } from '../testing/firm';
import { LONAVLA, MUMBAI, PUNE, pingAt, sendPings } from '../testing/pings';
import { testServer } from '../testing/test-server';
import { deliver, HIRED, on, planTrip, startTrip } from '../testing/trips';
import { Viewer } from '../testing/viewer';

const server = await testServer();
const [firm, rival] = [await Firm.open(server), await Firm.open(server)];
const { admin } = firm;
const hoursAgo = (hours) => new Date(Date.now() - hours * HOUR_MS).toISOString();

async function setOff(details = HIRED, count = 1) {
  const load = await Promise.all(Array.from({ length: count }, () => firm.book()));
  const trip = await planTrip(firm, load, details);
  await startTrip(admin, trip, { at: hoursAgo(10) });
  await sendPings(admin, trip, pingAt(PUNE, hoursAgo(9)));
  return { trip, load };
}

/** Events keep their order, so once this one is heard, all before it have been too. */
async function allHeard(viewer, { admin: by } = firm) {
  await by.send(companyCalls.update, { body: { dueDays: 30 } });
  await viewer.next('changes', ({ changes }) =>
    changes.some(({ topic }) => topic === 'company')
  );
  return JSON.stringify(viewer.heard);
}

describe('staff', () => {
  test('hear of changes in their own company, and of no other', async () => {
    const [own, other] = [await Viewer.signIn(admin), await Viewer.signIn(rival.admin)];
    const { trip, load } = await setOff();
    other.send({ type: 'watch', tripIds: [trip.id] });
    await sendPings(admin, trip, pingAt(LONAVLA, hoursAgo(8)));
    expect(await allHeard(own)).toContain(load[0].id);
    await allHeard(other, rival);
    expect(other.heard).toEqual([
      { type: 'ready' },
      { type: 'changes', changes: [{ topic: 'company', id: rival.company.id }] },
    ]);
  });

  test('get positions only for the trips that they watch, beginning with the present one', async () => {
    const [shown, hidden] = [await setOff(), await setOff()];
    const viewer = await Viewer.signIn(admin);
    viewer.send({ type: 'watch', tripIds: [shown.trip.id] });
    expect((await viewer.next('position')).position).toMatchObject({
      city: 'Pune',
      ...PUNE,
    });

    await sendPings(admin, hidden.trip, pingAt(MUMBAI, hoursAgo(5)));
    await sendPings(admin, shown.trip, pingAt(LONAVLA, hoursAgo(5)));
    await viewer.next('position', ({ position }) => position.city === 'Lonavla');
    await admin.send(trackingCalls.checkIn, on(shown.trip, { city: 'Panvel' }));
    await viewer.next('position', ({ position }) => position.city === 'Panvel');
    expect(JSON.stringify(viewer.heard)).not.toContain('Mumbai');

    viewer.send({ type: 'watch', tripIds: [hidden.trip.id] });
    await viewer.next('position', ({ position }) => position.city === 'Mumbai');
    await admin.send(trackingCalls.checkIn, on(shown.trip, { city: 'Thane' }));
    expect(await allHeard(viewer)).not.toContain('Thane');
  });

  test('are sent no change for a ping, so no list is fetched again', async () => {
    const { trip } = await setOff();
    const viewer = await Viewer.signIn(admin);
    await allHeard(viewer);
    viewer.heard.length = 0;
    await sendPings(admin, trip, pingAt(LONAVLA, hoursAgo(5)));
    await allHeard(viewer);
    expect(viewer.heard).toHaveLength(1);
  });
});

describe('a driver', () => {
  test('hears of their own trip and notification, and nothing of the office', async () => {
    const driver = await firm.hire('driver');
    const [viewer, office] = [await Viewer.signIn(driver), await Viewer.signIn(admin)];
    const others = await setOff();
    const own = await setOff({ driverMemberId: driver.member.id });
    viewer.send({ type: 'watch', tripIds: [others.trip.id, own.trip.id] });
    expect((await viewer.next('position')).position.tripId).toBe(own.trip.id);
    await sendPings(admin, others.trip, pingAt(LONAVLA, hoursAgo(5)));

    const heard = await allHeard(viewer);
    for (const { id } of [others.trip, ...others.load]) expect(heard).not.toContain(id);
    const changes = viewer.heard.flatMap((message) => message.changes ?? []);
    expect(changes).toContainEqual(
      expect.objectContaining({ topic: 'trip', id: own.trip.id })
    );
    const notices = changes.filter(({ topic }) => topic === 'notification');
    expect(notices).toHaveLength(1);
    expect(await allHeard(office)).not.toContain(notices[0].id);
  });

  test('stops getting positions when the trip goes to someone else', async () => {
    const [driver, next] = [await firm.hire('driver'), await firm.hire('driver')];
    const { trip } = await setOff({ driverMemberId: driver.member.id });
    const viewer = await Viewer.signIn(driver);
    viewer.send({ type: 'watch', tripIds: [trip.id] });
    await viewer.next('position');
    const body = { driverMemberId: next.member.id };
    await admin.send(tripCalls.update, { params: { id: trip.id }, body });
    await sendPings(next, trip, pingAt(LONAVLA, hoursAgo(5)));
    expect(await allHeard(viewer)).not.toContain('Lonavla');
  });
});

describe('the connection ends', () => {
  test.each([{ active: false }, { role: 'driver' }])(
    'when a member gets %o',
    async (body) => {
      const clerk = await firm.hire('operator');
      const viewer = await Viewer.signIn(clerk);
      await admin.send(memberCalls.update, { params: { id: clerk.member.id }, body });
      const { id } = await firm.book();
      expect(await viewer.closed).toBe(CLOSE_CODES.signInAgain);
      expect(JSON.stringify(viewer.heard)).not.toContain(id);
    }
  );

  test('at sign-out, and that token opens no other', async () => {
    const clerk = await firm.hire('operator');
    const viewer = await Viewer.signIn(clerk);
    await clerk.send(authCalls.signOut, {});
    expect(await viewer.closed).toBe(CLOSE_CODES.signInAgain);
    const again = await Viewer.connect(server.url, {
      type: 'signIn',
      token: clerk.tokens.token,
    });
    expect([await again.closed, again.heard]).toEqual([CLOSE_CODES.signInAgain, []]);
  });

  test('for someone with no company', async () => {
    const { tokens } = await signIn(server);
    const viewer = await Viewer.connect(server.url, {
      type: 'signIn',
      token: tokens.token,
    });
    expect([await viewer.closed, viewer.heard]).toEqual([CLOSE_CODES.signInAgain, []]);
  });

  test.each([
    ['not JSON', '{'],
    ['an unknown type', '{"type":"everything"}'],
    ['a watch before signing in', JSON.stringify({ type: 'watch', tripIds: [] })],
  ])('on %s', async (_, text) => {
    const viewer = await Viewer.connect(server.url);
    viewer.socket.send(text);
    expect([await viewer.closed, viewer.heard]).toEqual([CLOSE_CODES.badMessage, []]);
  });

  test('on a message that is too large', async () => {
    const viewer = await Viewer.signIn(admin);
    viewer.socket.send('x'.repeat(20_000));
    expect([1006, 1009]).toContain(await viewer.closed);
  });
});

describe('the public', () => {
  test('get the town and never coordinates, and only while the goods are aboard', async () => {
    const { trip, load } = await setOff(HIRED, 2);
    const viewer = await Viewer.follow(server.url, load[0].id);
    const neighbour = await Viewer.follow(server.url, load[1].id);
    const at = hoursAgo(5);
    await sendPings(admin, trip, pingAt(LONAVLA, at));
    expect(await viewer.next('seen', ({ lastCity }) => lastCity !== 'Pune')).toEqual({
      type: 'seen',
      lastCity: 'Lonavla',
      lastSeenAt: at,
    });

    await deliver(admin, load[0], { at: hoursAgo(4) });
    await sendPings(admin, trip, pingAt(MUMBAI, hoursAgo(1)));
    await neighbour.next('seen', ({ lastCity }) => lastCity === 'Mumbai');
    await viewer.next('changed');
    expect(JSON.stringify(viewer.heard)).not.toMatch(/Mumbai|lat|trip/i);
  });

  test('begin to follow the truck when it starts', async () => {
    const booking = await firm.book();
    const trip = await planTrip(firm, [booking], HIRED);
    const clerk = await Viewer.signIn(admin);
    await allHeard(clerk);
    const viewer = await Viewer.follow(server.url, booking.id);
    await startTrip(admin, trip);
    await viewer.next('changed');
    await sendPings(admin, trip, pingAt(PUNE, Date.now()));
    expect(await viewer.next('seen')).toMatchObject({ lastCity: 'Pune' });
  });

  test('cannot watch trips, or follow what does not exist', async () => {
    const { trip, load } = await setOff();
    const viewer = await Viewer.follow(server.url, load[0].id);
    viewer.send({ type: 'watch', tripIds: [trip.id] });
    expect(await viewer.closed).toBe(CLOSE_CODES.badMessage);
    const lost = await Viewer.connect(server.url, {
      type: 'follow',
      consignmentId: randomUUID(),
    });
    expect(await lost.closed).toBe(CLOSE_CODES.notFound);
  });
});
