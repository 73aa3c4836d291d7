import type { JobDraft, StoredJob } from './job';
import { createTurns, keyPrefix, type Ports, readAll, readOne } from './ports';

/** Sent jobs are remembered so that a screen with older data still shows them as done. */
const SENT_JOBS_KEPT = 200;

export type Verdict = Pick<StoredJob, 'state' | 'refusal' | 'sentAt'>;

export type Shown = Pick<StoredJob, 'label' | 'display'>;

export interface JobStore {
  /** In the order of saving. */
  all: () => StoredJob[];
  save: (draft: JobDraft) => Promise<StoredJob>;
  /** Ignored if the job was replaced or discarded since it was read. */
  judge: (job: StoredJob, verdict: Verdict) => Promise<void>;
  /** Counts a 5xx against the job, and leaves its state alone. */
  noteFault: (job: StoredJob, detail: string) => Promise<void>;
  /** Changes how a job is shown, and nothing that is sent. */
  relabel: (id: string, shown: Shown) => Promise<void>;
  remove: (id: string) => Promise<void>;
  /** Reads a job again, in case another tab changed it. */
  reload: (id: string) => Promise<StoredJob | undefined>;
}

function fileNames(job: StoredJob | undefined): string[] {
  return job && job.state !== 'sent' ? Object.values(job.files ?? {}) : [];
}

/** One stored value a job, so that no write can damage another job. */
export async function openJobStore(
  ports: Ports,
  onChange: () => void
): Promise<JobStore> {
  const { memberId, storage, files, clock } = ports;
  const prefix = keyPrefix(memberId, 'jobs');
  const inTurn = createTurns(ports.lock, prefix);
  let jobs: StoredJob[] = [];

  function remember(id: string, job: StoredJob | undefined): void {
    jobs = [...jobs.filter((other) => other.id !== id), ...(job ? [job] : [])].sort(
      (a, b) => a.position - b.position
    );
    onChange();
  }

  /** Files are written before their job and removed after it, so no job is ever without them. */
  async function replace(before: StoredJob | undefined, job?: StoredJob): Promise<void> {
    const id = job?.id ?? before?.id;
    if (!id) return;
    await (job
      ? storage.setItem(prefix + id, JSON.stringify(job))
      : storage.removeItem(prefix + id));
    remember(id, job);
    const kept = fileNames(job);
    const spent = fileNames(before).filter((name) => !kept.includes(name));
    await Promise.allSettled(spent.map(files.remove));
  }

  async function keepFiles(
    sources: Record<string, string>,
    revision: string
  ): Promise<Record<string, string>> {
    const names: Record<string, string> = {};
    for (const [field, uri] of Object.entries(sources)) {
      const extension = /^data:image\/png|\.png$/.test(uri) ? 'png' : 'jpg';
      const name = `${memberId}_${revision}_${field}.${extension}`;
      await files.keep(name, uri);
      names[field] = name;
    }
    return names;
  }

  const read = (id: string): Promise<StoredJob | undefined> =>
    readOne(storage, prefix + id);

  async function save({ call, needs = [], ...draft }: JobDraft): Promise<StoredJob> {
    const before = await read(draft.id);
    const revision = ports.newId();
    const job: StoredJob = {
      ...draft,
      call: { method: call.method, path: call.path },
      needs,
      files: draft.files && (await keepFiles(draft.files, revision)),
      position:
        before?.position ?? Math.max(clock.now(), (jobs.at(-1)?.position ?? 0) + 1),
      revision,
      state: 'waiting',
    };
    await replace(before, job);
    return job;
  }

  async function judge({ id, revision }: StoredJob, verdict: Verdict): Promise<void> {
    const job = await read(id);
    if (job?.revision !== revision) return remember(id, job);
    await replace(job, { ...job, refusal: undefined, ...verdict });
    const sent = jobs.filter(({ state }) => state === 'sent');
    for (const old of sent.slice(0, -SENT_JOBS_KEPT)) await replace(old);
  }

  async function noteFault({ id, revision }: StoredJob, detail: string): Promise<void> {
    const job = await read(id);
    if (job?.revision !== revision) return;
    const count = (job.faults?.count ?? 0) + 1;
    await replace(job, { ...job, faults: { count, detail } });
  }

  await inTurn(async () => {
    jobs = (await readAll<StoredJob>(storage, prefix))
      .map(([, job]) => job)
      .sort((a, b) => a.position - b.position);
    const inUse = new Set(jobs.flatMap(fileNames));
    const strays = (await files.list()).filter(
      (name) => name.startsWith(memberId) && !inUse.has(name)
    );
    await Promise.allSettled(strays.map(files.remove));
  });

  return {
    all: () => jobs,
    save: (draft) => inTurn(() => save(draft)),
    judge: (job, verdict) => inTurn(() => judge(job, verdict)),
    noteFault: (job, detail) => inTurn(() => noteFault(job, detail)),
    relabel: (id, shown) =>
      inTurn(async () => {
        const job = await read(id);
        if (job) await replace(job, { ...job, ...shown });
      }),
    remove: (id) => inTurn(async () => replace(await read(id))),
    reload: (id) =>
      inTurn(async () => {
        const job = await read(id);
        remember(id, job);
        return job;
      }),
  };
}
