import { brokenRule, found } from '@lorrybook/domain/api/problem';
import { authCalls, meCalls } from '@lorrybook/domain/auth/calls';
import type { Member } from '@lorrybook/domain/company/members';
import { HOUR_MS } from '@lorrybook/domain/time';
import { dropLapsedAllowances } from '../auth/allowances';
import { dropExpiredCodes, redeemCode, sendCode } from '../auth/codes';
import { redeemDriverCode } from '../auth/driver-codes';
import { acceptInvite, memberAtSignIn } from '../auth/invites';
import { closeLink, dropExpiredLinks, isLinkToken } from '../auth/links';
import { hashSecret } from '../auth/secrets';
import {
  closeSession,
  dropExpiredSessions,
  findGrant,
  findOrAddUser,
  openSession,
  refreshSession,
  sessionsOf,
} from '../auth/sessions';
import { assertMaySignIn } from '../auth/sign-up';
import { updateMember } from '../company/members';
import { asMember } from '../db/work';
import { repeatChore } from '../http/chores';
import type { Router } from '../http/router';
import { subscriberOf } from '../network';
import { forgetDevice } from '../notifications/devices';
import { startInbox } from '../notifications/inbox';
import { describeCaller } from './me';

export function authRoutes(router: Router): void {
  const { services } = router;
  const { db } = services.database;
  const welcome = (member: Member): Promise<void> =>
    asMember(services, member, (work) => startInbox(work, member.id));
  const signOut = async (sessionId: string): Promise<void> => {
    await closeSession(services, sessionId);
    await forgetDevice(db, sessionId);
  };

  router.direct(authCalls.start, async ({ body }, { request }) => {
    await sendCode(services, body.email, subscriberOf(request.ip));
    return { sentTo: services.mailer.destination };
  });
  router.direct(authCalls.verify, async ({ body }) => {
    await redeemCode(services, body.email, body.code);
    await assertMaySignIn(services, body.email);
    const user = await findOrAddUser(db, body.email);
    const { member, joined } = await memberAtSignIn(db, user);
    if (member && joined) await welcome(member);
    if (member)
      services.changes.publish(member.companyId, [{ topic: 'member', id: member.id }]);
    return { ...(await openSession(services, user.id)), member, joined };
  });
  router.direct(authCalls.redeem, async ({ body }, { request }) => {
    const network = subscriberOf(request.ip);
    const { member, userId } = await redeemDriverCode(services, body.code, network);
    // A new code is how the office deals with a lost phone.
    for (const sessionId of await sessionsOf(db, userId)) await signOut(sessionId);
    services.changes.publish(member.companyId, [{ topic: 'member', id: member.id }]);
    return { ...(await openSession(services, userId)), member, joined: false };
  });
  router.direct(authCalls.refresh, ({ body }) =>
    refreshSession(services, body.refreshToken)
  );
  router.direct(authCalls.signOut, (_, { caller }) =>
    caller.member?.linkTripId
      ? closeLink(services, caller.tokenHash)
      : signOut(caller.sessionId)
  );
  router.direct(authCalls.revoke, async ({ body }) => {
    if (isLinkToken(body.refreshToken))
      return closeLink(services, hashSecret(body.refreshToken));
    const grant = await findGrant(services, body.refreshToken);
    if (grant) await signOut(grant.sessionId);
  });

  router.direct(meCalls.read, (_, { caller }) => describeCaller(services, caller));
  router.scoped(meCalls.update, (work, { body }) =>
    updateMember(work, work.member.id, body)
  );
  router.direct(meCalls.join, async ({ body }, { caller }) => {
    if (caller.member && caller.member.id !== body.memberId) {
      throw brokenRule('already_member', 'Leave your company before you join another.');
    }
    const member = caller.member ?? (await acceptInvite(db, caller.user, body.memberId));
    if (member && !caller.member) await welcome(member);
    return describeCaller(services, { ...caller, member: found(member, 'Invite') });
  });

  for (const drop of [
    dropExpiredCodes,
    dropExpiredLinks,
    dropExpiredSessions,
    dropLapsedAllowances,
  ]) {
    repeatChore(router, HOUR_MS, () => drop(services));
  }
}
