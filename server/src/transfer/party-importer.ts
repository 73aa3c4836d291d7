import { phoneField, textField } from '@lorrybook/domain/api/fields';
import { BALANCE, oneOf, STATE } from '@lorrybook/domain/csv/cells';
import { DAY } from '@lorrybook/domain/csv/days';
import type { CsvRow } from '@lorrybook/domain/csv/row';
import { formatPhone } from '@lorrybook/domain/india/phone';
import {
  type OpeningBalance,
  openingBalanceSchema,
} from '@lorrybook/domain/invoices/account-calls';
import { idsOf } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import {
  type NewParty,
  newPartySchema,
  PARTY_KIND_LABELS,
} from '@lorrybook/domain/parties/calls';
import { indianDay } from '@lorrybook/domain/time';
import {
  PARTY_COLUMNS,
  type PartyColumn,
} from '@lorrybook/domain/transfer/party-columns';
import { z } from 'zod';
import type { Work } from '../db/work';
import { storedOpenings } from '../ledger/opening';
import { TREATMENT } from './choices';
import type { Importer, ReadyRow } from './importer';
import { type PartyBook, readNamedParty } from './party-book';
import type { Twins } from './twins';

type Row = CsvRow<PartyColumn>;
type Openings = Map<string, OpeningBalance>;

interface SoundRow {
  row: Row;
  party: NewParty;
  opening: OpeningBalance | undefined;
}

const KIND = oneOf(
  { business: ['Firm', 'Company'], person: [PARTY_KIND_LABELS.person, 'Individual'] },
  'Write Business or Private person'
);
const SIDE = oneOf({ dr: ['Debit'], cr: ['Credit'] }, 'Write Dr or Cr');

/** An accounting package's list lacks some of these. The party's first booking asks for them. */
const listedPartySchema = newPartySchema.extend({
  phone: z.literal('').or(phoneField),
  city: textField(80),
});

// The columns are named after the schemas' fields.
const blame = (field: string): PartyColumn => field as PartyColumn;

function readParty(work: Work, row: Row): NewParty | undefined {
  const party = {
    ...readNamedParty(work, row, { name: 'name', phone: 'phone', gstin: 'gstin' }),
    address: row.text('address'),
    city: row.text('city'),
    stateCode: row.read('stateCode', STATE),
    taxTreatment: row.read('taxTreatment', TREATMENT),
    kind: row.read('kind', KIND) ?? null,
  };
  return row.check(listedPartySchema, party, blame);
}

function balanceColumn(row: Row): PartyColumn {
  const columns = ['amountPaise', 'debitPaise'] as const;
  return columns.find((column) => row.peek(column)) ?? 'creditPaise';
}

/** From one column, or from one for each side. */
function readBalance(row: Row): number {
  const [debit = 0, credit = 0] = (['debitPaise', 'creditPaise'] as const).map((column) =>
    row.read(column, BALANCE)
  );
  return row.read('amountPaise', BALANCE) ?? debit - Math.abs(credit);
}

function readOpening(work: Work, row: Row): OpeningBalance | undefined {
  const amount = readBalance(row);
  if (!amount) return;
  const today = indianDay(work.now);
  const asOf = row.read('asOf', DAY) ?? today;
  if (asOf > today) row.refuse('asOf', 'Enter today or an earlier day');
  const amountPaise = row.read('side', SIDE) === 'cr' ? -Math.abs(amount) : amount;
  return row.check(openingBalanceSchema, { amountPaise, asOf }, blame);
}

/** A party that is already here is never changed, but gets an opening balance if it has none. */
export function partyImporter(book: PartyBook, twins: Twins): Importer<PartyColumn> {
  /** The row that gave each party's balance. */
  const balanceRows = new Map<string, number>();

  /** Of stored parties that nothing tells apart, the one that has this balance or else any. */
  function matchOf(
    { row, party, opening }: SoundRow,
    stored: Openings
  ): string | undefined {
    const ids = idsOf(book.matches(party));
    const free = ids.filter((id) => !balanceRows.has(id));
    const same = free.find((id) => stored.get(id)?.amountPaise === opening?.amountPaise);
    if (opening && !same && ids.length > 1 && !party.phone && !party.gstin)
      row.refuse('name', 'Several parties have this name. Give the phone');
    return same ?? free[0] ?? ids[0];
  }

  /** Whether the row's balance is still to be added. One that cannot be is a fault. */
  function claimBalance(
    { row, opening }: SoundRow,
    id: string,
    stored: Openings
  ): boolean {
    if (!opening || row.faults.length > 0) return false;
    const [earlierRow, earlier] = [balanceRows.get(id), stored.get(id)];
    if (earlierRow) {
      const advice = `Row ${earlierRow} gives this party’s balance too. Keep one row, with their sum`;
      row.refuse(balanceColumn(row), advice);
    } else if (earlier && earlier.amountPaise !== opening.amountPaise) {
      const advice = `This party already has an opening balance of ${formatRupees(earlier.amountPaise)}`;
      row.refuse(balanceColumn(row), advice);
    } else balanceRows.set(id, row.number);
    return !earlierRow && !earlier;
  }

  function makeReady(sound: SoundRow, stored: Openings): ReadyRow[] {
    const { row, party, opening } = sound;
    const match = matchOf(sound, stored);
    if (!match) {
      const likeness = book.likenessOf(party, row, 'phone');
      if (row.faults.length > 0 || twins.leavesOut(row.number, party.name, likeness))
        return [];
      book.add(party);
    }
    const partyId = match ?? party.id;
    if (!claimBalance(sound, partyId, stored) && match) return [];
    const details = [
      formatPhone(party.phone) || 'No phone',
      party.city || 'No city',
      party.gstin,
    ];
    return [
      {
        row: row.number,
        title: party.name,
        detail: match ? 'Opening balance only' : details.filter(Boolean).join(' · '),
        amountPaise: opening?.amountPaise ?? 0,
        entry: {
          parties: match ? [] : [party],
          opening: opening && { ...opening, partyId },
        },
      },
    ];
  }

  async function plan(work: Work, rows: Row[]): Promise<ReadyRow[]> {
    const sound = rows.flatMap((row) => {
      const [party, opening] = [readParty(work, row), readOpening(work, row)];
      return party && row.faults.length === 0 ? [{ row, party, opening }] : [];
    });
    const matches = new Set(sound.flatMap(({ party }) => idsOf(book.matches(party))));
    const stored = await storedOpenings(work, [...matches]);
    return sound.flatMap((each) => makeReady(each, stored));
  }
  return { rules: PARTY_COLUMNS, dayColumns: ['asOf'], plan };
}
