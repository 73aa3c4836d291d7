/** In tests and benchmarks one user does the work of hundreds. Their calls are still counted. */
export const BUSY_USERS = { CALLS_PER_MINUTE: '100000000' };
