import type { Router } from '../http/router';

export function liveRoutes(_router: Router): void {}
