import { Plus } from '@icons/Plus';
import { ScanLine } from '@icons/ScanLine';
import { Warehouse } from '@icons/Warehouse';
import { Refusal } from '@lorrybook/domain/api/problem';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { crewFields } from '@lorrybook/domain/trips/input';
import { loadFault } from '@lorrybook/domain/trips/load';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { createTrip } from '@/actions/trips';
import { useCall } from '@/api/queries';
import { useFirstLoad } from '@/api/trips';
import { type BranchName, BranchPicker } from '@/components/bookings/BranchPicker';
import {
  Button,
  Columns,
  Group,
  LinkRow,
  Pane,
  Screen,
  SubmitContext,
  toastDone,
  Unavailable,
  useSchemaForm,
  useSubmit,
} from '@/components/kit';
import { CrewFields } from '@/components/trips/CrewFields';
import { LoadFault } from '@/components/trips/LoadFault';
import { LoadMeter } from '@/components/trips/LoadMeter';
import { LoadRows } from '@/components/trips/LoadRows';
import { LoadSheet } from '@/components/trips/LoadSheet';
import { ScanLoadSheet } from '@/components/trips/ScanLoadSheet';
import { TypedVehicleOnRoad } from '@/components/trips/VehicleOnRoad';
import { useGodowns } from '@/features/godown/useGodowns';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { useNav } from '@/navigation/useNav';
import type { TripParams } from './routes';

const TITLE = 'New Trip';

function NewTripForm({
  first,
  fromTripId,
  branchId,
}: {
  first: Consignment[];
  branchId?: string;
  fromTripId?: string;
}): ReactNode {
  const nav = useNav();
  const [id] = useState(() => uuid());
  const [load, setLoad] = useState(first);
  const [isLoadChanged, setLoadChanged] = useState(false);
  const [sheet, setSheet] = useState<'list' | 'scan' | undefined>(
    branchId ? 'list' : undefined
  );
  const godowns = useGodowns();
  const hasGodowns = godowns.length > 0;
  // A relief truck goes where the one that it relieves was going.
  const { data: relieved } = useCall(
    tripCalls.read,
    { params: { id: fromTripId ?? '' } },
    { enabled: Boolean(fromTripId) }
  );
  const lastHubId = relieved?.stops?.findLast((stop) => stop.branchId)?.branchId;
  const [hub = godowns.find((each) => each.id === lastHubId), setHub] =
    useState<BranchName | null>();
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
    const stops = hub ? [{ branchId: hub.id }] : undefined;
    const body = {
      ...crew,
      id,
      fromTripId,
      stops,
      consignmentIds: load.map((each) => each.id),
    };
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
          {fault && <LoadFault fault={fault} load={load} />}
          <LoadMeter load={load} capacityKg={capacityKg} />
          <Button label="Create Trip" busy={busy} onPress={submit} />
        </>
      }
    >
      <Columns>
        <Pane>
          <SubmitContext value={submit}>
            <CrewFields form={form} />
          </SubmitContext>
          <TypedVehicleOnRoad control={form.control} />
          {hasGodowns && (
            <Group
              note={hub ? `All that it carries comes off at ${hub.name}.` : undefined}
            >
              <BranchPicker
                icon={Warehouse}
                label="Unloads at"
                placeholder="Each LR’s town"
                value={hub}
                onChange={setHub}
                onClear={() => setHub(null)}
              />
            </Group>
          )}
        </Pane>
        <Pane>
          <Group
            title="Load"
            note="One FTL consignment, or many parcels. Stops follow this order."
          >
            {load.length > 0 && <LoadRows load={load} onChange={changeLoad} />}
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
          branchId={branchId ?? load[0]?.atBranchId ?? undefined}
          onAdd={(chosen) => changeLoad([...load, ...chosen])}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}

export function NewTripScreen({
  consignmentIds = [],
  ...from
}: NonNullable<TripParams['TripForm']>): ReactNode {
  const query = useFirstLoad(consignmentIds, from.fromTripId);
  const first = consignmentIds.length === 0 && !from.fromTripId ? [] : query.data;
  return first ? (
    <NewTripForm first={first} {...from} />
  ) : (
    <Screen title={TITLE}>
      <Unavailable query={query} />
    </Screen>
  );
}
