import {type FilterValues, hasActiveFilters} from '@foyer/core/search/filterValues';
import {parseLink} from '@foyer/core/search/links';
import {MAX_QUERY_LENGTH} from '@foyer/core/search/search';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {FilterButton} from '../../components/filters/FilterButton';
import {SearchField} from '../../components/forms/SearchField';
import {Screen} from '../../components/Screen';
import {Toolbar} from '../../components/Toolbar';
import {useKeyCommand} from '../../hooks/keyCommands';
import {useDebouncedText, useSearchQuery} from '../../hooks/search';
import {type RecentSearch, recordSearch} from '../../store/recentSearches';
import {ModeChips} from './ModeChips';
import {PastedLink} from './PastedLink';
import {RecentSearches} from './RecentSearches';
import {SearchResults} from './SearchResults';

export function SearchScreen(): ReactElement {
  const {t} = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [mode, setMode] = useState<RecentSearch['mode']>('name');
  const [filters, setFilters] = useState<FilterValues>({});
  useKeyCommand('focusSearch', () => inputRef.current?.focus());

  const search = {mode, query: useDebouncedText(text), filters};
  const isLink = parseLink(search.query) !== undefined;
  const hasResults = !isLink && (search.query !== '' || hasActiveFilters(filters));
  const query = useSearchQuery(search, hasResults);

  const recordCurrentSearch = (): void => {
    const isLoaded = search.query === text.trim() && !query.isPlaceholderData;
    if (text.trim() && !parseLink(text)) {
      recordSearch(text.trim(), mode, isLoaded ? query.data?.pages[0]?.titles : undefined);
    }
  };
  const startSearch = (newText: string, newMode: RecentSearch['mode'] = 'name'): void => {
    setText(newText);
    setMode(newMode);
  };

  return (
    <Screen
      title={t('search.title')}
      offlineMessage={t('search.offline')}
      actions={<FilterButton value={filters} onApply={setFilters} />}>
      <Toolbar>
        <SearchField
          ref={inputRef}
          label={t('search.fieldLabel')}
          placeholder={t(`search.placeholders.${mode}`)}
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setText}
          onSubmitEditing={recordCurrentSearch}
        />
      </Toolbar>
      <ModeChips mode={mode} onChangeMode={setMode} />
      {isLink && <PastedLink text={search.query} onReplaceText={startSearch} />}
      {hasResults && (
        <SearchResults
          search={search}
          query={query}
          onOpenResult={recordCurrentSearch}
          onClearFilters={hasActiveFilters(filters) ? () => setFilters({}) : undefined}
        />
      )}
      {!isLink && !hasResults && <RecentSearches onSelect={startSearch} />}
    </Screen>
  );
}
