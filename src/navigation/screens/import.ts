import {ImportScreen} from '../../screens/Import/ImportScreen';
import type {ScreenDefinitions} from '../screenDefinition';

export type ImportRoutes = {
  Import: undefined;
};

export const IMPORT_SCREENS: ScreenDefinitions<ImportRoutes> = {
  Import: {component: ImportScreen, path: 'import', tab: 'ProfileTab'},
};
