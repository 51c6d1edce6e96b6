import { expect, test } from 'vitest';
import { createWorld } from '../support/world';

test('docs/openapi.json matches the routes (`npm run test:server -- openapi --update` rewrites it)', async () => {
  const { url } = await createWorld();
  const document = await (await fetch(`${url}/openapi.json`)).json();
  await expect(`${JSON.stringify(document, null, 1)}\n`).toMatchFileSnapshot(
    '../../docs/openapi.json',
  );
});
