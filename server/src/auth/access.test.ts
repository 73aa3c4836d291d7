import { memberCalls } from '@lorrybook/domain/company/members';
import { describe, expect, test } from 'vitest';
import { testServer } from '../testing/test-server';
import { byLink } from '../testing/trips';
import { documentedRoutes, requestFor } from '../testing/walk/specimen';
import { SPECIMENS } from '../testing/walk/specimens';
import { buildWorld } from '../testing/walk/world';
import { linkMayCall } from './links';

const server = await testServer();
const routes = [...(await documentedRoutes(server.url)).keys()];
const [shared, foreign] = [await buildWorld(server), await buildWorld(server)];
const deactivated = await shared.firm.hire('admin');
await shared.admin.send(memberCalls.update, {
  params: deactivated.member,
  body: { active: false },
});

const ALLOWED = {
  member: ['driver', 'operator', 'admin'],
  staff: ['operator', 'admin'],
  admin: ['admin'],
};
// These end or need a state that the walk's people are not in; the sign-in tests cover them.
const NEEDS_OWN_SET_UP = ['POST /auth/sign-out', 'POST /companies', 'POST /me/join'];

async function send(route, ids, person) {
  const sample = SPECIMENS[route][1]?.(ids) ?? {};
  const response = await fetch(
    requestFor(server.url, route, sample, person?.tokens.token)
  );
  return { status: response.status, text: await response.text() };
}

function recordsNamedBy(route) {
  const names = new Set<string>();
  SPECIMENS[route][1]?.(new Proxy({}, { get: (_, name) => names.add(name) && '' }));
  return [...names];
}

const withRule = (...rules) =>
  routes.filter((route) => rules.includes(SPECIMENS[route]?.[0]));

test('every documented route has a rule, and every rule a route', () => {
  expect(routes.toSorted()).toEqual(Object.keys(SPECIMENS).sort());
});

test.each(withRule('public'))('%s gives a stranger nothing private', async (route) => {
  const { status, text } = await send(route, shared.ids);
  expect(status).toBeLessThan(500);
  for (const secret of [shared.ids.consignor, shared.admin.email, shared.partnerSecret]) {
    expect(text).not.toContain(secret);
  }
});

test.each(withRule('user'))('%s needs a sign-in, and no company', async (route) => {
  expect((await send(route, shared.ids)).status).toBe(401);
  if (NEEDS_OWN_SET_UP.includes(route)) return;
  const { status, text } = await send(route, shared.ids, deactivated);
  expect(status).toBe(200);
  expect(text).not.toContain(shared.ids.company);
});

describe.each(withRule('member', 'staff', 'admin'))('%s', (route) => {
  const allowed = ALLOWED[SPECIMENS[route][0]];
  const isRead = route.startsWith('GET');
  const named = recordsNamedBy(route);

  test('turns away nobody, a deactivated member and the wrong roles', async () => {
    expect((await send(route, shared.ids)).status).toBe(401);
    expect((await send(route, shared.ids, deactivated)).status).toBe(403);
    for (const role of ALLOWED.member.filter((each) => !allowed.includes(each))) {
      expect((await send(route, shared.ids, shared[role])).status).toBe(403);
    }
  });

  test('serves its own people, and nothing of another company or another driver', async () => {
    const world = isRead ? shared : await buildWorld(server);
    const isFilter = isRead && !route.includes('{');
    for (const name of named) {
      const { status, text } = await send(
        route,
        { ...world.ids, [name]: foreign.ids[name] },
        world.admin
      );
      if (!isFilter) expect({ name, status }).toEqual({ name, status: 404 });
      for (const [other, id] of Object.entries(foreign.ids))
        if (other !== name) expect(text).not.toContain(id);
    }
    const [driver, otherDriver] = named.includes('plannedTrip')
      ? [world.nextDriver, world.driver]
      : [world.driver, world.nextDriver];
    if (allowed.includes('driver') && named.length > 0) {
      const { status, text } = await send(route, world.ids, otherDriver);
      if (isFilter) expect(text).not.toContain(world.ids.runningTrip);
      else expect(status).toBe(404);
    }
    for (const [turn, role] of allowed.entries()) {
      const { status, text } = await send(
        route,
        world.ids,
        role === 'driver' ? driver : world[role]
      );
      // A write is done by the first role, so those after it may meet a conflict or find it gone.
      if (isRead || turn === 0) expect(status, text).toBeLessThan(300);
      else expect([200, 201, 204, 404, 409]).toContain(status);
      if (role === 'driver')
        expect(text).not.toMatch(/freightPaise|declaredValuePaise|totalPaise/);
      for (const id of Object.values(foreign.ids)) expect(text).not.toContain(id);
    }
  });
});

describe.each([
  ['a replaced driver', 'replacedDriver', 'runningTrip'],
  ['the driver of a trip that was called off', 'calledOffDriver', 'calledOffTrip'],
])('%s', (_, who, hisTrip) => {
  test('reads nothing of what followed, and moves no goods, money or location', async () => {
    const world = await buildWorld(server);
    const { ids, admin } = world;
    const his = {
      ...ids,
      runningTrip: ids[hisTrip],
      plannedTrip: ids[hisTrip],
      assigned: ids.aboard,
    };
    const officeSees = async () => {
      const goods = await send('GET /consignments/{id}', { booked: ids.aboard }, admin);
      const trip = JSON.parse((await send('GET /trips/{id}', ids, admin)).text);
      return [goods.text, { ...trip, heldSteps: undefined }];
    };
    const before = await officeSees();
    // Sorted so that he reads before he has sent any location of his own.
    const hisRoutes = withRule('member').filter(
      (each) => recordsNamedBy(each).length > 0
    );
    for (const route of hisRoutes.sort()) {
      for (const named of [his, ids]) {
        const { status, text } = await send(route, named, world[who]);
        expect(status, route).toBeLessThan(500);
        if (route.startsWith('GET /pods') || route.endsWith('.pdf'))
          expect(status).toBe(404);
        expect(text, route).not.toContain(ids.pod);
        expect(text, route).not.toMatch(/freightPaise|Sunil Naik/);
        if (route.startsWith('GET')) expect(text, route).not.toMatch(/"lat":\d/);
        expect(await officeSees(), route).toEqual(before);
      }
    }
  });
});

test('a hired driver’s link makes only a driver’s calls, and reaches no other trip', async () => {
  const { firm, ids } = await buildWorld(server);
  const driver = await byLink(firm, { id: ids.hiredTrip });
  for (const route of withRule('user', 'member', 'staff', 'admin')) {
    if (route === 'POST /auth/sign-out') continue;
    const { status, text } = await send(route, ids, driver);
    const [method, path] = route.replace(/\{(\w+)\}/g, ':$1').split(' ');
    const onOwn = route.includes('{') ? 404 : 200;
    expect(status, route).toBe(linkMayCall({ method, path }) ? onOwn : 403);
    for (const id of [ids.runningTrip, ids.plannedTrip, ids.aboard, ids.consignor])
      expect(text, route).not.toContain(id);
    expect(text, route).not.toMatch(/freightPaise|declaredValuePaise|totalPaise/);
  }
});
