import type {Feature} from '../feature';
import {exportPendingRows, finishImportJob} from './pendingRows';
import {registerImportRoutes} from './routes';

export const importsFeature: Feature = {
  // A child scope keeps the multipart parser away from the other features' routes.
  async registerRoutes(api, context) {
    await api.register(scope => registerImportRoutes(scope, context));
  },
  jobs: [finishImportJob],
  exportUserData: exportPendingRows,
};
