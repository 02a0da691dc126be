import {SearchScreen} from '../../screens/Search/SearchScreen';
import {FactResultsScreen} from '../../screens/FactResults/FactResultsScreen';
import {SavedSearchesScreen} from '../../screens/SavedSearches/SavedSearchesScreen';
import type {ScreenDefinitions} from '../screenDefinition';

export type SearchRoutes = {
  Search: undefined;
  FactResults: {
    fact: 'award' | 'filmedIn' | 'setIn' | 'novel' | 'franchise' | 'genre';
    value?: string;
    label?: string;
  };
  SavedSearches: undefined;
};

export const SEARCH_SCREENS: ScreenDefinitions<SearchRoutes> = {
  Search: {component: SearchScreen, path: 'search', tab: 'SearchTab'},
  FactResults: {component: FactResultsScreen, path: 'facts', tab: 'SearchTab'},
  SavedSearches: {component: SavedSearchesScreen, path: 'saved-searches', tab: 'LibraryTab'},
};
