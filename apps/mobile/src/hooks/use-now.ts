import { floorTo, MINUTE, SECOND } from '@lowtide/core';
import { useSyncExternalStore } from 'react';

function subscribeToClock(onTick: () => void) {
  const timer = setInterval(onTick, SECOND);
  return () => clearInterval(timer);
}

/** The current time, rounded down to `resolutionMs`. The component renders when that value changes. */
export const useNow = (resolutionMs = MINUTE) =>
  useSyncExternalStore(subscribeToClock, () => floorTo(Date.now(), resolutionMs));
