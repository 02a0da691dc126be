import {factSchema, MAX_QUERY_LENGTH} from '@foyer/core/search/search';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SearchField} from '../../components/forms/SearchField';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenList} from '../../components/ScreenList';
import {MessageState} from '../../components/states/MessageState';
import {QueryView} from '../../components/states/QueryView';
import {ListSkeleton} from '../../components/states/Skeleton';
import {Toolbar} from '../../components/Toolbar';
import {useFactValuesQuery} from '../../hooks/search';
import type {ScreenProps} from '../../navigation/routes';
import {sizes, spacing} from '../../styles/theme';

/** Lists the awards, places or franchises to search by. */
export function FactPickerScreen({route, navigation}: ScreenProps<'FactPicker'>): ReactElement {
  const {t} = useTranslation();
  const fact = factSchema.catch('award').parse(route.params.fact);
  const [text, setText] = useState('');
  const query = useFactValuesQuery(fact, text);

  return (
    <Screen title={t(`search.facts.${fact}`)}>
      <Toolbar>
        <SearchField
          label={t(`search.factPlaceholders.${fact}`)}
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setText}
        />
      </Toolbar>
      <ScreenList
        key={query.data?.[0]?.value}
        data={query.data ?? []}
        keyExtractor={item => item.value}
        horizontalPadding={sizes.gutter}
        renderItem={({item: {value, label, titleCount}}) => (
          <View style={styles.row}>
            <ListRow
              label={label}
              detail={t('common.titleCount', {count: titleCount})}
              onPress={() => navigation.push('FactResults', {fact, value, label})}
            />
          </View>
        )}
        onRefresh={query.refetch}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          fact === 'award' && !text ? (
            <ListRow
              label={t('search.anyAward')}
              onPress={() => navigation.push('FactResults', {fact})}
            />
          ) : null
        }
        ListEmptyComponent={
          <QueryView query={query} skeleton={<ListSkeleton />}>
            {() => (
              <MessageState
                icon="magnify-close"
                title={t('search.noFactValues')}
                message={t('search.noMatchesHint')}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.xs},
});
