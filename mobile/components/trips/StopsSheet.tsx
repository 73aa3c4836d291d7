import { ArrowUp } from '@icons/ArrowUp';
import { MapPin } from '@icons/MapPin';
import { Plus } from '@icons/Plus';
import { Warehouse } from '@icons/Warehouse';
import { X } from '@icons/X';
import { nameKey } from '@lorrybook/domain/bookings/route';
import type { Godown } from '@lorrybook/domain/godown/calls';
import { t, tCount } from '@lorrybook/domain/language/translate';
import type { PlannedStop, TripDetail } from '@lorrybook/domain/trips/record';
import { stillAboard, stopsOf } from '@lorrybook/domain/trips/stops';
import { type ReactNode, useState } from 'react';
import { setStops } from '@/actions/trips';
import { GodownSheet } from '@/components/godown/GodownSheet';
import {
  Button,
  Group,
  LinkRow,
  Pill,
  Row,
  Sheet,
  useAction,
  ValueRow,
} from '@/components/kit';
import { useGodowns } from '@/features/godown/useGodowns';

const keyOf = ({ branchId, city }: PlannedStop): string => branchId ?? city;

/** Puts a trip's stops in order, and names the branches at which it unloads. */
export function StopsSheet({
  trip,
  onClose,
}: {
  trip: TripDetail;
  onClose: () => void;
}): ReactNode {
  const godowns = useGodowns();
  const [planned, setPlanned] = useState(trip.stops ?? []);
  const [adding, setAdding] = useState(false);
  const laden = stopsOf(stillAboard(trip), planned);
  const unplanned = laden.filter(
    (stop) => !planned.some((each) => keyOf(each) === keyOf(stop))
  );
  const stops: PlannedStop[] = [...planned, ...unplanned.map(({ city }) => ({ city }))];
  const hasHub = stops.some(({ branchId }) => branchId);
  const saving = useAction(async () => {
    await setStops(trip.id, stops);
    onClose();
  });
  const raise = (stop: PlannedStop, index: number): void => {
    const others = stops.filter((each) => each !== stop);
    setPlanned([...others.slice(0, index - 1), stop, ...others.slice(index - 1)]);
  };
  const add = ({ id, city }: Godown): void => {
    const others = planned.filter((stop) =>
      stop.branchId ? stop.branchId !== id : nameKey(stop.city) !== nameKey(city)
    );
    setPlanned([...others, { city, branchId: id }]);
  };
  return (
    <Sheet title="Stops" onClose={onClose}>
      <Group
        note={
          hasHub ? 'Goods for any other town come off at the last branch.' : undefined
        }
      >
        {stops.map((stop, index) => {
          const load =
            laden.find((each) => keyOf(each) === keyOf(stop))?.consignments ?? [];
          const name = godowns.find(({ id }) => id === stop.branchId)?.name ?? stop.city;
          return (
            <ValueRow
              key={keyOf(stop)}
              icon={stop.branchId ? Warehouse : MapPin}
              label={`${index + 1}. ${name}`}
              detail={tCount(load.length, '{n} consignment', '{n} consignments')}
              trailing={
                <Row>
                  {index > 0 && (
                    <Pill
                      kind="plain"
                      icon={ArrowUp}
                      label={`Move ${name} up`}
                      onPress={() => raise(stop, index)}
                    />
                  )}
                  {(hasHub || load.length === 0) && (
                    <Pill
                      kind="plain"
                      icon={X}
                      label={`Remove ${name}`}
                      onPress={() => setPlanned(stops.filter((each) => each !== stop))}
                    />
                  )}
                </Row>
              }
            />
          );
        })}
        {godowns.length > 0 && (
          <LinkRow
            icon={Plus}
            tone="marigold"
            trailing={null}
            label="Unload at a branch"
            onPress={() => setAdding(true)}
          />
        )}
      </Group>
      <Button label={t('Save')} busy={saving.busy} onPress={saving.run} />
      {adding && (
        <GodownSheet
          title="Unload at a branch"
          onPick={add}
          onClose={() => setAdding(false)}
        />
      )}
    </Sheet>
  );
}
