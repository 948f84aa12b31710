import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../refusals';

const FINGERPRINTED = /[/\\](_expo|assets)[/\\]/;

/** Serves the app's web build. Any path that is not a file is one of the app's own routes. */
export async function serveWebApp(web: FastifyInstance, root: string): Promise<void> {
  await web.register(helmet, {
    // HTTPS is the proxy's job: demanding it here would break a plain address on a local network.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        connectSrc: ["'self'", 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        workerSrc: ["'self'", 'blob:'],
      },
    },
  });
  await web.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, file) =>
      response.setHeader(
        'cache-control',
        FINGERPRINTED.test(file.slice(root.length - 1)) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  web.setNotFoundHandler((request, reply) => {
    if (request.method !== 'GET' || FINGERPRINTED.test(request.url)) throw notFound();
    return reply.sendFile('index.html');
  });
}
