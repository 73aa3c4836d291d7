import { brokenRule, found } from '@lorrybook/domain/api/problem';
import { authCalls, meCalls } from '@lorrybook/domain/auth/calls';
import type { Member } from '@lorrybook/domain/company/members';
import { HOUR_MS } from '@lorrybook/domain/time';
import { dropLapsedAllowances } from '../auth/allowances';
import { dropExpiredCodes, redeemCode, sendCode } from '../auth/codes';
import { acceptInvite, memberAtSignIn } from '../auth/invites';
import {
  closeSession,
  dropExpiredSessions,
  findGrant,
  findOrAddUser,
  openSession,
  refreshSession,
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
  router.direct(authCalls.refresh, ({ body }) =>
    refreshSession(services, body.refreshToken)
  );
  const signOut = async (sessionId: string): Promise<void> => {
    await closeSession(services, sessionId);
    await forgetDevice(db, sessionId);
  };
  router.direct(authCalls.signOut, (_, { caller }) => signOut(caller.sessionId));
  router.direct(authCalls.revoke, async ({ body }) => {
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

  for (const drop of [dropExpiredCodes, dropExpiredSessions, dropLapsedAllowances]) {
    repeatChore(router, HOUR_MS, () => drop(services));
  }
}
