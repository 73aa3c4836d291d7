import type { Consignment } from '@lorrybook/domain/bookings/record';
import { trackingLink } from '@lorrybook/domain/bookings/tracking-link';
import type { Membership } from '@/api/session';
import { shareText } from '@/platform/share-text';

export function shareTracking(
  { company, publicUrl }: Membership,
  booking: Consignment
): Promise<void> {
  const link = trackingLink(publicUrl, booking.id);
  return shareText(
    `Track ${booking.number} to ${booking.destCity} with ${company.name}: ${link}`
  );
}
