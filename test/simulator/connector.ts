import { periodsOf, VOLTS, type Profile } from './profiles';

export interface SimulatedCar {
  maxKw: number;
  phases: 1 | 3;
  /** It is full after this much more. */
  roomKwh: number;
  asleep?: boolean;
}

export const INITIAL_METER_WH = 6_250_000;

/** The electrical side of one connector: a car, a limit and a meter. */
export class SimulatedConnector {
  car: SimulatedCar | null = null;
  transaction: { id?: number; startedAt: number } | null = null;
  profiles: Profile[] = [];
  meterWh = INITIAL_METER_WH;
  finished = false;
  errorCode: string | null = null;

  constructor(
    readonly number: number,
    private readonly maxAmps: number,
    private readonly allOfCharger: () => SimulatedConnector[],
  ) {}

  private get periods() {
    const profile =
      this.profiles.find((it) => it.chargingProfilePurpose === 'TxProfile') ?? this.profiles[0];
    return profile && this.transaction ? periodsOf(profile, this.transaction.startedAt) : [];
  }

  offerAt(at: number) {
    const { amps = Infinity, phases = 3 } = this.periods.findLast(({ from }) => from <= at) ?? {};
    return { amps: amps < 5.99 || !this.transaction ? 0 : Math.min(amps, this.maxAmps), phases };
  }

  /** The connectors of one charger share its maximum. */
  drawAt(at: number) {
    const { amps, phases } = this.demandAt(at);
    const total = this.allOfCharger().reduce((sum, it) => sum + it.demandAt(at).amps, 0);
    const drawn = amps * Math.min(1, this.maxAmps / total);
    return { amps: drawn, phases, kw: (drawn * VOLTS * phases) / 1000 };
  }

  private demandAt(at: number) {
    const { car } = this;
    if (!car || car.asleep || car.roomKwh < 1e-6 || this.errorCode) return { amps: 0, phases: 0 };
    const offer = this.offerAt(at);
    const phases = Math.min(car.phases, offer.phases);
    const amps = Math.min(offer.amps, (car.maxKw * 1000) / VOLTS / car.phases);
    return { amps, phases };
  }

  statusAt(at: number) {
    if (this.errorCode) return 'Faulted';
    if (!this.car) return 'Available';
    if (!this.transaction) return this.finished ? 'Finishing' : 'Preparing';
    if (this.offerAt(at).amps === 0) return 'SuspendedEVSE';
    return this.drawAt(at).kw > 0 ? 'Charging' : 'SuspendedEV';
  }

  /** When the draw next changes by itself. */
  nextChangeAfter(at: number) {
    const { kw } = this.drawAt(at);
    const fullAt =
      this.car && kw > 0 ? at + Math.ceil((this.car.roomKwh / kw) * 3_600_000) : Infinity;
    return Math.min(fullAt, this.periods.find(({ from }) => from > at)?.from ?? Infinity);
  }

  /** For a stretch in which the draw does not change. */
  charge(from: number, to: number) {
    const kwh = (this.drawAt(from).kw * (to - from)) / 3_600_000;
    this.meterWh += kwh * 1000;
    if (this.car) this.car.roomKwh -= kwh;
    return kwh;
  }

  sampleAt(at: number) {
    const { amps, phases, kw } = this.drawAt(at);
    return [
      { measurand: 'Energy.Active.Import.Register', unit: 'Wh', value: this.meterWh.toFixed(0) },
      { measurand: 'Power.Active.Import', unit: 'W', value: (kw * 1000).toFixed(0) },
      ...[1, 2, 3].map((line) => ({
        measurand: 'Current.Import',
        unit: 'A',
        phase: `L${line}`,
        value: (line <= phases ? amps : 0).toFixed(1),
      })),
    ];
  }
}
