import { describeCount } from '../cash/doubts';
import {
  type CashEntry,
  type DayBook,
  PURPOSE_LABELS,
  titleOf,
  totalsOf,
} from '../cash/record';
import type { Company } from '../company/settings';
import { sumOf } from '../lists';
import { formatRupees } from '../money';
import { formatDay, formatInstant, formatTime } from '../time';
import { letterhead } from './account-parts';
import { type Html, html } from './html';
import { type Paper, paper } from './paper';
import { REGISTER_STYLE, signatures } from './register';

const STYLE = `${REGISTER_STYLE}.register .words{white-space:normal}`;

const figure = (paise: number): Html =>
  html`<td class="figure">${paise === 0 ? '–' : formatRupees(paise)}</td>`;

function totalsTable(book: DayBook): Html {
  const totals = totalsOf(book);
  const cash = (paise: number): Html =>
    html`<td class="figure">${formatRupees(paise)}</td>`;
  return html`<table class="register"><thead><tr><th></th><th class="figure">Cash</th><th class="figure">UPI and bank</th></tr></thead><tbody>
<tr class="group"><td>Opening cash</td>${cash(book.openingPaise)}<td></td></tr>
${totals.map((each) => html`<tr><td>${PURPOSE_LABELS[each.purpose]}</td>${figure(each.cashPaise)}${figure(each.bankPaise)}</tr>`)}
<tr class="sum"><td>Closing cash</td>${cash(book.closingPaise)}${figure(sumOf(totals, (each) => each.bankPaise))}</tr></tbody></table>`;
}

function entryRow(book: DayBook, entry: CashEntry): Html {
  const when =
    entry.day < book.day ? `Late: ${formatDay(entry.day)}` : formatTime(entry.at);
  const words = [titleOf(entry), entry.about, entry.note].filter(Boolean).join(' · ');
  return html`<tr><td>${when}</td><td class="words">${words}</td><td class="words">${entry.byName ?? ''}</td>${figure(entry.cashPaise)}${figure(entry.bankPaise)}</tr>`;
}

function uncollectedTable({ uncollected }: DayBook): Html {
  if (uncollected.length === 0) return html``;
  return html`<table class="register"><thead><tr><th>To Pay delivered and not collected</th><th>Consignee</th><th class="figure">Due</th></tr></thead><tbody>
${uncollected.map((each) => html`<tr><td>${each.number}</td><td class="words">${each.consigneeName}</td>${figure(each.duePaise)}</tr>`)}</tbody></table>`;
}

function countPanel({ close, isClosed, closingPaise }: DayBook): Html {
  if (!close)
    return html`<div><h2>Count</h2><p class="name">${isClosed ? 'Closed with a later day' : 'Not closed yet'}</p></div>`;
  return html`<div><h2>Counted</h2><p class="name">${formatRupees(close.countedPaise)}</p><p>${describeCount(close.countedPaise, closingPaise)}</p><p>${close.note}</p></div>
<div><h2>Closed by</h2><p class="name">${close.byName}</p><p>${formatInstant(close.at)}</p></div>`;
}

export function dayBookPaper(company: Company, book: DayBook): Paper {
  const day = formatDay(book.day);
  return paper(
    `Day book ${book.branchName} ${day}`,
    STYLE,
    html`${letterhead(company, 'Day book', day)}
<section class="panel"><div><h2>Branch</h2><p class="name">${book.branchName}</p></div>${countPanel(book)}</section>
${totalsTable(book)}
<table class="register"><thead><tr><th>Time</th><th>Entry</th><th>By</th><th class="figure">Cash</th><th class="figure">UPI and bank</th></tr></thead>
<tbody>${book.entries.map((entry) => entryRow(book, entry))}</tbody></table>
${uncollectedTable(book)}
${signatures('Counted by', 'Checked by')}`
  );
}
