import type { StrategyPreview } from '@lowtide/contract';
import type { CarPower } from '../electricity';
import { blankMeter } from '../metering/meter';
import { round, sum } from '../numbers';
import { contains, fromIsoSpan, localMidnight, toIso } from '../time';
import type { ChargerFacts, ConnectorFacts, LocationFacts } from './facts';
import { outletsOf } from './outlet';
import { planOf } from './plan';
import { drawUpTimetable } from './timetable';
import { solarHours } from './wishes';

/** One car alone on a charger that does as it is told. */
export interface LoneCar {
  car: CarPower | null;
  chargerKw: number;
  switchesPhases?: boolean | null;
  pluggedInAt: number;
  deliveredKwh: number;
}

type Site = Omit<LocationFacts, 'chargers'>;

export const idleConnector: ConnectorFacts = {
  id: 'connector',
  status: 'available',
  statusAt: 0,
  pluggedInAt: null,
  transactionStartedAt: null,
  betweenTransactions: false,
  car: null,
  meter: blankMeter,
  override: null,
  fullness: null,
  nudgedAt: null,
  held: null,
  heldAt: null,
  unanswered: null,
  pendingLimit: null,
  pendingAction: null,
  limitSetback: null,
  startSetback: null,
  stopSetback: null,
};

export const soundCharger: Omit<ChargerFacts, 'maxKw' | 'connectors'> = {
  id: 'charger',
  online: true,
  linked: true,
  lastSeenAt: null,
  stationFaulted: false,
  faultSince: null,
  profileForm: 'absolute',
  formAcceptedAt: null,
  maxPeriods: null,
  switchesPhases: null,
  zeroEndsTransaction: false,
};

export function planAlone(site: Site, lone: LoneCar, now: number) {
  const { car, chargerKw: maxKw, switchesPhases = null, pluggedInAt } = lone;
  const meter = { ...blankMeter, earlierWh: lone.deliveredKwh * 1000 };
  const connector: ConnectorFacts = {
    ...idleConnector,
    status: 'preparing',
    pluggedInAt,
    car,
    meter,
  };
  const facts = {
    ...site,
    chargers: [{ ...soundCharger, maxKw, switchesPhases, connectors: [connector] }],
  };
  const [outlet] = outletsOf(facts, now);
  if (!outlet) throw new Error('A charger with a connector has an outlet.');
  return planOf(outlet, drawUpTimetable([outlet], facts, now), facts);
}

export const previewStrategy = (site: Site, lone: LoneCar, now: number): StrategyPreview => ({
  ...planAlone(site, lone, now),
  solarDay: solarDayOf(site, lone, now),
});

function solarDayOf(site: Site, lone: LoneCar, now: number): StrategyPreview['solarDay'] {
  if (site.strategy?.mode !== 'solar') return null;
  const day = { from: localMidnight(now, site.timeZone), to: localMidnight(now, site.timeZone, 1) };
  const slots = planAlone(site, lone, day.from).slots.map(fromIsoSpan);
  const hours = solarHours(site.strategy, site, day).map(({ from, solarKw }) => ({
    startsAt: toIso(from),
    solarKw,
    chargeKw: slots.find((slot) => contains(slot, from))?.kw ?? 0,
  }));
  const solarKwh = sum(hours.map((hour) => Math.min(hour.solarKw, hour.chargeKw)));
  const gridKwh = sum(hours.map((hour) => hour.chargeKw)) - solarKwh;
  return { hours, solarKwh: round(solarKwh, 1), gridKwh: round(gridKwh, 1) };
}
