import { KeyRound } from '@icons/KeyRound';
import type { Tracker, Vehicle } from '@lorrybook/domain/vehicles/calls';
import { type ReactNode, useState } from 'react';
import { connectTracker, disconnectTracker } from '@/actions/vehicles';
import { AddressNote } from '@/components/account/AddressNote';
import { Banner, Body, Button, confirm, Sheet, useAction } from '@/components/kit';
import { CopyRows } from '@/components/office/CopyRows';
import { heardLabel } from './wording';

interface TrackerSheetProps {
  vehicle: Vehicle;
  onClose: () => void;
}

export function TrackerSheet({ vehicle, onClose }: TrackerSheetProps): ReactNode {
  const { id, vehicleNo, hasTracker } = vehicle;
  const [tracker, setTracker] = useState<Tracker>();
  const mayEndId = async (action: string): Promise<boolean> =>
    !hasTracker ||
    confirm({
      title: 'End the present device id?',
      message: `The box on ${vehicleNo} is not heard until it is given a new one.`,
      action,
      danger: true,
    });
  const connect = useAction(async () => {
    if (await mayEndId('Replace')) setTracker(await connectTracker(id));
  });
  const disconnect = useAction(async () => {
    if (!(await mayEndId('Disconnect'))) return;
    await disconnectTracker(id);
    onClose();
  });
  return (
    <Sheet title={`GPS box on ${vehicleNo}`} onClose={onClose}>
      {tracker ? (
        <>
          <Banner
            icon={KeyRound}
            title="The device id is shown only this once"
            message="Type both into the tracker, or give them to your GPS provider. They work with Traccar and the OsmAnd protocol."
          />
          <AddressNote title="No GPS box can reach this address" />
          <CopyRows values={{ Address: tracker.url, 'Device id': tracker.deviceId }} />
          <Button label="Done" onPress={onClose} />
        </>
      ) : (
        <>
          <Body color="$inkSoft">
            {hasTracker
              ? `${heardLabel(vehicle)}.`
              : 'A GPS box tracks this vehicle’s trips with no phone. Between trips, its place is not kept.'}
          </Body>
          <Button
            kind={hasTracker ? 'secondary' : 'primary'}
            label={hasTracker ? 'Replace device id' : 'Get a device id'}
            busy={connect.busy}
            onPress={connect.run}
          />
          {hasTracker && (
            <Button
              kind="danger"
              label="Disconnect box"
              busy={disconnect.busy}
              onPress={disconnect.run}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
