import type {StackRoutes} from './routes';
import type {ScreenDefinitions} from './screenDefinition';
import {ACCOUNT_SCREENS} from './screens/account';
import {CATALOGUE_SCREENS} from './screens/catalogue';
import {DISCOVERY_SCREENS} from './screens/discovery';
import {IMPORT_SCREENS} from './screens/import';
import {LIBRARY_SCREENS} from './screens/library';
import {SEARCH_SCREENS} from './screens/search';
import {SHARING_SCREENS} from './screens/sharing';

export const ALL_SCREENS: ScreenDefinitions<StackRoutes> = {
  ...ACCOUNT_SCREENS,
  ...CATALOGUE_SCREENS,
  ...DISCOVERY_SCREENS,
  ...IMPORT_SCREENS,
  ...LIBRARY_SCREENS,
  ...SEARCH_SCREENS,
  ...SHARING_SCREENS,
};
