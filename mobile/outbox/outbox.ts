import { faultText } from '@lorrybook/domain/language/translate';
import type { Fix } from '@lorrybook/domain/tracking/ping-rule';
import { isStuck, type JobDraft, SET_ASIDE, type StoredJob } from './job';
import { openJobStore, type Shown } from './job-store';
import { jobTasks } from './job-tasks';
import { createLane } from './lane';
import { openPingQueue, type PingState } from './ping-queue';
import { keyPrefix, type Ports } from './ports';

/** The tab that saved a job gets this long to send it and hear the answer. */
const OTHER_TAB_GRACE_MS = 5_000;

export interface OutboxState extends PingState {
  jobs: StoredJob[];
}

export interface OutboxEvents {
  onChange?: (state: OutboxState) => void;
  /** The server's answer to a job, or its `Refusal`. */
  onVerdict?: (job: StoredJob, verdict: unknown) => void;
}

export interface Outbox {
  state: () => OutboxState;
  /** Resolves once the job and its files are on the device's storage. */
  saveJob: (draft: JobDraft) => Promise<StoredJob>;
  relabelJob: (id: string, shown: Shown) => Promise<void>;
  retryJob: (id: string) => Promise<void>;
  /** Parks a stuck job as if refused, so that whatever does not need it goes on. */
  setJobAside: (id: string) => Promise<void>;
  discardJob: (id: string) => Promise<void>;
  addPing: (tripId: string, fix: Fix) => Promise<void>;
  retryPings: (tripId: string) => void;
  discardPings: (tripId: string) => Promise<void>;
  dismissDropped: () => Promise<void>;
  /** Sends whatever is due, and resolves when nothing more can go for now. */
  flush: () => Promise<void>;
  /** The same, without waiting out any backoff. */
  flushNow: () => Promise<void>;
  noticeOtherTab: (key: string) => Promise<void>;
  close: () => void;
}

/**
 * One member's unsent work. Writes, uploads and pings each have a lane, so that a photo on a
 * slow link holds up only what depends on it.
 */
export async function openOutbox(
  ports: Ports,
  events: OutboxEvents = {}
): Promise<Outbox> {
  const { clock, memberId } = ports;
  const state = (): OutboxState => ({ jobs: jobs.all(), ...pings.state() });
  const announce = (): void => events.onChange?.(state());
  const jobs = await openJobStore(ports, announce);
  const pings = await openPingQueue(ports, announce);

  const onVerdict = (job: StoredJob, verdict: unknown): void => {
    events.onVerdict?.(job, verdict);
    // A verdict in one lane can free a job or a trip's pings in another.
    void flush();
  };
  const lanes = [
    createLane(clock, () => jobTasks(ports, jobs, 'writes', onVerdict)),
    createLane(clock, () => jobTasks(ports, jobs, 'uploads', onVerdict)),
    createLane(clock, () => pings.tasks(jobs.all())),
  ];

  async function flush(): Promise<void> {
    let before: StoredJob[];
    do {
      before = jobs.all();
      await Promise.all(lanes.map((lane) => lane.drain()));
    } while (progressOf(before) !== progressOf(jobs.all()));
  }

  function flushNow(): Promise<void> {
    for (const lane of lanes) lane.forgive();
    return flush();
  }

  async function thenFlush<T>(change: Promise<T>, send = flushNow): Promise<T> {
    const result = await change;
    void send();
    return result;
  }

  async function retryJob(id: string): Promise<void> {
    const job = await jobs.reload(id);
    if (job?.state === 'refused') await jobs.judge(job, { state: 'waiting' });
  }

  async function setJobAside(id: string): Promise<void> {
    const job = await jobs.reload(id);
    if (!job?.faults || !isStuck(job)) return;
    const refusal = { code: SET_ASIDE, detail: job.faults.detail };
    await jobs.judge(job, { state: 'refused', refusal });
  }

  async function noticeOtherTab(key: string): Promise<void> {
    const jobPrefix = keyPrefix(memberId, 'jobs');
    if (key.startsWith(jobPrefix)) await jobs.reload(key.slice(jobPrefix.length));
    else if (key.startsWith(keyPrefix(memberId, 'pings'))) await pings.reload(key);
    else return;
    clock.after(OTHER_TAB_GRACE_MS, flush);
  }

  return {
    state,
    saveJob: (draft) => thenFlush(jobs.save(draft).catch(explainStorageFault)),
    relabelJob: jobs.relabel,
    retryJob: (id) => thenFlush(retryJob(id)),
    setJobAside: (id) => thenFlush(setJobAside(id)),
    discardJob: (id) => thenFlush(jobs.remove(id)),
    addPing: (tripId, fix) => thenFlush(pings.add(tripId, fix), flush),
    retryPings: (tripId) => {
      pings.retry(tripId);
      void flushNow();
    },
    discardPings: pings.discard,
    dismissDropped: pings.dismissDropped,
    flush,
    flushNow,
    noticeOtherTab,
    close: () => {
      for (const lane of lanes) lane.close();
    },
  };
}

/** Each system has its own words for a full device, and none is meant for users. */
function explainStorageFault(cause: unknown): never {
  throw new Error(
    faultText(
      'This could not be saved on the device, which may be full. Free some space and try again.'
    ),
    { cause }
  );
}

function progressOf(jobs: StoredJob[]): string {
  return jobs.flatMap(({ id, state }) => (state === 'waiting' ? id : [])).join();
}
