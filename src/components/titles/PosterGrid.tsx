import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePaneWidth} from '../../navigation/layout';
import {sizes, spacing} from '../../styles/theme';
import {ScreenList, type ScreenListProps} from '../ScreenList';
import {Skeleton, SkeletonBlock} from '../states/Skeleton';
import {PosterTile} from './PosterTile';

const GAP = spacing.sm;
const MIN_COLUMN_COUNT = 3;
const TARGET_COLUMN_WIDTH = 144;
const SKELETON_ROW_COUNT = 4;

function useGridLayout(): {columnCount: number; posterWidth: number} {
  const availableWidth = usePaneWidth() - 2 * sizes.gutter + GAP;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.round(availableWidth / TARGET_COLUMN_WIDTH));
  return {columnCount, posterWidth: availableWidth / columnCount - GAP};
}

interface PosterGridProps extends Omit<ScreenListProps<TitleCard>, 'data' | 'renderItem'> {
  titles: TitleCard[];
  getCaption?(title: TitleCard): string | undefined;
}

/** A screen's poster wall. */
export function PosterGrid({titles, getCaption, ...props}: PosterGridProps): ReactElement {
  const {columnCount, posterWidth} = useGridLayout();
  return (
    <ScreenList
      data={titles}
      numColumns={columnCount}
      horizontalPadding={sizes.gutter - GAP / 2}
      keyExtractor={title => title.id}
      renderItem={({item}) => (
        <View style={styles.cell}>
          <PosterTile title={item} width={posterWidth} caption={getCaption?.(item)} />
        </View>
      )}
      {...props}
    />
  );
}

export function PosterGridSkeleton(): ReactElement {
  const {columnCount, posterWidth} = useGridLayout();
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({length: columnCount * SKELETON_ROW_COUNT}, (_, index) => (
        <SkeletonBlock
          key={index}
          width={Math.floor(posterWidth)}
          height={posterWidth / sizes.posterAspectRatio}
        />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cell: {padding: GAP / 2},
  skeleton: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: GAP, paddingTop: GAP / 2},
});
