import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { MONTH_FILES, monthEndCalls } from '@lorrybook/domain/invoices/month-end-calls';
import { addMonths, monthOf } from '@lorrybook/domain/invoices/months';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import type { Invoice, InvoiceDetail, Payment } from '@lorrybook/domain/invoices/record';
import { isInForce } from '@lorrybook/domain/invoices/status';
import { idsOf, sumOf } from '@lorrybook/domain/lists';
import { type Party, partyCalls } from '@lorrybook/domain/parties/calls';
import { addDays, DAY_MS, indianDay } from '@lorrybook/domain/time';
import { type Books, paymentBody, SURAT_GSTIN } from './books';
import { accountantFile, readTally } from './month-files';
import type { ScratchServer } from './scratch-server';
import { on } from './trips';

/** One random step. `pick` and `other` choose among whatever there is when it is taken. */
interface Step {
  pick: number;
  other: number;
  paise: number;
}

/** What a clerk with a notebook would know, apart from anything that the server says. */
export interface History {
  server: ScratchServer;
  books: Books;
  parties: Party[];
  rateBasisPoints: number;
  consignments: Map<string, { partyId: string; paise: number; isFromSurat?: boolean }>;
  /** Those that stand. A refund is below 0. */
  payments: Map<string, Pick<Payment, 'amountPaise' | 'tdsPaise'>>;
  /** The uses of credit that stand. */
  creditUses: Set<string>;
  /** A branch with a GSTIN of its own. */
  suratId: string;
  /** The months that are marked as filed, each with its files as they were then. */
  filed: Map<string, FiledMonth>;
  /** As listed after the last step. */
  invoices: Invoice[];
}

export async function newHistory(
  server: ScratchServer,
  books: Books,
  parties: Party[]
): Promise<History> {
  return {
    server,
    books,
    parties,
    rateBasisPoints: 500,
    consignments: new Map(),
    payments: new Map(),
    creditUses: new Set(),
    suratId: (await books.addSurat()).id,
    filed: new Map(),
    invoices: [],
  };
}

interface FiledMonth {
  month: string;
  gstin: string | undefined;
  files: string[];
}

export function filesOf(
  { books }: History,
  { month, gstin }: Omit<FiledMonth, 'files'>
): Promise<string[]> {
  return Promise.all([
    accountantFile(books.admin, 'gstr1', month, gstin),
    // The masters give each party as it is today.
    accountantFile(books.admin, 'tally', month, gstin).then((xml) =>
      JSON.stringify(readTally(xml).vouchers)
    ),
    ...MONTH_FILES.map((file) => books.monthFile(month, file, gstin)),
  ]);
}

export const choose = <T>(items: readonly T[], pick: number): T =>
  items[pick % items.length] as T;
const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';
const chooseId = (ids: Iterable<string>, pick: number): { id: string } => ({
  id: choose([...ids], pick) ?? NO_SUCH_ID,
});
const withStatus = (
  { invoices }: History,
  wanted: (status: Invoice['status']) => boolean
): string[] => invoices.flatMap(({ id, status }) => (wanted(status) ? id : []));
const inForce = (history: History): string[] => withStatus(history, isInForce);
const drafts = (history: History): string[] =>
  withStatus(history, (status) => status === 'draft');

const today = ({ server }: History): string => indianDay(server.services.now());

/** Often today, and otherwise up to six weeks before it. */
const someDay = (history: History, other: number): string | undefined =>
  other % 3 ? undefined : addDays(today(history), -(other % 43));

async function someInvoice(
  history: History,
  pick: number
): Promise<InvoiceDetail | undefined> {
  const id = choose(inForce(history), pick);
  return id ? history.books.read(id) : undefined;
}

/** Null where the step broke a rule, which random steps often do. Any other failure is a fault. */
export async function attempt<T>(request: Promise<Response>): Promise<T | null> {
  const response = await request;
  const text = await response.text();
  if (response.ok) return JSON.parse(text || '{}');
  if ([404, 409, 422].includes(response.status)) return null;
  throw new Error(`${response.status} ${text}`);
}

async function noted(history: History, request: Promise<Response>): Promise<unknown> {
  const answer = await attempt<Payment & { parts?: Payment[] }>(request);
  for (const payment of answer ? (answer.parts ?? [answer]) : [])
    history.payments.set(payment.id, payment);
  return answer;
}

const money = ({ paise, other }: Step): ReturnType<typeof paymentBody> =>
  paymentBody(paise, { tdsPaise: other % 2 ? Math.ceil(paise / 50) : 0 });

