import { randomUUID } from 'node:crypto';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { beforeEach, describe, expect, test } from 'vitest';
import { Books } from '../testing/books';
import { exportFile, importFile, said } from '../testing/imports';
import { testServer } from '../testing/test-server';

const server = await testServer();
let books: Books;
beforeEach(async () => {
  books = await Books.open(server);
});

const line = (weights) => ({
  id: randomUUID(),
  count: 7,
  description: 'Bales',
  ...weights,
});
const faultsOf = (details) =>
  books.firm.book(details).then(
    () => [],
    (refusal) => refusal.problem.errors.map(({ path }) => path)
  );

describe('weight', () => {
  test('a line’s total is kept exactly, and can be sent back as it was read', async () => {
    const booking = await books.firm.book({ packages: [line({ totalWeightKg: 185 })] });
    expect(booking).toMatchObject({
      weightKg: 185,
      packages: [{ totalWeightKg: 185, weightKg: 26.429 }],
    });
    const edited = await books.admin.send(bookingCalls.update, {
      params: { id: booking.id },
      body: booking,
    });
    expect(edited.weightKg).toBe(185);
  });

  test.each([
    ['packages.0.weightKg', { packages: [line({})] }],
    ['packages.0.totalWeightKg', { packages: [line({ totalWeightKg: 0 })] }],
    [
      'packages.0.totalWeightKg',
      { packages: [line({ totalWeightKg: 185, weightKg: 9 })] },
    ],
    [
      'packages.0.weightKg',
      { type: 'ftl', packages: [line({ count: 500, weightKg: 20_000 })] },
    ],
    [
      'packages.0.totalWeightKg',
      { type: 'ftl', packages: [line({ totalWeightKg: 9000.001 })] },
    ],
    ['chargedWeightKg', { chargedWeightKg: 29 }],
    ['loadingPaise', { hamaliPaise: 5000, loadingPaise: 4999 }],
    ['rateBasis', { ratePaise: 800 }],
  ])('a fault in %s is refused at that field', async (path, details) => {
    expect(await faultsOf(details)).toContain(path);
  });

  test('a truck takes goods up to its capacity', async () => {
    const packages = [line({ totalWeightKg: 9000 })];
    expect(await faultsOf({ type: 'ftl', packages })).toEqual([]);
  });
});

describe('tax', () => {
  const wheat = { freightPaise: 1_000_000, taxTreatment: 'exempt' } as const;
  const machinery = { freightPaise: 1_000_000 };
  const apart = [
    { treatment: 'forward', totalPaise: 1_050_000 },
    { treatment: 'exempt', totalPaise: 1_000_000 },
  ];

  test('wheat and machinery go on separate drafts, and on separate invoices', async () => {
    const ids = [await books.deliver(wheat), await books.deliver(machinery)];
    expect(await books.list({ status: 'draft' })).toMatchObject(apart);
    await expect(books.invoice(ids)).rejects.toMatchObject({
      problem: { code: 'mixed_tax_treatments' },
    });
    await books.admin.send(billingCalls.billNext, { body: {} });
    expect(await books.list({ status: 'issued' })).toMatchObject(apart);
  });

  test('an invoice’s own treatment comes before its consignments’', async () => {
    const ids = [await books.deliver(wheat), await books.deliver(machinery)];
    expect(await books.invoice(ids, { treatment: 'reverse' })).toMatchObject({
      treatment: 'reverse',
    });
  });

  test.each([
    [{}, 105_000],
    [{ kind: null }, 105_000],
    [{ kind: 'person' }, 100_000],
    [{ kind: 'person', gstin: '29ZZZCK3003C1ZE' }, 105_000],
    [{ kind: 'person', taxTreatment: 'forward' }, 105_000],
  ])('a payer %j owes %i paise on ₹1,000', async (details, totalPaise) => {
    const { id: consignorId } = await books.firm.addParty(details);
    const { id } = await books.firm.book({ consignorId });
    expect(await books.billing(id)).toMatchObject({ totalPaise });
  });

  test('a booking saves its payer’s kind, but never changes one that is known', async () => {
    const { id } = await books.firm.addParty({ kind: null });
    const toPay = { consigneeId: id, freightTerms: 'to_pay' } as const;
    await books.firm.book({ ...toPay, payerKind: 'person' });
    await books.firm.book({ ...toPay, payerKind: 'business' });
    expect((await books.admin.send(partyCalls.read, { params: { id } })).kind).toBe(
      'person'
    );
  });
});

describe('in files', () => {
  test('all that a bilty says goes out in the export and comes back in the import', async () => {
    const bilty = {
      chargedWeightKg: 200,
      rateBasis: 'per_kg',
      ratePaise: 850,
      freightPaise: 170_000,
      loadingPaise: 9000,
      hamaliPaise: 7000,
      otherPaise: 18_000,
      biltyChargePaise: 1000,
      doorDeliveryPaise: 15_000,
      riskChargePaise: 2000,
      taxTreatment: 'exempt',
      deliveryMode: 'door',
      risk: 'carrier',
      partyInvoiceNo: '0042/26',
      privateMark: '=श्री',
      packing: 'Bales',
    } as const;
    await books.firm.book({ ...bilty, packages: [line({ totalWeightKg: 185 })] });
    const { admin } = await Books.open(server);
    await importFile(admin, 'bookings', await exportFile(books.admin, 'bookings'));
    const [{ id }] = (await admin.send(bookingCalls.list, { query: {} })).items;
    expect(await admin.send(bookingCalls.read, { params: { id } })).toMatchObject({
      ...bilty,
      packages: [{ count: 7, totalWeightKg: 185 }],
    });
  });

  test('a fault is named at its column', async () => {
    const row = '25/01/2027,Deccan Auto Parts,Konkan Hardware,Mumbai,185,1000';
    const file = `Date,Consignor,Consignee,To,Weight,Freight,Charged wt,Hamali,Delivery type
${row},100,,
${row},,-5,
${row},,,Air`;
    expect(said(await importFile(books.admin, 'bookings', file))).toEqual([
      '2 Charged wt “100”: Enter at least the actual 185 kg',
      '3 Hamali “-5”: Enter 0 or more',
      '4 Delivery type “Air”: Write Godown or Door',
    ]);
  });
});
