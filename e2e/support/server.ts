import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

/** Starts the built command's server on a free port. */
export async function startServer() {
  const command = fileURLToPath(new URL('../../dist/command/lineup.js', import.meta.url));
  const child = spawn(process.execPath, [command, 'serve', '--port', '0'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [greeting] = await once(child.stdout, 'data');
  return { url: /http\S+/.exec(String(greeting))[0], stop: () => child.kill() };
}
