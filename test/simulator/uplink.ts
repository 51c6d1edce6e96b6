import ocppRpc, { RPCClient, type IHandlersOption } from 'ocpp-rpc';

type ClientOptions = ConstructorParameters<typeof RPCClient>[0];

export interface Outgoing {
  action: string;
  /** Read on sending, when the transaction's id is known. */
  payload: () => object;
  onAnswer?: (answer: { transactionId?: number }) => void;
}

/** Undefined leaves the call unanswered. */
export type Answerer = (action: string, payload: never) => object | undefined;

/** OCPP has a charger keep these while it is offline, and repeat them until they are acknowledged. */
const KEPT = ['StartTransaction', 'MeterValues', 'StopTransaction'];

/** A charger's socket and its queue. The schemas are enforced, so it also checks what the server sends. */
export class Uplink {
  private client: RPCClient | null = null;
  private queue: Outgoing[] = [];
  private sending: Promise<void> | null = null;

  constructor(private readonly answer: Answerer) {}

  get isOpen() {
    return this.client?.state === RPCClient.OPEN;
  }

  async open(endpoint: string, identity: string, first: Outgoing[]) {
    const options: Partial<ClientOptions> = {
      endpoint,
      identity,
      protocols: ['ocpp1.6'],
      strictMode: true,
      reconnect: false,
      pingIntervalMs: 0,
    };
    const client = new RPCClient(options as ClientOptions);
    client.handle(({ method = '', params }: IHandlersOption) =>
      Promise.resolve(
        this.answer(method, params as never) ?? (ocppRpc.NOREPLY as unknown as object),
      ),
    );
    await client.connect();
    this.client = client;
    this.queue = [...first, ...this.queue.filter(({ action }) => KEPT.includes(action))];
  }

  async close() {
    await this.client?.close({ force: true });
    await this.sending;
  }

  send(message: Outgoing) {
    if (this.isOpen || KEPT.includes(message.action)) this.queue.push(message);
    void this.flush();
  }

  get isIdle() {
    return !this.isOpen || this.queue.length === 0;
  }

  /** Sends until the queue is empty or a message fails; that one is tried again at the next flush. */
  flush() {
    return (this.sending ??= this.sendAll());
  }

  private async sendAll() {
    // Lets the answer to a command go out ahead of what the command caused.
    await new Promise((resolve) => setImmediate(resolve));
    for (let next = this.queue[0]; next && this.isOpen; next = this.queue[0]) {
      const answer = await this.client?.call(next.action, next.payload()).catch(() => null);
      if (!answer) break;
      this.queue.shift();
      next.onAnswer?.(answer);
    }
    this.sending = null;
  }
}
