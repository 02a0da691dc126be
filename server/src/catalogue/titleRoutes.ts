import {seasonSchema} from '@foyer/core/catalogue/episodes';
import {titleParamsSchema} from '@foyer/core/catalogue/ids';
import {titlePageSchema} from '@foyer/core/catalogue/titlePage';
import {errorBodySchema} from '@foyer/core/errors';
import type {FastifyReply} from 'fastify';
import {z} from 'zod';
import type {ServerContext} from '../context';
import type {Api} from '../http/app';
import {ApiError} from '../http/errors';
import {createSingleFlight} from '../singleFlight';
import {noteTitleOpened} from '../sources/onDemand';
import {findSeenIn} from './pages/seenIn';
import {buildStoredPages, readStoredPage} from './pages/storedPages';
import {createUnknownTitleError, requireTitleId} from './titleLookup';

// Some series number their seasons by year.
const seasonParamsSchema = titleParamsSchema.extend({
  season: z.coerce.number().int().min(0).max(9999),
});

/** Sends a serialized JSON object, with `extraFields` appended, without parsing it. */
function sendSerialized(reply: FastifyReply, json: string, extraFields?: object): void {
  const body = extraFields ? `${json.slice(0, -1)},${JSON.stringify(extraFields).slice(1)}` : json;
  reply.type('application/json; charset=utf-8').send(body);
}

async function readOrBuildPage(context: ServerContext, titleId: string): Promise<string> {
  const storedJson = await readStoredPage(context, titleId);
  if (storedJson) {
    return storedJson;
  }
  const [page] = await buildStoredPages(context, [titleId]);
  if (!page) {
    throw createUnknownTitleError(titleId);
  }
  return JSON.stringify(page);
}

export function registerTitleRoutes(api: Api, context: ServerContext): void {
  const runOnce = createSingleFlight<string>();

  async function loadPage(
    requestedId: string,
    requesterIp: string,
  ): Promise<{titleId: string; json: string}> {
    const storedJson = await readStoredPage(context, requestedId);
    if (storedJson) {
      return {titleId: requestedId, json: storedJson};
    }
    const titleId = await requireTitleId(context, requestedId, requesterIp);
    return {titleId, json: await runOnce(titleId, () => readOrBuildPage(context, titleId))};
  }

  api.get(
    '/titles/:id',
    {
      config: {access: 'guest'},
      schema: {
        summary: "Get everything on a title's page",
        params: titleParamsSchema,
        response: {200: titlePageSchema, 404: errorBodySchema},
      },
    },
    async (request, reply) => {
      const {titleId, json} = await loadPage(request.params.id, request.ip);
      noteTitleOpened(context, titleId);
      const userFields = request.user && {
        seenIn: await findSeenIn(context.db, request.user.id, titleId),
      };
      sendSerialized(reply, json, userFields);
      return reply;
    },
  );

  api.get(
    '/titles/:id/seasons/:season',
    {
      config: {access: 'guest'},
      schema: {
        summary: "List a season's episodes; season 0 holds the specials",
        params: seasonParamsSchema,
        response: {200: seasonSchema, 404: errorBodySchema},
      },
    },
    async ({params, ip}) => {
      const episodes = await context.db
        .selectFrom('episodes')
        .select(['season', 'number', 'name', 'airDate', 'runtimeMin', 'score', 'plot', 'stillUrl'])
        .where('titleId', '=', await requireTitleId(context, params.id, ip))
        .where('season', '=', params.season)
        .orderBy('number')
        .execute();
      if (episodes.length === 0) {
        throw new ApiError(404, 'not_found', `We have no episodes for season ${params.season}.`);
      }
      return {episodes};
    },
  );
}
