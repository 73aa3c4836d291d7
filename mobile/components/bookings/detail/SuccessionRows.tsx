import { CornerUpLeft } from '@icons/CornerUpLeft';
import { FilePen } from '@icons/FilePen';
import { Link } from '@icons/Link';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import {
  canSucceed,
  linkOf,
  SUCCESSION_KINDS,
  type SuccessionKind,
} from '@lorrybook/domain/bookings/succession';
import { wordNote } from '@lorrybook/domain/messages/notes';
import { type ReactNode, useState } from 'react';
import { Group, LinkRow, ReasonSheet } from '@/components/kit';
import { useNav } from '@/navigation/useNav';

const OFFERS = {
  return: {
    icon: CornerUpLeft,
    label: 'Book a return',
    message:
      'A new booking takes the goods back to the consignor, from where they are now.',
    suggestions: ['Consignee refused', 'Not collected', 'Address not found'],
  },
  correction: {
    icon: FilePen,
    label: 'Withdraw and book again',
    message:
      'A corrected booking takes this one’s place, its trip and its receipts. Nothing changes until you save it.',
    suggestions: ['Wrong consignee', 'Wrong destination', 'Wrong charges or terms'],
  },
};

/** Links a booking with its return or its correction, and starts one. */
export function SuccessionRows({ booking }: { booking: ConsignmentDetail }): ReactNode {
  const nav = useNav();
  const [asking, setAsking] = useState<SuccessionKind>();
  const links = (['succeeds', 'succeeded_by'] as const).flatMap((code) => {
    const link = linkOf(booking, code);
    return link ? { ...link, code } : [];
  });
  const kinds = SUCCESSION_KINDS.filter((kind) => canSucceed(booking, kind));
  if (links.length + kinds.length === 0) return null;
  return (
    <>
      <Group>
        {links.map((link) => (
          <LinkRow
            key={link.id}
            icon={Link}
            label={wordNote(link)}
            onPress={() => nav.go('BookingDetail', { id: link.id })}
          />
        ))}
        {kinds.map((kind) => (
          <LinkRow
            key={kind}
            icon={OFFERS[kind].icon}
            label={OFFERS[kind].label}
            onPress={() => setAsking(kind)}
          />
        ))}
      </Group>
      {asking && (
        <ReasonSheet
          {...OFFERS[asking]}
          title={OFFERS[asking].label}
          action="Go to the form"
          onSave={(reason) =>
            nav.go('BookingForm', { copyId: booking.id, kind: asking, reason })
          }
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
