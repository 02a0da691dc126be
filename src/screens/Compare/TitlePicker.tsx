import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchField} from '../../components/forms/SearchField';
import {ScreenList} from '../../components/ScreenList';
import {MessageState} from '../../components/states/MessageState';
import {QueryView} from '../../components/states/QueryView';
import {ListSkeleton} from '../../components/states/Skeleton';
import {TitleRow} from '../../components/titles/TitleRow';
import {Toolbar} from '../../components/Toolbar';
import {useTitleSearchQuery} from '../../hooks/search';

interface TitlePickerProps {
  first: TitlePage;
  onPick(titleId: string): void;
}

/** Searches for the title to compare with `first`. */
export function TitlePicker({first, onPick}: TitlePickerProps): ReactElement {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  return (
    <>
      <Toolbar>
        <SearchField
          label={t('discovery.compare.search', {name: first.name})}
          value={text}
          onChangeText={setText}
        />
      </Toolbar>
      <QueryView query={useTitleSearchQuery(text)} skeleton={<ListSkeleton />}>
        {titles => (
          <ScreenList
            data={titles.filter(title => title.id !== first.id)}
            keyExtractor={title => title.id}
            renderItem={({item}) => <TitleRow title={item} onPress={() => onPick(item.id)} />}
            ListEmptyComponent={
              <MessageState
                icon="magnify"
                title={t('discovery.compare.noMatchTitle')}
                message={t('discovery.compare.noMatchMessage')}
              />
            }
          />
        )}
      </QueryView>
    </>
  );
}
