import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import type { SuccessionKind } from '@lorrybook/domain/bookings/succession';
import type { Branch } from '@lorrybook/domain/company/branches';
import type { Company } from '@lorrybook/domain/company/settings';
import type { Day } from '@lorrybook/domain/time';
import { type BookingValues, copyOf, valuesOf } from './form-values';

/** The booking that a form takes over from, and why. */
export interface Succeeding {
  first: ConsignmentDetail;
  kind: SuccessionKind;
  reason: string;
}

/** A correction starts as the first booking was. A return starts at `branch`, the other way round. */
export function successorValues(
  company: Company,
  { first, kind }: Succeeding,
  branch: Branch,
  today: Day
): BookingValues {
  const copy = copyOf(company, first, today);
  if (kind === 'correction')
    return { ...valuesOf(company, first), id: copy.id, packages: copy.packages };
  const { place, consignor, consignee } = first;
  const town = place.kind === 'town' ? place.city : first.destCity;
  const pickupCity = place.kind === 'branch' || town === branch.city ? null : town;
  const endsAtBranch = !first.pickupCity && first.originBranchId !== branch.id;
  return {
    ...copy,
    consignorId: consignee.id,
    consigneeId: consignor.id,
    payerId: null,
    freightTerms: 'to_pay',
    originBranchId: branch.id,
    pickupCity,
    pickupStateCode: pickupCity === first.destCity ? first.destStateCode : null,
    destCity: first.originCity,
    destStateCode: first.pickupStateCode,
    destBranchId: endsAtBranch ? first.originBranchId : null,
    named: {
      ...copy.named,
      consignor: consignee,
      consignee: consignor,
      payer: null,
      originBranch: branch,
      destBranchName: endsAtBranch ? first.originBranchName : null,
    },
  };
}
