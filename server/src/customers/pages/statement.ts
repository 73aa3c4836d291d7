import { customerPageCalls as calls } from '@lorrybook/domain/customers/calls';
import { type Html, html } from '@lorrybook/domain/documents/html';
import { entryDetail, formatBalance } from '@lorrybook/domain/documents/statement';
import {
  ENTRY_KIND_LABELS,
  type Statement,
  type StatementEntry,
} from '@lorrybook/domain/invoices/account-calls';
import { addDays, type Day, formatDay } from '@lorrybook/domain/time';
import type { Visit } from '../link';
import { customerPage, emptyCard, hrefOf, linkTo } from './frame';

const USUAL_DAYS = 45;

interface Period {
  from: Day;
  to: Day;
}

/** An end that was left blank gives the usual span, and ends typed the wrong way round are swapped. */
export function periodOf(
  typed: Partial<Record<keyof Period, string | undefined>>,
  today: Day
): Period {
  const to = typed.to || today;
  const from = typed.from || addDays(to, -USUAL_DAYS);
  return from <= to ? { from, to } : { from: to, to: from };
}

function entryRow(entry: StatementEntry): Html {
  const detail = [formatDay(entry.date), entryDetail(entry)].filter(Boolean).join(' · ');
  return html`<div class="entry"><p class="spread"><span>${ENTRY_KIND_LABELS[entry.kind]} ${entry.number}</span><b class="figure ${entry.amountPaise < 0 && 'good'}">${formatBalance(entry.amountPaise)}</b></p>
<p class="spread soft"><span>${detail}</span><span class="figure">Balance ${formatBalance(entry.balancePaise)}</span></p></div>`;
}

export function statementPage(
  visit: Visit,
  period: Period,
  statement: Statement
): string {
  const { items, nextCursor: cursor } = statement;
  const dayInput = (label: string, name: keyof Period): Html =>
    html`<label class="soft">${label}<input type="date" name="${name}" value="${period[name]}" min="2000-01-01" max="2099-12-31"></label>`;
  const balance = (label: string, paise: number): Html =>
    html`<p class="spread"><span>${label}</span><b class="figure">${formatBalance(paise)}</b></p>`;
  return customerPage(
    visit,
    'statement',
    html`<form>${dayInput('From', 'from')}${dayInput('To', 'to')}<button class="button">Show</button></form>
<section class="card">${balance(`Brought forward to ${formatDay(period.from)}`, statement.broughtForwardPaise)}${balance(`Balance on ${formatDay(period.to)}`, statement.closingPaise)}
<p class="soft">Dr is owed to ${visit.company.name}, and Cr is in your favour.</p></section>
${items.length > 0 ? html`<section class="card">${items.map(entryRow)}</section>` : emptyCard('Nothing in this period', 'Choose an earlier day to see older entries.')}
<p class="links">${cursor && linkTo('Later entries', hrefOf(visit, calls.statement, { query: { ...period, cursor } }))}${linkTo('Download CSV', hrefOf(visit, calls.statementCsv, { query: period }))}</p>`
  );
}
