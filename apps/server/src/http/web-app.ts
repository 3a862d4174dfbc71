import fastifyStatic from '@fastify/static';
import { API_PATH } from '@team-gantt/core/api/paths';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Metro puts a hash of the content in each bundle's and asset's name. */
const HASHED_FILE = /[-.][0-9a-f]{32}(@\dx)?(\.\w+)+$/;

/** A missing script or data file must be a 404: a page in its place would be run, or cached, as that file. */
const isNavigation = ({ method, url, headers }: FastifyRequest) =>
  (method === 'GET' || method === 'HEAD') && headers.accept?.includes('text/html') === true && !API_PATH.test(url);

/** Serves the web build in `root`. The app routes in the browser, so every other page address gets its index. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root)
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      dotfiles: 'ignore',
      cacheControl: false,
      setHeaders(response, path) {
        response.setHeader(
          'cache-control',
          HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        response.setHeader('vary', 'Accept-Encoding');
      },
    });

  app.setNotFoundHandler((request, reply) => {
    if (root && isNavigation(request)) return reply.code(200).sendFile('index.html');
    return reply.code(404).send({ code: 'not_found', message: 'There is nothing at this address.' });
  });
}
