import {
  type FilmographyPage,
  type FilmographyQuery,
  filmographyQuerySchema,
  personPageSchema,
  studioPageSchema,
} from '@foyer/core/catalogue/filmography';
import {entityParamsSchema} from '@foyer/core/catalogue/ids';
import {errorBodySchema} from '@foyer/core/errors';
import type {FastifyRequest} from 'fastify';
import type {Selectable} from 'kysely';
import type {ServerContext} from '../../context';
import {requireUser} from '../../http/access';
import type {Api} from '../../http/app';
import {ApiError} from '../../http/errors';
import {requestFilmography} from '../../sources/onDemand';
import {getWikidataUrl} from '../pages/links';
import type {CatalogueTables, EntityKind} from '../tables';
import {findEntryPage} from './entries';
import {countSeenTitles, createSummaryLoader, type SummaryLoader} from './summary';

type FilmographyRequest = FastifyRequest & {params: {id: string}; query: FilmographyQuery};

/** Returns the page with all of the entity's columns. Each route's schema keeps those of its kind. */
async function loadFilmography(
  context: ServerContext,
  loadSummary: SummaryLoader,
  kind: EntityKind,
  request: FilmographyRequest,
): Promise<FilmographyPage & Selectable<CatalogueTables['entities']>> {
  const {db} = context;
  const {params, query} = request;
  const {cursor, family = false} = query;
  const userId = query.tracking ? requireUser(request).id : request.user?.id;
  const entity = await db
    .selectFrom('entities')
    .selectAll()
    .where('id', '=', params.id)
    .where('kind', '=', kind)
    .executeTakeFirst();
  if (!entity) {
    throw new ApiError(404, 'not_found', `We couldn't find a ${kind} with the ID ${params.id}.`);
  }
  // Asked before the credits are read, so that `false` is never paired with an incomplete list.
  const isCompleting = await requestFilmography(context, entity.id);
  const [entryPage, sharedSummary, seenCount] = await Promise.all([
    findEntryPage(db, entity, query, userId),
    cursor ? undefined : loadSummary(entity, family, isCompleting),
    userId && !cursor ? countSeenTitles(db, entity, family, userId) : null,
  ]);
  const summary = sharedSummary ? {...sharedSummary, seenCount} : null;
  const wikidataUrl = entity.id.startsWith('Q') ? getWikidataUrl(entity.id) : null;
  return {...entity, ...entryPage, summary, isCompleting, wikidataUrl};
}

export function registerFilmographyRoutes(api: Api, context: ServerContext): void {
  const loadSummary = createSummaryLoader(context.db);
  const requestSchemas = {params: entityParamsSchema, querystring: filmographyQuerySchema};

  api.get(
    '/people/:id',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'Get a person and a page of their career',
        ...requestSchemas,
        response: {200: personPageSchema, 404: errorBodySchema},
      },
    },
    async request => {
      const page = await loadFilmography(context, loadSummary, 'person', request);
      return {...page, kind: 'person' as const, portraitUrl: page.imageUrl};
    },
  );

  api.get(
    '/studios/:id',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'Get a studio or network and a page of its titles',
        ...requestSchemas,
        response: {200: studioPageSchema, 404: errorBodySchema},
      },
    },
    async request => {
      const page = await loadFilmography(context, loadSummary, 'studio', request);
      return {...page, kind: 'studio' as const, logoUrl: page.imageUrl};
    },
  );
}
