import { readConsignmentNumber } from '@lorrybook/domain/bookings/number';
import { nameKey } from '@lorrybook/domain/bookings/route';
import { chargesTotal, loadTotals } from '@lorrybook/domain/bookings/totals';
import { formatRupees } from '@lorrybook/domain/money';
import { financialYear } from '@lorrybook/domain/time';
import { inArray, type SQL, sql } from 'drizzle-orm';
import { isAmong, isOneOf, lookUp } from '../db/matching';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import { parties } from '../db/schema/parties';
import type { Work } from '../db/work';
import type { RowParties } from './booking-parties';
import type { Places } from './booking-places';
import type { BookingRow, StatedBooking } from './booking-row';
import { type NamedParty, type PartyBook, partyKey } from './party-book';

/** A row before its parties are looked up. */
export interface Draft {
  id: string;
  row: BookingRow;
  stated: StatedBooking;
  named: RowParties;
  places: Places;
  paperNumber: string;
}

export type Likeness = (draft: Draft) => string | undefined;
type Ends = Record<'day' | 'consignor' | 'consignee', string | undefined>;

/** As the database's `paperKeyOf`. */
export const paperKey = (number: string): string =>
  number.replaceAll(' ', '').toUpperCase().replace(/^0+/, '');

/** Paper books are a branch's own, and begin again each financial year. */
export function paperIdentity(key: string, branchId: string, day?: string): string {
  return [key, branchId, day && financialYear(day)].join(' ');
}

const TWINS_SOUGHT = 10;
const COMPARED = {
  id: consignments.id,
  number: consignments.number,
  paperKey: consignments.paperKey,
  originBranchId: consignments.originBranchId,
  pickupDate: consignments.pickupDate,
  destCity: consignments.destCity,
  consignorId: consignments.consignorId,
  consigneeId: consignments.consigneeId,
  freightTerms: consignments.freightTerms,
  packageCount: consignments.packageCount,
  weightKg: consignments.weightKg,
  consignor: lookUp<string>(parties.name, parties, consignments.consignorId),
  consignee: lookUp<string>(parties.name, parties, consignments.consigneeId),
  freightPaise:
    sql`${consignments.freightPaise} + ${consignments.addedFreightPaise}`.mapWith(Number),
  loadingPaise:
    sql`${consignments.loadingPaise} + ${consignments.addedLoadingPaise}`.mapWith(Number),
  otherPaise: sql`${consignments.otherPaise} + ${consignments.addedOtherPaise}`.mapWith(
    Number
  ),
};
type Stored = Pick<
  ConsignmentRow,
  Exclude<keyof typeof COMPARED, 'consignor' | 'consignee'>
> &
  Record<'consignor' | 'consignee', string>;

function select({ tx }: Work, where: SQL): Promise<Stored[]> {
  return tx.select(COMPARED).from(consignments).where(where);
}

function differences({ stated, named }: Draft, stored: Stored): string[] {
  const { packageCount, weightKg } = loadTotals(stated.packages);
  const isSame = {
    date: stated.pickupDate === stored.pickupDate,
    consignor: partyKey(named.consignor.name) === partyKey(stored.consignor),
    consignee: partyKey(named.consignee.name) === partyKey(stored.consignee),
    destination: nameKey(stated.destCity ?? '') === nameKey(stored.destCity),
    packages: packageCount === stored.packageCount,
    weight: weightKg === stored.weightKg,
    terms: stated.freightTerms === stored.freightTerms,
    freight: stated.freightPaise === stored.freightPaise,
    loading: stated.loadingPaise === stored.loadingPaise,
    'other charges': stated.otherPaise === stored.otherPaise,
  };
  return Object.entries(isSame).flatMap(([what, same]) => (same ? [] : what));
}

/** Tells which of a file's rows are here already, and which only look so. */
export class KnownBookings {
  /** A booking that one row has been matched with is no other row's twin. */
  private readonly matched = new Set<string>();

  constructor(private readonly partyBook: PartyBook) {}

  /** Drops the rows that are here. One that has changed since is a fault, never a second booking. */
  async without(work: Work, drafts: Draft[]): Promise<Draft[]> {
    const papers = drafts.map(({ paperNumber }) => paperNumber).filter(Boolean);
    const ownNumbers = papers.flatMap((paper) => readConsignmentNumber(paper) ?? []);
    const candidates = [
      ...(await select(
        work,
        isOneOf(
          consignments.id,
          drafts.map(({ id }) => id)
        )
      )),
      ...(await select(work, inArray(consignments.paperKey, papers.map(paperKey)))),
      ...(await select(work, inArray(consignments.number, ownNumbers))),
    ];
    // Another firm's export can hold our numbers too, so the day and the town must agree.
    const asExported = (number: string | null, day = '', town = ''): string =>
      `${number} ${day} ${nameKey(town)}`;
    const known = new Map(
      candidates.flatMap((each) =>
        [
          each.id,
          paperIdentity(each.paperKey ?? each.id, each.originBranchId, each.pickupDate),
          asExported(each.number, each.pickupDate, each.destCity),
        ].map((identity) => [identity, each])
      )
    );
    return drafts.filter((draft) => {
      const { id, row, paperNumber, places } = draft;
      const { pickupDate, destCity } = draft.stated;
      const stored =
        known.get(asExported(readConsignmentNumber(paperNumber), pickupDate, destCity)) ??
        known.get(id) ??
        known.get(paperIdentity(paperKey(paperNumber), places.origin.id, pickupDate));
      if (!stored) return true;
      this.matched.add(stored.id);
      const changed = paperNumber ? differences(draft, stored) : [];
      if (changed.length > 0 && row.faults.length === 0) {
        row.refuse(
          'paperNumber',
          `Already here as ${stored.number}, which differs in its ${changed.join(', ')}. To correct it, edit that booking`
        );
      }
      return false;
    });
  }

  private endsOf({ stated, named }: Draft): Ends {
    const idOf = (party: NamedParty): string | undefined =>
      this.partyBook.matches(party)[0]?.id;
    return {
      day: stated.pickupDate,
      consignor: idOf(named.consignor),
      consignee: idOf(named.consignee),
    };
  }

  /** Gives a way to describe a stored booking of the same day between the same parties. */
  async likenesses(work: Work, drafts: readonly Draft[]): Promise<Likeness> {
    const sought = drafts.map((draft) => this.endsOf(draft));
    const alike = await select(
      work,
      isAmong(
        consignments.id,
        sql`(select twin.id from (
          select distinct * from jsonb_to_recordset(${JSON.stringify(sought)}::text::jsonb)
            as sought(day date, consignor uuid, consignee uuid)
        ) sought, lateral (
          select id from consignments twin
          where pickup_date = day and consignor_id = consignor and consignee_id = consignee
            and status <> 'cancelled' limit ${TWINS_SOUGHT}
        ) twin)`
      )
    );
    return (draft) => {
      const { paperNumber } = draft;
      const { day, consignor, consignee } = this.endsOf(draft);
      const twin = alike.find(
        (each) =>
          each.consignorId === consignor &&
          each.consigneeId === consignee &&
          each.pickupDate === day &&
          !this.matched.has(each.id) &&
          (!paperNumber || !each.paperKey || each.paperKey === paperKey(paperNumber))
      );
      if (!twin) return;
      this.matched.add(twin.id);
      return `${twin.number} has the same day and parties, for ${formatRupees(chargesTotal(twin))}`;
    };
  }
}
