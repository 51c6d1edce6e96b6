/** `npm run dev`: starts the server, the demo household's simulated charger and the app, on loopback. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { feedsAt } from '@lowtide/server/prices/feeds';
import { BadSetting, readFeedSettings } from '@lowtide/server/settings';
import { startDemo } from './demo/household';
import { demoLogins } from './demo/logins';
import { databaseUrl, ensureDatabase } from './server/database';
import { startDevServer } from './server/dev-server';

const SERVER_PORT = Number(process.env.PORT || 3000);
const APP_PORT = Number(process.env.APP_PORT || 8081);

async function startServerWithDemo() {
  await ensureDatabase(databaseUrl);
  const feeds = process.env.PRICE_FEED_URL ? feedsAt(readFeedSettings(process.env)) : undefined;
  const server = await startDevServer({
    databaseUrl,
    port: SERVER_PORT,
    controlPort: SERVER_PORT + 1,
    feeds,
  });
  await startDemo(server);
  return server;
}

console.log('Starting the server and the demo household…');
const server = await startServerWithDemo().catch((error: unknown) => {
  if (!(error instanceof BadSetting)) throw error;
  console.error(error.message);
  process.exit(1);
});

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const expo = spawn(
  process.execPath,
  [expoCli, 'start', '--web', '--localhost', '--port', String(APP_PORT)],
  {
    cwd: new URL('app', import.meta.url),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: server.url,
      EXPO_PUBLIC_CONTROL_URL: server.controlUrl,
    },
  },
);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());

console.log(`
  App       http://localhost:${APP_PORT}
  Owner     ${demoLogins.owner.email}   ${demoLogins.owner.password}
  Member    ${demoLogins.member.email}  ${demoLogins.member.password}
  Controls  ${server.controlUrl}  (simulated charger, prices, mailbox)
  Server    ${server.url}

  Ctrl-C stops everything.
`);

await once(expo, 'exit');
await server.close();
process.exit(expo.exitCode ?? 0);
