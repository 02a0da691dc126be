import type {ReactElement} from 'react';
import {FlatList, type FlatListProps, StyleSheet} from 'react-native';
import {usePaneWidth} from '../navigation/layout';
import {sizes, spacing} from '../styles/theme';

/** A short horizontal list with the screen's gutters. It first renders only the visible items. */
export function Carousel<Item>({
  itemWidth,
  ...props
}: FlatListProps<Item> & {itemWidth: number}): ReactElement {
  const visibleCount = Math.ceil(usePaneWidth() / itemWidth);
  return (
    <FlatList
      horizontal
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      initialNumToRender={visibleCount}
      windowSize={5}
      style={styles.list}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0},
  content: {gap: spacing.sm, paddingHorizontal: sizes.gutter},
});
