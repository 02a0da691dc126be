import {titleIdSchema} from '@foyer/core/catalogue/ids';
import {
  inviteCodeSchema,
  listInviteSchema,
  listNameSchema,
  listSummarySchema,
  sharedListSchema,
  type ListInvite,
} from '@foyer/core/lists/list';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {retryOnConflict} from '../database/conflicts';
import {requireUser} from '../http/access';
import type {Api} from '../http/app';
import {limitCodeGuessing} from '../http/joinCodes';
import {addItem, removeItem} from './items';
import {
  acceptInvite,
  createInviteNotFoundError,
  createList,
  findInvite,
  removeMember,
} from './members';
import {editList, type Membership} from './permissions';
import {findListSummaries, getList} from './queries';

const listParams = z.object({listId: z.uuid()});
const itemParams = listParams.extend({titleId: titleIdSchema});
const inviteParams = z.object({inviteCode: inviteCodeSchema});
const nameBody = z.object({name: listNameSchema});
const noContent = {204: z.undefined()};

function getCaller(request: FastifyRequest & {params: {listId: string}}): Membership {
  return {listId: request.params.listId, userId: requireUser(request).id};
}

export function registerListRoutes(api: Api, context: ServerContext): void {
  const {db} = context;

  api.get(
    '/lists',
    {
      config: {access: 'account'},
      schema: {
        summary: 'Get the lists that the user owns or edits',
        querystring: z.object({titleId: titleIdSchema.optional()}),
        response: {200: z.object({lists: z.array(listSummarySchema)})},
      },
    },
    async request => ({
      lists: await findListSummaries(db, requireUser(request).id, request.query.titleId),
    }),
  );

  api.post(
    '/lists',
    {
      config: {access: 'member'},
      schema: {summary: 'Create a list', body: nameBody, response: {201: sharedListSchema}},
    },
    async (request, reply) => {
      const userId = requireUser(request).id;
      const listId = await createList(context, userId, request.body.name);
      return reply.code(201).send(await getList(db, {listId, userId}));
    },
  );

  api.get(
    '/lists/:listId',
    {
      config: {access: 'account'},
      schema: {
        summary: 'Get a list with its members and items',
        params: listParams,
        response: {200: sharedListSchema},
      },
    },
    request => getList(db, getCaller(request)),
  );

  api.patch(
    '/lists/:listId',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Rename a list (owner only)',
        params: listParams,
        body: nameBody,
        response: noContent,
      },
    },
    async (request, reply) => {
      const {params, body} = request;
      await editList(db, getCaller(request), 'owner', transaction =>
        transaction.updateTable('lists').set(body).where('id', '=', params.listId).execute(),
      );
      return reply.code(204).send();
    },
  );

  api.delete(
    '/lists/:listId',
    {
      config: {access: 'member'},
      schema: {summary: 'Delete a list (owner only)', params: listParams, response: noContent},
    },
    async (request, reply) => {
      await editList(db, getCaller(request), 'owner', transaction =>
        transaction.deleteFrom('lists').where('id', '=', request.params.listId).execute(),
      );
      return reply.code(204).send();
    },
  );

  api.put(
    '/lists/:listId/items/:titleId',
    {
      config: {access: 'member'},
      schema: {summary: 'Add a title to a list', params: itemParams, response: noContent},
    },
    async (request, reply) => {
      await retryOnConflict(() => addItem(context, getCaller(request), request.params.titleId));
      return reply.code(204).send();
    },
  );

  api.delete(
    '/lists/:listId/items/:titleId',
    {
      config: {access: 'member'},
      schema: {summary: 'Remove a title from a list', params: itemParams, response: noContent},
    },
    async (request, reply) => {
      await removeItem(db, getCaller(request), request.params.titleId);
      return reply.code(204).send();
    },
  );
}

export function registerMemberRoutes(api: Api, context: ServerContext): void {
  const {db} = context;

  async function getInvite(
    request: FastifyRequest & {params: {inviteCode: string}},
  ): Promise<ListInvite> {
    const invite = await findInvite(db, request.params.inviteCode, request.user?.id);
    await limitCodeGuessing(context, request, invite !== undefined);
    if (!invite) {
      throw createInviteNotFoundError();
    }
    return invite;
  }

  api.get(
    '/list-invites/:inviteCode',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'Get the name and owner of the list that an invite code opens',
        params: inviteParams,
        response: {200: listInviteSchema},
      },
    },
    request => getInvite(request),
  );

  api.post(
    '/list-invites/:inviteCode/accept',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Join a list as an editor',
        params: inviteParams,
        response: {200: sharedListSchema},
      },
    },
    async request => {
      const userId = requireUser(request).id;
      const {listId} = await getInvite(request);
      await acceptInvite(context, userId, request.params.inviteCode);
      return getList(db, {listId, userId});
    },
  );

  api.delete(
    '/lists/:listId/members/:userId',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Leave a list, or remove an editor (owner only)',
        params: listParams.extend({userId: z.uuid().toLowerCase()}),
        response: noContent,
      },
    },
    async (request, reply) => {
      await removeMember(db, getCaller(request), request.params.userId);
      return reply.code(204).send();
    },
  );
}
