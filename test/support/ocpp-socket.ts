import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';

const CALL = 2;
const CALL_RESULT = 3;

interface OcppSocketOptions extends WebSocket.ClientOptions {
  protocols?: string[];
  /** Returns a payload, the raw text of a frame, null for no reply, or undefined for `Accepted`. */
  answer?: (
    action: string,
    payload: unknown,
    messageId: string,
  ) => object | string | null | undefined;
}

/** An OCPP-J client with no validation. `call` resolves a CALLERROR as `{ error }`. */
export async function openOcppSocket(
  url: string,
  { protocols = ['ocpp1.6'], answer, ...options }: OcppSocketOptions = {},
) {
  const socket = new WebSocket(url.replace(/^http/, 'ws'), protocols, options);
  const resolversById = new Map<string, (reply: unknown) => void>();
  const received: { action: string; payload: unknown }[] = [];

  socket.on('message', (data: Buffer) => {
    const [messageType, messageId, ...fields] = JSON.parse(data.toString()) as [
      number,
      string,
      string,
      unknown,
    ];
    if (messageType !== CALL) {
      resolversById.get(messageId)?.(messageType === CALL_RESULT ? fields[0] : { error: fields });
      resolversById.delete(messageId);
      return;
    }
    const [action, payload] = fields;
    received.push({ action, payload });
    const reply = answer?.(action, payload, messageId);
    if (typeof reply === 'string') socket.send(reply);
    else if (reply !== null)
      socket.send(JSON.stringify([CALL_RESULT, messageId, reply ?? { status: 'Accepted' }]));
  });
  await once(socket, 'open');
  // A killed server resets the connection.
  socket.on('error', () => undefined);

  return {
    socket,
    received,
    call: (action: string, payload: unknown = {}) =>
      new Promise<unknown>((resolve) => {
        const messageId = randomUUID();
        resolversById.set(messageId, resolve);
        socket.send(JSON.stringify([CALL, messageId, action, payload]));
      }),
  };
}
