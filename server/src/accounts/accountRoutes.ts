import {accountChangesSchema, accountSchema} from '@foyer/core/accounts/account';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {retryOnConflict} from '../database/conflicts';
import {createUnauthorizedError, requireUser} from '../http/access';
import type {Api} from '../http/app';
import {deleteUser} from './deletion';
import {redeemReceipt} from './purchases';
import {toAccount} from './users';

export function registerAccountRoutes(api: Api, context: ServerContext): void {
  const {db, clock} = context;

  api.get(
    '/me',
    {
      config: {access: 'account'},
      schema: {summary: 'Get the account', response: {200: accountSchema}},
    },
    async request => toAccount(requireUser(request), clock.now()),
  );

  api.patch(
    '/me',
    {
      config: {access: 'account'},
      schema: {
        summary: 'Change the display name, preferences, notifications or time zone',
        body: accountChangesSchema.refine(
          changes => Object.keys(changes).length > 0,
          'Give at least one field to change.',
        ),
        response: {200: accountSchema},
      },
    },
    async request => {
      const user = await db
        .updateTable('users')
        .set(request.body)
        .where('id', '=', requireUser(request).id)
        .returningAll()
        .executeTakeFirstOrThrow(createUnauthorizedError);
      return toAccount(user, clock.now());
    },
  );

  api.delete(
    '/me',
    {
      config: {access: 'account'},
      schema: {summary: 'Delete the account and all of its data', response: {200: z.object({})}},
    },
    async request => {
      await retryOnConflict(() => deleteUser(context, requireUser(request)));
      return {};
    },
  );

  api.post(
    '/purchases',
    {
      config: {access: 'account'},
      schema: {
        summary: 'Verify a store receipt and apply its subscription to the account',
        body: z.object({receipt: z.string().min(1)}),
        response: {200: accountSchema},
      },
    },
    async request => {
      const user = await redeemReceipt(context, requireUser(request).id, request.body.receipt);
      return toAccount(user, clock.now());
    },
  );
}
