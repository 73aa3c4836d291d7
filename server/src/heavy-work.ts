import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@lorrybook/domain/api/problem';
import { faultText } from '@lorrybook/domain/language/translate';
import PQueue from 'p-queue';

/** How many jobs of each kind run at once, and how many of one company's may wait. */
const LANES = {
  /** Decoding a POD's pictures and drawing its PDF. */
  pictures: { inAll: 2, perCompany: 1, waiting: 200 },
  /** Reading and checking an uploaded file. */
  imports: { inAll: 2, perCompany: 1, waiting: 10 },
  /** Many rows at once: a page of an export, a report, a month's file, a billing run. */
  rows: { inAll: 4, perCompany: 1, waiting: 200 },
};
export type Lane = keyof typeof LANES;

/** The longest that a job of many rows waits for other companies' transactions to end. */
const GIVE_WAY_MS = 50;

export const busy = (): Refusal =>
  new Refusal(
    429,
    'busy',
    faultText('Your company has a lot under way just now. Try again in a minute.')
  );

/** The embedded database never yields, so other calls are let in before each job. */
const afterOthers =
  <T>(job: () => Promise<T>) =>
  (): Promise<T> =>
    nextTurn().then(job);

/**
 * A job waits behind its own company's jobs first, and only then in the line that all share. So
 * companies take turns, and no one of them can fill a lane.
 */
export class HeavyWork {
  private readonly queues = new Map<string, PQueue>();

  constructor(private readonly connectionsPerCompany: number) {}

  /** Keeps one company's burst, or its calls that wait on one lock, from taking every connection. */
  transact<T>(companyId: string, transaction: () => Promise<T>): Promise<T> {
    const own = this.queue(`connections ${companyId}`, this.connectionsPerCompany);
    const mustWait = own.pending >= own.concurrency;
    return own.add(mustWait ? afterOthers(transaction) : transaction);
  }

  /** Call it outside any transaction, and never from another job of the same lane. */
  async run<T>(lane: Lane, companyId: string, job: () => Promise<T>): Promise<T> {
    const { inAll, perCompany, waiting } = LANES[lane];
    const own = this.queue(`${lane} ${companyId}`, perCompany);
    if (own.size >= waiting) throw busy();
    return own.add(async () => {
      if (lane === 'rows') await this.giveWay(companyId);
      return this.queue(lane, inAll).add(afterOthers(job));
    });
  }

  /** A call of twenty statements would otherwise wait for a page of rows between each two. */
  private async giveWay(companyId: string): Promise<void> {
    const others = [...this.queues].filter(
      ([key]) => key.startsWith('connections') && !key.endsWith(companyId)
    );
    if (others.length === 0) return;
    await Promise.race([
      Promise.all(others.map(([, queue]) => queue.onIdle())),
      sleep(GIVE_WAY_MS),
    ]);
  }

  private queue(key: string, concurrency: number): PQueue {
    const queue =
      this.queues.get(key) ??
      new PQueue({ concurrency }).once('idle', () => this.queues.delete(key));
    this.queues.set(key, queue);
    return queue;
  }
}
