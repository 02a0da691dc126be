import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {ScreenScroll} from '../../components/ScreenScroll';
import {Section} from '../../components/Section';
import {MessageState} from '../../components/states/MessageState';
import {
  clearRecentSearches,
  type RecentSearch,
  useRecentSearches,
} from '../../store/recentSearches';
import {spacing} from '../../styles/theme';

interface RecentSearchesProps {
  onSelect(text: string, mode: RecentSearch['mode']): void;
}

export function RecentSearches({onSelect}: RecentSearchesProps): ReactElement {
  const {t} = useTranslation();
  const searches = useRecentSearches(state => state.searches);
  return (
    <ScreenScroll contentContainerStyle={styles.content}>
      {searches.length === 0 ? (
        <MessageState
          icon="magnify"
          title={t('search.recent.emptyTitle')}
          message={t('search.recent.emptyMessage')}
        />
      ) : (
        <Section
          title={t('search.recent.title')}
          action={{label: t('search.recent.clear'), onPress: clearRecentSearches}}>
          <View>
            {searches.map(({text, mode}) => (
              <ListRow
                key={`${mode}:${text}`}
                icon={mode === 'story' ? 'text-search' : 'history'}
                label={text}
                onPress={() => onSelect(text, mode)}
              />
            ))}
          </View>
        </Section>
      )}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({content: {paddingTop: spacing.lg}});
