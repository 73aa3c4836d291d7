import { type FieldError, invalidField, Refusal } from '@lorrybook/domain/api/problem';
import {
  type BookedFacts,
  type Booking,
  bookedFacts,
} from '@lorrybook/domain/bookings/facts';
import { payingPartyId } from '@lorrybook/domain/bookings/terms';
import { lineWeights } from '@lorrybook/domain/bookings/totals';
import type { Branch } from '@lorrybook/domain/company/branches';
import { customValueErrors } from '@lorrybook/domain/company/custom-fields';
import type { Company } from '@lorrybook/domain/company/settings';
import type { Party } from '@lorrybook/domain/parties/calls';
import { readCompany } from '../company/company';
import { currentLogoId } from '../company/logo';
import { isOneOf } from '../db/matching';
import type { packageLines } from '../db/schema/bookings';
import { branches } from '../db/schema/company';
import type { Work } from '../db/work';
import { learnKind } from '../parties/actions';
import { partiesById } from '../parties/queries';
import { stateOfCity } from '../towns/state-of-city';

/** What a set of bookings points to, read in one go. */
export interface References {
  company: Company;
  logoId: string | null;
  parties: Map<string, Party>;
  branches: Map<string, Branch>;
}

const present = (ids: (string | null | undefined)[]): string[] => [
  ...new Set(ids.filter((id) => typeof id === 'string')),
];

/** Goes before the references are read, since a payer's kind decides their tax. */
export async function learnPayerKinds(
  work: Work,
  bookings: readonly Booking[]
): Promise<void> {
  for (const booking of bookings)
    if (booking.payerKind)
      await learnKind(work, payingPartyId(booking), booking.payerKind);
}

export async function readReferences(
  work: Work,
  bookings: readonly Booking[]
): Promise<References> {
  const partyIds = present(
    bookings.flatMap((each) => [each.consignorId, each.consigneeId, each.payerId])
  );
  const branchIds = present(
    bookings.flatMap((each) => [each.originBranchId, each.destBranchId])
  );
  const branchRows = await work.tx
    .select()
    .from(branches)
    .where(isOneOf(branches.id, branchIds));
  return {
    company: await readCompany(work),
    logoId: await currentLogoId(work),
    parties: await partiesById(work, partyIds),
    branches: new Map(branchRows.map((branch) => [branch.id, branch])),
  };
}

function unknownReferences(booking: Booking, known: References): FieldError[] {
  const missing = (
    path: keyof Booking,
    records: Map<string, unknown>,
    thing: string
  ): FieldError[] => {
    const id = booking[path];
    return typeof id === 'string' && !records.has(id)
      ? [{ path, message: `${thing} not found` }]
      : [];
  };
  return [
    ...missing('consignorId', known.parties, 'Consignor'),
    ...missing('consigneeId', known.parties, 'Consignee'),
    ...missing('payerId', known.parties, 'Payer'),
    ...missing('originBranchId', known.branches, 'Origin branch'),
    ...missing('destBranchId', known.branches, 'Destination branch'),
  ];
}

type BookedColumns = BookedFacts & { payingPartyId: string };

/** Checks a booking against the company's records, and fills in what it left out. */
export function bookedColumns(booking: Booking, known: References): BookedColumns {
  const errors = unknownReferences(booking, known);
  if (errors[0]) throw new Refusal(404, 'not_found', `${errors[0].message}.`, { errors });
  const [badValue] = customValueErrors(known.company.customFields, booking.custom);
  if (badValue) throw invalidField(badValue.path, badValue.message);
  const originBranch = known.branches.get(booking.originBranchId) as Branch;
  const pickupStateCode =
    booking.pickupStateCode ??
    (booking.pickupCity ? stateOfCity(booking.pickupCity, originBranch.stateCode) : null);
  const facts = bookedFacts(
    { ...booking, pickupStateCode },
    {
      company: known.company,
      originBranch,
      destBranch: known.branches.get(booking.destBranchId ?? ''),
    }
  );
  const destStateCode =
    facts.destStateCode ??
    stateOfCity(booking.destCity, known.parties.get(booking.consigneeId)?.stateCode) ??
    null;
  return { ...facts, destStateCode, payingPartyId: payingPartyId(booking) };
}

export function packageRows(
  consignmentId: string,
  { packages }: Booking
): (typeof packageLines.$inferInsert)[] {
  return packages.map((line, position) => ({
    ...line,
    ...lineWeights(line),
    consignmentId,
    position,
  }));
}
