import { brokenRule, invalidField, Refusal } from '@lorrybook/domain/api/problem';
import type { StatusChange } from '@lorrybook/domain/bookings/calls';
import type { ManualUpdate, Partner } from '@lorrybook/domain/partners/calls';
import { eq } from 'drizzle-orm';
import { lockConsignment } from '../bookings/locks';
import { moveConsignments } from '../bookings/moves';
import { placeGoods } from '../bookings/place';
import { refuseBreach } from '../db/faults';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import type { MemberWork } from '../db/work';
import { addEvents, happenedAt } from '../timeline/events';
import { readPartner } from './partners';
import { noteStep } from './steps';

function refuseTakenDocket({ name }: Partner, docket: string): (error: unknown) => never {
  const message = `${name}'s docket ${docket} is on another booking`;
  const errors = [{ path: 'partnerDocket', message }];
  return refuseBreach(
    'consignment_docket',
    new Refusal(409, 'docket_taken', `${message}.`, { errors })
  );
}

export async function handToPartner(
  work: MemberWork,
  consignment: ConsignmentRow,
  { partnerId, partnerDocket, note, at }: StatusChange
): Promise<void> {
  if (!partnerId) throw invalidField('partnerId', 'Choose a partner');
  if (!partnerDocket) throw invalidField('partnerDocket', 'Enter the docket number');
  const partner = await readPartner(work, partnerId);
  await moveConsignments(
    work,
    [consignment],
    'handed_to_partner',
    { note, at },
    { partnerId, partnerDocket }
  ).catch(refuseTakenDocket(partner, partnerDocket));
  await placeGoods(
    work,
    [consignment],
    { kind: 'partner', partnerId },
    happenedAt(work, at)
  );
}

async function lockHandedOver(
  work: MemberWork,
  id: string
): Promise<[ConsignmentRow, Partner]> {
  const consignment = await lockConsignment(work, id);
  const { number, status, partnerId } = consignment;
  if (status !== 'handed_to_partner' || !partnerId) {
    throw brokenRule('not_with_partner', `${number} is not with a partner now.`);
  }
  return [consignment, await readPartner(work, partnerId)];
}

export async function addManualUpdate(
  work: MemberWork,
  id: string,
  { note, city, at }: ManualUpdate
): Promise<void> {
  const [consignment, partner] = await lockHandedOver(work, id);
  await noteStep(work, consignment, partner, { note, city, at });
}

export async function correctDocket(
  work: MemberWork,
  id: string,
  partnerDocket: string
): Promise<void> {
  const [consignment, partner] = await lockHandedOver(work, id);
  if (consignment.partnerDocket === partnerDocket) return;
  await work.tx
    .update(consignments)
    .set({ partnerDocket, updatedAt: work.now })
    .where(eq(consignments.id, id))
    .catch(refuseTakenDocket(partner, partnerDocket));
  await addEvents(work, 'note', [consignment], {
    note: {
      code: 'docket_changed',
      from: consignment.partnerDocket ?? '',
      to: partnerDocket,
    },
  });
}
