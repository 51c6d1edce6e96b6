/** Runs the production entry point as a child process, on the system clock. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export async function findFreePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export function spawnScript(scriptPath: string, env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, ...env },
  });
  const outputChunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk: Buffer) => outputChunks.push(chunk));
  const exitCode = once(child, 'close').then(() => child.exitCode);
  return {
    child,
    exitCode,
    readOutput: () => outputChunks.join(''),
    stopProcess: (signal: NodeJS.Signals = 'SIGKILL') => {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Resolves once the process answers HTTP requests on `env.PORT`, or on a free port. */
export async function startServerProcess(
  env: Record<string, string>,
  scriptPath = 'apps/server/src/main.ts',
) {
  const port = env.PORT ?? String(await findFreePort());
  const server = spawnScript(scriptPath, { HOST: '127.0.0.1', ...env, PORT: port });
  const url = `http://127.0.0.1:${port}`;
  while (!(await fetch(`${url}/health`).catch(() => null))) {
    if (server.child.exitCode !== null)
      throw new Error(`${scriptPath} exited: ${server.readOutput()}`);
    await sleep(100);
  }
  return { ...server, url, port };
}
