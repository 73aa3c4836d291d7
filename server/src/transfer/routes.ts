import type { Router } from '../http/router';

export function transferRoutes(_router: Router): void {}
