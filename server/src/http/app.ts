import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  serializerCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {enforceAccessLevels} from './access';
import {ApiError, handleError} from './errors';

/** A Fastify instance whose request and reply types are inferred from zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

function registerSystemRoutes(api: Api, {pool}: ServerContext): void {
  api.get(
    '/health',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'Check that the server can reach its database',
        response: {200: z.object({status: z.literal('ok')})},
      },
    },
    async () => {
      await pool.query('select 1').catch(() => {
        throw new ApiError(503, 'unavailable', 'The database is unreachable.');
      });
      return {status: 'ok' as const};
    },
  );
  api.get(
    '/openapi.json',
    {config: {access: 'guest'}, schema: {summary: 'Get this document'}},
    async () => api.swagger(),
  );
}

export async function createApp(context: ServerContext): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  // No plugin timeout: the search index builds during start-up, for as long as the catalogue needs.
  const app = fastify({
    loggerInstance,
    pluginTimeout: 0,
    trustProxy: context.settings.TRUSTED_PROXIES,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'There is nothing at this address.');
  });

  await app.register(rateLimit, {
    global: false,
    max: context.settings.REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: () =>
      new ApiError(429, 'rate_limited', 'Too many requests. Try again in a minute.'),
  });
  await app.register(swagger, {
    openapi: {
      info: {title: 'Foyer API', version: '1'},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
    transform: jsonSchemaTransform,
  });
  await app.register(
    async api => {
      // The limit runs before authentication, which costs a database read.
      api.addHook('onRequest', app.rateLimit());
      enforceAccessLevels(api, context);
      registerSystemRoutes(api, context);
      for (const feature of context.features) {
        await feature.registerRoutes?.(api, context);
      }
    },
    {prefix: '/api/v1'},
  );
  return app;
}
