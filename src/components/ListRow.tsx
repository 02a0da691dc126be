import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, sizes, spacing} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ListRowProps {
  label: string;
  detail?: string | null;
  icon?: IconName;
  color?: ColorName;
  leading?: ReactNode;
  /** Replaces the chevron. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  label,
  detail,
  icon,
  color,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={color ?? 'textSecondary'} />}
      {leading}
      <View style={styles.text}>
        <Text variant="strong" color={color}>
          {label}
        </Text>
        {detail ? (
          <Text variant="detail" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="textMuted" />)}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable label={detail ? `${label}, ${detail}` : label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  text: {flex: 1, gap: spacing.xxs},
});
