import {browsePageSchema, browseParamsSchema} from '@foyer/core/discovery/browse';
import {
  comingSoonParamsSchema,
  forYouParamsSchema,
  releaseListSchema,
  releasePageSchema,
} from '@foyer/core/discovery/comingSoon';
import {homeSchema} from '@foyer/core/discovery/home';
import {discoveryParamsSchema} from '@foyer/core/discovery/params';
import {
  dailyPickParamsSchema,
  pickReplySchema,
  spinParamsSchema,
} from '@foyer/core/discovery/picks';
import type {ServerContext} from '../context';
import type {Api} from '../http/app';
import {findBrowsePage} from './browse';
import {findPersonalReleases, findReleasePage} from './comingSoon';
import {findDailyPick} from './dailyPick';
import {findHomeRows} from './homeRows';
import {drawRandomTitle} from './spin';

export function registerDiscoveryRoutes(api: Api, context: ServerContext): void {
  const {db} = context;

  api.get(
    '/home',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'Get the daily pick and the curated rows',
        querystring: discoveryParamsSchema,
        response: {200: homeSchema},
      },
    },
    async ({query, user}) => {
      const [pick, rows] = await Promise.all([
        findDailyPick(context, query, user?.id),
        findHomeRows(db, query),
      ]);
      return {pick, rows};
    },
  );

  api.get(
    '/daily-pick',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'Get the daily pick',
        querystring: dailyPickParamsSchema,
        response: {200: pickReplySchema},
      },
    },
    async ({query, user}) => ({pick: await findDailyPick(context, query, user?.id)}),
  );

  api.get(
    '/spin',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'Draw a random title by genre, decade and minimum score',
        querystring: spinParamsSchema,
        response: {200: pickReplySchema},
      },
    },
    async ({query}, reply) => {
      reply.header('cache-control', 'no-store');
      return {pick: await drawRandomTitle(db, query)};
    },
  );

  api.get(
    '/browse',
    {
      config: {access: 'guest'},
      schema: {
        summary: "List a year's films or series, best known first, in pages of 40",
        querystring: browseParamsSchema,
        response: {200: browsePageSchema},
      },
    },
    ({query}) => findBrowsePage(db, query),
  );

  api.get(
    '/coming-soon',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'List releases from today on, by date, in pages of 40',
        querystring: comingSoonParamsSchema,
        response: {200: releasePageSchema},
      },
    },
    ({query}) => findReleasePage(db, query),
  );

  api.get(
    '/coming-soon/for-you',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'List the coming releases of the watchlist, followed series and reminders',
        querystring: forYouParamsSchema,
        response: {200: releaseListSchema},
      },
    },
    async ({query, user}) => ({releases: await findPersonalReleases(db, query, user?.id)}),
  );
}
