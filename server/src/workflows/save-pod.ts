import { randomUUID } from 'node:crypto';
import type { Member } from '@lorrybook/domain/company/members';
import type { Pod } from '@lorrybook/domain/pods/calls';
import { eq } from 'drizzle-orm';
import { readConsignment } from '../bookings/queries';
import { readCompany } from '../company/company';
import { pods } from '../db/schema/deliveries';
import { asMember, type MemberWork } from '../db/work';
import { writeOnce } from '../db/write-once';
import { checkDelivery } from '../pods/check-delivery';
import { preparePhoto, prepareSignature } from '../pods/images';
import { keepFiles, putLooseFiles } from '../pods/loose-files';
import { drawPod, type Pictures, type PodSheet } from '../pods/pdf';
import { placeOf } from '../pods/place';
import { readPod } from '../pods/queries';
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
    company: await readCompany(work),
    consignment,
    vehicleNo: carrier?.vehicleNo ?? null,
    pod: {
      ...{ id, consignmentId, receiverName, remark, at },
      ...{ shortCount, damagedCount, collectedPaise },
      ...placeOf(consignment, upload, at),
      receiverPhone: upload.receiverPhone ?? null,
      byName: work.member.name,
    },
  };
}

async function preparePictures({ photo, signature }: PodUpload): Promise<Pictures> {
  // One after the other, so that a proof holds one decoded picture at a time.
  return {
    photo: await preparePhoto(await photo.read()),
    signature: signature && (await prepareSignature(await signature.read())),
  };
}

async function storeFiles(
  services: Services,
  facts: PodSheet,
  upload: PodUpload
): Promise<Pod> {
  const [{ photo, signature }, pdf] = await services.heavy.run(
    'pictures',
    facts.company.id,
    () => {
      const pictures = preparePictures(upload);
      return Promise.all([pictures, drawPod(facts, pictures)]);
    }
  );
  // Not named by the proof's id, or a clashing upload could overwrite a saved proof's files.
  const stem = `${facts.company.id}/pods/${facts.pod.at.slice(0, 10)}/${randomUUID()}`;
  const contents = new Map<string, Buffer>();
  const add = (extension: string, bytes: Buffer): string => {
    contents.set(stem + extension, bytes);
    return stem + extension;
  };
  const photoPath = add('.jpg', photo.bytes);
  const signaturePath = signature ? add('.png', signature.bytes) : null;
  const pdfPath = add('.pdf', pdf);
  await putLooseFiles(services, facts.company.id, contents);
  return { ...facts.pod, photoPath, signaturePath, pdfPath };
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
  const pod = facts && (await storeFiles(services, facts, upload));
  const { photo, signature, ...fields } = upload;
  const content = [consignmentId, fields, photo.digest, signature?.digest];
  return asMember(services, member, (work) => {
    let saved: Pod | undefined;
    return writeOnce(
      work,
      { id: upload.id, kind: 'pod', content },
      async () => {
        if (!pod) return;
        await keepFiles(work, [pod.photoPath, pod.signaturePath, pod.pdfPath]);
        saved = await deliver(work, pod, upload);
      },
      async () => saved ?? readPod(work, upload.id)
    );
  });
}
