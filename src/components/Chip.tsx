import type {ReactElement, ReactNode, RefObject} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, glassSurface, radii, sizes, spacing} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface ChipProps extends TouchableProps {
  icon?: IconName;
  /** When defined, the chip is a checkbox, or the given `role`. */
  isSelected?: boolean;
}

export function Chip({icon, isSelected, ...props}: ChipProps): ReactElement {
  const color = isSelected ? 'textOnAccent' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={styles.target}
      {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {props.label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

/** Chips in one horizontally scrolling line, with the screen's gutters. */
export function ChipScroller({
  ref,
  children,
}: {
  ref?: RefObject<ScrollView | null>;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {maxWidth: '100%', justifyContent: 'center', paddingVertical: spacing.xs},
  chip: {
    ...glassSurface,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  selected: {backgroundColor: colors.text},
  label: {flexShrink: 1},
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  scroller: {flexGrow: 0, flexShrink: 0},
  scrollerContent: {gap: spacing.sm, paddingHorizontal: sizes.gutter},
});
