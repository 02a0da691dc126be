import type {Feature} from '../feature';
import {registerFilmographyRoutes} from './filmography/routes';
import {refreshStoredPages} from './pages/storedPages';
import {registerTitleRoutes} from './titleRoutes';

export const catalogueFeature: Feature = {
  registerRoutes(api, context) {
    registerTitleRoutes(api, context);
    registerFilmographyRoutes(api, context);
  },
  jobs: [{name: 'refreshStoredPages', schedule: '*/5 * * * *', run: refreshStoredPages}],
};
