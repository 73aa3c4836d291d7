import { mapValues } from 'es-toolkit';
import type { Branch } from '../company/branches';
import type { Company } from '../company/settings';
import { addDays } from '../time';
import { type BookingFields, LEFT_OUT } from './input';
import type { Consignment } from './record';
import { nameKey } from './route';
import { type LoadTotals, loadTotals } from './totals';

export type Booking = Omit<BookingFields, 'advance'>;

export type BookedFacts = Pick<Consignment, keyof typeof LEFT_OUT> & LoadTotals;

interface Surroundings {
  company: Pick<Company, 'transitDays'>;
  originBranch: Branch;
  destBranch?: Branch | undefined;
}

/** A booking with its totals, and with whatever it left out filled in. */
export function bookedFacts(
  { packages, ...booking }: Booking,
  { company, originBranch, destBranch }: Surroundings
): BookedFacts {
  const isFtl = booking.type === 'ftl';
  const endsAtBranch =
    destBranch && nameKey(destBranch.city) === nameKey(booking.destCity);
  return {
    ...(mapValues(LEFT_OUT, (blank, name) => booking[name] ?? blank) as typeof LEFT_OUT),
    ...loadTotals(packages),
    pickupCity: booking.pickupCity || null,
    pickupStateCode: booking.pickupStateCode ?? originBranch.stateCode,
    destStateCode: booking.destStateCode ?? (endsAtBranch ? destBranch.stateCode : null),
    expectedDate:
      booking.expectedDate ?? addDays(booking.pickupDate, company.transitDays),
    vehicleType: (isFtl && booking.vehicleType) || null,
    rateBasis: (booking.ratePaise && booking.rateBasis) || null,
    capacityT: (isFtl && booking.capacityT) || null,
  };
}
