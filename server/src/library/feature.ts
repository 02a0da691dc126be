import type {Feature} from '../feature';
import {deleteOldWriteIds} from './applyWrites';
import {exportLibrary} from './exportLibrary';
import {moveRecords} from './moveRecords';
import {registerLibraryRoutes} from './routes';

export const libraryFeature: Feature = {
  registerRoutes: registerLibraryRoutes,
  jobs: [{name: 'deleteOldWriteIds', schedule: '35 4 * * *', run: deleteOldWriteIds}],
  exportUserData: exportLibrary,
  moveTitleReferences: moveRecords,
};
