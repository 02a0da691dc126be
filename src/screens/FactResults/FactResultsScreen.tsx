import {GENRES} from '@foyer/core/catalogue/vocabulary';
import {type FilterValues, hasActiveFilters} from '@foyer/core/search/filterValues';
import {searchModeSchema} from '@foyer/core/search/search';
import {type ReactElement, useState} from 'react';
import {FilterButton} from '../../components/filters/FilterButton';
import {Screen} from '../../components/Screen';
import {describeSearch} from '../../components/search/describeSearch';
import {SearchSummary} from '../../components/search/SearchSummary';
import {TitleResults} from '../../components/search/TitleResults';
import {type SearchValues, useSearchQuery} from '../../hooks/search';
import type {ScreenProps} from '../../navigation/routes';

export function FactResultsScreen({route}: ScreenProps<'FactResults'>): ReactElement {
  // A link can omit or misspell any parameter.
  const {fact, value = '', label} = route.params ?? {};
  const [filters, setFilters] = useState<FilterValues>(
    fact === 'genre' ? {genres: GENRES.filter(genre => genre === value)} : {},
  );
  const search: SearchValues =
    fact === 'genre'
      ? {mode: 'name', query: '', filters}
      : {mode: searchModeSchema.catch('name').parse(fact), query: value, label, filters};
  const query = useSearchQuery(search);

  return (
    <Screen
      title={describeSearch(search)}
      actions={<FilterButton value={filters} onApply={setFilters} />}>
      <TitleResults
        key={JSON.stringify(filters)}
        query={query}
        header={<SearchSummary search={search} />}
        onClearFilters={hasActiveFilters(filters) ? () => setFilters({}) : undefined}
      />
    </Screen>
  );
}
