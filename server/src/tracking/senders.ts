import type { Member } from '@lorrybook/domain/company/members';
import { isStaff } from '@lorrybook/domain/company/roles';
import { CLOCK_SLACK_MS } from './fix-checks';
import type { Sender, TripState, Turn } from './upload';

const WHOLE_TRIP: Turn = { isOver: false, covers: () => true };

/** A driver who was taken off a trip while out of signal still has its pings to hand in. */
function formerTurn(id: string, { formerTurns }: TripState): Turn {
  const own = formerTurns.filter(({ memberId }) => memberId === id);
  return {
    isOver: true,
    covers: (at) =>
      own.some(({ since, until }) => at >= since - CLOCK_SLACK_MS && at < until),
  };
}

export function memberAsSender({ id, companyId, role }: Member): Sender {
  return {
    companyId,
    turnOn(trip) {
      if (trip.driverId === id) return WHOLE_TRIP;
      if (trip.formerDriverIds.includes(id)) return formerTurn(id, trip);
      return isStaff(role) ? WHOLE_TRIP : undefined;
    },
  };
}

/** A box is fixed to its truck, whoever drives. */
export function boxAsSender(companyId: string): Sender {
  return { companyId, turnOn: () => WHOLE_TRIP };
}
