import { accountantFileCalls } from '@lorrybook/domain/accountant/calls';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { monthOf } from '@lorrybook/domain/invoices/months';
import { sumOf } from '@lorrybook/domain/lists';
import { indianDay } from '@lorrybook/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { Books, SURAT_GSTIN } from '../testing/books';
import { accountantFile } from '../testing/month-files';
import { seedDeliveries } from '../testing/seed-deliveries';
import { testServer } from '../testing/test-server';

const LOCAL = '27PNEZ09009J1DM';
const DISTANT = '29ZZZCK3003C1ZE';
const server = await testServer();
let books: Books;
beforeEach(async () => {
  server.setClock('2027-01-06T06:00:00Z');
  books = await Books.open(server);
});

const returnOf = async (month = '2027-01', gstin?: string) =>
  JSON.parse(await accountantFile(books.admin, 'gstr1', month, gstin));
const billTo = async (gstin, paise, details = {}) =>
  books.bill(paise, { partyId: (await books.firm.addParty({ gstin })).id, ...details });
const items = (itm_det) => [{ num: 1, itm_det: { rt: 5, csamt: 0, ...itm_det } }];
const HEADING = {
  gstin: '27ZZZCR1001A1ZL',
  fp: '012027',
  version: 'GST3.2.4',
  hash: 'hash',
};

test('every section has the fields of the portal’s JSON', async () => {
  const local = await billTo(LOCAL, 1000_10);
  await billTo(DISTANT, 2000_00, { treatment: 'reverse' });
  await billTo(LOCAL, 400_00);
  const outside = {
    pickupCity: 'Surat',
    pickupStateCode: '24',
    freightPaise: 2_00_000_00,
  };
  const large = await books.invoice([await books.deliver(outside)]);
  const small = await books.bill(300_00);
  await billTo(null, 700_00, { treatment: 'exempt' });
  await books.void((await books.bill(900_00)).id);
  const credited = await books.credit(local.id, 100_00);
  await books.credit(small.id, 100_00);
  const debit = await books.debit(large.id, 500_00);

  const idt = '06-01-2027';
  const regular = { pos: '27', rchrg: 'N', inv_typ: 'R' };
  const hsn = {
    hsn_sc: '996511',
    desc: 'Transport of goods by road',
    uqc: 'NA',
    qty: 0,
    csamt: 0,
  };
  const run = (from, to, totnum, cancel = 0) => [
    { num: 1, from, to, totnum, cancel, net_issue: totnum - cancel },
  ];
  const firstCredit = credited.creditNotes[0].number;
  expect(await returnOf()).toEqual({
    ...HEADING,
    b2b: [
      {
        ctin: LOCAL,
        inv: [
          {
            inum: 'INV/26-27/00001',
            idt,
            val: 1050.11,
            ...regular,
            itms: items({ txval: 1000.1, camt: 25, samt: 25 }),
          },
          {
            inum: 'INV/26-27/00003',
            idt,
            val: 420,
            ...regular,
            itms: items({ txval: 400, camt: 10, samt: 10 }),
          },
        ],
      },
      {
        ctin: DISTANT,
        inv: [
          {
            inum: 'INV/26-27/00002',
            idt,
            val: 2000,
            pos: '29',
            rchrg: 'Y',
            inv_typ: 'R',
            itms: items({ txval: 2000, iamt: 100 }),
          },
        ],
      },
    ],
    b2cl: [
      {
        pos: '24',
        inv: [
          {
            inum: large.number,
            idt,
            val: 210_000,
            itms: items({ txval: 200_000, iamt: 10_000 }),
          },
        ],
      },
    ],
    b2cs: [
      {
        sply_ty: 'INTRA',
        typ: 'OE',
        pos: '27',
        rt: 5,
        txval: 200,
        camt: 5,
        samt: 5,
        csamt: 0,
      },
    ],
    cdnr: [
      {
        ctin: LOCAL,
        nt: [
          {
            ntty: 'C',
            nt_num: firstCredit,
            nt_dt: idt,
            val: 105,
            ...regular,
            itms: items({ txval: 100, camt: 2.5, samt: 2.5 }),
          },
        ],
      },
    ],
    cdnur: [
      {
        typ: 'B2CL',
        ntty: 'D',
        nt_num: debit.number,
        nt_dt: idt,
        val: 525,
        pos: '24',
        itms: items({ txval: 500, iamt: 25 }),
      },
    ],
    nil: { inv: [{ sply_ty: 'INTRAB2C', nil_amt: 0, expt_amt: 700, ngsup_amt: 0 }] },
    hsn: {
      hsn_b2b: [
        { num: 1, ...hsn, rt: 5, txval: 3300.1, iamt: 0, camt: 32.5, samt: 32.5 },
      ],
      hsn_b2c: [
        { num: 1, ...hsn, rt: 5, txval: 200_700, iamt: 10_025, camt: 5, samt: 5 },
        { num: 2, ...hsn, rt: 0, txval: 700, iamt: 0, camt: 0, samt: 0 },
      ],
    },
    doc_issue: {
      doc_det: [
        { doc_num: 1, docs: run('INV/26-27/00001', 'INV/26-27/00007', 7, 1) },
        { doc_num: 5, docs: run(firstCredit, firstCredit.replace(/1$/, '2'), 2) },
        { doc_num: 4, docs: run(debit.number, debit.number, 1) },
      ],
    },
  });
});

test('each GSTIN has its own return, an empty one is only its heading, and a stranger’s is refused', async () => {
  const surat = await books.addSurat();
  await books.invoice([await books.deliver({ originBranchId: surat.id })]);
  expect(await returnOf()).toEqual(HEADING);
  expect(await returnOf('2027-01', SURAT_GSTIN)).toMatchObject({
    gstin: SURAT_GSTIN,
    b2cs: [{ pos: '24', txval: 1000 }],
  });
  for (const call of Object.values(accountantFileCalls)) {
    const refusal = await books.admin.refusal(call, {
      params: { month: '2027-01' },
      query: { gstin: DISTANT },
    });
    expect(refusal.errors[0].path).toBe('gstin');
  }
});

test('a month of several pages names each recipient once, and each file lists every invoice', async () => {
  server.setClock(new Date().toISOString());
  books = await Books.open(server);
  await seedDeliveries(server.services.database.db, books.firm, {
    consignments: 600,
    parties: 600,
  });
  // A step bills 500.
  await books.admin.send(billingCalls.billNext, { body: {} });
  await books.admin.send(billingCalls.billNext, { body: {} });
  const month = monthOf(indianDay(server.services.now()));
  const { b2b, doc_issue } = await returnOf(month);
  expect(b2b.map(({ ctin }) => ctin).sort()).toEqual([LOCAL, DISTANT]);
  expect(sumOf(b2b, ({ inv }) => new Set(inv.map(({ inum }) => inum)).size)).toBe(400);
  expect(doc_issue.doc_det).toMatchObject([{ docs: [{ totnum: 600 }] }]);
  const rowsOf = async (file) =>
    (await books.monthFile(month, file)).trimEnd().split('\n').length - 1;
  expect(await Promise.all(['register', 'b2b', 'b2cs', 'docs'].map(rowsOf))).toEqual([
    600, 400, 1, 1,
  ]);
  expect(
    (await accountantFile(books.admin, 'tally', month)).match(/<VOUCHER /g)
  ).toHaveLength(600);
});
