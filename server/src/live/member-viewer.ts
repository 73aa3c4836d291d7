import type { Change } from '@lorrybook/domain/api/changes';
import type { Member } from '@lorrybook/domain/company/members';
import { isStaff } from '@lorrybook/domain/company/roles';
import { findCaller } from '../auth/callers';
import { TOKEN_LIFE_MS } from '../auth/sessions';
import { asMember } from '../db/work';
import type { Services } from '../services';
import { readPositions, visibleTripIds } from '../tracking/queries';
import type { Connection } from './connection';
import type { Hub, Stop } from './hub';

export interface MemberViewer {
  /** Replaces the set of trips whose positions this viewer is sent. */
  watch(tripIds: string[]): void;
}

function mayHear(member: Member, { topic, id, memberId, onlyMember }: Change): boolean {
  if (memberId === member.id || topic === 'company') return true;
  if (topic === 'trip' && id === member.linkTripId) return true;
  return isStaff(member.role) && !onlyMember;
}

/** Serves a signed-in member: the ids of what changed, and the positions of trips on screen. */
export function serveMember(
  services: Services,
  hub: Hub,
  connection: Connection,
  token: string
): MemberViewer {
  const watched = new Map<string, Stop>();
  let wanted: string[] = [];
  let admitted: Member | undefined;

  function unwatch(tripId: string): void {
    watched.get(tripId)?.();
    watched.delete(tripId);
  }

  const applyWatch = connection.oneAtATime(async () => {
    const member = admitted;
    if (!member) return;
    const ids = new Set(wanted);
    for (const id of watched.keys()) if (!ids.has(id)) unwatch(id);
    const added = [...ids].filter((id) => !watched.has(id));
    if (added.length === 0) return;
    const positions = await asMember(services, member, async (work) => {
      const allowed = await visibleTripIds(work, added);
      if (!connection.isOpen) return [];
      // Listening begins before the reading, so that no move falls between the two.
      for (const id of allowed) {
        const stop = hub.onPosition(member.companyId, id, (position) =>
          connection.send({ type: 'position', position })
        );
        watched.set(id, stop);
      }
      return readPositions(work, allowed);
    });
    for (const position of positions) connection.send({ type: 'position', position });
  });

  function hear(member: Member, all: Change[]): void {
    connection.sendChanges(all.filter((change) => mayHear(member, change)));
    for (const { topic, id } of all) {
      if (topic === 'member' && id === member.id) connection.end('signInAgain');
      if (topic === 'trip' && !isStaff(member.role) && wanted.includes(id)) {
        // It may have gone to another driver.
        unwatch(id);
        applyWatch();
      }
    }
  }

  const admit = connection.oneAtATime(async () => {
    const caller = await findCaller(services, token);
    const member = caller?.member;
    if (!member) return connection.end('signInAgain');
    const expiry = setTimeout(() => connection.end('signInAgain'), TOKEN_LIFE_MS);
    connection.untilEnd(() => clearTimeout(expiry));
    connection.untilEnd(hub.onChanges(member.companyId, (all) => hear(member, all)));
    connection.untilEnd(
      hub.onSignOut(caller.sessionId, () => connection.end('signInAgain'))
    );
    // Access may have ended after it was read and before anyone was listening for that.
    const now = (await findCaller(services, token))?.member;
    if (now?.id !== member.id || now.role !== member.role) {
      return connection.end('signInAgain');
    }
    admitted = member;
    connection.send({ type: 'ready' });
    applyWatch();
  });

  connection.untilEnd(() => {
    for (const id of watched.keys()) unwatch(id);
  });
  admit();
  return {
    watch(tripIds) {
      wanted = tripIds;
      applyWatch();
    },
  };
}
