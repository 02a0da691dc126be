import {ListsScreen} from '../../screens/Lists/ListsScreen';
import {GroupPickScreen} from '../../screens/GroupPick/GroupPickScreen';
import type {ScreenDefinitions} from '../screenDefinition';

export type SharingRoutes = {
  Lists: undefined;
  GroupPick: undefined;
};

export const SHARING_SCREENS: ScreenDefinitions<SharingRoutes> = {
  Lists: {component: ListsScreen, path: 'lists', tab: 'LibraryTab'},
  GroupPick: {component: GroupPickScreen, path: 'pick-for-us'},
};
