import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {colors, spacing} from '../../styles/theme';
import type {ComparedFact} from './comparedFacts';

export function FactRow({label, values}: ComparedFact): ReactElement {
  const {t} = useTranslation();
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text variant="badge" color="textMuted" align="center">
        {label}
      </Text>
      <View style={styles.values}>
        {values.map(({text, isHigher}, index) => (
          <View key={index} style={styles.value}>
            {isHigher && (
              <View accessible role="img" aria-label={t('discovery.compare.higher')}>
                <Icon name="arrow-up-bold" size={16} color="success" />
              </View>
            )}
            <Text
              variant="strong"
              color={isHigher ? 'success' : 'text'}
              align="center"
              style={styles.text}>
              {text || t('discovery.compare.unknown')}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.xxs, paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border},
  values: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg},
  value: {flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
  text: {flexShrink: 1},
});
