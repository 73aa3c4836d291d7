import type { Consignment } from '@lorrybook/domain/bookings/record';
import { trackingLink } from '@lorrybook/domain/bookings/tracking-link';
import type { Membership } from '@/api/session';
import { toastFailure } from '@/components/kit';
import { addressLimit } from '@/features/account/address-limit';
import { shareText } from '@/platform/share-text';

export async function shareTracking(me: Membership, booking: Consignment): Promise<void> {
  const link = trackingLink(me.publicUrl, booking.id);
  await shareText(
    `Track ${booking.number} to ${booking.destCity} with ${me.company.name}: ${link}`
  );
  // Last, or "Copied" would cover it.
  const limit = addressLimit(me);
  if (limit) toastFailure(`No customer can open this link: ${limit}`);
}
