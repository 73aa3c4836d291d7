import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { HeldStepKind } from '@lorrybook/domain/trips/held-steps';
import type { TripDetail } from '@lorrybook/domain/trips/record';
import { readConsignment } from '../bookings/queries';
import type { MemberWork } from '../db/work';
import type { Router } from '../http/router';
import { holdIfOutOfTurn, type SentStep } from '../trips/held-steps';
import { tripAnswer } from '../trips/queries';
import { arriveTrip, recordAttempt } from './arrive';
import { endTrip } from './end';
import { flagConsignment } from './flag';
import { decideHeldStep } from './held-steps';
import { addToTrip, callOffTrip, changeTrip, planTrip, setStops } from './plan';
import { startTrip } from './start';
import { unloadTrip } from './unload';

type OnTrip<Body> = { params: { id: string }; body: Body };

/** A write on one trip, answered with the trip. */
function step<Body>(take: (work: MemberWork, id: string, body: Body) => Promise<void>): {
  write(work: MemberWork, input: OnTrip<Body>): Promise<void>;
  read(work: MemberWork, input: OnTrip<Body>): Promise<TripDetail>;
} {
  return {
    write: (work, { params, body }) => take(work, params.id, body),
    read: (work, { params }) => tripAnswer(work, params.id),
  };
}

/** The same for a step that a driver takes, which waits for staff if it was not his to take. */
function roadStep<Body extends SentStep>(
  kind: HeldStepKind,
  take: (work: MemberWork, id: string, body: Body) => Promise<void>
): ReturnType<typeof step<Body>> {
  return step(async (work, id, body) => {
    if (!(await holdIfOutOfTurn(work, id, kind, body))) await take(work, id, body);
  });
}

export function tripStepRoutes(router: Router): void {
  router.once(tripCalls.create, {
    write: (work, { body }) => planTrip(work, body),
    read: (work, { body }) => tripAnswer(work, body.id),
  });
  router.scoped(tripCalls.update, async (work, { params, body }) => {
    await changeTrip(work, params.id, body);
    return tripAnswer(work, params.id);
  });
  router.scoped(tripCalls.load, async (work, { params, body }) => {
    await addToTrip(work, params.id, body);
    return tripAnswer(work, params.id);
  });
  router.scoped(tripCalls.setStops, async (work, { params, body }) => {
    await setStops(work, params.id, body.stops);
    return tripAnswer(work, params.id);
  });
  router.once(tripCalls.unload, roadStep('unload', unloadTrip));
  router.once(tripCalls.start, roadStep('start', startTrip));
  router.once(tripCalls.arrive, roadStep('arrive', arriveTrip));
  router.once(tripCalls.attempt, roadStep('attempt', recordAttempt));
  router.once(tripCalls.end, roadStep('end', endTrip));
  router.once(tripCalls.callOff, step(callOffTrip));
  router.scoped(tripCalls.decideHeldStep, async (work, { params, body }) => {
    await decideHeldStep(work, params.id, params.stepId, body.verdict);
    return tripAnswer(work, params.id);
  });
  router.once(tripCalls.flag, {
    write: (work, { params, body }) => flagConsignment(work, params.id, body),
    read: (work, { params }) => readConsignment(work, params.id),
  });
}
