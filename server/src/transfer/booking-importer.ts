import { randomUUID } from 'node:crypto';
import { newBookingSchema } from '@lorrybook/domain/bookings/input';
import { describeLoad } from '@lorrybook/domain/bookings/load';
import { readConsignmentNumber } from '@lorrybook/domain/bookings/number';
import { nameKey } from '@lorrybook/domain/bookings/route';
import { chargesTotal, loadTotals } from '@lorrybook/domain/bookings/totals';
import type { Branch } from '@lorrybook/domain/company/branches';
import { formatDay } from '@lorrybook/domain/time';
import {
  type BookingColumn,
  bookingColumns,
} from '@lorrybook/domain/transfer/booking-columns';
import { inArray } from 'drizzle-orm';
import { homeBranch } from '../company/branches';
import { readCompany } from '../company/company';
import { consignments } from '../db/schema/bookings';
import { branches } from '../db/schema/company';
import type { MemberWork, Work } from '../db/work';
import { type RowParties, readRowParties, resolveParties } from './booking-parties';
import { type BranchBook, resolvePlaces } from './booking-places';
import {
  type BookingRow,
  columnOf,
  readStatedBooking,
  type StatedBooking,
} from './booking-row';
import { type Importer, importedId, type ReadyRow, storedIds } from './importer';
import { PartyBook, partyKey } from './party-book';

interface Draft {
  id: string;
  row: BookingRow;
  stated: StatedBooking;
  named: RowParties;
}

/** Drops the rows that an earlier import added, and those that our own export wrote. */
async function withoutKnown(work: Work, drafts: Draft[]): Promise<Draft[]> {
  const numberOf = ({ row }: Draft): string =>
    readConsignmentNumber(row.peek('formerNumber')) ?? '';
  const imported = await storedIds(
    work,
    consignments,
    drafts.map(({ id }) => id)
  );
  const numbered = await work.tx
    .select({
      number: consignments.number,
      day: consignments.pickupDate,
      to: consignments.destCity,
    })
    .from(consignments)
    .where(inArray(consignments.number, drafts.map(numberOf).filter(Boolean)));
  const own = new Set(numbered.map(({ number, day, to }) => number + day + nameKey(to)));
  return drafts.filter((draft) => {
    const { pickupDate, destCity = '' } = draft.stated;
    return (
      !imported.has(draft.id) &&
      !own.has(numberOf(draft) + pickupDate + nameKey(destCity))
    );
  });
}

function makeReady(
  { id, row, stated, named }: Draft,
  partyBook: PartyBook,
  branchBook: BranchBook
): ReadyRow[] {
  const { origin, ...places } = resolvePlaces(row, stated, branchBook);
  const from = stated.pickupCity || origin.city;
  const cities = { consignor: from, consignee: stated.destCity ?? '', payer: from };
  const { ids, added } = resolveParties(row, named, cities, partyBook);
  const packages = stated.packages.map((line) => ({ ...line, id: randomUUID() }));
  const booking = row.check(
    newBookingSchema,
    { ...stated, ...places, ...ids, id, packages, originBranchId: origin.id },
    (field) => columnOf(row, field)
  );
  if (!booking || row.faults.length > 0) return [];
  for (const party of added) partyBook.add(party);
  const { type, vehicleType = null, capacityT = null } = booking;
  const load = describeLoad({ type, vehicleType, capacityT, ...loadTotals(packages) });
  return [
    {
      row: row.number,
      title: `${named.consignor.name} → ${named.consignee.name}`,
      detail: `${formatDay(booking.pickupDate)} · ${from} to ${booking.destCity}\n${load}`,
      amountPaise: chargesTotal(booking),
      entry: { booking, parties: added },
    },
  ];
}

export async function bookingImporter(
  opened: MemberWork
): Promise<Importer<BookingColumn>> {
  const { customFields } = await readCompany(opened);
  const all: Branch[] = await opened.tx.select().from(branches);
  const branchBook = { all, home: await homeBranch(opened) };
  const partyBook = new PartyBook();
  const timesSeen = new Map<string, number>();

  function draft(work: Work, row: BookingRow): Draft {
    const stated = readStatedBooking(row, customFields);
    const named = readRowParties(work, row);
    // Names without phones, so that adding a phone column to fix some rows repeats no others.
    const names = (
      ['consignor', 'consignee', 'payer', 'branch', 'destBranch'] as const
    ).map((column) => partyKey(row.peek(column)));
    // Two identical rows are two bookings, so a row's id also counts its twins above it.
    const content = importedId(work, stated, names, row.faults.length);
    const times = (timesSeen.get(content) ?? 0) + 1;
    timesSeen.set(content, times);
    return { id: importedId(work, content, times), row, stated, named };
  }

  const customDays = customFields.filter(({ type }) => type === 'date');
  return {
    rules: bookingColumns(customFields),
    dayColumns: [
      'pickupDate',
      'expectedDate',
      'ewayBillExpiry',
      ...customDays.map(({ key }) => `custom.${key}` as const),
    ],
    async plan(work, rows) {
      const drafts = await withoutKnown(
        work,
        rows.map((row) => draft(work, row))
      );
      await partyBook.lookUp(
        work,
        drafts.flatMap(({ named }) => Object.values(named).map(({ name }) => name))
      );
      return drafts.flatMap((each) => makeReady(each, partyBook, branchBook));
    },
  };
}
