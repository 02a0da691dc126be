import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, spacing} from '../../styles/theme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';

interface FactLineProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

export function FactLine({icon, text, color = 'textSecondary'}: FactLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="detail" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: spacing.sm},
  text: {flexShrink: 1},
});
