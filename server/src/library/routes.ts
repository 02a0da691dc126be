import {
  changePageSchema,
  type PullRequest,
  pullRequestSchema,
  pushReplySchema,
  pushRequestSchema,
  titleDetailsSchema,
} from '@foyer/core/library/protocol';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {retryOnConflict} from '../database/conflicts';
import {requireUser} from '../http/access';
import type {Api} from '../http/app';
import {ApiError} from '../http/errors';
import {applyDeviceWrites} from './applyWrites';
import {findLatestRevision, readChangePage, readUpdatedTitles} from './changePages';

/** Fits a full batch in which every write has a note of the maximum length. */
const PUSH_BODY_LIMIT_BYTES = 6 * 1024 * 1024;

/** Returns the user's id, unless the device pairs the token with another account's library. */
function requireOwnerId(request: FastifyRequest, {accountId}: PullRequest): string {
  const {id} = requireUser(request);
  if (accountId !== undefined && accountId !== id) {
    throw new ApiError(409, 'account_mismatch', 'This library belongs to another account.');
  }
  return id;
}

export function registerLibraryRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/library/changes',
    {
      config: {access: 'account'},
      schema: {
        summary: 'Get one page of the library records that changed after a revision',
        querystring: pullRequestSchema,
        response: {200: changePageSchema},
      },
    },
    request => readChangePage(context, requireOwnerId(request, request.query), request.query.since),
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
      const userId = requireOwnerId(request, request.body);
      const {since, writes} = request.body;
      // A device that is ahead of a restored database starts over. Its writes could hide the gap.
      const isAhead = since > (await findLatestRevision(context.db, userId));
      const rejections = await retryOnConflict(() => applyDeviceWrites(context, userId, writes));
      return {rejections, page: await readChangePage(context, userId, isAhead ? 0 : since)};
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
