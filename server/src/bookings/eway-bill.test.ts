import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { notificationCalls } from '@lorrybook/domain/notifications/calls';
import { beforeEach, expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import { testServer } from '../testing/test-server';
import { bookDelivered, bookInTransit } from '../testing/trips';
import { remindOfLapsingBills } from './eway-bill';

const server = await testServer();
let firm: Firm;
beforeEach(async () => {
  server.setClock('2027-01-06T06:00:00Z');
  firm = await Firm.open(server);
});

const bill = (ewayBillExpiry) => ({ ewayBillNo: '181234567890', ewayBillExpiry });

async function remindersAt(time, { admin } = firm) {
  server.setClock(time);
  await Promise.all([
    remindOfLapsingBills(server.services),
    remindOfLapsingBills(server.services),
  ]);
  const { items } = await admin.send(notificationCalls.list, { query: {} });
  return items
    .filter(
      ({ event, subject }) => event === 'needs_attention' && subject === 'consignment'
    )
    .map(({ title }) => title);
}

test('staff are told once, from the Indian day before a bill’s last, and again if it is extended', async () => {
  const { id } = await bookInTransit(firm, bill('2027-01-08'));
  await bookDelivered(firm, bill('2027-01-08'));
  const other = await Firm.open(server);
  expect(await remindersAt('2027-01-06T18:29:00Z')).toEqual([]);
  expect(await remindersAt('2027-01-06T18:31:00Z')).toEqual([
    'PUN-26-000001: E-way bill lapses tomorrow night',
  ]);
  expect(await remindersAt('2027-01-08T06:00:00Z')).toHaveLength(1);

  await firm.admin.send(bookingCalls.setEwayBill, {
    params: { id },
    body: bill('2027-01-10'),
  });
  expect(await remindersAt('2027-01-08T07:00:00Z')).toHaveLength(1);
  expect(await remindersAt('2027-01-09T06:00:00Z')).toHaveLength(2);
  expect(await remindersAt('2027-01-09T06:00:00Z', other)).toEqual([]);
});

test('a bill can be set on the road, with one note however often it is sent, but not after delivery', async () => {
  const [moving, delivered] = [await bookInTransit(firm), await bookDelivered(firm)];
  const input = ({ id }) => ({ params: { id }, body: bill('2027-01-09') });
  await firm.admin.send(bookingCalls.setEwayBill, input(moving));
  const { events } = await firm.admin.send(bookingCalls.setEwayBill, input(moving));
  expect(events.filter(({ note }) => note.startsWith('E-way'))).toMatchObject([
    { kind: 'note', note: 'E-way bill 1812 3456 7890, valid until 9 Jan 2027' },
  ]);
  expect(
    (await firm.admin.refusal(bookingCalls.setEwayBill, input(delivered))).status
  ).toBe(409);
});
