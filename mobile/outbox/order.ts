import { type StoredJob, startedTripOf } from './job';

/** The unsent jobs in the order of saving, but each behind those that it needs. */
function inSendingOrder(jobs: StoredJob[]): StoredJob[] {
  const unvisited = new Map(
    jobs.filter(({ state }) => state !== 'sent').map((job) => [job.id, job])
  );
  const ordered: StoredJob[] = [];
  function visit(id: string): void {
    const job = unvisited.get(id);
    if (!job) return;
    unvisited.delete(id);
    job.needs.forEach(visit);
    ordered.push(job);
  }
  for (const { id } of jobs) visit(id);
  return ordered;
}

/** The refused jobs and all that need them, each with the refused job that is the cause. */
export function parkedJobs(jobs: StoredJob[]): Map<string, StoredJob> {
  const parked = new Map<string, StoredJob>();
  for (const job of inSendingOrder(jobs)) {
    const cause =
      job.state === 'refused' ? job : job.needs.map((id) => parked.get(id)).find(Boolean);
    if (cause) parked.set(job.id, cause);
  }
  return parked;
}

/** The jobs that have nothing left to wait for. */
export function readyJobs(jobs: StoredJob[]): StoredJob[] {
  const parked = parkedJobs(jobs);
  const ahead = new Set<string>();
  const linesWithWrites = new Set<string>();
  const linesWithUploads = new Set<string>();
  return inSendingOrder(jobs).filter((job) => {
    if (parked.has(job.id)) return false;
    const waits =
      linesWithWrites.has(job.line) ||
      (Boolean(job.files || job.afterUploads) && linesWithUploads.has(job.line)) ||
      job.needs.some((id) => ahead.has(id));
    ahead.add(job.id);
    (job.files ? linesWithUploads : linesWithWrites).add(job.line);
    return !waits;
  });
}

/** The unsent jobs that cannot go without this one: those that need it, and all of a Start's trip. */
export function dependantsOf(jobs: StoredJob[], job: StoredJob): StoredJob[] {
  const tripId = startedTripOf(job);
  const lost = new Set([job.id]);
  return inSendingOrder(jobs).filter(({ id, needs, input }) => {
    const isOnTrip =
      tripId && (input.params as { id?: string } | undefined)?.id === tripId;
    const depends = id !== job.id && (isOnTrip || needs.some((need) => lost.has(need)));
    if (depends) lost.add(id);
    return depends;
  });
}
