import type {TitleCard} from '@foyer/core/catalogue/titleCard';

export function TitleRating(_props: {title: TitleCard}): null {
  return null;
}
