import type { Router } from '../http/router';

export function invoiceRoutes(_router: Router): void {}
