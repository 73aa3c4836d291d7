import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import type { MonthFile } from '@lorrybook/domain/invoices/month-end-calls';
import type { Invoice, InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { groupBy, sumOf } from '@lorrybook/domain/lists';
import { parseRupees } from '@lorrybook/domain/money';
import { daysBetween, indianDay } from '@lorrybook/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Books } from '../testing/books';
import { ACTIONS, type History, newHistory } from '../testing/ledger-history';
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
const owed = (invoice: Invoice) => invoice.totalPaise - invoice.paidPaise;
const printed = ({ status, paidPaise, balancePaise, excessPaise, ...rest }: Invoice) =>
  rest;

/** A draft, or an invoice at the moment of its issue, against the formula in exact arithmetic. */
function checkFormula(
  { consignments, parties, rateBasisPoints }: History,
  invoice: Invoice
) {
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
  expect(invoice.placeOfSupply === '27' ? igstPaise : cgstPaise).toBe(0);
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
    ({ id, spreadId }) => payments.has(id) || creditUses.has(spreadId ?? '')
  );
  const paid =
    sumOf(standing, settles) + sumOf(invoice.creditNotes, (note) => note.totalPaise);
  expect(invoice.paidPaise).toBe(paid);
  // Only an excess is ever given away.
  if (standing.some(({ amountPaise }) => amountPaise < 0))
    expect(invoice.status).toBe('paid');
  const unpaid = paid > 0 ? 'part_paid' : 'issued';
  if (invoice.status === 'void') expect(paid).toBe(0);
  else expect(invoice.status).toBe(paid >= invoice.totalPaise ? 'paid' : unpaid);
}

async function checkAccounts(
  { books: { admin }, parties, payments }: History,
  inForce: InvoiceDetail[]
) {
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
      sumOf(
        inForce.filter(({ partyId }) => partyId === params.id),
        owed
      ) - advancesPaise
    );
    allBalances += closingPaise;
  }
  const charged = sumOf(
    inForce,
    (each) => each.totalPaise - sumOf(each.creditNotes, (note) => note.totalPaise)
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

async function checkMonths({ books }: History, issued: InvoiceDetail[]) {
  const documents = issued.flatMap((invoice) => [
    { invoice, own: invoice, sign: invoice.status === 'void' ? 0 : 1 },
    ...invoice.creditNotes.map((own) => ({ invoice, own, sign: -1 })),
  ]);
  for (const [month, all] of groupBy(documents, ({ own }) =>
    `${own.issuedAt}`.slice(0, 7)
  )) {
    // No cell of these histories holds a comma.
    const column = async (heading: RegExp, ...files: MonthFile[]) => {
      const texts = await Promise.all(files.map((file) => books.monthFile(month, file)));
      return sumOf(texts, (text) => {
        const [headings = [], ...rows] = text
          .trimEnd()
          .split('\r\n')
          .map((line) => line.split(','));
        const index = headings.findIndex((each) => heading.test(each));
        return sumOf(rows, (row) => parseRupees(row[index] ?? '') ?? Number.NaN);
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
    expect(
      (await column(taxable, 'b2b', 'b2cl', 'b2cs', 'exemp')) -
        (await column(taxable, 'cdnr', 'cdnur'))
    ).toBe(net('subtotalPaise'));
    expect(await column(taxable, 'hsn-b2b', 'hsn-b2c')).toBe(net('subtotalPaise'));
    expect(await column(/^Central/, 'hsn-b2b', 'hsn-b2c')).toBe(net('cgstPaise'));
    expect(await column(/^Integrated/, 'hsn-b2b', 'hsn-b2c')).toBe(net('igstPaise'));
    expect(await column(/^Total$/, 'register')).toBe(net('totalPaise', all));
    expect(await column(/^Total Number/, 'docs')).toBe(100 * all.length);
  }
}

test(
  'the books add up after any history of issue, pay, TDS, reverse, credit, use of credit and void',
  async () => {
    const taken = new Set<Action>();
    await fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.array(step, { minLength: 80, maxLength: 100 })),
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
          const history = newHistory(server, books, parties);
          for (const { action, ...choices } of steps) {
            if (await ACTIONS[action](history, choices)) taken.add(action);
            const listed = await books.list();
            checkStep(history, listed);
            history.invoices = listed;
          }
          const issued = await Promise.all(
            history.invoices.flatMap(({ id, number }) => (number ? books.read(id) : []))
          );
          checkNumbers([...issued, ...issued.flatMap(({ creditNotes }) => creditNotes)]);
          for (const invoice of issued) checkSettlement(history, invoice);
          await checkAccounts(
            history,
            issued.filter(({ status }) => status !== 'void')
          );
          await checkMonths(history, issued);
        }
      ),
      { seed: SEED, numRuns: RUNS, endOnFailure: true }
    );
    expect([...taken].sort()).toEqual([...ALL].sort());
  },
  40_000 * RUNS
);
