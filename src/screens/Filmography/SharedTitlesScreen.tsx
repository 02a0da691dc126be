import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PersonTile} from '../../components/detail/PersonTile';
import {Screen} from '../../components/Screen';
import {useFilmographyQuery} from '../../hooks/filmography';
import type {ScreenProps} from '../../navigation/routes';
import {FilmographyList} from './FilmographyList';

/** The titles that a person or studio shares with one collaborator. */
export function SharedTitlesScreen({route, navigation}: ScreenProps<'SharedTitles'>): ReactElement {
  const {t} = useTranslation();
  const {kind, id, personId} = route.params;
  const query = useFilmographyQuery(kind, id, {withPerson: personId});
  const page = query.data?.pages[0];
  const collaborator = page?.summary?.collaborators.find(person => person.id === personId);

  return (
    <Screen
      title={
        page && collaborator
          ? t('filmography.together', {first: page.name, second: collaborator.name})
          : t('filmography.togetherFallback')
      }>
      <FilmographyList
        query={query}
        ListHeaderComponent={
          collaborator && (
            <PersonTile
              layout="row"
              name={collaborator.name}
              portraitUrl={collaborator.portraitUrl}
              part={t('filmography.openCareer')}
              onPress={() => navigation.push('Person', {id: personId})}
            />
          )
        }
      />
    </Screen>
  );
}
