import type {Feature} from '../feature';
import {registerAccountRoutes} from './accountRoutes';
import {registerAuthRoutes} from './authRoutes';
import {registerExportRoute} from './exportRoute';
import {registerGrantCommand} from './grantCommand';
import {deleteExpiredSignInCodes} from './signInCodes';
import {toAccount} from './users';

export const accountsFeature: Feature = {
  registerRoutes(api, context) {
    registerAuthRoutes(api, context);
    registerAccountRoutes(api, context);
    registerExportRoute(api, context);
  },
  registerCommands: registerGrantCommand,
  jobs: [{name: 'deleteExpiredSignInCodes', schedule: '20 * * * *', run: deleteExpiredSignInCodes}],

  async exportUserData(db, userId, now) {
    const users = await db.selectFrom('users').selectAll().where('id', '=', userId).execute();
    const subscriptions = await db
      .selectFrom('subscriptions')
      .selectAll()
      .where('userId', '=', userId)
      .execute();
    return {users: users.map(user => toAccount(user, now)), subscriptions};
  },
};
