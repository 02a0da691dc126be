import type {Feature} from '../feature';
import {moveItems} from './items';
import {registerListRoutes, registerMemberRoutes} from './routes';
import {exportLists, leaveAllLists} from './userData';

export const listsFeature: Feature = {
  registerRoutes(api, context) {
    registerListRoutes(api, context);
    registerMemberRoutes(api, context);
  },
  exportUserData: exportLists,
  prepareUserDeletion: leaveAllLists,
  moveTitleReferences: moveItems,
};
