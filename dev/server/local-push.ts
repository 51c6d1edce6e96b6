import type { AlertKind, PushGateway } from '@lowtide/contract';

interface LocalNotification {
  kind: AlertKind;
  text: string;
}

export type LocalPush = ReturnType<typeof createLocalPush>;

/** A PushGateway that queues notifications in memory until the dev app polls for them. */
export function createLocalPush() {
  const devicesByToken = new Map<string, { userId: string; queue: LocalNotification[] }>();

  const gateway: PushGateway = {
    register({ token, userId }) {
      devicesByToken.set(token, { userId, queue: [] });
      return Promise.resolve();
    },
    notify(userId, kind, text) {
      for (const device of devicesByToken.values()) {
        if (device.userId === userId) device.queue.push({ kind, text });
      }
      return Promise.resolve();
    },
  };

  return {
    gateway,
    drainQueue: (deviceToken: string) => devicesByToken.get(deviceToken)?.queue.splice(0) ?? [],
  };
}
