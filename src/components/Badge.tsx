import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, colors, radii, spacing} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function Badge({label, icon, color = 'textSecondary'}: BadgeProps): ReactElement {
  return (
    <View style={styles.badge}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="badge" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.sm,
    backgroundColor: colors.panelRaised,
  },
  label: {flexShrink: 1},
});
