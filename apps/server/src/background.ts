import type { Logger } from 'pino';

/** Keeps track of work that nobody waits for. */
export function createBackground(log: Logger) {
  const running = new Set<Promise<unknown>>();
  return {
    run: (work: Promise<unknown>) => {
      const tracked = work
        .catch((err: unknown) => log.error({ err }, 'Background work failed'))
        .finally(() => running.delete(tracked));
      running.add(tracked);
      return tracked;
    },
    idle: async () => {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
