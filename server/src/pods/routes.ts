import type { Router } from '../http/router';

export function podRoutes(_router: Router): void {}
