import type {TextStyle, ViewStyle} from 'react-native';

export const colors = {
  background: '#000009',
  backgroundClear: 'rgba(0, 0, 9, 0)',
  scrim: 'rgba(0, 0, 9, 0.72)',
  panel: '#0E0E14',
  panelRaised: '#1A1A22',
  glass: 'rgba(255, 255, 255, 0.08)',
  glassSelected: 'rgba(255, 255, 255, 0.2)',
  border: 'rgba(255, 255, 255, 0.1)',
  text: '#FFFFFF',
  textSecondary: '#BDBDC6',
  textMuted: '#9696A2',
  textOnAccent: '#000009',
  violet: '#AA4EFF',
  pink: '#FF5E87',
  link: '#CFA0FF',
  cyan: '#4DCFFF',
  success: '#4FD8AF',
  warning: '#FFB547',
  danger: '#FF7A9C',
} as const;
export type ColorName = keyof typeof colors;

export const ACCENT_GRADIENT = [colors.violet, colors.pink];

export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48} as const;
export const radii = {xs: 2, sm: 6, md: 12, lg: 20, xl: 28, pill: 999} as const;

export const sizes = {
  gutter: 16,
  touchTarget: 44,
  control: 48,
  tabBar: 64,
  readableWidth: 680,
  posterAspectRatio: 2 / 3,
} as const;

export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const typography = {
  displayLarge: {fontFamily: fonts.extraBold, fontSize: 42, lineHeight: 48, letterSpacing: -1.2},
  display: {fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 35, letterSpacing: -0.7},
  title: {fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 27, letterSpacing: -0.4},
  heading: {fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2},
  strong: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 23},
  label: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18},
  detail: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 19},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
  badge: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
} as const satisfies Record<string, TextStyle>;

export const glassSurface: ViewStyle = {
  backgroundColor: colors.glass,
  borderColor: colors.border,
  borderWidth: 1,
};

export const PRESSED_OPACITY = 0.6;

export const inputSurface: TextStyle = {
  ...glassSurface,
  minHeight: sizes.control,
  paddingHorizontal: spacing.lg,
  borderRadius: radii.md,
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: 16,
};
