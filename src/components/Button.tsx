import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {ACCENT_GRADIENT, colors, glassSurface, radii, sizes, spacing} from '../styles/theme';
import {Gradient} from './Gradient';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const LABEL_COLORS = {
  primary: 'textOnAccent',
  secondary: 'text',
  danger: 'danger',
  link: 'link',
} as const;

/** A labelled callback that a component renders as a button. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress(): void;
}

interface ButtonProps extends TouchableProps {
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
}

export function Button({
  variant = 'secondary',
  icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...props}>
      {variant === 'primary' && <Gradient colors={ACCENT_GRADIENT} direction="horizontal" />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <Text
        variant={variant === 'link' ? 'label' : 'strong'}
        color={color}
        align="center"
        style={styles.label}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const pill = {
  minHeight: sizes.control,
  paddingHorizontal: 20,
  paddingVertical: spacing.sm,
  borderRadius: radii.pill,
  overflow: 'hidden',
} as const;

const styles = StyleSheet.create({
  button: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm},
  primary: {...pill, backgroundColor: colors.violet},
  secondary: {...pill, ...glassSurface},
  danger: {...pill, ...glassSurface},
  link: {gap: spacing.xs},
  label: {flexShrink: 1},
});
