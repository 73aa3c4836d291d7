import { t } from '@lorrybook/domain/language/translate';
import { driverOf, isHired, type Trip } from '@lorrybook/domain/trips/record';
import type { NextStep } from '@lorrybook/domain/trips/stops';
import { countOf, formatKg } from '@lorrybook/domain/words';

export function driverLabel(trip: Trip): string {
  return driverOf(trip).name + (isHired(trip) ? ' · Hired' : '');
}

/** `3 consignments · 1,200 kg`. */
export function loadLabel({ type, consignmentCount, weightKg }: Trip): string {
  const load =
    type === 'ftl' ? 'Full truck load' : countOf(consignmentCount, 'consignment');
  return weightKg > 0 ? `${load} · ${formatKg(weightKg)}` : load;
}

/** Goods that came off at a hub are not among those to deliver. */
export function progressLabel(trip: Trip): string {
  const { deliveredCount: done, unloadedCount = 0, stops = [] } = trip;
  const all = trip.consignmentCount - unloadedCount;
  const isLineHaul = done === 0 && stops.some(({ branchId }) => branchId);
  const rest = isLineHaul
    ? t('{n} aboard', { n: all })
    : t('{done} of {all} delivered', { done, all });
  if (unloadedCount === 0) return rest;
  const unloaded = t('{n} unloaded', { n: unloadedCount });
  return all === 0 ? unloaded : `${rest} · ${unloaded}`;
}

export const STEP_LABELS: Record<NextStep['kind'], string> = {
  start: 'Start Trip',
  arrive: 'Mark Arrived',
  unload: 'Unload',
  deliver: 'Deliver',
  end: 'End Trip',
};

/** What the next step is about, for the line beside its button. */
export function stepDetail(step: NextStep): string | undefined {
  if (step.kind === 'arrive') return `Next stop: ${step.stops[0]?.city}`;
  if (step.kind === 'unload') return `Next stop: ${step.stop.city}`;
  if (step.kind !== 'deliver') return undefined;
  return `${step.consignment.number} to ${step.consignment.consignee.name}`;
}

export function endLabel({ replacedAt, startedAt }: Trip): string {
  if (replacedAt) return 'Given to another driver';
  return startedAt ? 'Ended' : 'Called off';
}
