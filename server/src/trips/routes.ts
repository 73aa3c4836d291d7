import type { Router } from '../http/router';

export function tripRoutes(_router: Router): void {}
