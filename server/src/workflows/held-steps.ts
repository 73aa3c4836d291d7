import { brokenRule, found } from '@lorrybook/domain/api/problem';
import type { HeldStepKind, Verdict } from '@lorrybook/domain/trips/held-steps';
import { and, eq } from 'drizzle-orm';
import { readMember } from '../company/members';
import { heldSteps } from '../db/schema/trips';
import type { MemberWork } from '../db/work';
import { notify } from '../notifications/notify';
import { checkIn } from '../tracking/check-in';
import { lockTrip, type StepWork } from '../trips/access';
import { announceTrip } from '../trips/alerts';
import { arriveTrip, recordAttempt } from './arrive';
import { acceptProof, countMoney } from './deliver';
import { endTrip } from './end';
import { startTrip } from './start';
import { unloadTrip } from './unload';

type Take = (work: StepWork, tripId: string, step: never) => Promise<unknown>;

const TAKE: Record<HeldStepKind, Take> = {
  start: startTrip,
  arrive: arriveTrip,
  attempt: recordAttempt,
  unload: unloadTrip,
  town: checkIn,
  pod: acceptProof,
  money: (work, _, step) => countMoney(work, step),
  end: endTrip,
};

/** An accepted step is taken in its driver's name and at his time, so its cash is with him. */
export async function decideHeldStep(
  work: MemberWork,
  tripId: string,
  stepId: string,
  verdict: Verdict
): Promise<void> {
  const trip = await lockTrip(work, tripId);
  const isThis = and(eq(heldSteps.id, stepId), eq(heldSteps.tripId, tripId));
  const held = found((await work.tx.select().from(heldSteps).where(isThis))[0], 'Step');
  if (held.verdict === verdict) return;
  if (held.verdict) {
    throw brokenRule('step_decided', `${held.decidedBy} has ${held.verdict} this step.`);
  }
  const by = work.member.name;
  await work.tx.update(heldSteps).set({ verdict, decidedBy: by }).where(isThis);
  if (verdict === 'accepted') {
    const member = await readMember(work, held.memberId);
    await TAKE[held.kind](
      { ...work, member, isAccepted: true },
      tripId,
      held.step as never
    );
  } else {
    await notify(work, {
      event: 'trip_assigned',
      memberId: held.memberId,
      coded: { code: 'step_rejected', vehicleNo: trip.vehicleNo, kind: held.kind, by },
      subject: 'trip',
      subjectId: tripId,
    });
  }
  announceTrip(work, { id: tripId, driverMemberId: held.memberId });
}
