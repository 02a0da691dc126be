import {GroupPickScreen} from '../../screens/GroupPick/GroupPickScreen';
import {ListScreen} from '../../screens/List/ListScreen';
import {ListInviteScreen} from '../../screens/ListInvite/ListInviteScreen';
import {ListsScreen} from '../../screens/Lists/ListsScreen';
import {ListSettingsScreen} from '../../screens/ListSettings/ListSettingsScreen';
import {RoundScreen} from '../../screens/Round/RoundScreen';
import type {ScreenDefinitions} from '../screenDefinition';

export type SharingRoutes = {
  Lists: undefined;
  List: {id: string};
  ListSettings: {id: string};
  ListInvite: {inviteCode: string};
  GroupPick: undefined;
  Round: {code: string};
};

export const SHARING_SCREENS: ScreenDefinitions<SharingRoutes> = {
  Lists: {component: ListsScreen, path: 'lists', tab: 'LibraryTab'},
  List: {component: ListScreen, path: 'lists/:id', tab: 'LibraryTab'},
  ListSettings: {component: ListSettingsScreen, path: 'lists/:id/settings', tab: 'LibraryTab'},
  ListInvite: {component: ListInviteScreen, path: 'list/:inviteCode', tab: 'LibraryTab'},
  GroupPick: {component: GroupPickScreen, path: 'pick-for-us'},
  Round: {component: RoundScreen, path: 'round/:code'},
};
