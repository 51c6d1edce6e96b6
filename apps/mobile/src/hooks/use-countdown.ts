import { floorTo, SECOND } from '@lowtide/core';
import { useState } from 'react';
import { useNow } from './use-now';

/** Counts down from mount. It follows the clock, so it stays right after the app was suspended. */
export function useCountdown(durationMs: number) {
  const now = useNow(SECOND);
  const [startedAt, setStartedAt] = useState(now);
  return {
    remainingSeconds: Math.max(0, startedAt + durationMs - now) / SECOND,
    restartCountdown: () => setStartedAt(floorTo(Date.now(), SECOND)),
  };
}
