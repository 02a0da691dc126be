import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {Episode} from '@foyer/core/catalogue/episodes';

export function EpisodeCheckbox(_props: {title: TitleCard; episode: Episode}): null {
  return null;
}
