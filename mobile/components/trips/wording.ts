import { type PlainPhrase, t, tCount } from '@lorrybook/domain/language/translate';
import { type CodedNote, wordNote } from '@lorrybook/domain/messages/notes';
import { driverOf, isHired, type Leg, type Trip } from '@lorrybook/domain/trips/record';
import type { NextStep } from '@lorrybook/domain/trips/stops';
import { formatKg } from '@lorrybook/domain/words';

export function driverLabel(trip: Trip): string {
  return driverOf(trip).name + (isHired(trip) ? ` · ${t('Hired')}` : '');
}

/** `3 consignments · 1,200 kg`. */
export function loadLabel({ type, consignmentCount, weightKg }: Trip): string {
  const load =
    type === 'ftl'
      ? t('Full truck load')
      : tCount(consignmentCount, '{n} consignment', '{n} consignments');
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

export const STEP_LABELS: Record<NextStep['kind'], PlainPhrase> = {
  start: 'Start Trip',
  arrive: 'Mark Arrived',
  unload: 'Unload',
  deliver: 'Deliver',
  end: 'End Trip',
};

/** What the next step is about, for the line beside its button. */
export function stepDetail(step: NextStep): string | undefined {
  if (step.kind === 'arrive')
    return t('Next stop: {city}', { city: step.stops[0]?.city ?? '' });
  if (step.kind === 'unload') return t('Next stop: {city}', { city: step.stop.city });
  if (step.kind !== 'deliver') return undefined;
  return t('{goods} to {whom}', {
    goods: step.consignment.number,
    whom: step.consignment.consignee.name,
  });
}

export function endLabel({ replacedAt, startedAt }: Trip): string {
  if (replacedAt) return t('Given to another driver');
  return startedAt ? t('Ended') : t('Called off');
}

export function noteOf({ note, coded }: Leg): string {
  return (coded && wordNote(coded as CodedNote)) || note;
}
