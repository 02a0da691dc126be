import type {Fact} from '@foyer/core/search/search';
import {FactPickerScreen} from '../../screens/FactPicker/FactPickerScreen';
import {FactResultsScreen} from '../../screens/FactResults/FactResultsScreen';
import {SavedSearchScreen} from '../../screens/SavedSearch/SavedSearchScreen';
import {SavedSearchesScreen} from '../../screens/SavedSearches/SavedSearchesScreen';
import {SearchScreen} from '../../screens/Search/SearchScreen';
import type {ScreenDefinitions} from '../screenDefinition';

export type SearchRoutes = {
  Search: undefined;
  FactPicker: {fact: Fact};
  FactResults: {fact: Fact | 'novel' | 'genre'; value?: string; label?: string};
  SavedSearches: undefined;
  SavedSearch: {id: string};
};

export const SEARCH_SCREENS: ScreenDefinitions<SearchRoutes> = {
  Search: {component: SearchScreen, path: 'search', tab: 'SearchTab'},
  FactPicker: {component: FactPickerScreen, path: 'facts/:fact', tab: 'SearchTab'},
  FactResults: {component: FactResultsScreen, path: 'facts', tab: 'SearchTab'},
  SavedSearches: {component: SavedSearchesScreen, path: 'saved-searches', tab: 'LibraryTab'},
  SavedSearch: {component: SavedSearchScreen, path: 'saved-searches/:id', tab: 'LibraryTab'},
};
