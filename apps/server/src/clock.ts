/** Tests hand in a clock that they move, so that a night takes seconds. */
export interface Clock {
  /** Milliseconds since the epoch. */
  now: () => number;
  /** Never runs the task twice at once. Gives a function that stops it. */
  everySecond: (task: () => Promise<unknown>) => () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  everySecond(task) {
    let running: Promise<unknown> | undefined;
    const timer = setInterval(() => {
      running ??= task().finally(() => (running = undefined));
    }, 1000);
    return () => clearInterval(timer);
  },
};
