import {join} from 'node:path';
import middie from '@fastify/middie';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';

const VITE_CONFIG_FILE = join(__dirname, '../browser/vite.config.mts');
const BUILD_DIRECTORY = join(__dirname, '../../.data/web');
const SERVER_PATH = /^\/(api|dev)(\/|$)/;

/** Serves the browser app from source, with hot reloading, on the server's own port. */
export async function serveWebAppSource(app: FastifyInstance): Promise<void> {
  const {createServer} = await import('vite');
  const vite = await createServer({
    configFile: VITE_CONFIG_FILE,
    server: {middlewareMode: true, hmr: {server: app.server}},
  });
  await app.register(middie);
  app.use((request, response, next) => {
    if (SERVER_PATH.test(request.url ?? '')) {
      next();
    } else {
      vite.middlewares(request, response, next);
    }
  });
  app.addHook('preClose', () => vite.close());
}

export async function buildWebApp(): Promise<void> {
  const {build} = await import('vite');
  await build({configFile: VITE_CONFIG_FILE, build: {outDir: BUILD_DIRECTORY}});
}

/** Serves the output of buildWebApp, for end-to-end tests and benchmarks. */
export async function serveWebAppBuild(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {root: BUILD_DIRECTORY, wildcard: false});
  app.get('/*', {schema: {hide: true}}, (request, reply) =>
    SERVER_PATH.test(request.url) ? reply.callNotFound() : reply.sendFile('index.html'),
  );
}
