import { randomUUID } from 'node:crypto';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { beforeEach, expect, test } from 'vitest';
import { Books, paymentBody } from '../testing/books';
import { testServer } from '../testing/test-server';

const server = await testServer();
let books: Books;
beforeEach(async () => {
  server.setClock('2027-01-06T06:00:00Z');
  books = await Books.open(server, { autoInvoice: 'off' });
});

const issue = (id: string, body = {}) =>
  books.admin.send(invoiceCalls.issue, { params: { id }, body });
const refusedInvoice = (...args: Parameters<Books['invoiceBody']>) =>
  books.admin.refusal(invoiceCalls.create, { body: books.invoiceBody(...args) });
const changeConsignor = (body: object) =>
  books.admin.send(partyCalls.update, { params: { id: books.firm.consignor.id }, body });

test('₹1,000 and ₹500 at 5% come to ₹1,575, with all that the invoice prints', async () => {
  await books.configure({
    forwardChargeSince: 2024,
    bankDetails: 'A/c 1234',
    invoiceTerms: 'Pune courts',
  });
  const first = await books.deliver({ pickupDate: '2027-01-04' });
  const second = await books.deliver({
    freightPaise: 40_000,
    loadingPaise: 7000,
    otherPaise: 3000,
  });
  expect(await books.invoice([second, first])).toMatchObject({
    number: 'INV/26-27/00001',
    status: 'issued',
    consignmentIds: [first, second],
    subtotalPaise: 150_000,
    taxPaise: 7500,
    cgstPaise: 3750,
    sgstPaise: 3750,
    totalPaise: 157_500,
    placeOfSupply: '27',
    issuedAt: '2027-01-06',
    dueAt: '2027-02-05',
    sac: '996511',
    forwardChargeSince: 2024,
    terms: 'Pune courts',
    issuedByName: 'Meera Joshi',
    supplier: { gstin: '27ZZZCR1001A1ZL', bankDetails: 'A/c 1234' },
    recipient: { name: 'Deccan Auto Parts', address: '14 Market Yard' },
    lines: [
      {
        number: 'PUN-26-000001',
        date: '2027-01-04',
        consigneeName: 'Konkan Hardware',
        goods: 'Cartons',
        weightKg: 30,
        origin: 'Pune',
        destination: 'Mumbai',
      },
      { amountPaise: 50_000 },
    ],
  });
});

test('tax is rounded on the subtotal and never line by line', async () => {
  await books.configure({ taxRatePct: 18 });
  const ids = await Promise.all(
    [1, 2, 3, 4].map(() => books.deliver({ freightPaise: 77 }))
  );
  expect(await books.invoice(ids)).toMatchObject({
    taxPaise: 55,
    cgstPaise: 28,
    roundOffPaise: -1,
  });
});

test('the declaration prints only under forward charge, once an admin has confirmed it', async () => {
  expect((await books.bill(100)).forwardChargeSince).toBeNull();
  await books.configure({ forwardChargeSince: 2027 });
  expect((await books.bill(100)).forwardChargeSince).toBeNull();
  await books.configure({ forwardChargeSince: 2026 });
  expect((await books.bill(100)).forwardChargeSince).toBe(2026);
  expect((await books.bill(100, { treatment: 'reverse' })).forwardChargeSince).toBeNull();
});

test('a preview gives the figures that are then issued, and takes no number', async () => {
  const payer = await books.firm.addParty({
    name: 'Kaveri Mills',
    gstin: '29ZZZCK3003C1ZE',
  });
  const consignmentIds = [await books.deliver({ payerId: payer.id })];
  const { payers, dateFault, ...preview } = await books.admin.send(invoiceCalls.preview, {
    body: { consignmentIds },
  });
  expect(payers.map(({ name }) => name)).toEqual([
    'Deccan Auto Parts',
    'Konkan Hardware',
    'Kaveri Mills',
  ]);
  expect(preview).toMatchObject({ partyId: payer.id, igstPaise: 5000, obstacle: null });
  expect(await books.invoice(consignmentIds, { partyId: payer.id })).toMatchObject({
    ...preview,
    number: 'INV/26-27/00001',
  });
});

test('goods that are not on their way, or not this party’s, are refused by number', async () => {
  const booked = await books.firm.book();
  expect(await refusedInvoice([booked.id])).toMatchObject({
    status: 409,
    code: 'not_invoiceable',
  });
  const stranger = await books.firm.addParty({ name: 'Asha Stores' });
  expect(
    (await refusedInvoice([await books.deliver()], { partyId: stranger.id })).detail
  ).toBe(
    'Asha Stores is not the consignor, the consignee or the payer of PUN-26-000002.'
  );
  expect((await refusedInvoice([randomUUID()])).status).toBe(404);
  expect(await books.list()).toEqual([]);
});

