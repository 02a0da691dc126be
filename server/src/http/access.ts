import type {FastifyInstance, FastifyRequest} from 'fastify';
import {getEntitlement} from '../accounts/entitlement';
import {findSessionUser} from '../accounts/sessions';
import type {User} from '../accounts/tables';
import type {ServerContext} from '../context';
import {ApiError} from './errors';

/**
 * Who may call a route.
 * - `guest`: anyone; `request.user` is set when the request has a valid token.
 * - `account`: any signed-in user, including a lapsed one.
 * - `member`: a signed-in user with a trial or a subscription.
 */
export type AccessLevel = 'guest' | 'account' | 'member';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessLevel;
  }
  interface FastifyRequest {
    user: User | undefined;
  }
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'Sign in to continue.');
}

export function requireUser(request: FastifyRequest): User {
  if (!request.user) {
    throw createUnauthorizedError();
  }
  return request.user;
}

/** Enforces `config.access` on every route of `api`. A route without it fails at registration. */
export function enforceAccessLevels(api: FastifyInstance, {db, clock}: ServerContext): void {
  api.decorateRequest('user');

  api.addHook('onRoute', route => {
    const access = route.config?.access;
    if (!access) {
      throw new Error(`Route ${route.method} ${route.url} does not declare config.access`);
    }
    const documentation = {security: access === 'guest' ? [] : [{bearer: []}], 'x-access': access};
    route.schema = {...route.schema, ...documentation};
  });

  api.addHook('onRequest', async (request, reply) => {
    const {access} = request.routeOptions.config;
    const token = getBearerToken(request);
    request.user = token ? await findSessionUser(db, token) : undefined;
    if (access === 'guest') {
      return;
    }
    // A phone's HTTP cache would otherwise keep the user's data after sign-out.
    reply.header('cache-control', 'no-store');
    const user = requireUser(request);
    if (access === 'member' && getEntitlement(user, clock.now()) === 'lapsed') {
      throw new ApiError(403, 'lapsed', 'Your plan has ended. Subscribe to keep tracking.');
    }
  });
}
