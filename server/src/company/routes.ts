import { branchCalls } from '@lorrybook/domain/company/branches';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { issuerCalls } from '@lorrybook/domain/company/issuers';
import { memberCalls } from '@lorrybook/domain/company/members';
import { issueDriverCode } from '../auth/driver-codes';
import type { Router } from '../http/router';
import {
  addBranch,
  listBranches,
  misplacedBranches,
  readBranch,
  updateBranch,
} from './branches';
import { updateCompany } from './company';
import { inviteMember } from './invite';
import { listGstins } from './issuers';
import { listMembers, readMember } from './members';
import { setUpCompany } from './set-up';

export function companyRoutes(router: Router): void {
  router.direct(companyCalls.create, ({ body }, { caller }) =>
    setUpCompany(router.services, caller, body)
  );
  router.scoped(companyCalls.update, (work, { body }) => updateCompany(work, body));
  router.scoped(issuerCalls.list, async (work) => ({
    items: (await listGstins(work)).map((gstin) => ({ gstin })),
  }));

  router.scoped(branchCalls.list, (work, { query }) => listBranches(work, query));
  router.scoped(branchCalls.misplaced, async (work) => ({
    items: await misplacedBranches(work),
  }));
  router.scoped(branchCalls.read, (work, { params }) => readBranch(work, params.id));
  router.once(branchCalls.create, {
    write: (work, { body }) => addBranch(work, body),
    read: (work, { body }) => readBranch(work, body.id),
  });
  router.scoped(branchCalls.update, (work, { params, body }) =>
    updateBranch(work, params.id, body)
  );

  router.scoped(memberCalls.list, (work, { query }) => listMembers(work, query));
  router.scoped(memberCalls.signInCode, async (work, { params }) =>
    issueDriverCode(work, await readMember(work, params.id))
  );
  router.direct(memberCalls.invite, ({ body }, { caller }) =>
    inviteMember(router.services, caller.member, body)
  );
}
