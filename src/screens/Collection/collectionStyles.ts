import type {CollectionName} from '@foyer/core/library/collections';
import type {IconName} from '../../components/Icon';
import type {ColorName} from '../../styles/theme';

export const COLLECTION_STYLES: Record<CollectionName, {icon: IconName; color: ColorName}> = {
  watchlist: {icon: 'bookmark', color: 'cyan'},
  watched: {icon: 'check-bold', color: 'success'},
  favorites: {icon: 'heart', color: 'pink'},
  ratings: {icon: 'star', color: 'warning'},
  following: {icon: 'television-play', color: 'link'},
};
