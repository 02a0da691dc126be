import {type CreditedPerson, listCast, listCrew} from '@foyer/core/catalogue/people';
import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import {foldText} from '@foyer/core/text';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CreditTile} from '../../components/detail/CreditTile';
import {TitleQueryView} from '../../components/detail/TitleQueryView';
import {SearchField} from '../../components/forms/SearchField';
import {Screen} from '../../components/Screen';
import {ScreenList} from '../../components/ScreenList';
import {SegmentedControl} from '../../components/SegmentedControl';
import {MessageState} from '../../components/states/MessageState';
import {Text} from '../../components/Text';
import {Toolbar} from '../../components/Toolbar';
import type {RefreshHandler} from '../../components/useRefreshControl';
import {useTitleQuery} from '../../hooks/titles';
import {formatRoles} from '../../i18n/credits';
import {joinDetails} from '../../i18n/format';
import type {ScreenProps} from '../../navigation/routes';
import {sizes, spacing} from '../../styles/theme';

function matchesFilter(person: CreditedPerson, filterText: string): boolean {
  const searchableText = joinDetails([person.name, person.character, formatRoles(person.roles)]);
  return foldText(searchableText).includes(foldText(filterText.trim()));
}

function CreditList({
  title,
  onRefresh,
}: {
  title: TitlePage;
  onRefresh: RefreshHandler;
}): ReactElement {
  const {t} = useTranslation();
  const [filterText, setFilterText] = useState('');
  const [selectedGroup, setSelectedGroup] = useState('all');

  const groups = [
    {value: 'cast', label: t('title.cast.title'), people: listCast(title.credits)},
    {value: 'crew', label: t('title.cast.crew'), people: listCrew(title.credits)},
  ];
  // A string row is a group's heading.
  const rows = groups
    .filter(group => selectedGroup === 'all' || selectedGroup === group.value)
    .flatMap(({label, people}) => {
      const matches = people.filter(person => matchesFilter(person, filterText));
      return matches.length > 0 ? [joinDetails([label, matches.length]), ...matches] : [];
    });

  return (
    <>
      <Toolbar>
        <SearchField
          label={t('title.cast.filter')}
          value={filterText}
          onChangeText={setFilterText}
        />
        <SegmentedControl
          options={[{value: 'all', label: t('common.all')}, ...groups]}
          value={selectedGroup}
          onChange={setSelectedGroup}
        />
      </Toolbar>
      <ScreenList
        data={rows}
        getItemType={row => typeof row}
        keyExtractor={row => (typeof row === 'string' ? row : `${row.key}:${row.roles[0]}`)}
        onRefresh={onRefresh}
        renderItem={({item}) =>
          typeof item === 'string' ? (
            <Text role="heading" variant="heading" style={styles.heading}>
              {item}
            </Text>
          ) : (
            <CreditTile person={item} title={title} layout="row" />
          )
        }
        ListEmptyComponent={
          <MessageState
            icon="account-search-outline"
            title={t('title.cast.noMatch')}
            message={t('title.cast.noMatchMessage')}
          />
        }
      />
    </>
  );
}

export function CreditsScreen({route}: ScreenProps<'Credits'>): ReactElement {
  const {t} = useTranslation();
  const query = useTitleQuery(route.params.id);
  return (
    <Screen title={query.data?.name ?? t('title.cast.all')}>
      <TitleQueryView query={query}>
        {title => <CreditList title={title} onRefresh={query.refetch} />}
      </TitleQueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: sizes.gutter, paddingTop: spacing.xl, paddingBottom: spacing.xs},
});
