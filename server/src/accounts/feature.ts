import type {Feature} from '../feature';
import {registerAccountRoutes} from './accountRoutes';
import {registerAuthRoutes} from './authRoutes';
import {deleteExpiredSignInCodes} from './signInCodes';

export const accountsFeature: Feature = {
  registerRoutes(api, context) {
    registerAuthRoutes(api, context);
    registerAccountRoutes(api, context);
  },
  jobs: [{name: 'deleteExpiredSignInCodes', schedule: '20 * * * *', run: deleteExpiredSignInCodes}],
};
