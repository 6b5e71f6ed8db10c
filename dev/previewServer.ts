import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Builds the preview for production and serves it on loopback. `--reuse` skips the build. */
export async function servePreview(): Promise<string> {
  if (!process.argv.includes('--reuse')) {
    execSync('expo export dev/browser --platform web', { stdio: ['ignore', 'ignore', 'inherit'] });
  }
  const server = createServer(sirv('dev/browser/dist', { dev: true }))
    .listen(0, '127.0.0.1')
    .unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