export const ACTIONS = {
  async deliver(history, { pick, other, paise }) {
    const partyId = choose(history.parties, pick).id;
    const pickupStateCode = choose(['27', '27', '30'], other);
    const isFromSurat = other % 5 === 0;
    const id = await history.books.deliver({
      consignorId: partyId,
      freightPaise: paise,
      pickupStateCode,
      pickupDate: addDays(today(history), -(other % 29)),
      ...(isFromSurat && { originBranchId: history.suratId }),
    });
    return history.consignments.set(id, { partyId, paise, isFromSurat });
  },
  async adjust({ books, consignments, invoices }, { pick, other, paise }) {
    const issued = invoices.flatMap((each) =>
      isInForce(each.status) ? each.consignmentIds : []
    );
    const open = [...consignments.keys()].filter(
      (id) => other % 7 === 0 || !issued.includes(id)
    );
    const goods = chooseId(open, pick);
    const kind = other % 2 ? 'charge' : 'deduction';
    const request = on(goods, {
      kind,
      head: 'freight',
      amountPaise: paise,
      reason: 'Reweighed',
    });
    const answer = await attempt(books.admin.fetch(billingCalls.adjust, request));
    const known = consignments.get(goods.id);
    if (answer && known) known.paise += kind === 'charge' ? paise : -paise;
    return answer;
  },
  invoice(history, { pick, other }) {
    const { books, consignments, invoices } = history;
    const billed = invoices.flatMap((each) =>
      each.status === 'void' || (each.automatic && each.status === 'draft')
        ? []
        : each.consignmentIds
    );
    // Now and then it offers goods that are billed already.
    const open = [...consignments].filter(
      ([id]) => other % 7 === 0 || !billed.includes(id)
    );
    const partyId = choose(open, pick)?.[1].partyId ?? NO_SUCH_ID;
    const ids = open.flatMap(([id, each]) => (each.partyId === partyId ? id : []));
    const treatment = choose([null, null, null, 'reverse', 'exempt'] as const, other);
    const body = books.invoiceBody(ids.length > 0 ? ids.slice(0, 3) : [NO_SUCH_ID], {
      partyId,
      treatment,
      draft: other % 4 === 0,
      issuedAt: someDay(history, pick),
    });
    return attempt(books.admin.fetch(invoiceCalls.create, { body }));
  },
  issue: (history, { pick }) =>
    attempt(
      history.books.admin.fetch(invoiceCalls.issue, {
        params: chooseId(drafts(history), pick),
        body: {},
      })
    ),
  discard: (history, { pick }) =>
    attempt(
      history.books.admin.fetch(invoiceCalls.discard, {
        params: chooseId(drafts(history), pick),
      })
    ),
  billEveryone: (history, { other }) =>
    attempt(
      history.books.admin.fetch(billingCalls.billNext, {
        body: { issuedAt: someDay(history, other) },
      })
    ),
  pay: (history, step) =>
    noted(
      history,
      history.books.admin.fetch(paymentCalls.record, {
        params: chooseId(inForce(history), step.pick),
        body: money(step),
      })
    ),
  receive: (history, step) =>
    noted(
      history,
      history.books.admin.fetch(paymentCalls.receive, {
        params: chooseId(history.consignments.keys(), step.pick),
        body: money(step),
      })
    ),
  spread: (history, step) =>
    noted(
      history,
      history.books.admin.fetch(paymentCalls.spread, {
        params: choose(history.parties, step.pick),
        body: money(step),
      })
    ),
  async reverse({ books, payments }, { pick }) {
    const params = chooseId(payments.keys(), pick);
    const body = { reason: 'Bounced' };
    return (
      (await attempt(books.admin.fetch(paymentCalls.reverse, { params, body }))) &&
      payments.delete(params.id)
    );
  },
  async useCredit({ books, invoices, creditUses }, { pick, other, paise }) {
    const creditOf = ({ partyId }: Invoice): number =>
      sumOf(invoices, (each) => (each.partyId === partyId ? each.excessPaise : 0));
    const open = invoices.filter((each) => each.balancePaise > 0 && creditOf(each) > 0);
    const invoice = choose(open, pick);
    if (!invoice) return null;
    const most = Math.min(invoice.balancePaise, creditOf(invoice));
    const request = on(invoice, {
      amountPaise: other % 3 ? most : Math.min(paise, most),
    });
    return creditUses.add((await books.admin.send(paymentCalls.useCredit, request)).id);
  },
  async reverseCreditUse({ books, creditUses }, { pick }) {
    const params = chooseId(creditUses, pick);
    const body = { reason: 'Wrong invoice' };
    return (
      (await attempt(books.admin.fetch(paymentCalls.reverse, { params, body }))) &&
      creditUses.delete(params.id)
    );
  },
  credit: (history, { pick, paise }) =>
    attempt(
      history.books.admin.fetch(
        invoiceCalls.credit,
        on(chooseId(inForce(history), pick), {
          subtotalPaise: Math.ceil(paise / 9),
          reason: 'Shortage',
        })
      )
    ),
  debit: (history, { pick, paise }) =>
    attempt(
      history.books.admin.fetch(
        invoiceCalls.debit,
        on(chooseId(inForce(history), pick % 3), {
          subtotalPaise: Math.ceil(paise / 7),
          reason: 'Detention',
        })
      )
    ),
  async creditDebitNote(history, { pick, other, paise }) {
    const invoice = await someInvoice(history, pick % 3);
    const note = choose(invoice?.debitNotes ?? [], other);
    if (!invoice || !note) return null;
    const subtotalPaise = 1 + (paise % note.subtotalPaise);
    const request = on(invoice, {
      subtotalPaise,
      reason: 'Waived',
      debitNoteId: note.id,
    });
    return attempt(history.books.admin.fetch(invoiceCalls.credit, request));
  },
  async payChosen(history, step) {
    const { admin } = history.books;
    const params = choose(history.parties, step.pick);
    const billIds = idsOf(
      (await admin.listAll(accountCalls.openBills, {}, params)).slice(-2)
    );
    if (billIds.length === 0) return null;
    return noted(
      history,
      admin.fetch(paymentCalls.spread, { params, body: { ...money(step), billIds } })
    );
  },
  async writeOff(history, { pick, other, paise }) {
    const invoice = choose(
      history.invoices.filter((each) => each.balancePaise > 1),
      pick
    );
    if (!invoice) return null;
    const writeOffPaise = 1 + (paise % (invoice.balancePaise - 1));
    const amountPaise = other % 2 ? invoice.balancePaise - writeOffPaise : 0;
    const payment = await history.books.pay(invoice.id, amountPaise, {
      writeOffPaise,
      writeOffReason: 'Kasar',
    });
    return amountPaise === 0 || history.payments.set(payment.id, payment);
  },
  async reverseWriteOff(history, { pick }) {
    const all = await Promise.all(inForce(history).map((id) => history.books.read(id)));
    const params = chooseId(idsOf(all.flatMap(({ writeOffs }) => writeOffs)), pick);
    return attempt(
      history.books.admin.fetch(paymentCalls.reverse, {
        params,
        body: { reason: 'It came' },
      })
    );
  },
  async refund({ books, parties, payments, consignments }, { pick, other, paise }) {
    const goods = other % 3 === 0 ? choose([...consignments], pick) : undefined;
    const params = goods ? { id: goods[1].partyId } : choose(parties, pick);
    const { excessPaise, advancesPaise } = await books.admin.send(accountCalls.read, {
      params,
    });
    const amountPaise = Math.min(paise, (goods ? advancesPaise : excessPaise) || 1);
    const body = { ...paymentBody(amountPaise), consignmentId: goods?.[0] };
    const refund = await attempt(
      books.admin.fetch(paymentCalls.refund, { params, body })
    );
    return refund && payments.set(body.id, { amountPaise: -amountPaise, tdsPaise: 0 });
  },
  async file(history, { pick, other }) {
    const month = addMonths(monthOf(today(history)), -(pick % 3));
    const gstin = other % 3 ? undefined : SURAT_GSTIN;
    const request = { params: { month }, query: { gstin }, body: { filed: true } };
    const key = `${month} ${gstin}`;
    if (history.filed.has(key)) return null;
    return (
      (await attempt(history.books.admin.fetch(monthEndCalls.setFiled, request))) &&
      history.filed.set(key, {
        month,
        gstin,
        files: await filesOf(history, { month, gstin }),
      })
    );
  },
  async reopen({ books, filed }, { pick }) {
    const [key, which] = choose([...filed], pick) ?? [];
    if (!key || !which || pick % 2) return null;
    await books.admin.send(monthEndCalls.setFiled, {
      params: which,
      query: { gstin: which.gstin },
      body: { filed: false, reason: 'A bill was missed' },
    });
    return filed.delete(key);
  },
  void: (history, { pick, other }) =>
    attempt(
      history.books.admin.fetch(invoiceCalls.void, {
        params: chooseId(inForce(history), pick),
        body: { reason: 'Mistake', outright: other % 4 === 0 },
      })
    ),
  async moveParty({ books, parties }, { pick, other }) {
    const params = choose(parties, pick);
    const body = { gstin: choose([null, '27PNEZ09009J1DM', '24ZZZFG8008HAZO'], other) };
    return Object.assign(
      params,
      await books.admin.send(partyCalls.update, { params, body })
    );
  },
  async configure(history, { pick, other }) {
    history.rateBasisPoints = choose([500, 1800, 1200, 25, 2800, 0], pick);
    const autoInvoice = choose(['off', 'draft', 'issue'] as const, other);
    await history.books.configure({
      taxRatePct: history.rateBasisPoints / 100,
      autoInvoice,
    });
    return true;
  },
  async wait({ server }, { pick }) {
    server.setClock(server.services.now().getTime() + (1 + (pick % 45)) * DAY_MS);
    return true;
  },
} satisfies Record<string, (history: History, step: Step) => Promise<unknown>>;
