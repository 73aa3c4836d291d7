import { found } from '@lorrybook/domain/api/problem';
import { podCalls } from '@lorrybook/domain/pods/calls';
import { asMember } from '../db/work';
import { repeatChore } from '../http/chores';
import type { Router } from '../http/router';
import { LOOSE_FOR_MS, removeLooseFiles } from './loose-files';
import { listPods, readPod } from './queries';
import { sendPodFile } from './send-file';

export function podRoutes(router: Router): void {
  const { services } = router;
  router.scoped(podCalls.list, async (work, { params }) => ({
    items: await listPods(work, params.id),
  }));
  router.direct(podCalls.pdf, async ({ params }, { caller, reply }) => {
    const [first] = await asMember(services, caller.member, (work) =>
      listPods(work, params.id)
    );
    return sendPodFile(services, reply, found(first, 'Proof of delivery'), 'pdf');
  });
  router.direct(podCalls.file, async ({ params }, { caller, reply }) => {
    const pod = await asMember(services, caller.member, (work) =>
      readPod(work, params.id)
    );
    return sendPodFile(services, reply, pod, params.part);
  });

  repeatChore(router, LOOSE_FOR_MS, () => removeLooseFiles(services));
}
