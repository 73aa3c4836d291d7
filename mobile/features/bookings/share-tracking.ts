import type { Consignment } from '@lorrybook/domain/bookings/record';
import { trackingLink } from '@lorrybook/domain/bookings/tracking-link';
import type { Membership } from '@/api/session';
import { toastFailure } from '@/components/kit';
import { addressLimit } from '@/features/account/address-limit';
import { shareText } from '@/platform/share-text';

export function shareTracking(me: Membership, booking: Consignment): Promise<void> {
  const limit = addressLimit(me);
  if (limit) toastFailure(`No customer can open this link: ${limit}`);
  const link = trackingLink(me.publicUrl, booking.id);
  return shareText(
    `Track ${booking.number} to ${booking.destCity} with ${me.company.name}: ${link}`
  );
}
