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

export function progressLabel({ deliveredCount, consignmentCount }: Trip): string {
  return `${deliveredCount} of ${consignmentCount} delivered`;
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
  if (step.kind !== 'deliver') return undefined;
  return `${step.consignment.number} to ${step.consignment.consignee.name}`;
}

export function endLabel({ replacedAt, startedAt }: Trip): string {
  if (replacedAt) return 'Given to another driver';
  return startedAt ? 'Ended' : 'Called off';
}
