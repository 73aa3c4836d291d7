import type { Router } from '../http/router';

export function partnerRoutes(_router: Router): void {}
