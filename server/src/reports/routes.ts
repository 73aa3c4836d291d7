import { reportCalls } from '@lorrybook/domain/reports/calls';
import type { Router } from '../http/router';
import { readReport } from './report';

export function reportRoutes(router: Router): void {
  router.scoped(reportCalls.read, (work, { query }) => readReport(work, query));
}
