import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../Icon';
import {Text} from '../Text';

/** A public score out of 10; renders nothing when `score` is null. */
export function ScoreLabel({score}: {score: number | null}): ReactElement | null {
  const {t} = useTranslation();
  if (score === null) {
    return null;
  }
  return (
    <View accessible role="img" aria-label={t('common.scoreLabel', {score})} style={styles.score}>
      <Icon name="star" size={14} color="warning" />
      <Text variant="label">{score.toFixed(1)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({score: {flexDirection: 'row', alignItems: 'center', gap: 3}});
