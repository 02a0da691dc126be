import type {Fact} from '@foyer/core/search/search';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export const LINK_PREFIX = 'foyer://';

/** The screens that every tab's stack can show, with their parameters. */
export type StackRoutes = {
  Home: undefined;
  ComingSoon: undefined;
  Browse: undefined;
  Spin: undefined;
  DoubleBill: {id: string};
  Compare: {id: string; otherId?: string};

  Title: {id: string; section?: 'seasons'};
  Credits: {id: string};
  Episodes: {id: string; season: string};
  Person: {id: string};
  Studio: {id: string};
  SharedTitles: {kind: 'person' | 'studio'; id: string; personId: string};
  WatchSettings: undefined;
  NotFound: undefined;

  Search: undefined;
  FactPicker: {fact: Fact};
  FactResults: {fact: Fact | 'novel' | 'genre'; value?: string; label?: string};
  SavedSearches: undefined;
  SavedSearch: {id: string};

  Library: undefined;
  Collection: {name: string};
  Diary: undefined;
  YearReview: undefined;

  Lists: undefined;
  List: {id: string};
  ListSettings: {id: string};
  ListInvite: {inviteCode: string};
  GroupPick: undefined;
  Round: {code: string};

  Profile: undefined;
  Import: undefined;
};
export type ScreenName = keyof StackRoutes;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackRoutes, Name>;

export type TabName = 'HomeTab' | 'SearchTab' | 'ComingSoonTab' | 'LibraryTab' | 'ProfileTab';
export type TabRoutes = Record<TabName, NavigatorScreenParams<StackRoutes> | undefined>;

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SignIn: undefined;
  Paywall: undefined;
};
