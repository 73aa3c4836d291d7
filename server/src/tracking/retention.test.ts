import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { DAY_MS } from '@lorrybook/domain/time';
import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import { journeyCalls } from '@lorrybook/domain/tracking/journey';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { selectRows } from '../db/database';
import { inCompany } from '../db/work';
import { Firm } from '../testing/firm';
import { LONAVLA, MUMBAI, PANVEL, PUNE, pingAt, sendPings } from '../testing/pings';
import { testServer } from '../testing/test-server';
import { bookInTransit } from '../testing/trips';
import { tendPings } from './retention';

const server = await testServer({ PING_DAYS: '30' });
const { services } = server;
const firm = await Firm.open(server);
const booking = await bookInTransit(firm);
const params = { id: booking.tripId };
const day = (count) =>
  new Date(Date.parse(booking.createdAt) + count * DAY_MS).toISOString();
const storedTimes = async () =>
  (await firm.admin.send(trackingCalls.listPings, { params, query: {} })).items.map(
    ({ at }) => at
  );
const homes = async () =>
  (
    await selectRows(
      services.database.db,
      sql`select tableoid::regclass::text as home from pings order by at`
    )
  ).map(({ home }) => home);

test('old pings go a week at a time, and the towns and the last location stay', async () => {
  await sendPings(firm.admin, params, pingAt(PUNE, day(-60)), pingAt(LONAVLA, day(0)));
  server.setClock(day(45));
  await sendPings(firm.admin, params, pingAt(PANVEL, day(20)), pingAt(MUMBAI, day(45)));
  const [, firstWeek] = await homes();
  expect(firstWeek).toMatch(/^pings_\d{8}$/);

  await tendPings({
    ...services,
    settings: { ...services.settings, PING_DAYS: undefined },
  });
  expect(await storedTimes()).toEqual([day(-60), day(0), day(20), day(45)]);
  expect((await homes())[3]).toMatch(/^pings_\d{8}$/);

  await Promise.all([tendPings(services), tendPings(services)]);
  expect(await storedTimes()).toEqual([day(20), day(45)]);
  expect(
    await selectRows(services.database.db, sql`select to_regclass(${firstWeek}) as name`)
  ).toEqual([{ name: null }]);
  const { towns } = await firm.admin.send(journeyCalls.ofTrip, { params });
  expect(towns.map(({ city }) => city)).toEqual(['Mumbai', 'Panvel', 'Lonavla', 'Pune']);
  const { lastCity } = await firm.admin.send(bookingCalls.read, {
    params: { id: booking.id },
  });
  expect(lastCity).toBe('Mumbai');
});

test("row-level security hides one company's pings from another", async () => {
  await sendPings(firm.admin, params, pingAt(MUMBAI, day(44)));
  const seenBy = ({ company }) =>
    inCompany(services, { companyId: company.id, member: null }, ({ tx }) =>
      selectRows(tx, sql`select id from pings`)
    );
  expect(await seenBy(firm)).not.toEqual([]);
  expect(await seenBy(await Firm.open(server))).toEqual([]);
});
