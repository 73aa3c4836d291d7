import type { Company } from '../company/settings';
import {
  ENTRY_KIND_LABELS,
  type Statement,
  type StatementEntry,
} from '../invoices/account-calls';
import { METHOD_LABELS } from '../invoices/record';
import { sumOf } from '../lists';
import { formatRupees } from '../money';
import type { Party } from '../parties/calls';
import { type Day, formatDay } from '../time';
import {
  ACCOUNT_STYLE,
  addressPanel,
  letterhead,
  noteBlock,
  PAGE_NUMBERS,
  signaturePanel,
} from './account-parts';
import { type Html, html } from './html';
import { type Paper, paper } from './paper';

interface PrintedStatement extends Omit<Statement, 'nextCursor'> {
  company: Pick<
    Company,
    'name' | 'address' | 'gstin' | 'phone' | 'bankDetails' | 'upiId'
  >;
  party: Party;
  /** Left out, it runs from the first entry. */
  from?: Day | undefined;
  to: Day;
}

/** As a ledger writes it: Dr is owed by the party, and Cr is their credit. */
export function formatBalance(paise: number): string {
  const side = paise > 0 ? ' Dr' : paise < 0 ? ' Cr' : '';
  return formatRupees(Math.abs(paise)) + side;
}

/** How it was paid and its reference, or the reason for it. */
export function entryDetail({ method, note }: StatementEntry): string {
  return [method && METHOD_LABELS[method], note].filter(Boolean).join(', ');
}

function figure(text: string | false): Html {
  return html`<td class="figure">${text}</td>`;
}

function entryRow(entry: StatementEntry): Html {
  const { amountPaise } = entry;
  const detail = entryDetail(entry);
  return html`<tr><td class="whole">${formatDay(entry.date)}</td>
<td>${ENTRY_KIND_LABELS[entry.kind]}${detail && html` <span class="soft">· ${detail}</span>`}</td>
<td class="whole">${entry.number}</td>
${figure(amountPaise >= 0 && formatRupees(amountPaise))}${figure(amountPaise < 0 && formatRupees(-amountPaise))}${figure(formatBalance(entry.balancePaise))}</tr>`;
}

export function statementPaper(statement: PrintedStatement): Paper {
  const { company, party, from, to, items, broughtForwardPaise, closingPaise } =
    statement;
  const period = `${from ? `${formatDay(from)} to` : 'Up to'} ${formatDay(to)}`;
  const sideTotal = (sign: 1 | -1): string =>
    formatRupees(sumOf(items, (entry) => Math.max(sign * entry.amountPaise, 0)));
  const body = html`${letterhead(company, 'Statement', 'of account')}
${addressPanel('Account of', party, [
  ['Period', period],
  ['Brought forward', formatBalance(broughtForwardPaise)],
  ['Debits', sideTotal(1)],
  ['Credits', sideTotal(-1)],
  [
    closingPaise < 0 ? 'In your credit' : 'Balance due',
    formatRupees(Math.abs(closingPaise)),
  ],
])}
<table class="ruled"><thead>
<tr class="running"><th colspan="6"><div class="spread"><span>${party.name}</span><span class="whole">${period}</span></div></th></tr>
<tr><th class="whole">Date</th><th>Particulars</th><th>Number</th><th class="figure">Debit</th><th class="figure">Credit</th><th class="figure">Balance</th></tr></thead>
<tbody>${from && html`<tr><td class="whole">${formatDay(from)}</td><td colspan="4">Brought forward</td>${figure(formatBalance(broughtForwardPaise))}</tr>`}
${items.map(entryRow)}
<tr class="sum"><td colspan="3">Closing balance</td>${figure(sideTotal(1))}${figure(sideTotal(-1))}${figure(formatBalance(closingPaise))}</tr></tbody></table>
${signaturePanel(company.name, [
  noteBlock('Bank details', company.bankDetails),
  noteBlock('UPI', company.upiId),
  html`<p class="small">Dr is owed to us, and Cr is in your favour. Please tell us if your books differ.</p>`,
])}`;
  return paper(`Statement ${party.name} ${to}`, PAGE_NUMBERS + ACCOUNT_STYLE, body);
}
