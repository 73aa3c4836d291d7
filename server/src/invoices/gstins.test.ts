import { randomUUID } from 'node:crypto';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { issuerCalls } from '@lorrybook/domain/company/issuers';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { beforeEach, expect, test } from 'vitest';
import { Books, SURAT_GSTIN } from '../testing/books';
import { testServer } from '../testing/test-server';

const server = await testServer();
const goTo = (day: string) => server.setClock(`${day}T06:00:00Z`);
const refused = (request: Promise<unknown>, code: string) =>
  expect(request).rejects.toMatchObject({ problem: { code } });
let books: Books;
beforeEach(async () => {
  goTo('2027-01-20');
  books = await Books.open(server, { autoInvoice: 'off' });
});
const from = (branch, details = {}) =>
  books.deliver({ originBranchId: branch.id, freightPaise: 100_000, ...details });
const billEveryone = (body = {}) => books.admin.send(billingCalls.billNext, { body });
const gstins = async () =>
  (await books.admin.send(issuerCalls.list, {})).items.map(({ gstin }) => gstin);
const addBranch = (details) =>
  books.admin.send(branchCalls.create, {
    body: { id: randomUUID(), name: 'Vapi', code: 'VAP', ...details },
  });
const edit = (params, body) => books.admin.send(branchCalls.update, { params, body });

test("a branch's invoices and notes have its GSTIN, tax, series and month end", async () => {
  const surat = await books.addSurat();
  const consignorId = (await books.firm.addParty({ gstin: '24ZZZFG8008HAZO' })).id;
  const goods = [
    await books.deliver({ consignorId, freightPaise: 200_000 }),
    await from(surat, { consignorId }),
  ];
  await refused(books.invoice(goods, { partyId: consignorId }), 'mixed_gstins');
  expect((await billEveryone()).invoiceCount).toBe(2);
  const [pune, own] = await Promise.all(
    goods.map(async (id) => books.read((await books.billing(id)).invoice.id))
  );
  expect(pune).toMatchObject({
    number: 'INV/26-27/00001',
    igstPaise: 10_000,
    supplier: { gstin: books.firm.company.gstin },
  });
  expect(own).toMatchObject({
    number: 'SUR/26-27/00001',
    cgstPaise: 2500,
    supplier: { gstin: SURAT_GSTIN, address: 'Ring Road, Surat' },
  });
  expect((await books.debit(own.id, 1000)).number).toBe('SURD/26-27/00001');
  expect((await books.credit(own.id, 1000)).creditNotes[0].number).toBe(
    'SURC/26-27/00001'
  );
  expect(await books.monthFile('2027-01', 'register')).not.toContain('SUR');
  expect(
    (await books.monthFile('2027-01', 'docs', SURAT_GSTIN)).trim().split('\r\n').slice(1)
  ).toEqual([
    'Invoices for outward supply,SUR/26-27/00001,SUR/26-27/00001,1,0',
    'Credit Note,SURC/26-27/00001,SURC/26-27/00001,1,0',
    'Debit Note,SURD/26-27/00001,SURD/26-27/00001,1,0',
  ]);
  await refused(books.monthFile('2027-01', 'b2b', '29ZZZCK3003C1ZE'), 'invalid_input');
});

test('each GSTIN has its own automatic drafts, and is filed and billed late alone', async () => {
  await books.configure({ autoInvoice: 'draft' });
  const details = {
    consignorId: (await books.firm.addParty({ gstin: '29ZZZCK3003C1ZE' })).id,
    freightPaise: 500,
  };
  await from(await books.addSurat(), details);
  await books.deliver(details);
  expect(await books.list({ status: 'draft' })).toHaveLength(2);
  goTo('2027-02-03');
  await books.file('2027-01');
  await refused(billEveryone({ issuedAt: '2027-01-31' }), 'month_is_filed');
  expect(
    (await billEveryone({ issuedAt: '2027-01-31', gstin: SURAT_GSTIN })).invoiceCount
  ).toBe(1);
  expect((await books.list({ status: 'issued' })).map(({ number }) => number)).toEqual([
    'SUR/26-27/00001',
  ]);
});

test('one GSTIN can bill the other, but not itself', async () => {
  const surat = await books.addSurat();
  const consignorId = (await books.firm.addParty({ gstin: SURAT_GSTIN })).id;
  const own = await from(surat, { consignorId });
  await books.deliver({ consignorId, freightPaise: 500 });
  expect(await books.admin.send(billingCalls.total, { query: {} })).toMatchObject({
    consignmentCount: 2,
    billableCount: 1,
    billablePaise: 500,
  });
  expect(await billEveryone()).toMatchObject({ consignmentCount: 1, done: true });
  await refused(books.invoice([own], { partyId: consignorId }), 'own_gstin');
});

test('stored invoices keep their GSTIN, also once the branch has given it up', async () => {
  const vapi = await addBranch({});
  expect(await gstins()).toHaveLength(1);
  const before = await books.invoice([await from(vapi)]);
  await edit(vapi, { gstin: SURAT_GSTIN, invoicePrefix: 'GJ' });
  const during = await books.invoice([await from(vapi)]);
  expect(await edit(vapi, { gstin: null })).toMatchObject({
    gstin: null,
    invoicePrefix: null,
  });
  expect((await books.read(before.id)).supplier).toEqual(before.supplier);
  expect((await books.credit(during.id, 100)).creditNotes[0].number).toBe(
    'GJC/26-27/00001'
  );
  expect(await gstins()).toEqual([books.firm.company.gstin, SURAT_GSTIN]);
  expect(await books.monthFile('2027-01', 'register', SURAT_GSTIN)).toContain(
    'GJ/26-27/00001'
  );
  await refused(books.configure({ invoicePrefix: 'GJ' }), 'prefix_taken');
});

test('a new GSTIN needs a prefix that no other gives numbers with, and its branches share it', async () => {
  await refused(addBranch({ gstin: SURAT_GSTIN }), 'invalid_input');
  for (const invoicePrefix of ['INV', 'CN', 'DN'])
    await refused(addBranch({ gstin: SURAT_GSTIN, invoicePrefix }), 'prefix_taken');
  const surat = await books.addSurat();
  const vapi = await addBranch({ gstin: SURAT_GSTIN });
  expect(vapi.invoicePrefix).toBe('SUR');
  await edit(vapi, { invoicePrefix: 'GJ' });
  await books.admin.send(invoiceCalls.setSeries, {
    query: { gstin: SURAT_GSTIN },
    body: { nextSequence: 40 },
  });
  expect((await books.invoice([await from(surat)])).number).toBe('GJ/26-27/00040');
  await refused(books.configure({ gstin: SURAT_GSTIN }), 'gstin_taken');
});

test('a mistyped GSTIN keeps its prefix when it is corrected, unless it has given numbers', async () => {
  const surat = await books.addSurat();
  expect((await edit(surat, { gstin: '24ZZZFG8008HAZO' })).invoicePrefix).toBe('SUR');
  await books.invoice([await from(surat)]);
  await refused(edit(surat, { gstin: SURAT_GSTIN }), 'prefix_taken');
});

test("a branch's lorry receipt has its GSTIN, and keeps it", async () => {
  const surat = await books.addSurat();
  const params = await books.firm.book({ originBranchId: surat.id });
  await edit(surat, { gstin: null });
  const { issued } = await books.admin.send(bookingCalls.read, { params });
  expect(issued.issuer).toMatchObject({
    gstin: SURAT_GSTIN,
    address: 'Ring Road, Surat',
  });
});