test('one invoice has one place of supply, which is never the destination', async () => {
  const local = await books.deliver({ destCity: 'Surat', destStateCode: '24' });
  const fromGoa = await books.deliver({ pickupCity: 'Panaji', pickupStateCode: '30' });
  expect((await refusedInvoice([local, fromGoa])).code).toBe('mixed_places_of_supply');
  expect(await books.invoice([local])).toMatchObject({
    placeOfSupply: '27',
    igstPaise: 0,
  });
  expect(await books.invoice([fromGoa])).toMatchObject({
    placeOfSupply: '30',
    igstPaise: 5000,
  });
});

test("a draft's tax follows its party's GSTIN, and an issued invoice never changes", async () => {
  await changeConsignor({ gstin: '27PNEZ09009J1DM' });
  const issued = await books.bill(100_000);
  const draft = await books.bill(100_000, { draft: true });
  expect(draft).toMatchObject({ number: null, status: 'draft', cgstPaise: 2500 });

  await changeConsignor({
    gstin: '29ZZZCK3003C1ZE',
    name: 'Deccan South',
    address: 'Hosur Road',
  });
  await books.configure({
    taxRatePct: 18,
    name: 'Sahyadri Logistics',
    sac: '996791',
    dueDays: 7,
  });
  const followed = {
    partyName: 'Deccan South',
    placeOfSupply: '29',
    cgstPaise: 0,
    igstPaise: 18_000,
  };
  expect(await books.read(draft.id)).toMatchObject(followed);
  expect(await books.list()).toMatchObject([
    followed,
    { partyName: 'Deccan Auto Parts', cgstPaise: 2500 },
  ]);
  expect(await books.read(issued.id)).toEqual(issued);

  const stale = { params: { id: draft.id }, body: { totalPaise: draft.totalPaise } };
  expect((await books.admin.refusal(invoiceCalls.issue, stale)).code).toBe(
    'draft_changed'
  );
  expect(await issue(draft.id, { totalPaise: 118_000 })).toMatchObject({
    ...followed,
    number: 'INV/26-27/00002',
  });
});

test('a draft whose party loses its GSTIN says why it can no longer be issued', async () => {
  await changeConsignor({ gstin: '27PNEZ09009J1DM' });
  const ids = [await books.deliver(), await books.deliver({ pickupStateCode: '30' })];
  const { id } = await books.invoice(ids, { draft: true });
  await changeConsignor({ gstin: null });
  expect((await books.read(id)).obstacle).toContain('Maharashtra, Goa');
  expect(
    (await books.admin.refusal(invoiceCalls.issue, { params: { id }, body: {} })).code
  ).toBe('mixed_places_of_supply');
});

test('a draft holds its consignments, takes no payment, and frees them when discarded', async () => {
  const { id, consignmentIds } = await books.bill(100_000, { draft: true });
  expect((await refusedInvoice(consignmentIds)).detail).toContain(
    'a draft invoice to Deccan Auto Parts'
  );
  expect(
    (
      await books.admin.refusal(paymentCalls.record, {
        params: { id },
        body: paymentBody(100),
      })
    ).code
  ).toBe('invoice_is_draft');
  await books.admin.send(invoiceCalls.discard, { params: { id } });
  const issued = await books.invoice(consignmentIds);
  expect(issued.number).toBe('INV/26-27/00001');
  expect((await books.admin.refusal(invoiceCalls.discard, { params: issued })).code).toBe(
    'invoice_is_issued'
  );
});

test('a retry of create, issue or void changes nothing more', async () => {
  const body = books.invoiceBody([await books.deliver()], { draft: true });
  await Promise.all([1, 2].map(() => books.admin.send(invoiceCalls.create, { body })));
  const [first, again] = await Promise.all([issue(body.id), issue(body.id)]);
  expect(again).toEqual(first);
  expect(await books.void(body.id)).toEqual(await books.void(body.id));
  expect(await books.list()).toHaveLength(1);
});

test('void needs payments reversed, keeps its number and lines, and frees the goods', async () => {
  const { id, consignmentIds, lines } = await books.bill(100_000);
  const payment = await books.pay(id, 500);
  const request = { params: { id }, body: { reason: 'Wrong party' } };
  expect((await books.admin.refusal(invoiceCalls.void, request)).code).toBe(
    'invoice_has_payments'
  );
  await books.reverse(payment.id);
  expect(
    (await books.admin.refusal(invoiceCalls.void, { ...request, body: { reason: ' ' } }))
      .errors
  ).toMatchObject([{ path: 'reason' }]);
  expect(await books.void(id)).toMatchObject({
    status: 'void',
    number: 'INV/26-27/00001',
    lines,
    balancePaise: 0,
    voidReason: 'Wrong party',
    voidedByName: 'Meera Joshi',
  });
  expect(
    (
      await books.admin.refusal(paymentCalls.record, {
        params: { id },
        body: paymentBody(100),
      })
    ).code
  ).toBe('invoice_is_void');
  expect((await books.invoice(consignmentIds)).number).toBe('INV/26-27/00002');
});

