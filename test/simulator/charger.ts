import { obey, type Command, type Habits } from './commands';
import { SimulatedConnector, type SimulatedCar } from './connector';
import { VOLTS } from './profiles';
import { Uplink } from './uplink';

export interface ChargerOptions extends Habits {
  ocppId: string;
  now: () => number;
  maxKw?: number;
  connectors?: number;
  sampleSeconds?: number;
}

const HEARTBEAT_MS = 60_000;

const iso = (at: number) => new Date(at).toISOString();

/** An OCPP 1.6J charger that follows schedules, meters energy and queues its messages while offline. */
export class SimulatedCharger {
  readonly habits: Habits;
  readonly connectors: SimulatedConnector[];
  /** Every call from the server. */
  readonly received: { action: string; payload: Command; at: number }[] = [];
  /** Every stretch in which a car drew power. */
  readonly delivered: {
    connectorNo: number;
    from: number;
    to: number;
    amps: number;
    kwh: number;
  }[] = [];
  /** When it last left a call unanswered. */
  lastIgnoredAt?: number;
  /** Called after each command, which may have changed the draw. */
  onCommand?: () => void;

  private readonly uplink = new Uplink((action, payload) => this.answer(action, payload));
  private readonly reported = new Map<SimulatedConnector, string>();
  private time: number;
  private heartbeatAt = 0;
  private booted = false;

  constructor(readonly options: ChargerOptions) {
    const { maxKw = 22, connectors = 2 } = options;
    this.habits = { ...options };
    this.time = options.now();
    this.connectors = Array.from(
      { length: connectors },
      (_, index) =>
        new SimulatedConnector(index + 1, (maxKw * 1000) / VOLTS / 3, () => this.connectors),
    );
  }

  get isConnected() {
    return this.uplink.isOpen;
  }

  get isIdle() {
    return this.uplink.isIdle;
  }

  connector(number: number) {
    const connector = this.connectors[number - 1];
    if (!connector) throw new Error(`There is no connector ${number}.`);
    return connector;
  }

  async connect(serverUrl: string) {
    const identity = {
      chargePointVendor: 'Lowtide',
      chargePointModel: 'Simulator',
      firmwareVersion: '1.0',
    };
    const boot = this.booted ? [] : [{ action: 'BootNotification', payload: () => identity }];
    await this.uplink.open(`${serverUrl.replace(/^http/, 'ws')}/ocpp`, this.options.ocppId, boot);
    this.booted = true;
    this.reported.clear();
    await this.tick();
  }

  disconnect() {
    return this.uplink.close();
  }

  /** Lives through the time that has passed, and sends what that gave. */
  tick() {
    this.catchUp();
    if (this.time >= this.heartbeatAt) {
      this.heartbeatAt = this.time + HEARTBEAT_MS;
      this.uplink.send({ action: 'Heartbeat', payload: () => ({}) });
    }
    return this.uplink.flush();
  }

  plugIn(number: number, car: Partial<SimulatedCar> = {}) {
    this.act(() => (this.connector(number).car ??= { maxKw: 11, phases: 3, roomKwh: 60, ...car }));
    if (this.habits.startsByItself) this.act(() => this.start(number));
  }

  unplug(number: number) {
    this.act(() => {
      this.stop(number, 'EVDisconnected');
      Object.assign(this.connector(number), { car: null, finished: false });
    });
  }

  /** Null clears the fault. */
  fault(number: number, errorCode: string | null = 'GroundFailure') {
    this.act(() => (this.connector(number).errorCode = errorCode));
    if (errorCode) this.stop(number, 'Other');
    this.connector(number).finished = false;
  }

  start(number: number) {
    const connector = this.connector(number);
    if (connector.transaction) return;
    const transaction: SimulatedConnector['transaction'] = { startedAt: this.time };
    const payload = {
      connectorId: number,
      idTag: 'SIMULATED',
      meterStart: Math.round(connector.meterWh),
      timestamp: iso(this.time),
    };
    connector.transaction = transaction;
    this.uplink.send({
      action: 'StartTransaction',
      payload: () => payload,
      onAnswer: ({ transactionId }) => (transaction.id = transactionId),
    });
  }

  stop(number: number, reason: string) {
    const connector = this.connector(number);
    const { transaction, profiles, meterWh } = connector;
    if (!transaction) return;
    const payload = { reason, meterStop: Math.round(meterWh), timestamp: iso(this.time) };
    connector.transaction = null;
    connector.finished = true;
    connector.profiles = profiles.filter((it) => it.chargingProfilePurpose !== 'TxProfile');
    this.uplink.send({
      action: 'StopTransaction',
      payload: () => ({ ...payload, transactionId: transaction.id }),
    });
  }

  private answer(action: string, payload: Command) {
    this.received.push({ action, payload, at: this.options.now() });
    if (this.habits.ignoresCommands) {
      this.lastIgnoredAt = this.options.now();
      return undefined;
    }
    const answer = this.act(() => obey(this, action, payload));
    this.onCommand?.();
    return answer;
  }

  private act<Result>(change: () => Result) {
    this.catchUp();
    const result = change();
    this.report();
    return result;
  }

  private catchUp() {
    const sampleMs = (this.options.sampleSeconds ?? 30) * 1000;
    for (const now = this.options.now(); this.time < now;) {
      const from = this.time;
      const sampleAt = (Math.floor(from / sampleMs) + 1) * sampleMs;
      const to = Math.min(now, sampleAt, ...this.connectors.map((it) => it.nextChangeAfter(from)));
      for (const connector of this.connectors) {
        const { amps } = connector.drawAt(from);
        if (amps > 0)
          this.delivered.push({
            connectorNo: connector.number,
            from,
            to,
            amps,
            kwh: connector.charge(from, to),
          });
      }
      this.time = to;
      this.report();
      if (to === sampleAt) for (const connector of this.connectors) this.sample(connector);
    }
    this.report();
  }

  private sample(connector: SimulatedConnector) {
    const { transaction, number: connectorId } = connector;
    if (!transaction) return;
    const meterValue = [{ timestamp: iso(this.time), sampledValue: connector.sampleAt(this.time) }];
    this.uplink.send({
      action: 'MeterValues',
      payload: () => ({ connectorId, transactionId: transaction.id, meterValue }),
    });
  }

  private report() {
    for (const connector of this.connectors) {
      const { number: connectorId, errorCode } = connector;
      if (this.habits.zeroEndsTransaction && connector.statusAt(this.time) === 'SuspendedEVSE')
        this.stop(connectorId, 'Other');
      const status = connector.statusAt(this.time);
      if (this.reported.get(connector) === status) continue;
      this.reported.set(connector, status);
      const payload = {
        connectorId,
        status,
        errorCode: errorCode ?? 'NoError',
        timestamp: iso(this.time),
      };
      this.uplink.send({ action: 'StatusNotification', payload: () => payload });
    }
  }
}
