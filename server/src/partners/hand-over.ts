import { brokenRule, found, invalidField } from '@lorrybook/domain/api/problem';
import type { StatusChange } from '@lorrybook/domain/bookings/calls';
import { eq } from 'drizzle-orm';
import { moveConsignments } from '../bookings/moves';
import { refuseBreach } from '../db/faults';
import type { ConsignmentRow } from '../db/schema/bookings';
import { partners } from '../db/schema/partners';
import type { MemberWork } from '../db/work';

export async function handToPartner(
  work: MemberWork,
  consignment: ConsignmentRow,
  { partnerId, partnerDocket, note, at }: StatusChange
): Promise<void> {
  if (!partnerId) throw invalidField('partnerId', 'Choose a partner');
  if (!partnerDocket) throw invalidField('partnerDocket', 'Enter the docket number');
  const [partner] = await work.tx
    .select()
    .from(partners)
    .where(eq(partners.id, partnerId));
  const { name } = found(partner, 'Partner');
  const taken = brokenRule(
    'docket_taken',
    `${name}'s docket ${partnerDocket} is on another booking.`
  );
  await moveConsignments(
    work,
    [consignment],
    'handed_to_partner',
    { note, at },
    { partnerId, partnerDocket }
  ).catch(refuseBreach('consignment_docket', taken));
}
