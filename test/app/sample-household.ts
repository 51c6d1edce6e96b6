import type {
  Car,
  Charger,
  Connector,
  Location,
  Role,
  SessionDetail,
  User,
} from '@lowtide/contract';
import { HOUR, toIso } from '@lowtide/core';

/** 18:00 in Stockholm. */
export const NOW = Date.parse('2027-01-12T17:00Z');

const addHours = (hours: number) => toIso(NOW + hours * HOUR);

export const connector: Connector = {
  id: 'left',
  chargerId: 'garage',
  locationId: 'home',
  connectorNo: 1,
  state: 'suspended',
  currentKw: 0,
  phaseAmps: [0, 0, 0],
  ampsEstimated: false,
  allocatedKw: 0,
  allocatedAmps: 0,
  fullPowerKw: 11,
  carId: 'volvo',
  pluggedInAt: addHours(0),
  activeSessionId: null,
  override: null,
  action: 'start',
  plan: {
    outlook: 'waitingForPrice',
    slots: [{ startsAt: addHours(8), endsAt: addHours(10), kw: 10 }],
    target: {
      readyAt: addHours(13),
      remainingKwh: 20,
      shortfallKwh: 0,
      cost: 1.84,
      aboveLimit: false,
      provisional: false,
    },
  },
};

const charger: Charger = {
  id: 'garage',
  locationId: 'home',
  name: 'Garage',
  ocppUrl: 'wss://lowtide.example.com/ocpp',
  ocppId: 'AAAAA-BBBBB-CCCCC-DDDDD',
  password: 'secret',
  passwordRequired: false,
  vendor: 'Examplevolt',
  model: 'Home-11',
  firmware: '1.0',
  maxKw: 11,
  status: 'online',
  lastSeenAt: addHours(0),
  supports: { powerLimit: true, storedPlan: true, phaseCurrent: null, phaseSwitching: false },
  connectors: [connector],
};

const car: Car = {
  id: 'volvo',
  ownerId: 'user',
  vin: null,
  make: 'Volvo',
  model: 'EX30',
  year: null,
  batteryKwh: 69,
  maxChargeKw: 11,
  phases: 3,
};

const session: SessionDetail = {
  id: 'last-night',
  locationId: 'home',
  connectorId: 'left',
  carId: 'volvo',
  carName: 'Volvo EX30',
  chargerName: 'Garage',
  connectorNo: 1,
  ocppTransactionId: 1,
  timeZone: 'Europe/Stockholm',
  month: '2027-01',
  pluggedInAt: addHours(-24),
  startedAt: addHours(-24),
  endedAt: addHours(-11),
  unpluggedAt: addHours(-11),
  meterStartWh: 0,
  meterStopWh: 10_000,
  energyKwh: 10,
  currency: 'EUR',
  cost: 1,
  baselineCost: 1.8,
  savings: 0.8,
  incomplete: false,
  status: 'completed',
  stopReason: 'EVDisconnected',
  hours: [{ startsAt: addHours(-16), energyKwh: 10, pricePerKwh: 0.1, cost: 1 }],
  prices: [{ startsAt: addHours(-16), endsAt: addHours(-15), pricePerKwh: 0.1 }],
  curve: [
    { at: addHours(-16), powerKw: 10 },
    { at: addHours(-15), powerKw: 0 },
  ],
  baseline: { startsAt: addHours(-24), endsAt: addHours(-23), kw: 10 },
  gridFeePerKwh: 0.05,
  chargingSeconds: 3600,
  averageKw: 10,
  peakKw: 10,
};

const user: User = {
  id: 'user',
  email: 'driver@example.com',
  displayName: null,
  createdAt: addHours(-99),
  emailProved: false,
  hasPassword: true,
  invitationWaiting: false,
  language: 'en',
  favouriteLocationId: null,
  notifications: { failed: true, readyBy: true, offline: true },
};

const location: Omit<Location, 'role'> = {
  id: 'home',
  ownerId: 'user',
  name: 'Harbour Road',
  country: 'SE',
  priceArea: 'SE3',
  timeZone: 'Europe/Stockholm',
  gridFeePerKwh: 0.05,
  currency: 'EUR',
  lat: null,
  lon: null,
  mainFuseAmps: 25,
  phases: 3,
  voltage: 230,
  createdAt: addHours(-99),
};

/** A fresh copy of each reply, by URL. */
export const createResources = (role: Role): Record<string, any> =>
  structuredClone({
    '/auth/code': {},
    '/auth/code/verify': { token: 'token', user },
    '/auth/sign-up': { token: 'token', user, isNewAccount: true },
    '/me': user,
    '/alerts': [],
    '/cars': [car],
    '/market': { areas: ['SE3'], currencies: ['EUR'] },
    '/prices': Array.from({ length: 30 }, (_, index) => ({
      area: 'SE3',
      startsAt: addHours(index),
      pricePerMwh: 70 + index,
      currency: 'EUR',
      fetchedAt: addHours(-5),
    })),
    '/locations': [{ ...location, role }],
    '/locations/home/cars': [car],
    '/locations/home/chargers': [charger],
    '/locations/home/members': [
      { id: 'owner', role: 'owner', invitedEmail: user.email, status: 'active' },
    ],
    '/locations/home/strategy': { locationId: 'home', mode: 'priceLimit', priceLimit: 0.12 },
    '/locations/home/strategy/preview': { ...connector.plan, solarDay: null },
    '/locations/home/sessions': { items: [session], nextCursor: null },
    '/locations/home/sessions/months': [
      {
        month: '2027-01',
        currency: 'EUR',
        sessions: 1,
        energyKwh: 10,
        cost: 1,
        savings: 0.8,
        netSavings: 0.8,
      },
    ],
    '/sessions/last-night': session,
    '/chargers/garage': charger,
    '/connectors/left/commands': { id: 'start', kind: 'start', status: 'pending' },
    '/commands/start': { id: 'start', kind: 'start', status: 'pending' },
  });
