import type { Router } from '../http/router';

export function trackingRoutes(_router: Router): void {}
