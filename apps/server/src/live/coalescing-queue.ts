import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';

/** Returns a function that queues an item for `flush`. Flushes never overlap, and equal items that wait together count once. */
export function createCoalescingQueue<Item>(
  flush: (items: Item[]) => unknown,
  runInBackground: (work: Promise<unknown>) => void,
) {
  const queuedItems = new Map<string, Item>();
  const limit = pLimit(1);

  async function flushQueue() {
    await setImmediate();
    const items = [...queuedItems.values()];
    queuedItems.clear();
    await flush(items);
  }

  return function enqueueItem(item: Item) {
    if (queuedItems.size === 0) runInBackground(limit(flushQueue));
    queuedItems.set(JSON.stringify(item), item);
  };
}
