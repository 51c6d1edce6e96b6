/** When each car would like to charge under the location's mode, before the fuse has its say. */
import type { ModeSettings, Outlook } from '@lowtide/contract';
import { MIN_AMPS, toKw } from '../electricity';
import { isPriced, withinLimit } from '../prices';
import { solarWatts } from '../solar/forecast';
import { atLocalTime, HOUR, hoursOf, type Interval } from '../time';
import type { LocationFacts } from './facts';
import type { Outlet } from './outlet';
import { powerAt, type Claim } from './sharing';

export interface Wish extends Claim, Interval {
  reason: Outlook;
}

/** Later deadlines take the ranks between `first` and `extra`. */
export const RANK = { first: 0, extra: 1000, full: 1001, idle: 1002 };

const MIN_SOLAR_KW = 1.4;

type SolarSettings = Extract<ModeSettings, { mode: 'solar' }>;

export const pricesMissing = ({ strategy, prices }: LocationFacts, now: number) =>
  strategy?.mode === 'priceLimit' && !isPriced(prices, { from: now, to: now + HOUR + 1 });

/** All wishes but those of a ready-by target, which are placed for all cars together. */
export function wishesOf(outlet: Outlet, facts: LocationFacts, ahead: Interval): Wish[] {
  const { strategy, timeZone, prices } = facts;
  const wish = (reason: Outlook, spans: (Interval & Partial<Claim>)[] = [ahead]) =>
    spans
      .map((span) => ({
        outlet,
        reason,
        rank: RANK.first,
        ...span,
        from: Math.max(span.from, ahead.from),
      }))
      .filter(({ from, to }) => from < to);

  if (!outlet.usable || outlet.override === 'stop') return [];
  // A full car keeps what nobody else wants, so that it can show when it wants more.
  if (outlet.fullness === 'full' && outlet.running)
    return wish('full', [{ ...ahead, rank: RANK.full }]);
  if (outlet.override === 'start') return wish('manual');
  if (outlet.fullness === 'full') return [];
  if (!strategy) return outlet.running || outlet.betweenTransactions ? wish('selfStarted') : [];
  if (pricesMissing(facts, ahead.from)) return wish('pricesMissing');

  switch (strategy.mode) {
    case 'immediate':
      return wish('immediate');
    case 'priceLimit':
      return wish(
        'underLimit',
        prices.filter((price) => withinLimit(price.pricePerKwh, strategy.priceLimit)),
      );
    case 'scheduled': {
      const { scheduleStart, scheduleEnd } = strategy;
      const windowOn = (day: number) => ({
        from: atLocalTime(ahead.from, timeZone, scheduleStart, day),
        to: atLocalTime(
          ahead.from,
          timeZone,
          scheduleEnd,
          scheduleEnd < scheduleStart ? day + 1 : day,
        ),
      });
      return wish('scheduled', [-1, 0, 1].map(windowOn));
    }
    case 'solar':
      return wish(
        'solar',
        solarHours(strategy, facts, ahead).flatMap(({ from, to, kw }) => {
          const phases = phasesFor(kw, outlet, facts);
          return phases ? [{ from, to, kw, phases }] : [];
        }),
      );
  }
}

/** The forecast of each hour, and the power that Solar mode asks for then. */
export function solarHours(
  settings: SolarSettings,
  { coordinates }: Pick<LocationFacts, 'coordinates'>,
  span: Interval,
) {
  return hoursOf(span).map((hour) => {
    const solarKw = coordinates ? solarWatts({ ...coordinates, ...settings }, hour) / 1000 : 0;
    const kw = Math.max(settings.minGridKw, solarKw);
    return { ...hour, solarKw, kw: kw < MIN_SOLAR_KW ? 0 : kw };
  });
}

/** On how many phases the connector can be held to that power, if at all. */
function phasesFor(kw: number, outlet: Outlet, { supply }: LocationFacts) {
  const { phases, unlimitedAmps, control, charger } = outlet;
  if (kw === 0) return null;
  if (control === 'switched')
    return kw >= powerAt(outlet, { amps: unlimitedAmps, phases }, supply) ? phases : null;
  if (phases === 1 || kw >= toKw(MIN_AMPS, 3, supply)) return phases;
  return charger.switchesPhases ? 1 : null;
}
