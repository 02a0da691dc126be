import {type ReactElement, useId} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {colors, spacing} from '../styles/theme';
import {Text} from './Text';

/** An arched doorway with a play symbol cut out, in a 24 × 28 box. */
const MARK_PATH = 'M0 28V12a12 12 0 0 1 24 0v16zM9 10.5v10l8.5-5z';

export function Wordmark({isMarkOnly = false}: {isMarkOnly?: boolean}): ReactElement {
  const {t} = useTranslation();
  const gradientId = useId();
  return (
    <View accessible role="img" aria-label={t('common.appName')} style={styles.wordmark}>
      <Svg width={24} height={28} viewBox="0 0 24 28">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.violet} />
            <Stop offset="1" stopColor={colors.pink} />
          </LinearGradient>
        </Defs>
        <Path d={MARK_PATH} fill={`url(#${gradientId})`} fillRule="evenodd" />
      </Svg>
      {!isMarkOnly && (
        <Text variant="title" allowFontScaling={false}>
          {t('common.appName')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
