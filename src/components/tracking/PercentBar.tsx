import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/theme';
import {ProgressBar} from '../ProgressBar';
import {Text} from '../Text';

export function PercentBar({percent}: {percent: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar fraction={percent / 100} />
      </View>
      <Text variant="badge" color="textSecondary">
        {t('library.episodes.percent', {percent})}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  bar: {flex: 1},
});
