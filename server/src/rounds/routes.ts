import {titleFiltersSchema} from '@foyer/core/catalogue/filters';
import {
  ROUND_TOKEN_HEADER,
  roundCodeSchema,
  roundSchema,
  type RoundSession,
  roundSessionSchema,
  voteSchema,
} from '@foyer/core/rounds/round';
import {z} from 'zod';
import type {ServerContext} from '../context';
import type {Api} from '../http/app';
import {limitCodeGuessing} from '../http/joinCodes';
import {consumeRateLimit, type RateLimit} from '../http/rateLimit';
import {joinRound, removeParticipant} from './participants';
import {castVote, createRound, replaceStack} from './rounds';
import {findRoundState, getRound, type RoundCredentials} from './state';

const NEW_ROUND_LIMIT: RateLimit = {
  name: 'newRound',
  maxHits: 120,
  windowMs: 60 * 60 * 1000,
  message: 'Too many new rounds. Try again in an hour.',
};

const params = z.object({code: roundCodeSchema});
const headers = z.looseObject({[ROUND_TOKEN_HEADER]: z.string()});

function getCredentials(request: {
  params: z.infer<typeof params>;
  headers: z.infer<typeof headers>;
}): RoundCredentials {
  return {code: request.params.code, token: request.headers[ROUND_TOKEN_HEADER]};
}

export function registerRoundRoutes(api: Api, context: ServerContext): void {
  async function getSession(credentials: RoundCredentials): Promise<RoundSession> {
    return {token: credentials.token, round: await getRound(context, credentials)};
  }

  api.post(
    '/rounds',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'Create a group-pick round and join it as its host',
        body: z.object({filters: titleFiltersSchema.default({})}),
        response: {201: roundSessionSchema},
      },
    },
    async (request, reply) => {
      await consumeRateLimit(context, NEW_ROUND_LIMIT, request.ip);
      const filters = {family: request.user?.familyMode, ...request.body.filters};
      const credentials = await createRound(context, filters, request.user?.id);
      return reply.code(201).send(await getSession(credentials));
    },
  );

  api.post(
    '/rounds/:code/participants',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'Join a round',
        params,
        body: z.object({family: z.boolean().optional()}).nullish(),
        response: {201: roundSessionSchema},
      },
    },
    async (request, reply) => {
      const {code} = request.params;
      const round = await findRoundState(context.db, code);
      await limitCodeGuessing(context, request, round !== undefined);
      const family = request.body?.family ?? request.user?.familyMode ?? false;
      const credentials = await joinRound(context, code, {userId: request.user?.id, family});
      return reply.code(201).send(await getSession(credentials));
    },
  );

  api.get(
    '/rounds/:code',
    {
      config: {access: 'guest'},
      schema: {summary: 'Get the state of a round', params, headers, response: {200: roundSchema}},
    },
    request => getRound(context, getCredentials(request)),
  );

  api.post(
    '/rounds/:code/votes',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'Vote on a title',
        params,
        headers,
        body: voteSchema,
        response: {200: roundSchema},
      },
    },
    async request => {
      await castVote(context, getCredentials(request), request.body);
      return getRound(context, getCredentials(request));
    },
  );

  api.post(
    '/rounds/:code/stack',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'Replace an exhausted stack',
        params,
        headers,
        response: {200: roundSchema},
      },
    },
    async request => {
      await replaceStack(context, getCredentials(request));
      return getRound(context, getCredentials(request));
    },
  );

  api.delete(
    '/rounds/:code/participants/:participantId',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'Leave a round, or remove a participant (host only)',
        params: params.extend({participantId: z.uuid().toLowerCase()}),
        headers,
        response: {204: z.undefined()},
      },
    },
    async (request, reply) => {
      await removeParticipant(context, getCredentials(request), request.params.participantId);
      return reply.code(204).send();
    },
  );
}
