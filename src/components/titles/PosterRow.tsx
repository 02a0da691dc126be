import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {ReactElement} from 'react';
import {useIsWidePane} from '../../navigation/layout';
import {Carousel} from '../Carousel';
import {PosterTile} from './PosterTile';

export function useRowPosterWidth(): number {
  return useIsWidePane() ? 150 : 108;
}

interface PosterRowProps {
  titles: TitleCard[];
  getCaption?(title: TitleCard, index: number): string | undefined;
}

export function PosterRow({titles, getCaption}: PosterRowProps): ReactElement {
  const width = useRowPosterWidth();
  return (
    <Carousel
      data={titles}
      itemWidth={width}
      keyExtractor={title => title.id}
      renderItem={({item, index}) => (
        <PosterTile title={item} width={width} caption={getCaption?.(item, index)} />
      )}
    />
  );
}
