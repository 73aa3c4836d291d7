import { meCalls } from '@lorrybook/domain/auth/calls';
import { memberCalls } from '@lorrybook/domain/company/members';
import type { Router } from '../http/router';
import { changeMember } from './change-member';

export function memberStepRoutes(router: Router): void {
  router.scoped(memberCalls.update, (work, { params, body }) =>
    changeMember(work, params.id, body)
  );
  router.scoped(meCalls.leave, async (work) => {
    await changeMember(work, work.member.id, { active: false });
  });
}
