import {isFamilyRating} from '@foyer/core/catalogue/filters';
import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import {usePreferences} from '../../hooks/preferences';

/** Returns a predicate for titles that may be suggested. The title route's reply is the same for all users. */
export function useFamilyFilter(): (title: TitleCard) => boolean {
  const {familyMode} = usePreferences();
  return title => !familyMode || isFamilyRating(title.ageRating);
}
