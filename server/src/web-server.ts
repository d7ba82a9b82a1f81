import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

const LOOPBACK = '127.0.0.1';

/** Serves the built web app in `root` on loopback, and gives its address. */
export async function serveWebApp(root: string, port: number): Promise<string> {
  const app = new Hono();
  app.use(secureHeaders(), compress(), async (context, next) => {
    const hasHashedName = /^\/(_expo\/static|assets)\//.test(context.req.path);
    await next();
    context.header(
      'Cache-Control',
      hasHashedName && context.res.ok ? 'max-age=31536000, immutable' : 'no-cache',
    );
  });
  app.get('*', serveStatic({ root }));
  // A path with a file's ending is a missing file. Any other is a screen, which the app routes itself.
  const page = serveStatic({ root, path: 'index.html' });
  app.get('*', (context, next) => (/\.\w+$/.test(context.req.path) ? next() : page(context, next)));

  const server = serve({ fetch: app.fetch, port, hostname: LOOPBACK });
  await once(server, 'listening');
  return `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
}
