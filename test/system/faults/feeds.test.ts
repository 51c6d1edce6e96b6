import { HOUR, MINUTE } from '@lowtide/core';
import { expect, test } from 'vitest';
import { createEmail } from '../../support/household';
import { waitUntil } from '../../support/wait-until';
import { createWorld } from '../../support/world';

const PRICES_PATH = '/prices?area=SE3&from=2027-01-11T23:00:00Z&to=2027-01-14T00:00:00Z';

async function createWorldBeforePublication() {
  const world = await createWorld({ start: '2027-01-12T12:59' });
  const { owner } = await world.household();
  return { world, getPrices: () => owner.get(PRICES_PATH) };
}

test.each([
  ['status 500', (response) => response.writeHead(500).end()],
  ['an HTML page', (response) => response.end('<html>Maintenance</html>')],
  ['a dropped connection', (response) => response.destroy()],
])('%s from the feed leaves stored prices alone, and is retried', async (_name, failRequest) => {
  const { world, getPrices } = await createWorldBeforePublication();
  const storedPrices = await getPrices();
  world.feed.trouble = failRequest;
  await world.runFor(10 * MINUTE);
  expect(await getPrices()).toEqual(storedPrices);

  world.feed.trouble = null;
  await world.runFor(20 * MINUTE);
  expect(await getPrices()).toHaveLength(48);
});

test('Retry-After is honoured', async () => {
  const { world } = await createWorldBeforePublication();
  world.feed.requests.length = 0;
  world.feed.trouble = (response) => response.writeHead(429, { 'retry-after': 3600 }).end();
  await world.runFor(90 * MINUTE);
  const [first, second] = world.feed.requests;
  expect(second.at - first.at).toBe(HOUR);
});

test('the feed is asked once a day while it works', async () => {
  const { world } = await createWorldBeforePublication();
  world.feed.requests.length = 0;
  await world.runFor(47 * HOUR, HOUR);
  expect(world.feed.requests).toHaveLength(2);
});

test('mail that the mail server refused is delivered once it works again', async () => {
  const world = await createWorld();
  const { owner, path } = await world.household();
  const email = createEmail();
  world.mailbox.state = 'refusing';
  await owner.post(`${path}/members`, { email });
  await waitUntil(() => world.logLines.some((line) => line.includes('Job failed')));
  world.mailbox.state = 'working';
  expect((await world.takeMail(email)).subject).toMatch(/invited/);
});

test('mail that a killed process had locked is delivered by another', async () => {
  const world = await createWorld();
  await world.query(`
    select graphile_worker.add_job('code', '{"email": "a@example.com", "language": "en"}');
    update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now() - interval '4 minutes'`);
  await world.runFor(MINUTE);
  expect(await world.takeCode('a@example.com')).toMatch(/^\d{6}$/);
});
