import type { Call, CallInput } from '@lorrybook/domain/api/call';
import type { FieldError } from '@lorrybook/domain/api/problem';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { RequestParts } from '../api/exchange';

export type CodedLabel = { code: string; [value: string]: unknown };

/** A write that can wait for a connection, as a screen describes it. */
export interface JobDraft<C extends Call = Call, Display = unknown> {
  /** The write's own client id. Saving it again replaces the job, in its place in line. */
  id: string;
  call: C;
  input: Call extends C ? RequestParts : CallInput<C>;
  /** What the Sync screen calls it: a code with its values, or an earlier release's sentence. */
  label: CodedLabel | string;
  /** Jobs of one line are sent in the order of saving. A refused job holds nobody up. */
  line: string;
  /** Other jobs pass an upload in their line. This one waits for it. */
  afterUploads?: boolean;
  /** Ids of jobs that must be accepted first. It is parked for as long as one is refused. */
  needs?: string[];
  /** By form field, the URIs of files to upload. The outbox keeps its own copies. */
  files?: Record<string, string>;
  /** The screen that Fix opens. */
  fix?: { screen: string; params: object };
  /** Whatever a screen needs to show the job before the server has it. */
  display?: Display;
}

export interface JobRefusal {
  code: string;
  detail: string;
  errors?: FieldError[];
}

/**
 * A job as it is stored. Phones hold these across updates of the app, so a field may be added
 * as optional but never changed. Anything more needs a new format in `ports.ts`.
 */
export interface StoredJob
  extends Pick<JobDraft, 'id' | 'label' | 'line' | 'afterUploads' | 'fix' | 'display'> {
  call: Pick<Call, 'method' | 'path'>;
  input: RequestParts;
  needs: string[];
  /** By form field, names in the file store. */
  files?: Record<string, string>;
  /** Its place in line, and also when it was first saved by the device's clock. */
  position: number;
  /** Changes with each save, so that a verdict on older content is not taken for this. */
  revision: string;
  state: 'waiting' | 'refused' | 'sent';
  refusal?: JobRefusal;
  /** How often the server has failed on it with a 5xx, and what it said last. */
  faults?: { count: number; detail: string };
  /** By the device's clock. */
  sentAt?: number;
}

export type Job<C extends Call, Display = unknown> = Omit<
  StoredJob,
  'input' | 'display'
> & { input: CallInput<C>; display: Display };

/** Fewer faults than this are a restart or a hiccup, which nobody needs to hear of. */
export const FAULTS_WHEN_STUCK = 5;

/** It is still tried, in its place, and holds up its line until the user sets it aside. */
export function isStuck({ state, faults }: StoredJob): boolean {
  return state === 'waiting' && (faults?.count ?? 0) >= FAULTS_WHEN_STUCK;
}

/** The code of the refusal that parks a stuck job at the user's wish. */
export const SET_ASIDE = 'set_aside';

export function isJobOf<C extends Call>(
  job: StoredJob,
  call: C
): job is StoredJob & { input: CallInput<C> } {
  return job.call.method === call.method && job.call.path === call.path;
}

/** Whether the job makes this call on the record with this id. */
export function isStepOf(job: StoredJob, call: StoredJob['call'], id: string): boolean {
  return isJobOf(job, call as Call) && (job.input.params as { id?: string }).id === id;
}

/** The trip that the job starts, if it is a Start. */
export function startedTripOf(job: StoredJob): string | undefined {
  return isJobOf(job, tripCalls.start) ? job.input.params.id : undefined;
}
