import type { Router } from '../http/router';

export function notificationRoutes(_router: Router): void {}
