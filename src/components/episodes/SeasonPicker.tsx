import {type SeasonOutline, SPECIALS_SEASON} from '@foyer/core/catalogue/episodes';
import type {ReactElement} from 'react';
import {t} from 'i18next';
import {Chip, ChipScroller} from '../Chip';

/** Returns the season numbers in display order: regular seasons, then specials. */
export function listSeasonNumbers(seasons: SeasonOutline[]): number[] {
  const getRank = (number: number): number => (number === SPECIALS_SEASON ? Infinity : number);
  return seasons
    .map(season => season.number)
    .sort((first, second) => getRank(first) - getRank(second));
}

interface SeasonPickerProps {
  seasons: SeasonOutline[];
  selectedSeason: number;
  onSelect(season: number): void;
}

export function SeasonPicker({seasons, selectedSeason, onSelect}: SeasonPickerProps): ReactElement {
  return (
    <ChipScroller>
      {listSeasonNumbers(seasons).map(number => (
        <Chip
          key={number}
          role="radio"
          label={formatSeasonName(number)}
          isSelected={number === selectedSeason}
          onPress={() => onSelect(number)}
        />
      ))}
    </ChipScroller>
  );
}

export function formatSeasonName(number: number): string {
  return number === SPECIALS_SEASON
    ? t('title.episodes.specials')
    : t('title.episodes.season', {number});
}
