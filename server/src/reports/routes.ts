import { reportCalls } from '@lorrybook/domain/reports/calls';
import type { Router } from '../http/router';
import { readReport } from './report';

export function reportRoutes(router: Router): void {
  router.direct(
    reportCalls.read,
    ({ query }, { caller }) => readReport(router.services, caller.member, query),
    { heavy: 'rows' }
  );
}
