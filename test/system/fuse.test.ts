import { SECOND } from '@lowtide/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nightPrices, readyBy7 } from '../support/night';
import { createWorld } from '../support/world';

const step = fc.record({
  event: fc.constantFrom(
    'plug',
    'plug',
    'plug',
    'unplug',
    'fuse',
    'start',
    'start',
    'stop',
    'mode',
    'refuse',
    'silence',
    'link',
    'wait',
  ),
  charger: fc.integer({ min: 0, max: 1 }),
  connector: fc.integer({ min: 1, max: 2 }),
  car: fc.constantFrom(
    { maxKw: 11, phases: 3 },
    { maxKw: 22, phases: 3 },
    { maxKw: 7.4, phases: 1 },
    { maxKw: 11, phases: 3, roomKwh: 1 },
  ),
  fuse: fc.constantFrom(10, 16, 20, 25, 35),
  strategy: fc.constantFrom({ mode: 'immediate' }, readyBy7(15), {
    mode: 'priceLimit',
    priceLimit: 0.15,
  }),
  seconds: fc.constantFrom(1, 6, 40, 400, 2400),
});

const seeds = Array.from(
  { length: Number(process.env.FUZZ_SCALE ?? 1) * 3 },
  (_, index) => index + 1,
);

test.each(seeds)('the draw stays within the fuse, whatever happens (seed %i)', async (seed) => {
  const world = await createWorld({ start: '2027-01-12T23:00', prices: nightPrices });
  const home = await world.household({ mainFuseAmps: 20 });
  const chargers = [await home.addCharger({ maxKw: 22 }), await home.addCharger({ maxKw: 11 })];
  chargers[0].plugIn(1);
  await home.choose({ mode: 'immediate' });

  // A smaller fuse binds once every charger has been able to hear of it.
  let [fuse, binding, worst] = [20, 20, 0];
  const judge = (amps: number) => (worst = Math.max(worst, amps / (binding * 0.9)));
  const connectors = chargers.flatMap((charger) => charger.connectors);
  for (const charger of chargers)
    charger.onCommand = () =>
      judge(connectors.reduce((sum, it) => sum + it.drawAt(world.now()).amps, 0));

  for (const { event, connector, car, seconds, ...pick } of fc.sample(step, {
    seed,
    numRuns: 45,
    unbiased: true,
  })) {
    const charger = chargers[pick.charger];
    if (event === 'plug') charger.plugIn(connector, { ...car } as any);
    if (event === 'unplug') charger.unplug(connector);
    if (event === 'mode') await home.choose(pick.strategy);
    if (event === 'refuse')
      charger.habits.refusesProfile = charger.habits.refusesProfile ? undefined : () => true;
    if (event === 'silence') charger.habits.ignoresCommands = !charger.habits.ignoresCommands;
    if (event === 'silence') world.jumpTo(world.now() + SECOND);
    if (event === 'link')
      await (charger.isConnected ? charger.disconnect() : charger.connect(world.url));
    if (event === 'start' || event === 'stop') {
      await home.owner.send('POST', `/connectors/${(await charger.shown(connector)).id}/commands`, {
        kind: event,
      });
    }
    if (event === 'fuse') {
      binding = Math.max(binding, (fuse = pick.fuse));
      await home.owner.patch(home.path, { mainFuseAmps: fuse });
    }
    await world.runFor(seconds * SECOND);

    const stretches = chargers.flatMap((it) => it.delivered.splice(0));
    for (const { from } of stretches)
      judge(
        stretches.reduce((sum, it) => sum + (it.from <= from && from < it.to ? it.amps : 0), 0),
      );
    expect(worst, `after ${event}`).toBeLessThanOrEqual(1 + 1e-9);

    const unheard =
      await world.query(`select from connectors where limit_setback is not null or stop_setback is not null
      union all select from commands where status = 'pending'`);
    if (unheard.length === 0 && chargers.every((it) => it.isConnected)) binding = fuse;
  }
  expect(worst).toBeGreaterThan(0);
});
