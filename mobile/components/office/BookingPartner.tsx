import { Handshake } from '@icons/Handshake';
import { Hash } from '@icons/Hash';
import { MessageSquarePlus } from '@icons/MessageSquarePlus';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { canMove } from '@lorrybook/domain/bookings/status';
import { type ReactNode, useState } from 'react';
import { Button, Group, LinkRow, ValueRow } from '@/components/kit';
import { HandOverSheet } from './HandOverSheet';
import { DocketSheet, ManualUpdateSheet } from './partner-update-sheets';

export function BookingPartner({ booking }: { booking: ConsignmentDetail }): ReactNode {
  const [open, setOpen] = useState<'handOver' | 'update' | 'docket'>();
  const sheet = { booking, onClose: () => setOpen(undefined) };
  const withPartner = booking.status === 'handed_to_partner';
  const docket = { icon: Hash, label: 'Docket', value: booking.partnerDocket ?? '' };
  return (
    <>
      {canMove(booking.status, 'handed_to_partner') && (
        <Button
          kind="secondary"
          icon={Handshake}
          label="Hand to Partner"
          onPress={() => setOpen('handOver')}
        />
      )}
      {booking.partnerName ? (
        <Group title="Partner">
          {[{ icon: Handshake, label: booking.partnerName }, docket].map((row) =>
            withPartner ? (
              <LinkRow key={row.label} {...row} onPress={() => setOpen('docket')} />
            ) : (
              <ValueRow key={row.label} {...row} />
            )
          )}
          {withPartner && (
            <LinkRow
              icon={MessageSquarePlus}
              label="Add an update"
              tone="marigold"
              trailing={null}
              onPress={() => setOpen('update')}
            />
          )}
        </Group>
      ) : null}
      {open === 'handOver' && <HandOverSheet {...sheet} />}
      {open === 'update' && <ManualUpdateSheet {...sheet} />}
      {open === 'docket' && <DocketSheet {...sheet} />}
    </>
  );
}
