import {
  newSavedSearchSchema,
  savedSearchListSchema,
  savedSearchPageSchema,
  savedSearchSchema,
} from '@foyer/core/search/savedSearches';
import {z} from 'zod';
import {findTitleCards} from '../catalogue/titleQueries';
import type {ServerContext} from '../context';
import type {Feature} from '../feature';
import {requireUser} from '../http/access';
import type {Api} from '../http/app';
import {moveMatchIds, rerunSavedSearches} from './matches';
import {getSavedSearch, listSavedSearches, saveSearch} from './savedSearches';

const MAX_NEW_MATCH_CARDS = 200;

const paramsSchema = z.object({id: z.uuid()});

function registerRoutes(api: Api, context: ServerContext): void {
  const {db} = context;

  api.get(
    '/saved-searches',
    {
      config: {access: 'account'},
      schema: {summary: 'List saved searches', response: {200: savedSearchListSchema}},
    },
    async request => ({savedSearches: await listSavedSearches(db, requireUser(request))}),
  );

  api.post(
    '/saved-searches',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Save a search, to be told of later matches',
        body: newSavedSearchSchema,
        response: {200: savedSearchSchema},
      },
    },
    async request => {
      const user = requireUser(request);
      return getSavedSearch(db, user, await saveSearch(context, user.id, request.body));
    },
  );

  api.get(
    '/saved-searches/:id',
    {
      config: {access: 'account'},
      schema: {
        summary: 'Get a saved search with its new matches',
        params: paramsSchema,
        response: {200: savedSearchPageSchema},
      },
    },
    async request => {
      const search = await getSavedSearch(db, requireUser(request), request.params.id);
      const newMatchIds = search.newMatchIds.slice(0, MAX_NEW_MATCH_CARDS);
      return {...search, newMatches: await findTitleCards(db, newMatchIds, search.filters)};
    },
  );

  api.delete(
    '/saved-searches/:id/new-matches',
    {
      // Opening a search is reading, which a lapsed member may do.
      config: {access: 'account'},
      schema: {
        summary: 'Mark the new matches of a saved search as seen',
        params: paramsSchema,
        response: {204: z.null()},
      },
    },
    async (request, reply) => {
      await db
        .updateTable('savedSearches')
        .set({newMatchIds: []})
        .where('id', '=', request.params.id)
        .where('userId', '=', requireUser(request).id)
        .execute();
      return reply.code(204).send(null);
    },
  );

  api.delete(
    '/saved-searches/:id',
    {
      config: {access: 'member'},
      schema: {summary: 'Delete a saved search', params: paramsSchema, response: {204: z.null()}},
    },
    async (request, reply) => {
      await db
        .deleteFrom('savedSearches')
        .where('id', '=', request.params.id)
        .where('userId', '=', requireUser(request).id)
        .execute();
      return reply.code(204).send(null);
    },
  );
}

export const savedSearchesFeature: Feature = {
  registerRoutes,
  jobs: [{name: 'rerunSavedSearches', schedule: '30 6 * * *', run: rerunSavedSearches}],
  exportUserData: async (db, userId) => {
    const searches = await listSavedSearches(db, {id: userId, familyMode: false});
    return {savedSearches: searches.map(search => ({userId, ...search}))};
  },
  moveTitleReferences: moveMatchIds,
};
