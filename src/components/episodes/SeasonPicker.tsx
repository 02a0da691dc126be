import {type SeasonOutline, SPECIALS_SEASON} from '@foyer/core/catalogue/episodes';
import {t} from 'i18next';
import {type ReactElement, useRef, useState} from 'react';
import type {LayoutChangeEvent, ScrollView} from 'react-native';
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
  const scrollRef = useRef<ScrollView>(null);
  const [initialSeason] = useState(selectedSeason);
  const scrollChipIntoView = ({nativeEvent: {layout}}: LayoutChangeEvent): void =>
    scrollRef.current?.scrollTo({x: Math.max(0, layout.x - layout.width), animated: false});
  return (
    <ChipScroller ref={scrollRef}>
      {listSeasonNumbers(seasons).map(number => (
        <Chip
          key={number}
          role="radio"
          label={formatSeasonName(number)}
          isSelected={number === selectedSeason}
          onLayout={number === initialSeason ? scrollChipIntoView : undefined}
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
