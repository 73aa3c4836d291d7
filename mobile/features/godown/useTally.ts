import { Refusal } from '@lorrybook/domain/api/problem';
import { readLabel } from '@lorrybook/domain/bookings/tracking-link';
import { t } from '@lorrybook/domain/language/translate';
import type { Leg, TripDetail } from '@lorrybook/domain/trips/record';
import { useRef, useState } from 'react';
import { bookingFor } from '@/features/bookings/scanning';
import { useIsStaff } from '@/features/trips/useTrip';
import { afterScan, type Dock, isBoundFor, type Lot, lotOf, type Mark } from './counting';

interface Counting {
  marks: Record<string, Mark | undefined>;
  /** Where the user has said otherwise than the trip's stops do. */
  comesOff: Record<string, boolean>;
  strays: Lot[];
}

export interface Tally extends Pick<Counting, 'marks'> {
  leaving: Lot[];
  staying: Lot[];
  isBegun: boolean;
  /** No mark takes the tick away. */
  mark(lot: Lot, mark: Mark | undefined): void;
  setComingOff(lots: readonly Lot[], comesOff: boolean): void;
  /** Counts a label, and says what it did. */
  scan(text: string): Promise<string>;
}

function isNamedBy(text: string): (lot: Lot) => boolean {
  const label = readLabel(text);
  if (!label)
    return ({ number }) =>
      /^\d{1,9}$/.test(text) && Number(number.split('-')[2]) === Number(text);
  return ({ id, number }) => ('id' in label ? label.id === id : label.number === number);
}

/** The count of a truck at a dock. `chosenIds` come off, or else what is bound here, or else all. */
export function useTally(
  trip: TripDetail,
  legs: readonly Leg[],
  dock: Dock | undefined,
  chosenIds: readonly string[] | undefined
): Tally {
  const staff = useIsStaff();
  const [counting, setCounting] = useState<Counting>({
    marks: {},
    comesOff: {},
    strays: [],
  });
  // A scanner can read the next label before the last one has been drawn.
  const latest = useRef(counting);
  const change = (changes: Partial<Counting>): void => {
    latest.current = { ...latest.current, ...changes };
    setCounting(latest.current);
  };

  const boundIds = legs.flatMap((leg) =>
    dock && isBoundFor(dock, trip, leg) ? leg.id : []
  );
  const usual = new Set(chosenIds ?? boundIds);
  const onChallan = legs.map((leg) => lotOf(trip, leg));
  const comesOff = ({ id }: Lot): boolean =>
    counting.comesOff[id] ?? (usual.size === 0 || usual.has(id));

  const mark: Tally['mark'] = (lot, next) => {
    const { marks, comesOff, strays } = latest.current;
    const others = strays.filter(({ id }) => id !== lot.id);
    change({
      marks: { ...marks, [lot.id]: next },
      comesOff: { ...comesOff, [lot.id]: true },
      strays: !lot.leg && next ? [lot, ...others] : others,
    });
  };

  async function lotFor(text: string): Promise<Lot> {
    const [known, twin] = [...onChallan, ...latest.current.strays].filter(
      isNamedBy(text)
    );
    if (known && !twin) return known;
    if (!staff)
      throw new Refusal(404, 'not_found', t('That is not on this truck’s challan.'));
    const { id, number } = await bookingFor(text);
    return onChallan.find((lot) => lot.id === id) ?? { id, number, expectedCount: 0 };
  }

  return {
    marks: counting.marks,
    leaving: [...counting.strays, ...onChallan.filter(comesOff)],
    staying: onChallan.filter((lot) => !comesOff(lot)),
    isBegun: Object.values(counting.marks).some(Boolean),
    mark,
    setComingOff(lots, value) {
      const each = <T>(one: T): Record<string, T> =>
        Object.fromEntries(lots.map(({ id }) => [id, one]));
      const { marks, comesOff } = latest.current;
      change({
        marks: { ...marks, ...each(undefined) },
        comesOff: { ...comesOff, ...each(value) },
      });
    },
    async scan(text) {
      const lot = await lotFor(text.trim());
      const label = readLabel(text);
      const packageNo = label && 'id' in label ? label.packageNo : undefined;
      const next = afterScan(lot, latest.current.marks[lot.id], packageNo);
      const { number, expectedCount } = lot;
      if (!next) return t('{number} is counted already', { number });
      mark(lot, next);
      if (!lot.leg) return `${number} is not on the challan, and counts as excess`;
      return t('{number}: {got} of {all}', {
        number,
        got: next.receivedCount,
        all: expectedCount,
      });
    },
  };
}
