import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { config as loadDotEnv } from 'dotenv';
import sirv from 'sirv';

loadDotEnv({ quiet: true });

export const chromiumPath = process.env.CHROMIUM_PATH || '/usr/bin/chromium';

/** Runs `expo export` with `args` in `workspace`, and returns the temporary output directory. */
export async function exportApp(workspace: string, args: string[], env = {}) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'lowtide-export-'));
  await promisify(execFile)('npx', ['expo', 'export', '--output-dir', outputDirectory, ...args], {
    cwd: new URL(`../../${workspace}`, import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  return outputDirectory;
}

/** Builds the dev entry point for the web, and serves it on loopback. */
export async function serveWebBuild() {
  const outputDirectory = await exportApp('dev/app', ['--platform', 'web']);
  const server = createServer(sirv(outputDirectory, { maxAge: 3600 }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close().closeAllConnections();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
