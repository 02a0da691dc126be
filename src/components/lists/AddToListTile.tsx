import type {TitleCard} from '@foyer/core/catalogue/titleCard';

export function AddToListTile(_props: {title: TitleCard}): null {
  return null;
}
