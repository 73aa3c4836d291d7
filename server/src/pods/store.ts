import { randomUUID } from 'node:crypto';
import type { Pod } from '@lorrybook/domain/pods/calls';
import type { Services } from '../services';
import { preparePhoto, prepareSignature } from './images';
import { putLooseFiles } from './loose-files';
import { drawPod, type Pictures, type PodSheet } from './pdf';
import type { CounterUpload } from './upload';

type Evidence = Pick<CounterUpload, 'photo' | 'signature'>;

async function preparePictures({ photo, signature }: Evidence): Promise<Pictures> {
  // One after the other, so that a proof holds one decoded picture at a time.
  return {
    photo: photo && (await preparePhoto(await photo.read())),
    signature: signature && (await prepareSignature(await signature.read())),
  };
}

/** Draws and stores proofs that share their pictures. Call it with no transaction open. */
export async function storeProofs(
  services: Services,
  sheets: readonly PodSheet[],
  evidence: Evidence
): Promise<Pod[]> {
  const proofs: Pod[] = [];
  let pictures: Promise<Pictures> | undefined;
  for (const sheet of sheets) {
    const { company, pod } = sheet;
    const [{ photo, signature }, pdf] = await services.heavy.run(
      'pictures',
      company.id,
      () => {
        pictures ??= preparePictures(evidence);
        return Promise.all([pictures, drawPod(sheet, pictures)]);
      }
    );
    // Not named by the proof's id, or a clashing upload could overwrite a saved proof's files.
    const stem = `${company.id}/pods/${pod.at.slice(0, 10)}/${randomUUID()}`;
    const contents = new Map<string, Buffer>();
    const add = (extension: string, bytes: Buffer): string => {
      contents.set(stem + extension, bytes);
      return stem + extension;
    };
    const { photoPath, signaturePath } = proofs[0] ?? {
      photoPath: photo ? add('.jpg', photo.bytes) : null,
      signaturePath: signature ? add('.png', signature.bytes) : null,
    };
    proofs.push({ ...pod, photoPath, signaturePath, pdfPath: add('.pdf', pdf) });
    await putLooseFiles(services, company.id, contents);
  }
  return proofs;
}

export function filesOf(proofs: readonly Pod[]): (string | null)[] {
  return [
    ...new Set(proofs.flatMap((pod) => [pod.photoPath, pod.signaturePath, pod.pdfPath])),
  ];
}
