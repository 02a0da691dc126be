import type {Feature} from '../feature';
import {deleteExpiredRounds} from './rounds';
import {registerRoundRoutes} from './routes';
import {exportRounds, leaveAllRounds, moveRoundTitles} from './userData';

export const roundsFeature: Feature = {
  registerRoutes: registerRoundRoutes,
  jobs: [{name: 'deleteExpiredRounds', schedule: '25 * * * *', run: deleteExpiredRounds}],
  exportUserData: exportRounds,
  prepareUserDeletion: leaveAllRounds,
  moveTitleReferences: moveRoundTitles,
};
