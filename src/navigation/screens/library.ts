import {LibraryScreen} from '../../screens/Library/LibraryScreen';
import type {ScreenDefinitions} from '../screenDefinition';

export type LibraryRoutes = {
  Library: undefined;
};

export const LIBRARY_SCREENS: ScreenDefinitions<LibraryRoutes> = {
  Library: {component: LibraryScreen, path: 'library', tab: 'LibraryTab'},
};
