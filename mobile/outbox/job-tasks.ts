import { Refusal } from '@lorrybook/domain/api/problem';
import { faultText } from '@lorrybook/domain/language/translate';
import { ServerFault } from '../api/errors';
import type { StoredJob } from './job';
import type { JobStore } from './job-store';
import type { Task } from './lane';
import { readyJobs } from './order';
import type { Ports } from './ports';

async function filesOf(job: StoredJob, ports: Ports): Promise<Record<string, Blob>> {
  const blobs: Record<string, Blob> = {};
  for (const [field, name] of Object.entries(job.files ?? {})) {
    const blob = await ports.files.read(name);
    if (!blob) {
      throw new Refusal(
        410,
        'file_missing',
        faultText('The {file} is no longer on this device.', { file: field })
      );
    }
    blobs[field] = blob;
  }
  return blobs;
}

/** Resolves to the server's answer or its `Refusal`, once that is recorded. */
async function deliver(job: StoredJob, ports: Ports, store: JobStore): Promise<unknown> {
  try {
    const files = job.files && (await filesOf(job, ports));
    const answer = await ports.send({
      ...job.input,
      call: job.call,
      files,
      expects: 'json',
    });
    await store.judge(job, { state: 'sent', sentAt: ports.clock.now() });
    return answer;
  } catch (error) {
    if (error instanceof ServerFault) await store.noteFault(job, error.message);
    if (!(error instanceof Refusal)) throw error;
    const refusal = {
      code: error.code,
      detail: error.message,
      errors: error.extras.errors,
    };
    await store.judge(job, { state: 'refused', refusal });
    return error;
  }
}

export function jobTasks(
  ports: Ports,
  store: JobStore,
  lane: 'writes' | 'uploads',
  onVerdict: (job: StoredJob, verdict: unknown) => void
): Task[] {
  return readyJobs(store.all())
    .filter(({ files }) => Boolean(files) === (lane === 'uploads'))
    .map((job) => ({
      key: job.id,
      run: () =>
        ports.lock(`${ports.memberId}/${lane}`, async () => {
          const current = await store.reload(job.id);
          if (current?.state !== 'waiting' || current.revision !== job.revision) return;
          onVerdict(job, await deliver(job, ports, store));
        }),
    }));
}
