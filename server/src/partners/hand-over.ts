import { brokenRule, invalidField, Refusal } from '@lorrybook/domain/api/problem';
import type { StatusChange } from '@lorrybook/domain/bookings/calls';
import type {
  DocketCorrection,
  ManualUpdate,
  Partner,
} from '@lorrybook/domain/partners/calls';
import { eq } from 'drizzle-orm';
import { lockConsignment } from '../bookings/locks';
import { moveConsignments } from '../bookings/moves';
import { placeGoods } from '../bookings/place';
import { refuseBreach } from '../db/faults';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import type { MemberWork } from '../db/work';
import { boundsOfGoods, dateTypedStep } from '../timeline/dating';
import { addEvents } from '../timeline/events';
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
  { partnerId, partnerDocket, note, at: claimedAt }: StatusChange
): Promise<void> {
  if (!partnerId) throw invalidField('partnerId', 'Choose a partner');
  if (!partnerDocket) throw invalidField('partnerDocket', 'Enter the docket number');
  const partner = await readPartner(work, partnerId);
  const at = dateTypedStep(work, claimedAt, await boundsOfGoods(work, [consignment]));
  await moveConsignments(
    work,
    [consignment],
    'handed_to_partner',
    { note, at },
    { partnerId, partnerDocket }
  ).catch(refuseTakenDocket(partner, partnerDocket));
  await placeGoods(work, [consignment], { kind: 'partner', partnerId }, at);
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
  { note, city, at: claimedAt }: ManualUpdate
): Promise<void> {
  const [consignment, partner] = await lockHandedOver(work, id);
  const at = dateTypedStep(work, claimedAt, await boundsOfGoods(work, [consignment]));
  await noteStep(work, consignment, partner, { note, city, at });
}

/** Where the wrong partner said that the goods were is no longer believed. */
const UNSEEN = { lastCity: null, lastSeenAt: null };

export async function correctDocket(
  work: MemberWork,
  id: string,
  { partnerId, partnerDocket }: DocketCorrection
): Promise<void> {
  const [consignment, entered] = await lockHandedOver(work, id);
  const partner = partnerId ? await readPartner(work, partnerId) : entered;
  const isOther = partner.id !== entered.id;
  if (!isOther && consignment.partnerDocket === partnerDocket) return;
  await work.tx
    .update(consignments)
    .set({
      partnerId: partner.id,
      partnerDocket,
      updatedAt: work.now,
      ...(isOther && UNSEEN),
    })
    .where(eq(consignments.id, id))
    .catch(refuseTakenDocket(partner, partnerDocket));
  await placeGoods(
    work,
    [consignment],
    { kind: 'partner', partnerId: partner.id },
    work.now
  );
  await addEvents(work, 'note', [consignment], {
    note: isOther
      ? {
          code: 'partner_changed',
          from: entered.name,
          to: partner.name,
          docket: partnerDocket,
        }
      : {
          code: 'docket_changed',
          from: consignment.partnerDocket ?? '',
          to: partnerDocket,
        },
  });
}
