/** The OCPP 1.6J endpoint, and the links that this process holds. */
import { STATUS_CODES, type IncomingMessage, type Server as HttpServer } from 'node:http';
import type { Socket } from 'node:net';
import { limits } from '@lowtide/contract';
import { MINUTE } from '@lowtide/core';
import { and, eq, isNull } from 'drizzle-orm';
import { RPCServer, type RPCClient } from 'ocpp-rpc';
import type { PresenceTracker } from '../chargers/presence';
import type { ChargerRef } from '../charging/changes';
import { isPending, PLANNER } from '../charging/commands';
import type { Context } from '../context';
import { commands } from '../db/schema';
import type { NewsChannel } from '../live/news';
import { admitCharger } from './admission';
import { openLink, type Link } from './link';

interface Admitted extends RPCClient {
  session: ChargerRef;
  handshake: { request: IncomingMessage };
}

export function serveChargers(
  context: Context,
  httpServer: HttpServer,
  channel: NewsChannel,
  presence: PresenceTracker,
) {
  const links = new Map<string, Link>();
  const rpc = new RPCServer({
    protocols: ['ocpp1.6'],
    // Real chargers fail the schemas, leave pings unanswered and send broken text.
    strictMode: false,
    pingIntervalMs: 0,
    maxBadMessages: 50,
    wssOptions: { maxPayload: limits.ocppFrameBytes, skipUTF8Validation: true },
  });

  httpServer.on('upgrade', (request: IncomingMessage, socket: Socket, head: Buffer) => {
    if (request.url?.startsWith('/socket.io/')) return;
    if (!/^\/+ocpp\b/i.test(request.url ?? '')) return void socket.destroy();
    // ocpp-rpc closes the socket when the last path segment is empty.
    request.url = request.url?.replace(/\/+(?=\?|$)/, '');
    // handleUpgrade rejects when the path has invalid percent-encoding.
    rpc
      .handleUpgrade(request, socket.setKeepAlive(true, MINUTE), head)
      .catch(() => socket.destroy());
  });

  rpc.auth((accept, reject, { request }) => {
    const refuse = (status: number) => reject(status, STATUS_CODES[status] ?? '');
    admitCharger(context, request).then(
      (result) => (typeof result === 'number' ? refuse(result) : accept(result)),
      () => refuse(503),
    );
  });

  rpc.on('client', (client: Admitted) => {
    const { session: charger, handshake } = client;
    const replaced = links.get(charger.id)?.drop();
    const link = openLink(context, {
      client,
      socket: handshake.request.socket,
      charger,
      replaced,
      presence,
    });
    links.set(charger.id, link);
    void link.closed.then(() => links.get(charger.id) === link && links.delete(charger.id));
  });

  channel.listen((news) => {
    for (const item of news) {
      const link = 'chargerId' in item && links.get(item.chargerId);
      if (!link) continue;
      if (item.about === 'outbox') link.nudge();
      if (item.about === 'setup') link.setUp();
      if (item.about === 'chargerRemoved') void link.release();
      if (item.about === 'linkEnded' && item.linkId === link.id) void link.close();
    }
  });

  return {
    /** Makes up for news that was lost, and applies the deadlines by the server's clock. */
    async checkOutboxes() {
      const unsent = await context.db
        .select({ chargerId: commands.chargerId, requestedBy: commands.requestedBy })
        .from(commands)
        .where(and(isPending, eq(commands.released, true), isNull(commands.sentAt)));
      const awaited = new Set(
        unsent.filter((it) => it.requestedBy !== PLANNER).map((it) => it.chargerId),
      );
      for (const [chargerId, link] of links) link.hurry(awaited.has(chargerId));
      for (const { chargerId } of unsent) links.get(chargerId)?.nudge();
    },

    close: () => Promise.all([...[...links.values()].map((link) => link.close()), rpc.close({})]),
  };
}
