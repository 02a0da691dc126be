import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, spacing} from '../styles/theme';
import {Text} from './Text';

export interface StatisticProps {
  label: string;
  value: string;
  color?: ColorName;
  isLarge?: boolean;
}

/** A figure above its label. */
export function Statistic({label, value, color, isLarge}: StatisticProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.statistic}>
      <Text variant={isLarge ? 'display' : 'title'} color={color} maxFontSizeMultiplier={1.4}>
        {value}
      </Text>
      <Text variant={isLarge ? 'label' : 'caption'} color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({statistic: {flexGrow: 1, gap: spacing.xxs}});
