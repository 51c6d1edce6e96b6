import type { Charger, Connector, ConnectorState, DriverAction, Role } from '@lowtide/contract';
import { fullPowerKw, phasesDrawn, round, toAmps, toIso } from '@lowtide/core';
import type { Context } from '../context';
import type { Station, StationConnector } from './stations';

function stateOf({ status, station }: StationConnector): ConnectorState {
  if (!station.online) return 'unknown';
  return status === 'suspendedByCar' || status === 'suspendedByCharger' ? 'suspended' : status;
}

/** During a planner pause the button reads Start, although the transaction is open. */
function getButtonAction(connector: StationConnector): DriverAction | null {
  const { station, status, transaction, allocatedKw, fullness, override, plan } = connector;
  if (!station.online) return null;
  // The allocation of a charger that does not answer is only a reservation.
  const hasPower = allocatedKw > 0 && plan.outlook !== 'notObeying';
  const offered = transaction !== null && (hasPower || fullness === 'full');
  if (status === 'charging' || override === 'start' || offered) return 'stop';
  if (plan.outlook === 'faulted' || plan.outlook === 'unavailable')
    return transaction ? 'stop' : null;
  return connector.pluggedInAt === null ? null : 'start';
}

function drawOf({ station, status, meter, car }: StationConnector) {
  const { location, online, maxKw } = station;
  const draw = online && status === 'charging' ? meter.draw : null;
  const phases = phasesDrawn(location, maxKw, meter.takesPhases ?? car?.phases);
  const estimate = Array<number>(phases).fill(toAmps(draw?.kw ?? 0, phases, location));
  const amps = draw?.phaseAmps ?? estimate;
  return {
    currentKw: round(draw?.kw ?? 0, 3),
    phaseAmps: (location.phases === 1
      ? [Math.max(...amps)]
      : [0, 1, 2].map((phase) => amps[phase] ?? 0)
    ).map((it) => round(it, 1)),
    ampsEstimated: draw?.phaseAmps === null,
  };
}

export function connectorView(connector: StationConnector): Connector {
  const { id, chargerId, connectorNo, carId, override, plan, station, car, pluggedInAt } =
    connector;
  return {
    id,
    chargerId,
    locationId: station.locationId,
    connectorNo,
    state: stateOf(connector),
    ...drawOf(connector),
    allocatedKw: round(connector.allocatedKw, 3),
    allocatedAmps: connector.allocatedAmps,
    fullPowerKw: round(fullPowerKw(station.location, station.maxKw, car), 3),
    carId,
    pluggedInAt: pluggedInAt === null ? null : toIso(pluggedInAt),
    activeSessionId: connector.sessionId,
    override,
    action: getButtonAction(connector),
    plan,
  };
}

function statusOf({ lastSeenAt, online, faultSince }: Station): Charger['status'] {
  if (lastSeenAt === null) return 'unpaired';
  if (!online) return 'offline';
  return faultSince === null ? 'online' : 'faulted';
}

function supportOf({
  profileForm,
  formAcceptedAt,
  maxPeriods,
  zeroEndsTransaction,
  switchesPhases,
  connectors,
}: Station): Charger['supports'] {
  const proven = formAcceptedAt === null ? null : true;
  const powerLimit = profileForm === 'none' ? false : proven;
  return {
    powerLimit,
    storedPlan: powerLimit && maxPeriods !== 1 && !zeroEndsTransaction,
    phaseCurrent:
      connectors.map(({ meter }) => meter.reportsCurrent).find((it) => it !== null) ?? null,
    phaseSwitching: switchesPhases,
  };
}

/** Without its secrets. */
export function chargerView(
  { publicUrl }: Context,
  station: Station,
): Omit<Charger, 'ocppId' | 'password'> {
  const { id, locationId, name, vendor, model, firmware, maxKw, passwordRequired, lastSeenAt } =
    station;
  return {
    id,
    locationId,
    name,
    vendor,
    model,
    firmware,
    maxKw,
    passwordRequired,
    ocppUrl: `${publicUrl.replace(/^http/, 'ws').replace(/\/+$/, '')}/ocpp`,
    status: statusOf(station),
    lastSeenAt: lastSeenAt === null ? null : toIso(lastSeenAt),
    supports: supportOf(station),
    connectors: station.connectors.map(connectorView),
  };
}

export const chargerViewFor = (role: Role, context: Context, station: Station): Charger => ({
  ...chargerView(context, station),
  ocppId: role === 'owner' ? station.ocppId : null,
  password: role === 'owner' ? station.password : null,
});
