import type { Member } from '@lorrybook/domain/company/members';
import { FifoMap } from 'toad-cache';
import { admit } from '../auth/access';
import { type Caller, TOKEN_LIFE_MS } from '../auth/sessions';
import type { Services } from '../services';

/** How many senders, and how many trips, one server remembers between uploads. */
export const REMEMBERED = 30_000;

export type Sender = Caller & { member: Member };

/**
 * Those who have sent pings lately, which saves looking each one up again. Being remembered
 * grants nothing: the statement that stores an upload checks its token and role itself.
 */
export class Senders {
  private readonly known = new FifoMap<Sender>(REMEMBERED, TOKEN_LIFE_MS);

  constructor(private readonly services: Services) {}

  recall(authorization: string | undefined): Sender | Promise<Sender> {
    return this.known.get(authorization) ?? this.admit(authorization);
  }

  /** Checks the sender's access afresh, and throws if it has ended. */
  async admit(authorization: string | undefined): Promise<Sender> {
    this.known.delete(authorization);
    const sender = (await admit(this.services, 'member', authorization)) as Sender;
    this.known.set(authorization, sender);
    return sender;
  }
}
