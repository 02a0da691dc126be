import type {SearchResults as ResultPage} from '@foyer/core/search/search';
import {foldText} from '@foyer/core/text';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {createOptions} from '../../components/forms/options';
import {SearchSummary} from '../../components/search/SearchSummary';
import {TitleResults} from '../../components/search/TitleResults';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Toolbar} from '../../components/Toolbar';
import {useIsOnline} from '../../hooks/connection';
import type {SearchQuery, SearchValues} from '../../hooks/search';
import {spacing} from '../../styles/theme';
import {EntityResults} from './EntityResults';
import {OfflineResults} from './OfflineResults';

const GROUPS = ['titles', 'people', 'studios'] as const;
type Group = (typeof GROUPS)[number];

/** Prefers the group whose best match is the full name typed, then the first with any match. */
function getDefaultGroup(page: ResultPage, text: string): Group | undefined {
  const isFullName = (name = ''): boolean =>
    text.includes(' ') && foldText(name) === foldText(text);
  return (
    GROUPS.find(group => isFullName(page[group][0]?.name)) ??
    GROUPS.find(group => page[group].length > 0)
  );
}

interface SearchResultsProps {
  search: SearchValues;
  query: SearchQuery;
  onOpenResult(): void;
  /** Defined while filters are active. */
  onClearFilters?(): void;
}

export function SearchResults({
  search,
  query,
  onOpenResult,
  onClearFilters,
}: SearchResultsProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [selectedGroup, setSelectedGroup] = useState<Group>();
  if (!isOnline && (!query.data || query.isPlaceholderData)) {
    return <OfflineResults search={search} query={query} />;
  }

  const page = query.data?.pages[0];
  const hasGroups = search.mode === 'name' && search.query !== '';
  // Filters apply only to titles, so a user who has set them is looking for a title.
  const defaultGroup = page && !onClearFilters ? getDefaultGroup(page, search.query) : undefined;
  const group = hasGroups ? (selectedGroup ?? defaultGroup ?? 'titles') : 'titles';
  // A new key returns the list to its top.
  const listKey = `${group}:${page?.[group][0]?.id}`;
  const openResult = (): void => {
    Keyboard.dismiss();
    onOpenResult();
  };

  return (
    <>
      {hasGroups && (
        <Toolbar style={styles.tabs}>
          <SegmentedControl<Group>
            options={createOptions(GROUPS, value => t(`search.groups.${value}`))}
            value={group}
            onChange={setSelectedGroup}
          />
        </Toolbar>
      )}
      {group === 'titles' ? (
        <TitleResults
          key={listKey}
          query={query}
          header={<SearchSummary search={search} />}
          onOpenTitle={openResult}
          onClearFilters={onClearFilters}
        />
      ) : (
        <EntityResults key={listKey} group={group} query={query} onOpenEntity={openResult} />
      )}
    </>
  );
}

const styles = StyleSheet.create({tabs: {paddingTop: spacing.sm}});
