import type {Feature} from '../feature';
import {exportLibrary} from './exportLibrary';
import {moveRecords} from './moveRecords';
import {registerLibraryRoutes} from './routes';

export const libraryFeature: Feature = {
  registerRoutes: registerLibraryRoutes,
  exportUserData: exportLibrary,
  moveTitleReferences: moveRecords,
};
