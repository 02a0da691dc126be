import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup} from '../../components/Chip';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {ExpandButton} from './ExpandButton';

export function StorySection({title}: {title: TitlePage}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const {plot, fullPlot, genres} = title;
  if (!plot && genres.length === 0) {
    return null;
  }
  return (
    <Section title={plot ? t('title.story.title') : undefined}>
      {plot ? (
        <Text selectable color="textSecondary">
          {(isExpanded && fullPlot) || plot}
        </Text>
      ) : null}
      {fullPlot && (
        <ExpandButton
          label={t('title.story.expand')}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
      {genres.length > 0 && (
        <ChipGroup>
          {genres.map(genre => (
            <Chip
              key={genre}
              label={genre}
              onPress={() => navigation.push('FactResults', {fact: 'genre', value: genre})}
            />
          ))}
        </ChipGroup>
      )}
    </Section>
  );
}
