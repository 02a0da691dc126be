import {listCast, listCrew} from '@foyer/core/catalogue/people';
import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Carousel} from '../../components/Carousel';
import {CreditTile} from '../../components/detail/CreditTile';
import {PERSON_TILE_WIDTH} from '../../components/detail/PersonTile';
import {Section} from '../../components/Section';
import {useStackNavigation} from '../../navigation/useStackNavigation';

const MAX_PERSON_COUNT = 20;

/** The leading cast, or the crew of a title without actors. */
export function CastSection({title}: {title: TitlePage}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const cast = listCast(title.credits);
  const people = cast.length > 0 ? cast : listCrew(title.credits);
  if (people.length === 0) {
    return null;
  }
  return (
    <Section
      isFullWidth
      title={t(cast.length > 0 ? 'title.cast.title' : 'title.cast.crew')}
      action={{
        label: t('title.cast.all'),
        onPress: () => navigation.push('Credits', {id: title.id}),
      }}>
      <Carousel
        data={people.slice(0, MAX_PERSON_COUNT)}
        itemWidth={PERSON_TILE_WIDTH}
        keyExtractor={person => person.key}
        renderItem={({item}) => <CreditTile person={item} title={title} layout="column" />}
      />
    </Section>
  );
}