test('credit notes have their own series, lower the balance, and stop at the subtotal', async () => {
  const { id } = await books.bill(100_100);
  expect(await books.credit(id, 10_010)).toMatchObject({
    status: 'part_paid',
    totalPaise: 105_105,
    balancePaise: 94_594,
    creditNotes: [
      { number: 'CN/26-27/00001', totalPaise: 10_511, byName: 'Meera Joshi' },
    ],
  });
  const tooMuch = { id: randomUUID(), subtotalPaise: 90_091, reason: 'Lost' };
  expect(
    (await books.admin.refusal(invoiceCalls.credit, { params: { id }, body: tooMuch }))
      .detail
  ).toContain('Only ₹900.90');
  expect(await books.credit(id, 90_090)).toMatchObject({
    status: 'paid',
    balancePaise: 0,
    excessPaise: 0,
  });
  expect(await books.void(id)).toMatchObject({ status: 'void', voidedByNote: true });
});

test('23:59 on 31 March and 00:01 on 1 April, Indian time, fall in different series', async () => {
  server.setClock('2027-03-31T23:59:00+05:30');
  const last = await books.bill(100);
  server.setClock('2027-04-01T00:01:00+05:30');
  expect([last, await books.bill(100)]).toMatchObject([
    { number: 'INV/26-27/00001', issuedAt: '2027-03-31' },
    { number: 'INV/27-28/00001', issuedAt: '2027-04-01' },
  ]);
  expect((await books.credit(last.id, 50)).creditNotes).toMatchObject([
    { number: 'CN/27-28/00001' },
  ]);
});

test('the next number moves only upwards, and a prefix that cannot fit is refused', async () => {
  const { admin } = books;
  expect(
    await admin.send(invoiceCalls.setSeries, { body: { nextSequence: 412 } })
  ).toEqual({ nextSequence: 412, nextNumber: 'INV/26-27/00412' });
  expect((await books.bill(100)).number).toBe('INV/26-27/00412');
  expect(
    (await admin.refusal(invoiceCalls.setSeries, { body: { nextSequence: 412 } })).errors
  ).toMatchObject([{ path: 'nextSequence' }]);
  expect(
    (await admin.refusal(companyCalls.update, { body: { invoicePrefix: 'SAHYA' } }))
      .errors
  ).toMatchObject([{ path: 'invoicePrefix' }]);
});

test('the list is searched by number, LR or party, and filtered by what is owed', async () => {
  const odd = await books.firm.addParty({ name: '100%_\\ श्री गणेश' });
  const old = await books.bill(100_000);
  await books.pay((await books.bill(100_000)).id, 105_000);
  server.setClock('2027-02-06T06:00:00Z');
  await books.bill(100_000, { partyId: odd.id });
  const found = async (query: Parameters<Books['list']>[0]) =>
    (await books.list(query)).map(({ number }) => number?.at(-1)).join('');
  expect(await found({})).toBe('321');
  expect(
    await Promise.all(
      ['2', 'inv/26-27/2', 'INV/26-27/00002', 'pun-26-2'].map((q) => found({ q }))
    )
  ).toEqual(['2', '2', '2', '2']);
  expect(
    await Promise.all(
      ['inv/26', 'deccan', '%_\\', 'गणेश', 'nobody'].map((q) => found({ q }))
    )
  ).toEqual(['321', '21', '3', '3', '']);
  expect([
    await found({ status: 'unpaid' }),
    await found({ status: 'overdue' }),
    await found({ status: 'paid' }),
  ]).toEqual(['31', '1', '2']);
  expect([
    await found({ from: '2027-02-06' }),
    await found({ to: '2027-01-06' }),
    await found({ partyId: old.partyId }),
  ]).toEqual(['3', '21', '21']);
});

test('an operator invoices but cannot void, credit or reverse; drivers and other firms see nothing', async () => {
  const operator = await books.firm.hire('operator');
  const { id } = await operator.send(invoiceCalls.create, {
    body: books.invoiceBody([await books.deliver()]),
  });
  const payment = await operator.send(paymentCalls.record, {
    params: { id },
    body: paymentBody(100),
  });
  const body = { id: randomUUID(), subtotalPaise: 1, reason: 'Mistake' };
  const driver = await books.firm.hire('driver');
  const other = (await Books.open(server)).admin;
  const refusals = await Promise.all([
    operator.refusal(invoiceCalls.void, { params: { id }, body }),
    operator.refusal(invoiceCalls.credit, { params: { id }, body }),
    operator.refusal(paymentCalls.reverse, { params: payment, body }),
    driver.refusal(invoiceCalls.read, { params: { id } }),
    other.refusal(invoiceCalls.read, { params: { id } }),
    other.refusal(paymentCalls.reverse, { params: payment, body }),
  ]);
  expect(refusals.map(({ status }) => status)).toEqual([403, 403, 403, 403, 404, 404]);
});
