import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import {
  type BillingRun,
  billingCalls,
  type NewAdjustment,
} from '@lorrybook/domain/invoices/billing-calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { Books } from '../testing/books';
import { seedDeliveries } from '../testing/seed-deliveries';
import { testServer } from '../testing/test-server';
import { bookInTransit, on } from '../testing/trips';

const server = await testServer();
const { db } = server.services.database;
let books: Books;
beforeEach(async () => {
  books = await Books.open(server);
});

const unbilled = (query = {}) => books.admin.send(billingCalls.total, { query });
const billNext = (body: BillingRun = {}) =>
  books.admin.send(billingCalls.billNext, { body });

describe('on delivery', () => {
  test('a consignment joins the draft for its payer and place of supply, and is still unbilled', async () => {
    const [first, second] = [
      await books.deliver(),
      await books.deliver({ freightPaise: 50_000 }),
    ];
    await books.deliver({ pickupStateCode: '30' });
    await books.deliver({ freightTerms: 'to_pay' });
    expect(await books.list()).toMatchObject([
      { partyName: 'Konkan Hardware', status: 'draft', automatic: true },
      { partyName: 'Deccan Auto Parts', placeOfSupply: '30' },
      { consignmentIds: [first, second], totalPaise: 157_500, number: null },
    ]);
    expect(await unbilled()).toMatchObject({
      billableCount: 4,
      payerCount: 2,
      consignmentCount: 4,
      subtotalPaise: 350_000,
    });
    expect((await books.billing(first)).canInvoice).toBe(true);
  });

  test('Create Invoice takes it out of that draft, and an emptied draft disappears', async () => {
    const [first, second] = [
      await books.deliver(),
      await books.deliver({ freightPaise: 50_000 }),
    ];
    await books.invoice([first]);
    expect(await books.list({ status: 'draft' })).toMatchObject([
      { consignmentIds: [second], totalPaise: 52_500 },
    ]);
    await books.invoice([second], { draft: true });
    expect(await books.list({ status: 'draft' })).toMatchObject([{ automatic: false }]);
    expect((await unbilled()).consignmentCount).toBe(0);
  });

  test('the draft can be issued as it is, and the next delivery starts another', async () => {
    const { invoice } = await books.billing(await books.deliver());
    await books.admin.send(invoiceCalls.issue, {
      params: { id: invoice?.id ?? '' },
      body: {},
    });
    await books.deliver();
    expect(await books.list()).toMatchObject([
      { status: 'draft' },
      { status: 'issued', subtotalPaise: 100_000 },
    ]);
    expect((await unbilled()).consignmentCount).toBe(1);
  });

  test('it is issued at once, or left alone, as the setting says', async () => {
    await books.configure({ autoInvoice: 'off' });
    await books.deliver();
    await books.configure({ autoInvoice: 'issue' });
    const id = await books.deliver();
    expect(await books.list()).toMatchObject([
      { status: 'issued', consignmentIds: [id] },
    ]);
  });

  test('a failure to invoice leaves the delivery standing, and wastes no number', async () => {
    await books.configure({ autoInvoice: 'issue' });
    await db.execute(
      sql`alter table invoice_snapshots add constraint broken check (false) not valid`
    );
    const id = await books
      .deliver()
      .finally(() =>
        db.execute(sql`alter table invoice_snapshots drop constraint broken`)
      );
    expect(await books.admin.send(bookingCalls.read, { params: { id } })).toMatchObject({
      status: 'delivered',
      invoiceId: null,
    });
    expect((await books.invoice([id])).number).toMatch(/00001$/);
  });
});

