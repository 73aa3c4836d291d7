import type { Router } from './router';

/** Repeats a job while the server runs. Every server runs it, so it must be safe to repeat. */
export function repeatChore(
  { app }: Router,
  everyMs: number,
  chore: () => Promise<unknown>
): void {
  let running: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    running ??= chore()
      .catch((error) => app.log.error({ err: error }, 'A background job failed'))
      .finally(() => {
        running = undefined;
      });
  }, everyMs).unref();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
}
