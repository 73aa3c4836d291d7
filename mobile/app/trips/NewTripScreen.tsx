import { Plus } from '@icons/Plus';
import { ScanLine } from '@icons/ScanLine';
import { X } from '@icons/X';
import { Refusal } from '@lorrybook/domain/api/problem';
import { describeLoad } from '@lorrybook/domain/bookings/load';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { crewFields } from '@lorrybook/domain/trips/input';
import { loadFault } from '@lorrybook/domain/trips/load';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { createTrip } from '@/actions/trips';
import { useConsignments } from '@/api/trips';
import {
  Banner,
  Button,
  Columns,
  Group,
  LinkRow,
  Pane,
  Pill,
  Screen,
  SubmitContext,
  toastDone,
  Unavailable,
  useSchemaForm,
  useSubmit,
  ValueRow,
} from '@/components/kit';
import { CrewFields } from '@/components/trips/CrewFields';
import { LoadMeter } from '@/components/trips/LoadMeter';
import { LoadSheet } from '@/components/trips/LoadSheet';
import { ScanLoadSheet } from '@/components/trips/ScanLoadSheet';
import { TypedVehicleOnRoad } from '@/components/trips/VehicleOnRoad';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { useNav } from '@/navigation/useNav';
import type { TripParams } from './routes';

const TITLE = 'New Trip';

function NewTripForm({
  first,
  fromTripId,
}: {
  first: Consignment[];
  fromTripId?: string;
}): ReactNode {
  const nav = useNav();
  const [id] = useState(() => uuid());
  const [load, setLoad] = useState(first);
  const [isLoadChanged, setLoadChanged] = useState(false);
  const [sheet, setSheet] = useState<'list' | 'scan'>();
  const form = useSchemaForm(crewFields, {
    vehicleNo: '',
    driverMemberId: '',
    capacityKg: null,
    hiredDriverName: null,
    hiredDriverPhone: null,
  });
  const capacityKg = useWatch({ control: form.control, name: 'capacityKg' });
  useLeaveGuard(form.formState.isDirty || isLoadChanged);
  const changeLoad = (next: Consignment[]): void => {
    setLoad(next);
    setLoadChanged(true);
  };

  const emptyFault = load.length === 0 ? 'Add a consignment to carry.' : undefined;
  const ruleFault = loadFault(load, capacityKg)?.message;
  const { submit, busy } = useSubmit(form, async (crew) => {
    if (emptyFault ?? ruleFault) return;
    const body = { ...crew, id, fromTripId, consignmentIds: load.map((each) => each.id) };
    try {
      await createTrip(body);
      toastDone(`Trip created for ${crew.vehicleNo}`);
    } catch (error) {
      // An earlier Save went through unanswered. That trip is the one to go on with.
      if (!(error instanceof Refusal && error.extras.stored)) throw error;
      toastDone('This trip was saved earlier. Change it here.');
    }
    nav.replace('TripDetail', { id });
  });
  const fault = ruleFault ?? (form.formState.isSubmitted ? emptyFault : undefined);
  return (
    <Screen
      title={TITLE}
      footer={
        <>
          {fault && <Banner tone="fault" title={fault} />}
          <LoadMeter load={load} capacityKg={capacityKg} />
          <Button label="Create Trip" busy={busy} onPress={submit} />
        </>
      }
    >
      <Columns>
        <Pane>
          <SubmitContext value={submit}>
            <CrewFields form={form} isFullLoad={load[0]?.type === 'ftl'} />
          </SubmitContext>
          <TypedVehicleOnRoad control={form.control} />
        </Pane>
        <Pane>
          <Group
            title="Load"
            note="One FTL consignment, or many parcels. Stops follow this order."
          >
            {load.map((each) => (
              <ValueRow
                key={each.id}
                label={`${each.number} · ${each.destCity}`}
                detail={`${each.consigneeName} · ${describeLoad(each)}`}
                trailing={
                  <Pill
                    kind="plain"
                    icon={X}
                    label={`Remove ${each.number}`}
                    onPress={() => changeLoad(load.filter((other) => other !== each))}
                  />
                }
              />
            ))}
            <LinkRow
              icon={Plus}
              label="Add consignments"
              tone="marigold"
              trailing={null}
              onPress={() => setSheet('list')}
            />
            <LinkRow
              icon={ScanLine}
              label="Scan labels"
              tone="marigold"
              trailing={null}
              onPress={() => setSheet('scan')}
            />
          </Group>
        </Pane>
      </Columns>
      {sheet === 'scan' && (
        <ScanLoadSheet
          load={load}
          capacityKg={capacityKg}
          onChange={changeLoad}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'list' && (
        <LoadSheet
          load={load}
          capacityKg={capacityKg}
          onAdd={(chosen) => changeLoad([...load, ...chosen])}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}

export function NewTripScreen({
  consignmentIds = [],
  fromTripId,
}: NonNullable<TripParams['TripForm']>): ReactNode {
  const query = useConsignments(consignmentIds);
  const first = consignmentIds.length === 0 ? [] : query.data;
  return first ? (
    <NewTripForm first={first} fromTripId={fromTripId} />
  ) : (
    <Screen title={TITLE}>
      <Unavailable query={query} />
    </Screen>
  );
}
