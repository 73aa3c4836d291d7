import { BALANCE, oneOf, STATE } from '@lorrybook/domain/csv/cells';
import { DAY } from '@lorrybook/domain/csv/days';
import type { CsvRow } from '@lorrybook/domain/csv/row';
import { formatPhone } from '@lorrybook/domain/india/phone';
import {
  type OpeningBalance,
  openingBalanceSchema,
} from '@lorrybook/domain/invoices/account-calls';
import { TREATMENT_LABELS } from '@lorrybook/domain/invoices/tax-wording';
import { formatRupees } from '@lorrybook/domain/money';
import { type NewParty, newPartySchema } from '@lorrybook/domain/parties/calls';
import { indianDay } from '@lorrybook/domain/time';
import {
  PARTY_COLUMNS,
  type PartyColumn,
} from '@lorrybook/domain/transfer/party-columns';
import { and } from 'drizzle-orm';
import { isOneOf } from '../db/matching';
import { IS_OPENING, invoices } from '../db/schema/invoices';
import { parties } from '../db/schema/parties';
import type { Work } from '../db/work';
import { type Importer, type ReadyRow, storedIds } from './importer';
import { PartyBook, readNamedParty } from './party-book';

type Row = CsvRow<PartyColumn>;

const TREATMENT = oneOf(
  {
    forward: [TREATMENT_LABELS.forward, 'FCM'],
    reverse: [TREATMENT_LABELS.reverse, 'RCM'],
    exempt: [],
  },
  'Write Forward charge, Reverse charge or Exempt'
);
const SIDE = oneOf({ dr: ['Debit'], cr: ['Credit'] }, 'Write Dr or Cr');

// The columns are named after the schemas' fields.
const blame = (field: string): PartyColumn => field as PartyColumn;

function readParty(work: Work, row: Row): NewParty | undefined {
  const party = {
    ...readNamedParty(work, row, { name: 'name', phone: 'phone', gstin: 'gstin' }),
    address: row.text('address'),
    city: row.text('city'),
    stateCode: row.read('stateCode', STATE),
    taxTreatment: row.read('taxTreatment', TREATMENT),
  };
  return row.check(newPartySchema, party, blame);
}

function readOpening(work: Work, row: Row): OpeningBalance | undefined {
  const amount = row.read('amountPaise', BALANCE);
  if (!amount) return;
  const today = indianDay(work.now);
  const asOf = row.read('asOf', DAY) ?? today;
  if (asOf > today) row.refuse('asOf', 'Enter today or an earlier day');
  const amountPaise = row.read('side', SIDE) === 'cr' ? -Math.abs(amount) : amount;
  return row.check(openingBalanceSchema, { amountPaise, asOf }, blame);
}

export async function storedOpenings(
  { tx }: Work,
  partyIds: readonly string[]
): Promise<Map<string, OpeningBalance>> {
  const rows = await tx
    .select({ id: invoices.partyId, total: invoices.totalPaise, day: invoices.issuedAt })
    .from(invoices)
    .where(and(IS_OPENING, isOneOf(invoices.partyId, partyIds)));
  return new Map(
    rows.map(({ id, total, day }) => [id, { amountPaise: total, asOf: day ?? '' }])
  );
}

/** A party that is already here is never changed, but gets an opening balance if it has none. */
export function partyImporter(): Importer<PartyColumn> {
  const book = new PartyBook();
  const openings = new Map<string, OpeningBalance>();

  async function plan(work: Work, rows: Row[]): Promise<ReadyRow[]> {
    const sound = rows.flatMap((row) => {
      const [party, opening] = [readParty(work, row), readOpening(work, row)];
      return party && row.faults.length === 0 ? [{ row, party, opening }] : [];
    });
    const named = sound.map(({ party }) => party);
    await book.lookUp(
      work,
      named.map(({ name }) => name)
    );
    // One that was imported before and has been edited since is still found by its id.
    const importedBefore = await storedIds(
      work,
      parties,
      named.map(({ id }) => id)
    );
    const idOf = (party: NewParty): string => book.matches(party)[0]?.id ?? party.id;
    for (const [id, stored] of await storedOpenings(work, named.map(idOf))) {
      openings.set(id, stored);
    }

    return sound.flatMap(({ row, party, opening }) => {
      const partyId = idOf(party);
      const isNew = book.matches(party).length === 0 && !importedBefore.has(party.id);
      const earlier = openings.get(partyId);
      if (opening && earlier && earlier.amountPaise !== opening.amountPaise) {
        const amount = formatRupees(earlier.amountPaise);
        row.refuse(
          'amountPaise',
          `This party already has an opening balance of ${amount}`
        );
      }
      if (!isNew && (!opening || earlier)) return [];
      if (isNew) book.add(party);
      if (opening) openings.set(partyId, opening);
      const details = [formatPhone(party.phone), party.city, party.gstin];
      return {
        row: row.number,
        title: party.name,
        detail: isNew ? details.filter(Boolean).join(' · ') : 'Opening balance only',
        amountPaise: opening?.amountPaise ?? 0,
        entry: {
          parties: isNew ? [party] : [],
          opening: opening && { ...opening, partyId },
        },
      };
    });
  }
  return { rules: PARTY_COLUMNS, dayColumns: ['asOf'], plan };
}
