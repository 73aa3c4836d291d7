import { randomUUID } from 'node:crypto';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { totalsOf } from '@lorrybook/domain/bookings/list-totals';
import { hasReference } from '@lorrybook/domain/bookings/references';
import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import { testServer } from '../testing/test-server';

const server = await testServer();
let firm: Firm;
const list = async (query) => (await firm.admin.send(bookingCalls.list, { query })).items;
const serials = (bookings) => bookings.map(({ number }) => Number(number.slice(-6)));

beforeAll(async () => {
  server.setClock('2027-01-05T18:00:00Z');
  firm = await Firm.open(server);
  const bookAs = async (serial, changes) => {
    await server.services.database.db.execute(
      sql`update branches set last_sequence = ${serial - 1} where company_id = ${firm.consignor.companyId}`
    );
    return firm.book({ freightPaise: 10_000, ...changes });
  };
  await bookAs(45, { partyInvoiceNo: 'GST/0881', freightTerms: 'to_pay' });
  const { id } = await bookAs(2_345, { privateMark: 'RK-12 मुंबई' });
  await firm.admin.send(bookingCalls.changeStatus, {
    params: { id },
    body: { id: randomUUID(), status: 'cancelled' },
  });
  // Past midnight in India.
  server.setClock('2027-01-05T18:31:00Z');
  await bookAs(12_345, {
    ewayBillNo: '181234567890',
    freightTerms: 'to_pay',
    otherPaise: 50,
  });
});

test.each([
  ['2345', [12_345, 2_345]],
  ['02345', [2_345]],
  ['45', [45]],
  ['pun 2345', [12_345, 2_345]],
  ['mum-2345', []],
  ['26-012345', [12_345]],
  ['26/2345', [2_345]],
  ['25-012345', []],
  ['pun-26-45', [45]],
  ['gst 0881', [45]],
  ['881', [45]],
  ['rk12 मुंबई', [2_345]],
  ['1812 3456 7890', [12_345]],
  ['181234567890/27PNEZ09009J1DM/06-01-2027', [12_345]],
  ['999999999', []],
  ['000', []],
  ['-', []],
])('%s finds %j, on the server and on a device', async (text, found) => {
  expect(serials(await list({ reference: text }))).toEqual(found);
  expect(serials(await list({ q: text }))).toEqual(expect.arrayContaining(found));
  expect(serials((await list({})).filter((each) => hasReference(each, text)))).toEqual(
    found
  );
});

test('dates are Indian days, and combine with terms over pages', async () => {
  expect(serials(await list({ from: '2027-01-06' }))).toEqual([12_345]);
  expect(serials(await list({ to: '2027-01-05', freightTerms: 'to_pay' }))).toEqual([45]);
  const query = { freightTerms: 'to_pay', limit: 1 };
  const { nextCursor: cursor } = await firm.admin.send(bookingCalls.list, { query });
  expect(serials(await list({ ...query, cursor }))).toEqual([45]);
});

test('totals follow the filters, leave out the cancelled, and agree with the list', async () => {
  const totals = (query) => firm.admin.send(bookingCalls.totals, { query });
  expect(await totals({})).toEqual(totalsOf(await list({})));
  expect(await totals({ reference: '2345' })).toMatchObject({
    all: { count: 1, packageCount: 3, weightKg: 30, chargesPaise: 10_050 },
    byTerms: { to_pay: { count: 1 }, to_be_billed: { count: 0 } },
    cancelledCount: 1,
  });
});
