import { faultText } from '@lorrybook/domain/language/translate';
import { DAY_MS } from '@lorrybook/domain/time';
import type { PingReceipt } from '@lorrybook/domain/tracking/calls';
import { type Judgement, judgeFixes, type Track } from './track';
import type { SentFix, TripState, Turn, Upload } from './upload';

/** Room for a wrong clock, or a phone that hears late of the end. */
const DAYS_PAST_TRIP = 30;
/** Ten weeks of driving without a halt. */
export const MAX_TRIP_PINGS = 500_000;

export interface Judged {
  upload: Upload;
  trip: TripState;
  turn: Turn;
  /** The fixes to store. */
  kept: SentFix[];
  rejected: PingReceipt['rejected'];
  judgement: Judgement;
  /** The track, if this upload moved it. */
  moved: Track | null;
}

/** The limits on what one trip stores. */
function sortByLimits(
  fixes: SentFix[],
  trip: TripState,
  now: number
): Pick<Judged, 'kept' | 'rejected'> {
  const latest = (trip.endedAt ?? now) + DAYS_PAST_TRIP * DAY_MS;
  const kept: SentFix[] = [];
  const rejected: Judged['rejected'] = [];
  for (const fix of fixes) {
    if (fix.at > latest) {
      const reason = faultText(
        'Its time is more than {days} days after the trip. Check the device’s date',
        { days: DAYS_PAST_TRIP }
      );
      rejected.push({ id: fix.id, reason });
    } else if (trip.pingCount + kept.length >= MAX_TRIP_PINGS) {
      rejected.push({
        id: fix.id,
        reason: faultText('This trip has all the locations that one can hold'),
      });
    } else {
      kept.push(fix);
    }
  }
  return { kept, rejected };
}

/** Nothing if the trip is not the sender's to report. */
export function judgeUpload(
  upload: Upload,
  trip: TripState,
  now: number
): Judged | undefined {
  const turn = upload.sender.turnOn(trip);
  if (!turn) return undefined;
  const { track, startedAt, endedAt, seenAt } = trip;
  const { kept, rejected } = sortByLimits(upload.fixes, trip, now);
  const judgement = judgeFixes(track, kept, {
    now,
    startedAt,
    endedAt,
    seenAt,
    hadTripAt: turn.covers,
  });
  const moved = judgement.moved ? judgement.track : null;
  return { upload, trip, turn, kept, rejected, judgement, moved };
}
