import { found } from '@lorrybook/domain/api/problem';
import { type PodPart, podCalls } from '@lorrybook/domain/pods/calls';
import type { FastifyReply } from 'fastify';
import { asMember } from '../db/work';
import { repeatChore } from '../http/chores';
import type { Router } from '../http/router';
import { LOOSE_FOR_MS, removeLooseFiles } from './loose-files';
import { listPods, type NumberedPod, readPod } from './queries';

const FILES = {
  pdf: { path: 'pdfPath', type: 'application/pdf', ending: '.pdf' },
  photo: { path: 'photoPath', type: 'image/jpeg', ending: '-photo.jpg' },
  signature: { path: 'signaturePath', type: 'image/png', ending: '-signature.png' },
} as const;

export function podRoutes(router: Router): void {
  const { services } = router;
  async function download(
    reply: FastifyReply,
    pod: NumberedPod,
    part: PodPart
  ): Promise<Buffer> {
    const { path, type, ending } = FILES[part];
    const bytes = await services.files.get(found(pod[path], 'Picture'));
    reply
      .type(type)
      .header('content-disposition', `attachment; filename="POD-${pod.number}${ending}"`);
    return bytes;
  }

  router.scoped(podCalls.list, async (work, { params }) => ({
    items: await listPods(work, params.id),
  }));
  router.direct(podCalls.pdf, async ({ params }, { caller, reply }) => {
    const [first] = await asMember(services, caller.member, (work) =>
      listPods(work, params.id)
    );
    return download(reply, found(first, 'Proof of delivery'), 'pdf');
  });
  router.direct(podCalls.file, async ({ params }, { caller, reply }) => {
    const pod = await asMember(services, caller.member, (work) =>
      readPod(work, params.id)
    );
    return download(reply, pod, params.part);
  });

  repeatChore(router, LOOSE_FOR_MS, () => removeLooseFiles(services));
}
