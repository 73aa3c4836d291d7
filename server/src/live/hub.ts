import type { Change } from '@lorrybook/domain/api/changes';
import type { TripPosition } from '@lorrybook/domain/tracking/position';
import type { FeedEvent } from '../db/change-feed';

export type Stop = () => void;

/** Listeners by key, so that an event costs only those who asked for it. */
class Topics<Event> {
  private readonly listeners = new Map<string, Set<(event: Event) => void>>();

  on(key: string, listener: (event: Event) => void): Stop {
    const group = this.listeners.get(key) ?? new Set();
    this.listeners.set(key, group.add(listener));
    return () => {
      if (group.delete(listener) && group.size === 0) this.listeners.delete(key);
    };
  }

  emit(key: string, event: Event): void {
    for (const listener of this.listeners.get(key) ?? []) listener(event);
  }
}

/** Hands the feed's events to this server's viewers. Every key is scoped to a company. */
export class Hub {
  private readonly companies = new Topics<Change[]>();
  private readonly consignments = new Topics<void>();
  private readonly positions = new Topics<TripPosition>();
  private readonly signOuts = new Topics<void>();

  onChanges(companyId: string, listener: (changes: Change[]) => void): Stop {
    return this.companies.on(companyId, listener);
  }

  onConsignment(companyId: string, id: string, listener: () => void): Stop {
    return this.consignments.on(companyId + id, listener);
  }

  onPosition(
    companyId: string,
    tripId: string,
    listener: (position: TripPosition) => void
  ): Stop {
    return this.positions.on(companyId + tripId, listener);
  }

  onSignOut(sessionId: string, listener: () => void): Stop {
    return this.signOuts.on(sessionId, listener);
  }

  deliver(event: FeedEvent): void {
    if (event.kind === 'signOut') {
      this.signOuts.emit(event.sessionId);
    } else if (event.kind === 'position') {
      this.positions.emit(event.companyId + event.position.tripId, event.position);
    } else {
      this.companies.emit(event.companyId, event.changes);
      for (const { topic, id } of event.changes) {
        if (topic === 'consignment') this.consignments.emit(event.companyId + id);
      }
    }
  }
}
