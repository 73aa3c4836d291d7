import { brokenRule, invalidField, Refusal } from '@lorrybook/domain/api/problem';
import type { BookingEdit } from '@lorrybook/domain/bookings/input';
import { canEdit, STATUS_LABELS } from '@lorrybook/domain/bookings/status';
import { chargesTotal } from '@lorrybook/domain/bookings/totals';
import { eq } from 'drizzle-orm';
import { v5 as derivedId } from 'uuid';
import { lockConsignment } from '../bookings/locks';
import { issueReceipts } from '../bookings/lorry-receipts';
import {
  bookedColumns,
  learnPayerKinds,
  packageRows,
  readReferences,
} from '../bookings/prepare';
import { readConsignment } from '../bookings/queries';
import { consignments, packageLines } from '../db/schema/bookings';
import type { MemberWork } from '../db/work';
import { claimWrite } from '../db/write-once';
import { duesReader } from '../invoices/collection';
import { takeAdvance, tellOfReceipt } from '../invoices/receipts';
import { readParty } from '../parties/queries';
import { withSavedParties } from '../parties/twins';
import { addEvents } from '../timeline/events';

export async function editBooking(
  work: MemberWork,
  id: string,
  edit: BookingEdit
): Promise<void> {
  const { version, received, ...sent } = edit;
  const { booking } = await withSavedParties(work, sent);
  const stored = await lockConsignment(work, id);
  // An edit whose reply was lost comes again with the old version, and is no conflict.
  const write = {
    id: derivedId(`${id} ${version}`, derivedId.URL),
    kind: 'edit',
    content: edit,
  };
  if ((await claimWrite(work, write)) === 'repeated') return;
  if (!canEdit(stored.status)) {
    const status = STATUS_LABELS[stored.status].toLowerCase();
    throw brokenRule(
      'not_editable',
      `${stored.number} is ${status}, so it can no longer be edited.`
    );
  }
  if (stored.version !== version) {
    throw new Refusal(
      409,
      'stale_edit',
      `Someone else changed ${stored.number} while you were editing it.`,
      {
        stored: await readConsignment(work, id),
      }
    );
  }
  await learnPayerKinds(work, [booking]);
  const known = await readReferences(work, [booking]);
  const columns = bookedColumns(booking, known);
  if (booking.originBranchId !== stored.originBranchId) {
    throw invalidField(
      'originBranchId',
      'The number belongs to its branch. Cancel and book again to change it'
    );
  }
  const custom = { ...stored.custom, ...columns.custom };
  await work.tx
    .update(consignments)
    .set({
      ...columns,
      custom,
      version: version + 1,
      updatedAt: work.now,
    })
    .where(eq(consignments.id, id));
  await work.tx.delete(packageLines).where(eq(packageLines.consignmentId, id));
  const lines = packageRows(id, booking);
  if (lines.length > 0) await work.tx.insert(packageLines).values(lines);
  const nameOf = async (partyId: string): Promise<string> =>
    (await readParty(work, partyId)).name;
  await addEvents(work, 'note', [stored], {
    note: {
      code: 'edited',
      chargesPaise: [chargesTotal(stored), chargesTotal(booking)],
      terms: [stored.freightTerms, booking.freightTerms],
      payerNames:
        columns.payingPartyId === stored.payingPartyId
          ? null
          : [await nameOf(stored.payingPartyId), await nameOf(columns.payingPartyId)],
    },
  });
  if (received) {
    await takeAdvance(work, id, received);
    await tellOfReceipt(work, stored, received);
  }
  const edited = { ...stored, ...columns, custom };
  const { receivedPaise } = (await duesReader(work, [edited]))(edited);
  await issueReceipts(work, [{ ...edited, receivedPaise }], known);
}
