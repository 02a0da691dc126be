import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {Episode} from '@foyer/core/catalogue/episodes';

export function SeasonProgress(_props: {title: TitleCard; episodes: Episode[]}): null {
  return null;
}
