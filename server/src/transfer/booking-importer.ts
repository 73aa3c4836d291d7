import { randomUUID } from 'node:crypto';
import { type NewBooking, newBookingSchema } from '@lorrybook/domain/bookings/input';
import { describeLoad } from '@lorrybook/domain/bookings/load';
import { chargesTotal, loadTotals } from '@lorrybook/domain/bookings/totals';
import type { Branch } from '@lorrybook/domain/company/branches';
import { formatRupees } from '@lorrybook/domain/money';
import { formatDay } from '@lorrybook/domain/time';
import {
  type BookingColumn,
  bookingColumns,
} from '@lorrybook/domain/transfer/booking-columns';
import { homeBranch } from '../company/branches';
import { readCompany } from '../company/company';
import { branches } from '../db/schema/company';
import type { ImportEntry } from '../db/schema/imports';
import type { MemberWork, Work } from '../db/work';
import { readRowParties, resolveParties } from './booking-parties';
import { resolvePlaces } from './booking-places';
import {
  type BookingRow,
  columnOf,
  readPaperNumber,
  readReceipt,
  readStatedBooking,
  refuseIfSent,
} from './booking-row';
import { type Importer, importedId, type ReadyRow } from './importer';
import {
  type Draft,
  KnownBookings,
  type Likeness,
  paperIdentity,
  paperKey,
} from './known-bookings';
import { type PartyBook, partyKey } from './party-book';
import type { Twins } from './twins';

function describeReceipt(receipt: ImportEntry['receipt']): string {
  if (!receipt) return '';
  const { amountPaise } = receipt;
  return amountPaise ? ` · ${formatRupees(amountPaise)} received` : ' · Paid in full';
}

function describeBooking(booking: NewBooking, from: string): string {
  const { type, vehicleType = null, capacityT = null, packages } = booking;
  const load = describeLoad({ type, vehicleType, capacityT, ...loadTotals(packages) });
  return `${formatDay(booking.pickupDate)} · ${from} to ${booking.destCity}\n${load}`;
}

export async function bookingImporter(
  opened: MemberWork,
  partyBook: PartyBook,
  twins: Twins
): Promise<Importer<BookingColumn>> {
  const { customFields } = await readCompany(opened);
  const all: Branch[] = await opened.tx.select().from(branches);
  const branchBook = { all, home: await homeBranch(opened) };
  const known = new KnownBookings(partyBook);
  const timesSeen = new Map<string, number>();
  const rowWithPaper = new Map<string, number>();

  /** Two identical rows are two bookings, so the id also counts the row's twins above it. */
  function idByContent(work: Work, row: BookingRow, stated: Draft['stated']): string {
    // Names without phones, so that adding a phone column to fix some rows repeats no others.
    const names = (
      ['consignor', 'consignee', 'payer', 'branch', 'destBranch'] as const
    ).map((column) => partyKey(row.peek(column)));
    const content = importedId(work, stated, names, row.faults.length);
    const times = (timesSeen.get(content) ?? 0) + 1;
    timesSeen.set(content, times);
    return importedId(work, content, times);
  }

  function idByPaper(work: Work, row: BookingRow, identity: string): string {
    const earlier = rowWithPaper.get(identity);
    if (earlier) row.refuse('paperNumber', `Row ${earlier} has this LR number too`);
    else rowWithPaper.set(identity, row.number);
    return importedId(work, identity);
  }

  function draft(work: Work, row: BookingRow): Draft {
    const stated = readStatedBooking(row, customFields);
    const named = readRowParties(work, row);
    const places = resolvePlaces(row, stated, branchBook);
    const paperNumber = readPaperNumber(row);
    const identity = paperIdentity(
      paperKey(paperNumber),
      places.origin.id,
      stated.pickupDate
    );
    const id = paperNumber
      ? idByPaper(work, row, identity)
      : idByContent(work, row, stated);
    return { id, row, stated, named, places, paperNumber };
  }

  function makeReady(each: Draft, likenessOf: Likeness): ReadyRow[] {
    const { id, row, stated, named, paperNumber } = each;
    if (refuseIfSent(row)) return [];
    const { origin, ...places } = each.places;
    const from = stated.pickupCity || origin.city;
    const cities = { consignor: from, consignee: stated.destCity ?? '', payer: from };
    const { ids, added, likeness } = resolveParties(row, named, cities, partyBook);
    const packages = stated.packages.map((line) => ({ ...line, id: randomUUID() }));
    const booking = row.check(
      newBookingSchema,
      { ...stated, ...places, ...ids, id, packages, originBranchId: origin.id },
      (field) => columnOf(row, field)
    );
    const receipt = readReceipt(row, stated);
    if (!booking || row.faults.length > 0) return [];
    const title = `${named.consignor.name} → ${named.consignee.name}`;
    if (twins.leavesOut(row.number, title, likeness ?? likenessOf(each))) return [];
    for (const party of added) partyBook.add(party);
    return [
      {
        row: row.number,
        title,
        detail: describeBooking(booking, from) + describeReceipt(receipt),
        amountPaise: chargesTotal(booking),
        entry: {
          booking: { ...booking, paperNumber: paperNumber || null },
          parties: added,
          receipt,
        },
      },
    ];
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
      const drafts = await known.without(
        work,
        rows.map((row) => draft(work, row))
      );
      const likenessOf = await known.likenesses(work, drafts);
      return drafts.flatMap((each) => makeReady(each, likenessOf));
    },
  };
}
