import { randomUUID } from 'node:crypto';
import { type Credentials, createAuthorizedExchange } from '../../mobile/api/authorized';
import { type Outbox, type OutboxEvents, openOutbox } from '../../mobile/outbox/outbox';
import type { Ports } from '../../mobile/outbox/ports';
import { manualClock, memoryFiles, memoryStorage } from '../../mobile/outbox/testing';
import type { Person } from '../../server/src/testing/firm';

export interface Hop {
  path: string;
  init: RequestInit;
  /** Takes the request to the real server. */
  deliver: () => Promise<Response>;
}

/** The network between a device and the server. */
export type Link = (hop: Hop) => Promise<Response>;

export const goodLink: Link = ({ deliver }) => deliver();
export const noSignal: Link = () =>
  Promise.reject(new TypeError('Network request failed'));

type Operation = (...args: never[]) => Promise<unknown>;

/** A phone that runs the app's real client and outbox. Only its hardware is made up. */
export class Device {
  readonly storage = memoryStorage();
  readonly files = memoryFiles();
  readonly clock = manualClock(Date.now());
  link = goodLink;
  credentials: Credentials | null = null;
  sessionsEnded = 0;
  /** Runs before and after each use of storage, files, keychain or network. */
  atEachAwait: () => Promise<void> | void = () => {};
  /** Lets a test damage the outbox from outside. */
  tamper = (ports: Ports): Ports => ports;
  private life = new AbortController();

  constructor(private person: Person) {
    this.signIn(person);
  }

  signIn(person: Person): void {
    this.person = person;
    this.credentials = person.tokens ? { email: person.email, ...person.tokens } : null;
  }

  /** Stops the app dead. Whatever it was waiting for never returns. */
  kill(): void {
    this.life.abort();
  }

  /** Aborted when this run of the app is killed. */
  get running(): AbortSignal {
    return this.life.signal;
  }

  /** Starts the app from what is stored, after killing any run before it. */
  async launch(events?: OutboxEvents): Promise<Outbox> {
    this.kill();
    this.life = new AbortController();
    const { email, member, url: baseUrl } = this.person;
    const { fetch: mortalFetch, ...keychain } = this.mortal({
      fetch: (url: string, init: RequestInit) =>
        this.link({ path: new URL(url).pathname, init, deliver: () => fetch(url, init) }),
      read: async () => this.credentials,
      write: async (credentials: Credentials | null) => {
        this.credentials = credentials;
      },
    });
    const exchangeAs = createAuthorizedExchange(
      { baseUrl, fetch: mortalFetch },
      keychain,
      () => this.sessionsEnded++
    );
    const { values: _values, ...storage } = this.storage;
    const { running } = this;
    return openOutbox(
      this.tamper({
        memberId: member.id,
        storage: this.mortal(storage),
        files: this.mortal({ ...this.files }),
        clock: this.clock,
        send: (request) => exchangeAs(email, { ...request, signal: running }),
        lock: (_name, work) => work(),
        newId: randomUUID,
      }),
      events
    );
  }

  private mortal<T extends Record<string, Operation>>(port: T): T {
    const { running } = this;
    const pause = async (): Promise<void> => {
      if (!running.aborted) await this.atEachAwait();
      if (running.aborted) await new Promise(() => {});
    };
    const guard =
      (operation: Operation): Operation =>
      async (...args) => {
        await pause();
        return operation(...args).finally(pause);
      };
    return Object.fromEntries(
      Object.entries(port).map(([name, operation]) => [name, guard(operation)])
    ) as T;
  }
}