describe('a charge or a deduction', () => {
  const adjustment = (id: string, details: Partial<NewAdjustment> = {}) =>
    on(
      { id },
      {
        kind: 'charge',
        head: 'other',
        amountPaise: 30_000,
        reason: 'Detention',
        ...details,
      }
    );

  test('counts in the draft and the invoice, and leaves the booking as it was made', async () => {
    const { admin } = books;
    const id = await books.deliver();
    const detention = adjustment(id);
    await admin.send(billingCalls.adjust, detention);
    await admin.send(billingCalls.adjust, detention);
    await admin.send(
      billingCalls.adjust,
      adjustment(id, {
        kind: 'deduction',
        head: 'freight',
        amountPaise: 10_000,
        reason: 'Reweighed',
      })
    );
    expect(await books.list()).toMatchObject([
      { subtotalPaise: 120_000, totalPaise: 126_000 },
    ]);
    expect((await unbilled()).subtotalPaise).toBe(120_000);
    expect((await books.invoice([id])).lines).toMatchObject([
      {
        freightPaise: 90_000,
        otherPaise: 30_000,
        adjustments: [{ reason: 'Detention' }, { amountPaise: -10_000 }],
      },
    ]);
    expect(await admin.send(bookingCalls.read, { params: { id } })).toMatchObject({
      freightPaise: 100_000,
      otherPaise: 0,
    });
    expect((await admin.refusal(billingCalls.adjust, adjustment(id))).code).toBe(
      'already_invoiced'
    );
  });

  test('never takes a charge below nothing', async () => {
    const refuse = (id: string, head: NewAdjustment['head']) =>
      books.admin.refusal(
        billingCalls.adjust,
        adjustment(id, { kind: 'deduction', head })
      );
    expect((await refuse(await books.deliver(), 'loading')).errors).toMatchObject([
      { path: 'amountPaise' },
    ]);
    expect((await refuse((await books.firm.book()).id, 'freight')).code).toBe(
      'still_editable'
    );
  });
});

test('unbilled goods are listed by payer, page by page, and billed within a filter', async () => {
  const { admin, firm } = books;
  await firm.book();
  await books.deliver({ pickupDate: '2026-12-30', freightTerms: 'to_pay' });
  await books.deliver({ pickupDate: '2026-12-31' });
  await books.deliver({ pickupDate: '2027-01-01', pickupStateCode: '30' });
  const onTheWay = await bookInTransit(firm, { pickupDate: '2026-12-29' });
  const first = await admin.send(billingCalls.payers, { query: { limit: 1 } });
  expect(first.items).toMatchObject([
    {
      partyName: 'Deccan Auto Parts',
      consignmentCount: 3,
      subtotalPaise: 300_000,
      oldestPickupDate: '2026-12-29',
    },
  ]);
  expect(
    await admin.send(billingCalls.payers, { query: { cursor: first.nextCursor ?? '' } })
  ).toMatchObject({ items: [{ partyName: 'Konkan Hardware' }], nextCursor: null });
  const { items } = await admin.send(billingCalls.consignments, {
    params: firm.consignor,
    query: {},
  });
  expect(items.map(({ placeOfSupply }) => placeOfSupply)).toEqual(['27', '30', '27']);

  expect(await billNext({ upTo: '2026-12-31', status: 'delivered' })).toEqual({
    invoiceCount: 2,
    consignmentCount: 2,
    totalPaise: 210_000,
    done: true,
  });
  expect(await billNext({ partyId: firm.consignee.id })).toMatchObject({
    invoiceCount: 0,
  });
  expect(await billNext()).toMatchObject({ invoiceCount: 2, consignmentCount: 2 });
  expect(
    (await books.read((await books.billing(onTheWay.id)).invoice?.id ?? '')).lines
  ).toMatchObject([{ vehicleNo: 'MH12AB1234' }]);
  expect(await books.list({ status: 'draft' })).toEqual([]);
});

test('billing everyone goes in steps that keep a payer together, and bills nothing twice', async () => {
  await seedDeliveries(db, books.firm, { consignments: 603, parties: 3 });
  expect([await billNext(), await billNext(), await billNext()]).toMatchObject([
    { invoiceCount: 2, consignmentCount: 402, done: false },
    { invoiceCount: 1, consignmentCount: 201, done: true },
    { invoiceCount: 0, done: true },
  ]);
});

test('a payer with more than a step holds gets invoices of 500 lines', async () => {
  await seedDeliveries(db, books.firm, { consignments: 1001, parties: 1 });
  expect([await billNext(), await billNext(), await billNext()]).toMatchObject([
    { done: false },
    { done: false },
    { done: true },
  ]);
  expect((await books.list()).map(({ consignmentIds }) => consignmentIds.length)).toEqual(
    [1, 500, 500]
  );
});
