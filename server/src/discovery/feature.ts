import type {Feature} from '../feature';
import {moveDailyPicks, prepareDailyPicks} from './dailyPick';
import {registerDiscoveryRoutes} from './routes';

export const discoveryFeature: Feature = {
  registerRoutes: registerDiscoveryRoutes,
  // A new day first begins at 10:00 UTC of the day before.
  jobs: [{name: 'prepareDailyPicks', schedule: '0 9 * * *', run: prepareDailyPicks}],
  moveTitleReferences: moveDailyPicks,
};
