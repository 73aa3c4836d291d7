import cluster from 'node:cluster';

/**
 * Runs this same command in several processes that share the port. They stop together, so that
 * whatever restarts one server restarts them all.
 */
export function superviseProcesses(count: number): void {
  const stopAll = (): void => {
    for (const worker of Object.values(cluster.workers ?? {})) worker?.process.kill();
  };
  process.on('SIGINT', stopAll).on('SIGTERM', stopAll);
  cluster.on('exit', (_worker, status) => {
    process.exitCode ||= status ?? 1;
    stopAll();
  });
  // One after another, so that a fault in the set-up is told once.
  cluster.on('message', ({ id }) => id < count && cluster.fork());
  cluster.fork();
}
