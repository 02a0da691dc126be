import type {TitleCard} from '@foyer/core/catalogue/titleCard';

export function RemindMeTile(_props: {title: TitleCard}): null {
  return null;
}
