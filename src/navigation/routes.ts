import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {AccountRoutes} from './screens/account';
import type {CatalogueRoutes} from './screens/catalogue';
import type {DiscoveryRoutes} from './screens/discovery';
import type {ImportRoutes} from './screens/import';
import type {LibraryRoutes} from './screens/library';
import type {SearchRoutes} from './screens/search';
import type {SharingRoutes} from './screens/sharing';

export const LINK_PREFIX = 'foyer://';

/** The screens that every tab's stack can show, with their parameters. */
export type StackRoutes = AccountRoutes &
  CatalogueRoutes &
  DiscoveryRoutes &
  ImportRoutes &
  LibraryRoutes &
  SearchRoutes &
  SharingRoutes;
export type ScreenName = keyof StackRoutes;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackRoutes, Name>;

export type TabName = 'HomeTab' | 'SearchTab' | 'ComingSoonTab' | 'LibraryTab' | 'ProfileTab';
export type TabRoutes = Record<TabName, NavigatorScreenParams<StackRoutes> | undefined>;

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SignIn: undefined;
  Paywall: undefined;
};
