import { randomUUID } from 'node:crypto';
import { brokenRule, found, invalidField } from '@lorrybook/domain/api/problem';
import type { Branch } from '@lorrybook/domain/company/branches';
import { issuerAt } from '@lorrybook/domain/company/issuers';
import type { Member } from '@lorrybook/domain/company/members';
import type { CounterDelivery, MoneyReceipt } from '@lorrybook/domain/counter/calls';
import { daysHeld, dueOn, sharePayment, storageOn } from '@lorrybook/domain/counter/dues';
import { listNumbers } from '@lorrybook/domain/messages/wording';
import { formatRupees } from '@lorrybook/domain/money';
import type { Pod } from '@lorrybook/domain/pods/calls';
import { countOf } from '@lorrybook/domain/words';
import { eq } from 'drizzle-orm';
import { lockConsignment, lockConsignments } from '../bookings/locks';
import { readConsignment } from '../bookings/queries';
import { readCompany } from '../company/company';
import { readWaiting } from '../counter/call-list';
import { findReceipt, issueReceipt } from '../counter/money-receipts';
import { isOneOf } from '../db/matching';
import { consignments } from '../db/schema/bookings';
import { branches } from '../db/schema/company';
import { pods } from '../db/schema/deliveries';
import { writes } from '../db/schema/writes';
import { asMember, type MemberWork } from '../db/work';
import { writeOnce } from '../db/write-once';
import { adjustCharges } from '../invoices/adjustments';
import { readParty } from '../parties/queries';
import { keepFiles } from '../pods/loose-files';
import type { PodSheet } from '../pods/pdf';
import { filesOf, storeProofs } from '../pods/store';
import type { CounterUpload } from '../pods/upload';
import type { Services } from '../services';
import { numbersOf } from '../trips/alerts';
import { applyProof } from './deliver';

interface Handover {
  branch: Branch;
  consigneeId: string;
  lots: (MoneyReceipt['lines'][number] &
    Pick<Pod, 'consignmentId' | 'shortCount' | 'damagedCount'> & { since: string })[];
}

/** Locks the goods, refuses any that cannot be handed over here, and shares out the payment. */
async function checkHandover(
  work: MemberWork,
  branchId: string,
  { consignmentIds, storagePaise, collectedPaise }: CounterDelivery
): Promise<Handover> {
  const [row] = await work.tx.select().from(branches).where(eq(branches.id, branchId));
  const branch = found(row, 'Branch');
  const named = await lockConsignments(work, consignmentIds);
  const goods = await readWaiting(
    work,
    branchId,
    isOneOf(consignments.id, consignmentIds)
  );
  const gone = named.filter(({ id }) => !goods.some((each) => each.id === id));
  if (gone.length > 0) {
    throw brokenRule(
      'not_at_counter',
      `Not waiting for delivery at ${branch.name}: ${listNumbers(numbersOf(gone))}.`
    );
  }
  const [consigneeId = '', other] = new Set(goods.map((each) => each.consigneeId));
  if (other) throw invalidField('consignmentIds', 'Choose the goods of one consignee');
  const withStorage = storagePaise > 0;
  if (withStorage && storagePaise !== storageOn(goods)) {
    throw brokenRule(
      'storage_changed',
      `Storage now comes to ${formatRupees(storageOn(goods))}. Check the total, then save again.`
    );
  }
  const dues = goods.map((each) => dueOn(each, withStorage));
  const shares = sharePayment(dues, collectedPaise);
  const lots = goods.map(
    ({ id, number, since, shortCount, damagedCount, ...each }, index) => ({
      ...{ consignmentId: id, number, since, shortCount, damagedCount },
      packageCount: each.packageCount - shortCount,
      storagePaise: withStorage ? each.storagePaise : 0,
      duePaise: dues[index] ?? 0,
      paidPaise: shares[index] ?? 0,
    })
  );
  return { branch, consigneeId, lots };
}

