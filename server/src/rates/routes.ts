import type { Router } from '../http/router';

export function rateRoutes(_router: Router): void {}
