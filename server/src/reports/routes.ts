import type { Router } from '../http/router';

export function reportRoutes(_router: Router): void {}
