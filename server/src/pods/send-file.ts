import { found } from '@lorrybook/domain/api/problem';
import type { PodPart } from '@lorrybook/domain/pods/calls';
import type { FastifyReply } from 'fastify';
import type { Services } from '../services';
import type { NumberedPod } from './queries';

const FILES = {
  pdf: { path: 'pdfPath', type: 'application/pdf', ending: '.pdf' },
  photo: { path: 'photoPath', type: 'image/jpeg', ending: '-photo.jpg' },
  signature: { path: 'signaturePath', type: 'image/png', ending: '-signature.png' },
} as const;

export async function sendPodFile(
  { files }: Services,
  reply: FastifyReply,
  pod: NumberedPod,
  part: PodPart
): Promise<Buffer> {
  const { path, type, ending } = FILES[part];
  const bytes = await files.get(found(pod[path], 'Picture'));
  reply
    .type(type)
    .header('content-disposition', `attachment; filename="POD-${pod.number}${ending}"`);
  return bytes;
}
