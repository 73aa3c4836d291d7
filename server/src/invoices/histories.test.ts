import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import type { MonthFile } from '@lorrybook/domain/invoices/month-end-calls';
import type { Invoice, InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { groupBy, sumOf } from '@lorrybook/domain/lists';
import { parseRupees } from '@lorrybook/domain/money';
import { daysBetween, indianDay } from '@lorrybook/domain/time';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { selectRows } from '../db/database';
import { Books } from '../testing/books';
import { ACTIONS, filesOf, type History, newHistory } from '../testing/ledger-history';
import { accountantFile, returnTotals } from '../testing/month-files';
import { tallyFaults } from '../testing/tally-audit';
import { testServer } from '../testing/test-server';

const SEED = Number(process.env.SEED ?? 2627);
const RUNS = Number(process.env.RUNS ?? 4);
const server = await testServer();

type Action = keyof typeof ACTIONS;
const ALL = Object.keys(ACTIONS) as Action[];
const step = fc.record({
  action: fc.constantFrom<Action>(
    ...ALL,
    'deliver',
    'deliver',
    'deliver',
    'invoice',
    'invoice',
    'adjust',
    'pay',
    'pay',
    'useCredit',
    'useCredit',
    'debit',
    'refund',
    'file',
    'void',
    'wait'
  ),
  pick: fc.nat(999),
  other: fc.nat(999),
  paise: fc.oneof(
    fc.integer({ min: 1, max: 300_000 }),
    fc.integer({ min: 1, max: 20_000_000 })
  ),
});

const settles = (payment: { amountPaise: number; tdsPaise: number }) =>
  payment.amountPaise + payment.tdsPaise;
const billsOf = (invoices: InvoiceDetail[]) =>
  invoices.flatMap((each) => [each, ...each.debitNotes]);
const creditNotesOf = (invoices) =>
  billsOf(invoices).flatMap(({ creditNotes }) => creditNotes);
const isPosted = ({ status, voidedByNote }) => status !== 'void' || voidedByNote;
const writtenOff = ({ writeOffs }) =>
  sumOf(writeOffs, (each) => (each.reversedAt ? 0 : each.amountPaise));
const owed = (invoice: Invoice) => invoice.totalPaise - invoice.paidPaise;
const printed = ({
  status,
  paidPaise,
  creditedPaise,
  balancePaise,
  excessPaise,
  ...rest
}: Invoice) => rest;

/** A draft, or an invoice at the moment of its issue, against the formula in exact arithmetic. */
function checkFormula(
  { consignments, parties, rateBasisPoints }: History,
  invoice: Invoice
) {
  const stateOf = ({ consignmentIds }) =>
    consignments.get(consignmentIds[0]).isFromSurat ? '24' : '27';
  expect(
    new Set(invoice.consignmentIds.map((id) => consignments.get(id).isFromSurat)).size
  ).toBe(1);
  const subtotal = BigInt(
    sumOf(invoice.consignmentIds, (id) => consignments.get(id)?.paise ?? Number.NaN)
  );
  const tax =
    invoice.treatment === 'forward'
      ? (subtotal * BigInt(rateBasisPoints) + 5000n) / 10_000n
      : 0n;
  const { subtotalPaise, taxPaise, totalPaise, cgstPaise, sgstPaise, igstPaise } =
    invoice;
  expect([subtotalPaise, taxPaise, totalPaise].map(BigInt)).toEqual([
    subtotal,
    tax,
    subtotal + tax,
  ]);
  expect(cgstPaise).toBe(sgstPaise);
  expect(cgstPaise + sgstPaise + igstPaise + invoice.roundOffPaise).toBe(taxPaise);
  expect(invoice.placeOfSupply === stateOf(invoice) ? igstPaise : cgstPaise).toBe(0);
  const gstin = parties.find(({ id }) => id === invoice.partyId)?.gstin;
  expect(gstin ? [gstin.slice(0, 2)] : ['27', '30']).toContain(invoice.placeOfSupply);
}

function checkStep(history: History, listed: Invoice[]) {
  for (const invoice of listed) {
    const before = history.invoices.find(({ id, number }) => id === invoice.id && number);
    if (before) expect(printed(invoice)).toEqual(printed(before));
    else checkFormula(history, invoice);
  }
  const billed = listed.flatMap((each) =>
    each.status === 'void' ? [] : each.consignmentIds
  );
  expect(new Set(billed).size).toBe(billed.length);
}

function checkNumbers(documents: { number: string | null; issuedAt: string | null }[]) {
  for (const [series, own] of groupBy(documents, ({ number }) => number?.slice(0, -5))) {
    const sequences = own.map(({ number }) => Number(number?.slice(-5)));
    expect(sequences.sort((a, b) => a - b)).toEqual(own.map((_, index) => index + 1));
    const inOrder = own
      .toSorted((a, b) => a.number.localeCompare(b.number))
      .map(({ issuedAt }) => issuedAt);
    expect(inOrder).toEqual(inOrder.toSorted());
    const year = 2000 + Number(series?.split('/')[1]?.slice(0, 2));
    for (const { issuedAt } of own) {
      expect(
        `${issuedAt}` >= `${year}-04-01` && `${issuedAt}` < `${year + 1}-04-01`
      ).toBe(true);
    }
  }
}

function checkSettlement({ payments, creditUses }: History, invoice: InvoiceDetail) {
  const standing = invoice.payments.filter(
    ({ id, spreadId }) =>
      payments.has(id) || payments.has(spreadId) || creditUses.has(spreadId)
  );
  const paid =
    sumOf(standing, settles) +
    writtenOff(invoice) +
    sumOf(invoice.creditNotes, (note) => note.totalPaise);
  expect(invoice.paidPaise).toBe(paid);
  // Only an excess is ever given away.
  if (standing.some((each) => each.amountPaise < 0 && !each.consignmentId))
    expect(paid).toBeGreaterThanOrEqual(invoice.totalPaise);
  if (!invoice.status) return;
  const unpaid = paid > 0 ? 'part_paid' : 'issued';
  if (invoice.voidedByNote) expect(invoice.creditedPaise).toBe(invoice.totalPaise);
  else if (invoice.status === 'void') expect(paid).toBe(0);
  else expect(invoice.status).toBe(paid >= invoice.totalPaise ? 'paid' : unpaid);
}

async function checkAccounts(
  { books: { admin }, parties, payments }: History,
  posted: InvoiceDetail[]
) {
  const inForce = billsOf(posted);
  let allBalances = 0;
  for (const params of parties) {
    const { items, closingPaise } = await admin.send(accountCalls.statement, {
      params,
      query: { limit: 1000 },
    });
    const { advancesPaise } = await admin.send(accountCalls.read, { params });
    expect(items.map((entry) => entry.balancePaise - entry.amountPaise)).toEqual(
      items.map((_, index) => items[index - 1]?.balancePaise ?? 0)
    );
    expect(items.at(-1)?.balancePaise ?? 0).toBe(closingPaise);
    expect(closingPaise).toBe(
      sumOf(billsOf(posted.filter(({ partyId }) => partyId === params.id)), owed) -
        advancesPaise
    );
    allBalances += closingPaise;
  }
  const charged = sumOf(
    inForce,
    (each) =>
      each.totalPaise -
      writtenOff(each) -
      sumOf(each.creditNotes, (note) => note.totalPaise)
  );
  expect(allBalances).toBe(charged - sumOf([...payments.values()], settles));

  const today = indianDay(server.services.now());
  const lateBy = (from: number, to: number) =>
    sumOf(inForce, (each) => {
      const days = daysBetween(each.dueAt ?? '', today);
      return days >= from && days <= to ? Math.max(owed(each), 0) : 0;
    });
  const total = await admin.send(accountCalls.ageingTotal, {});
  expect(total).toEqual({
    notDuePaise: lateBy(-Infinity, 0),
    days1To30Paise: lateBy(1, 30),
    days31To60Paise: lateBy(31, 60),
    days61To90Paise: lateBy(61, 90),
    over90Paise: lateBy(91, Infinity),
    outstandingPaise: lateBy(-Infinity, Infinity),
    excessPaise: sumOf(inForce, (each) => Math.max(-owed(each), 0)),
    advancesPaise: sumOf(inForce, owed) - allBalances,
    balancePaise: allBalances,
  });
  const { items } = await admin.send(accountCalls.ageing, { query: {} });
  expect(sumOf(items, (each) => each.outstandingPaise)).toBe(total.outstandingPaise);
}

const REGISTER_COLUMNS = {
  freight: /^Taxable/,
  cgst: /^CGST/,
  sgst: /^SGST/,
  igst: /^IGST/,
  round_off: /^Round/,
};

async function checkMonths({ books }: History, issued: InvoiceDetail[]) {
  const documents = issued.flatMap((invoice) => [
    { invoice, own: invoice, sign: isPosted(invoice) ? 1 : 0 },
    ...invoice.debitNotes.map((own) => ({ invoice, own, sign: 1 })),
    ...creditNotesOf([invoice]).map((own) => ({ invoice, own, sign: -1 })),
  ]);
  const inFiles = new Map();
  for (const [key, all] of groupBy(
    documents,
    ({ invoice, own }) => `${own.issuedAt.slice(0, 7)} ${invoice.supplier.gstin}`
  )) {
    const [month, gstin] = key.split(' ');
    // No cell of these histories holds a comma.
    const column = async (heading: RegExp, ...files: MonthFile[]) => {
      const texts = await Promise.all(
        files.map((file) => books.monthFile(month, file, gstin))
      );
      return sumOf(texts, (text) => {
        const [headings = [], ...rows] = text
          .trimEnd()
          .split('\r\n')
          .map((line) => line.split(','));
        const index = headings.findIndex((each) => heading.test(each));
        const noteType = headings.indexOf('Note Type');
        return sumOf(
          rows,
          (row) =>
            (row[noteType] === 'C' ? -1 : 1) *
            (parseRupees(row[index] ?? '') ?? Number.NaN)
        );
      });
    };
    const reported = all.filter(
      ({ invoice }) => invoice.recipient.gstin || invoice.treatment !== 'reverse'
    );
    const net = (
      amount: 'subtotalPaise' | 'totalPaise' | 'cgstPaise' | 'igstPaise',
      of = reported
    ) => sumOf(of, ({ own, sign }) => sign * own[amount]);
    const taxable = /^(Taxable Value|Exempted)/;
    expect(await column(taxable, 'b2b', 'b2cl', 'b2cs', 'exemp', 'cdnr', 'cdnur')).toBe(
      net('subtotalPaise')
    );
    expect(
      returnTotals(await accountantFile(books.admin, 'gstr1', month, gstin))
    ).toEqual({
      inSections: net('subtotalPaise'),
      inHsn: net('subtotalPaise'),
      cgst: net('cgstPaise'),
      igst: net('igstPaise'),
      documents: all.length,
    });
    expect(await column(taxable, 'hsn-b2b', 'hsn-b2c')).toBe(net('subtotalPaise'));
    expect(await column(/^Central/, 'hsn-b2b', 'hsn-b2c')).toBe(net('cgstPaise'));
    expect(await column(/^Integrated/, 'hsn-b2b', 'hsn-b2c')).toBe(net('igstPaise'));
    expect(await column(/^Total$/, 'register')).toBe(net('totalPaise', all));
    expect(await column(/^Total Number/, 'docs')).toBe(100 * all.length);
    for (const [account, heading] of Object.entries(REGISTER_COLUMNS)) {
      const name = `${month} ${account}`;
      inFiles.set(name, (inFiles.get(name) ?? 0) + (await column(heading, 'register')));
    }
  }
  const inLedger = await selectRows(
    server.services.database.db,
    sql`select to_char(day, 'YYYY-MM ') || account as name, -sum(amount_paise)::bigint as paise
      from ledger_lines where company_id = ${books.firm.company.id} and account in ${Object.keys(REGISTER_COLUMNS)}
      group by 1 having sum(amount_paise) <> 0`
  );
  expect(new Map(inLedger.map(({ name, paise }) => [name, paise]))).toEqual(
    new Map([...inFiles].filter(([, paise]) => paise !== 0))
  );
}

test(
  'the books add up after any history of bills, notes, money, write-offs, voids and filings, and a filed month never moves',
  async () => {
    const taken = new Set<Action>();
    await fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.array(step, { minLength: 110, maxLength: 130 })),
        async (steps) => {
          server.setClock('2027-02-20T06:00:00Z');
          const books = await Books.open(server);
          const gstins = [null, '27PNEZ09009J1DM', '29ZZZCK3003C1ZE'];
          // Billing goes in the order of these ids, so a seed repeats only if they do.
          const parties = await Promise.all(
            gstins.map((gstin, index) =>
              books.firm.addParty({
                id: `00000000-0000-4000-8000-00000000000${index + 1}`,
                gstin,
              })
            )
          );
          const history = await newHistory(server, books, parties);
          for (const { action, ...choices } of steps) {
            if (await ACTIONS[action](history, choices)) taken.add(action);
            const listed = await books.list();
            checkStep(history, listed);
            history.invoices = listed;
            for (const { month, gstin, files } of history.filed.values())
              expect(await books.monthFile(month, 'register', gstin)).toBe(files.at(-1));
          }
          const issued = await Promise.all(
            history.invoices.flatMap(({ id, number }) => (number ? books.read(id) : []))
          );
          checkNumbers([...billsOf(issued), ...creditNotesOf(issued)]);
          for (const invoice of billsOf(issued)) checkSettlement(history, invoice);
          await checkAccounts(history, issued.filter(isPosted));
          await checkMonths(history, issued);
          expect(await tallyFaults(server, books)).toEqual([]);
          for (const filed of history.filed.values())
            expect(await filesOf(history, filed)).toEqual(filed.files);
        }
      ),
      { seed: SEED, numRuns: RUNS, endOnFailure: true }
    );
    expect([...taken].sort()).toEqual([...ALL].sort());
  },
  40_000 * RUNS
);
