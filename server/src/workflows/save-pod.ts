import { issuerAt } from '@lorrybook/domain/company/issuers';
import type { Member } from '@lorrybook/domain/company/members';
import type { Pod } from '@lorrybook/domain/pods/calls';
import { eq } from 'drizzle-orm';
import { readConsignment } from '../bookings/queries';
import { readCompany } from '../company/company';
import { pods } from '../db/schema/deliveries';
import { asMember, type MemberWork } from '../db/work';
import { writeOnce } from '../db/write-once';
import { checkDelivery } from '../pods/check-delivery';
import { keepFiles } from '../pods/loose-files';
import type { PodSheet } from '../pods/pdf';
import { placeOf } from '../pods/place';
import { readPod } from '../pods/queries';
import { filesOf, storeProofs } from '../pods/store';
import type { PodUpload } from '../pods/upload';
import type { Services } from '../services';
import { deliver } from './deliver';

/** What the PDF will say, or nothing if this proof is stored already. */
async function gatherFacts(
  work: MemberWork,
  consignmentId: string,
  upload: PodUpload
): Promise<PodSheet | undefined> {
  if (await work.tx.$count(pods, eq(pods.id, upload.id))) return undefined;
  const consignment = await readConsignment(work, consignmentId);
  const { carrier, dating } = await checkDelivery(work, consignment, upload);
  const { id, receiverName, remark, shortCount, damagedCount, collectedPaise } = upload;
  const { at } = dating;
  return {
    company: issuerAt(await readCompany(work), consignment.originBranch),
    consignment,
    vehicleNo: carrier?.vehicleNo ?? null,
    pod: {
      ...{ id, consignmentId, receiverName, remark, at },
      ...{ shortCount, damagedCount, collectedPaise },
      ...placeOf(consignment, upload, at),
      receiverPhone: upload.receiverPhone ?? null,
      byName: work.member.name,
      receiptId: null,
    },
  };
}

/**
 * Checks, then draws and stores the files with no transaction open, then commits. A crash can
 * leave files without a proof for an hour, but never a proof without its files.
 */
export async function savePod(
  services: Services,
  member: Member,
  consignmentId: string,
  upload: PodUpload
): Promise<Pod> {
  const facts = await asMember(services, member, (work) =>
    gatherFacts(work, consignmentId, upload)
  );
  const [pod] = facts ? await storeProofs(services, [facts], upload) : [];
  const { photo, signature, ...fields } = upload;
  const content = [consignmentId, fields, photo.digest, signature?.digest];
  return asMember(services, member, (work) => {
    let saved: Pod | undefined;
    return writeOnce(
      work,
      { id: upload.id, kind: 'pod', content },
      async () => {
        if (!pod) return;
        await keepFiles(work, filesOf([pod]));
        saved = await deliver(work, pod, upload);
      },
      async () => saved ?? readPod(work, upload.id)
    );
  });
}
