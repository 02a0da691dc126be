import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsWidePane} from '../../navigation/layout';
import {spacing} from '../../styles/theme';

/** Lays its children side by side in a wide pane, and stacks them otherwise. */
export function Columns({children}: {children: ReactNode}): ReactElement | null {
  const isWide = useIsWidePane();
  const columns = Children.toArray(children);
  if (columns.length === 0) {
    return null;
  }
  return (
    <View style={isWide ? styles.row : styles.stack}>
      {columns.map((column, index) => (
        <View key={index} style={[styles.stack, isWide && styles.column]}>
          {column}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  stack: {gap: spacing.xl},
  column: {flex: 1},
});
