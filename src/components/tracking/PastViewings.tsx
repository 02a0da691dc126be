import type {TitleCard} from '@foyer/core/catalogue/titleCard';

export function PastViewings(_props: {title: TitleCard}): null {
  return null;
}
