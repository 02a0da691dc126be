import type {FilmographySummary} from '@foyer/core/catalogue/filmography';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Carousel} from '../../components/Carousel';
import {PERSON_TILE_WIDTH, PersonTile} from '../../components/detail/PersonTile';
import {Section} from '../../components/Section';
import {PosterRow} from '../../components/titles/PosterRow';
import type {EntityPage} from '../../hooks/filmography';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {FilmographyStats} from './FilmographyStats';
import {ScoreChart} from './ScoreChart';

/** With fewer titles or years, a section would only repeat the list below it. */
const MIN_ITEM_COUNT = 3;

interface FilmographyOverviewProps {
  page: EntityPage;
  summary: FilmographySummary;
}

export const FilmographyOverview = memo(function FilmographyOverview({
  page: {kind, id},
  summary,
}: FilmographyOverviewProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      {summary.titleCount > 0 && <FilmographyStats summary={summary} />}
      {summary.bestKnown.length >= MIN_ITEM_COUNT && (
        <Section isFullWidth title={t('filmography.bestKnown')}>
          <PosterRow titles={summary.bestKnown} />
        </Section>
      )}
      {summary.yearlyScores.length >= MIN_ITEM_COUNT && (
        <Section title={t('filmography.chart.title')} subtitle={t('filmography.chart.subtitle')}>
          <ScoreChart yearlyScores={summary.yearlyScores} />
        </Section>
      )}
      {summary.collaborators.length > 0 && (
        <Section isFullWidth title={t(`filmography.collaborators.${kind}`)}>
          <Carousel
            data={summary.collaborators}
            itemWidth={PERSON_TILE_WIDTH}
            keyExtractor={person => person.id}
            renderItem={({item}) => (
              <PersonTile
                name={item.name}
                portraitUrl={item.portraitUrl}
                part={t('common.titleCount', {count: item.titleCount})}
                note={kind === 'person' ? t(`title.roles.${item.role}`) : null}
                onPress={() => navigation.push('SharedTitles', {kind, id, personId: item.id})}
              />
            )}
          />
        </Section>
      )}
    </>
  );
});
