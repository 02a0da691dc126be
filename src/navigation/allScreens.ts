import type {FunctionComponent} from 'react';
import {BrowseScreen} from '../screens/Browse/BrowseScreen';
import {CollectionScreen} from '../screens/Collection/CollectionScreen';
import {ComingSoonScreen} from '../screens/ComingSoon/ComingSoonScreen';
import {CompareScreen} from '../screens/Compare/CompareScreen';
import {CreditsScreen} from '../screens/Credits/CreditsScreen';
import {DiaryScreen} from '../screens/Diary/DiaryScreen';
import {DoubleBillScreen} from '../screens/DoubleBill/DoubleBillScreen';
import {EpisodesScreen} from '../screens/Episodes/EpisodesScreen';
import {FactPickerScreen} from '../screens/FactPicker/FactPickerScreen';
import {FactResultsScreen} from '../screens/FactResults/FactResultsScreen';
import {PersonScreen, StudioScreen} from '../screens/Filmography/FilmographyScreen';
import {SharedTitlesScreen} from '../screens/Filmography/SharedTitlesScreen';
import {GroupPickScreen} from '../screens/GroupPick/GroupPickScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {ImportScreen} from '../screens/Import/ImportScreen';
import {LibraryScreen} from '../screens/Library/LibraryScreen';
import {ListScreen} from '../screens/List/ListScreen';
import {ListInviteScreen} from '../screens/ListInvite/ListInviteScreen';
import {ListsScreen} from '../screens/Lists/ListsScreen';
import {ListSettingsScreen} from '../screens/ListSettings/ListSettingsScreen';
import {NotFoundScreen} from '../screens/NotFound/NotFoundScreen';
import {ProfileScreen} from '../screens/Profile/ProfileScreen';
import {RoundScreen} from '../screens/Round/RoundScreen';
import {SavedSearchScreen} from '../screens/SavedSearch/SavedSearchScreen';
import {SavedSearchesScreen} from '../screens/SavedSearches/SavedSearchesScreen';
import {SearchScreen} from '../screens/Search/SearchScreen';
import {SpinScreen} from '../screens/Spin/SpinScreen';
import {TitleScreen} from '../screens/Title/TitleScreen';
import {WatchSettingsScreen} from '../screens/WatchSettings/WatchSettingsScreen';
import {YearReviewScreen} from '../screens/YearReview/YearReviewScreen';
import type {ScreenName, TabName} from './routes';

interface ScreenDefinition {
  component: FunctionComponent<never>;
  /** The link pattern. Route parameters are strings; those not in the pattern go in the query. */
  path: string;
  /** The tab in which a link opens the screen; HomeTab by default. */
  tab?: TabName;
  /** On large screens, a detail screen opens in the right pane, beside its list. */
  isDetail?: boolean;
}

export const ALL_SCREENS: Record<ScreenName, ScreenDefinition> = {
  Home: {component: HomeScreen, path: ''},
  ComingSoon: {component: ComingSoonScreen, path: 'coming-soon', tab: 'ComingSoonTab'},
  Browse: {component: BrowseScreen, path: 'browse'},
  Spin: {component: SpinScreen, path: 'spin'},
  DoubleBill: {component: DoubleBillScreen, path: 'double-bill/:id', isDetail: true},
  Compare: {component: CompareScreen, path: 'compare/:id', isDetail: true},

  Title: {component: TitleScreen, path: 'title/:id', isDetail: true},
  Credits: {component: CreditsScreen, path: 'title/:id/credits', isDetail: true},
  Episodes: {component: EpisodesScreen, path: 'title/:id/season/:season([0-9]+)', isDetail: true},
  Person: {component: PersonScreen, path: 'person/:id', isDetail: true},
  Studio: {component: StudioScreen, path: 'studio/:id', isDetail: true},
  SharedTitles: {
    component: SharedTitlesScreen,
    path: ':kind(person|studio)/:id/with/:personId',
    isDetail: true,
  },
  WatchSettings: {component: WatchSettingsScreen, path: 'where-to-watch', tab: 'ProfileTab'},
  NotFound: {component: NotFoundScreen, path: '*'},

  Search: {component: SearchScreen, path: 'search', tab: 'SearchTab'},
  FactPicker: {component: FactPickerScreen, path: 'facts/:fact', tab: 'SearchTab'},
  FactResults: {component: FactResultsScreen, path: 'facts', tab: 'SearchTab'},
  SavedSearches: {component: SavedSearchesScreen, path: 'saved-searches', tab: 'LibraryTab'},
  SavedSearch: {component: SavedSearchScreen, path: 'saved-searches/:id', tab: 'LibraryTab'},

  Library: {component: LibraryScreen, path: 'library', tab: 'LibraryTab'},
  Collection: {component: CollectionScreen, path: 'library/:name', tab: 'LibraryTab'},
  Diary: {component: DiaryScreen, path: 'diary', tab: 'LibraryTab'},
  YearReview: {component: YearReviewScreen, path: 'year-in-review', tab: 'LibraryTab'},

  Lists: {component: ListsScreen, path: 'lists', tab: 'LibraryTab'},
  List: {component: ListScreen, path: 'lists/:id', tab: 'LibraryTab'},
  ListSettings: {component: ListSettingsScreen, path: 'lists/:id/settings', tab: 'LibraryTab'},
  ListInvite: {component: ListInviteScreen, path: 'list/:inviteCode', tab: 'LibraryTab'},
  GroupPick: {component: GroupPickScreen, path: 'pick-for-us'},
  Round: {component: RoundScreen, path: 'round/:code'},

  Profile: {component: ProfileScreen, path: 'profile', tab: 'ProfileTab'},
  Import: {component: ImportScreen, path: 'import', tab: 'ProfileTab'},
};
