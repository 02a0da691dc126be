import {linkTargetSchema} from '@foyer/core/search/links';
import {
  factSchema,
  factValuesSchema,
  queryTextSchema,
  searchParamsSchema,
  searchResultsSchema,
} from '@foyer/core/search/search';
import {z} from 'zod';
import type {ServerContext} from '../context';
import type {Feature} from '../feature';
import type {Api} from '../http/app';
import {getLiveIndex} from './liveIndex';
import {resolveLink} from './resolveLink';
import {findResultPage} from './search';

function registerRoutes(api: Api, context: ServerContext): void {
  const liveIndex = getLiveIndex(context);
  api.addHook('onReady', async () => {
    await liveIndex.getCurrentIndex();
  });
  api.addHook('onClose', () => liveIndex.close());

  api.get(
    '/search',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'Search titles, people and studios by name, or titles by story or fact',
        querystring: searchParamsSchema,
        response: {200: searchResultsSchema},
      },
    },
    async request => {
      const {q: query, mode, page, ...filters} = request.query;
      return findResultPage(context, {mode, query, filters}, page);
    },
  );

  api.get(
    '/facts/:fact',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'List the awards, places or franchises that can be searched for',
        params: z.object({fact: factSchema}),
        querystring: z.object({q: queryTextSchema.default('')}),
        response: {200: factValuesSchema},
      },
    },
    async request => {
      const index = await liveIndex.getCurrentIndex();
      return {values: index.facts[request.params.fact].suggestValues(request.query.q)};
    },
  );

  api.get(
    '/resolve',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'Find the title, person or studio of a pasted link or ID',
        querystring: z.object({text: queryTextSchema}),
        response: {200: linkTargetSchema},
      },
    },
    request => resolveLink(context, request.query.text, request.ip),
  );
}

export const searchFeature: Feature = {registerRoutes};
