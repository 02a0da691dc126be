import type {TitleCard} from '@foyer/core/catalogue/titleCard';

export function TrackingTiles(_props: {title: TitleCard}): null {
  return null;
}
