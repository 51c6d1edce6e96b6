/** One charger's socket, from its opening to its close. */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Socket } from 'node:net';
import { SECOND } from '@lowtide/core';
import { createRPCError, type IHandlersOption, type RPCClient } from 'ocpp-rpc';
import pLimit from 'p-limit';
import type { PresenceTracker } from '../chargers/presence';
import type { ChargerRef } from '../charging/changes';
import type { Context } from '../context';
import { handlersByAction } from './inbound';
import { recordLinkClosed, recordLinkOpened } from './link-records';
import { createOutbox } from './outbound/outbox';

/** With this many calls waiting, the socket is read no further. Nothing is dropped. */
const BACKLOG = 32;

/** A charger that is booting speaks first. One that only reconnects may say nothing. */
const FIRST_WORD_MS = SECOND;

export type Link = ReturnType<typeof openLink>;

interface Connection {
  client: RPCClient;
  socket: Socket;
  charger: ChargerRef;
  /** Settles once this charger's earlier link in this process is closed. */
  replaced: Promise<unknown> | undefined;
  presence: PresenceTracker;
}

export function openLink(
  context: Context,
  { client, socket, charger, replaced, presence }: Connection,
) {
  const { now, log, background } = context;
  const id = randomUUID();
  const outbox = createOutbox(context, client, charger, id);
  const inOrder = pLimit(1);
  let maySend = false;

  void inOrder(async () => {
    await replaced;
    await recordLinkOpened(context, charger, id);
  }).catch((err: unknown) => {
    log.warn({ err }, 'A charger could not be linked');
    socket.destroy();
  });

  function beginSending() {
    clearTimeout(firstWord);
    maySend = true;
    outbox.setUp();
  }
  const firstWord = setTimeout(() => void inOrder(beginSending), FIRST_WORD_MS);

  // The WebSocket library resumes the socket by itself whenever its own buffer drains.
  const holdBack = () => inOrder.pendingCount >= BACKLOG && socket.pause();
  socket.on('resume', holdBack);

  client.handle(async ({ method = '', params: payload }: IHandlersOption) => {
    const arrivedAt = now();
    presence.recordMessage(charger.id, arrivedAt);
    const handler = handlersByAction.get(method);
    if (!handler) throw createRPCError('NotImplemented') as Error;
    clearTimeout(firstWord);
    const handled = inOrder(() => handler(context, { charger, payload, arrivedAt }));
    holdBack();
    try {
      return await handled;
    } catch (err) {
      log.error({ err, action: method }, 'A charger call failed');
      throw createRPCError('InternalError') as Error;
    } finally {
      socket.resume();
      // After the answer has gone out.
      if (!maySend || method === 'BootNotification') setImmediate(beginSending);
    }
  });

  const closed = once(client, 'close').then(async () => {
    clearTimeout(firstWord);
    await outbox.drained();
    const recorded = inOrder(() =>
      recordLinkClosed(context, charger, id, blameSetup ? outbox.suspectStep() : undefined),
    );
    background(recorded);
    await Promise.allSettled([recorded]);
  });

  let blameSetup = true;
  function drop() {
    socket.destroy();
    return closed;
  }

  return {
    id,
    closed,
    drop,
    hurry: outbox.hurry,
    nudge: () => maySend && outbox.nudge(),
    setUp: () => maySend && outbox.setUp(),

    /** Lets the answers under way go out first. */
    close() {
      blameSetup = false;
      client.close({ code: 1001 }).catch(drop);
      setTimeout(() => void drop(), 2 * SECOND).unref();
      return closed;
    },

    /** Leaves the charger with no limit of ours on it. */
    async release() {
      await Promise.allSettled([
        client.call('ClearChargingProfile', {}, { callTimeoutMs: 5 * SECOND }),
      ]);
      await this.close();
    },
  };
}
