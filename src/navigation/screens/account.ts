import {ProfileScreen} from '../../screens/Profile/ProfileScreen';
import type {ScreenDefinitions} from '../screenDefinition';

export type AccountRoutes = {
  Profile: undefined;
};

export const ACCOUNT_SCREENS: ScreenDefinitions<AccountRoutes> = {
  Profile: {component: ProfileScreen, path: 'profile', tab: 'ProfileTab'},
};
