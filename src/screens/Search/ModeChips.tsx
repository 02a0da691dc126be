import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipScroller} from '../../components/Chip';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import type {RecentSearch} from '../../store/recentSearches';

const FACT_CHIPS = [
  {fact: 'award', icon: 'trophy-outline'},
  {fact: 'filmedIn', icon: 'movie-open-outline'},
  {fact: 'setIn', icon: 'map-marker-outline'},
  {fact: 'novel', icon: 'book-open-variant'},
  {fact: 'franchise', icon: 'format-list-numbered'},
] as const;

interface ModeChipsProps {
  mode: RecentSearch['mode'];
  onChangeMode(mode: RecentSearch['mode']): void;
}

export function ModeChips({mode, onChangeMode}: ModeChipsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ChipScroller>
      <Chip
        icon="text-search"
        label={t('search.describeStory')}
        isSelected={mode === 'story'}
        onPress={() => onChangeMode(mode === 'story' ? 'name' : 'story')}
      />
      {FACT_CHIPS.map(({fact, icon}) => (
        <Chip
          key={fact}
          icon={icon}
          label={t(`search.facts.${fact}`)}
          onPress={() =>
            fact === 'novel'
              ? navigation.push('FactResults', {fact})
              : navigation.push('FactPicker', {fact})
          }
        />
      ))}
    </ChipScroller>
  );
}
