import {
  changePageSchema,
  pushReplySchema,
  pushRequestSchema,
  titleDetailsSchema,
} from '@foyer/core/library/protocol';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {requireUser} from '../http/access';
import type {Api} from '../http/app';
import {applyDeviceWrites} from './applyWrites';
import {readChangePage, readUpdatedTitles} from './changePages';

/** Fits a full batch in which every write has a note of the maximum length. */
const PUSH_BODY_LIMIT_BYTES = 6 * 1024 * 1024;

export function registerLibraryRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/library/changes',
    {
      config: {access: 'account'},
      schema: {
        summary: 'Get one page of the library records that changed after a revision',
        querystring: z.object({since: z.coerce.number().int().nonnegative().default(0)}),
        response: {200: changePageSchema},
      },
    },
    request => readChangePage(context, requireUser(request).id, request.query.since),
  );

  api.post(
    '/library/writes',
    {
      config: {access: 'member'},
      bodyLimit: PUSH_BODY_LIMIT_BYTES,
      schema: {
        summary: 'Apply queued writes, then get one page of changes',
        body: pushRequestSchema,
        response: {200: pushReplySchema},
      },
    },
    async request => {
      const userId = requireUser(request).id;
      const rejections = await applyDeviceWrites(context, userId, request.body.writes);
      return {rejections, page: await readChangePage(context, userId, request.body.since)};
    },
  );

  api.get(
    '/library/titles',
    {
      config: {access: 'account'},
      schema: {
        summary: 'Get the cards and episode schedules of library titles that were updated',
        querystring: z.object({updatedSince: z.iso.datetime()}),
        response: {200: titleDetailsSchema},
      },
    },
    request =>
      readUpdatedTitles(context.db, requireUser(request).id, new Date(request.query.updatedSince)),
  );
}
