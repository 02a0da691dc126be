import {accountChangesSchema, accountSchema} from '@foyer/core/accounts/account';
import type {ServerContext} from '../context';
import {requireUser} from '../http/access';
import type {Api} from '../http/app';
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
        .executeTakeFirstOrThrow();
      return toAccount(user, clock.now());
    },
  );
}