/** What each PDF will say. */
async function draftSheets(
  work: MemberWork,
  { branch, lots }: Handover,
  { id, receiverName, receiverPhone = null, remark, collectedPaise }: CounterDelivery
): Promise<PodSheet[]> {
  const company = await readCompany(work);
  const sheets: PodSheet[] = [];
  for (const { consignmentId, shortCount, damagedCount, paidPaise } of lots) {
    const consignment = await readConsignment(work, consignmentId);
    sheets.push({
      company: issuerAt(company, consignment.originBranch),
      consignment,
      vehicleNo: null,
      counterName: branch.name,
      pod: {
        ...{ id: randomUUID(), consignmentId, receiverName, receiverPhone, remark },
        ...{ shortCount, damagedCount, collectedPaise: paidPaise },
        ...{
          city: branch.city,
          lat: null,
          lng: null,
          at: work.now,
          byName: work.member.name,
        },
        receiptId: collectedPaise > 0 ? id : null,
      },
    });
  }
  return sheets;
}

async function handOver(
  work: MemberWork,
  { branch, consigneeId, lots }: Handover,
  proofs: readonly Pod[],
  { id, receiverName, collectedPaise, collectedBy }: CounterDelivery
): Promise<void> {
  await keepFiles(work, filesOf(proofs));
  for (const [
    index,
    { consignmentId, storagePaise, since, paidPaise },
  ] of lots.entries()) {
    const pod = proofs[index] as Pod;
    if (pod.collectedPaise !== paidPaise) {
      throw brokenRule(
        'dues_changed',
        'What is due has just changed. Check the total, then save again.'
      );
    }
    if (storagePaise > 0) {
      await adjustCharges(work, consignmentId, {
        ...{ id: randomUUID(), kind: 'charge', head: 'other', amountPaise: storagePaise },
        reason: `Storage, held ${countOf(daysHeld(since, work.now), 'day')}`,
      });
    }
    await work.tx.insert(pods).values({ ...pod, byMemberId: work.member.id });
    await applyProof(
      work,
      await lockConsignment(work, consignmentId),
      {},
      { ...pod, collectedBy, counterId: branch.id }
    );
  }
  if (collectedPaise === 0) return;
  const { name, address, gstin, phone } = issuerAt(await readCompany(work), branch);
  await issueReceipt(work, branch, {
    ...{ id, at: work.now, receiverName, byName: work.member.name },
    issuer: { name, address, gstin, phone },
    branchName: branch.name,
    consigneeName: (await readParty(work, consigneeId)).name,
    method: collectedBy,
    amountPaise: collectedPaise,
    // Storage that goes on another party's invoice is no part of this payment.
    lines: lots.map((lot) => (lot.duePaise > 0 ? lot : { ...lot, storagePaise: 0 })),
  });
}

/** Like `savePod`, it draws the proofs between two transactions. All are delivered, or none. */
export async function deliverAtCounter(
  services: Services,
  member: Member,
  branchId: string,
  { photo, signature, ...delivery }: CounterUpload
): Promise<{ id: string; receipt: MoneyReceipt | null }> {
  const { id } = delivery;
  const sheets = await asMember(services, member, async (work) => {
    // A twin in flight holds these locks until its write can be seen.
    await lockConsignments(work, delivery.consignmentIds);
    if (await work.tx.$count(writes, eq(writes.id, id))) return [];
    return draftSheets(work, await checkHandover(work, branchId, delivery), delivery);
  });
  const proofs = await storeProofs(services, sheets, { photo, signature });
  const content = [branchId, delivery, photo?.digest, signature?.digest];
  return asMember(services, member, (work) =>
    writeOnce(
      work,
      { id, kind: 'counter_delivery', content },
      async () =>
        handOver(work, await checkHandover(work, branchId, delivery), proofs, delivery),
      async () => ({ id, receipt: (await findReceipt(work, id)) ?? null })
    )
  );
}
