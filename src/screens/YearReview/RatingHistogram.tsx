import type {YearReview} from '@foyer/core/library/yearReview';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {Text} from '../../components/Text';
import {formatCompactCount} from '../../i18n/format';
import {colors, spacing} from '../../styles/theme';

const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 3;

export function RatingHistogram({histogram}: Pick<YearReview, 'histogram'>): ReactElement {
  const {t} = useTranslation();
  const filledBins = histogram.filter(bin => bin.viewingCount > 0);
  if (filledBins.length === 0) {
    return <Text color="textSecondary">{t('library.review.noRatings')}</Text>;
  }
  const maxCount = Math.max(...filledBins.map(bin => bin.viewingCount));
  const binLabels = filledBins.map(
    ({rating, viewingCount}) =>
      `${t('library.rating.stars', {count: rating})}: ${t('library.viewingCount', {count: viewingCount})}`,
  );

  return (
    <View accessible role="img" aria-label={binLabels.join(', ')} style={styles.chart}>
      {histogram.map(({rating, viewingCount}) => {
        const height = Math.max(MIN_BAR_HEIGHT, (viewingCount / maxCount) * MAX_BAR_HEIGHT);
        const fill = viewingCount > 0 ? colors.warning : colors.glassSelected;
        return (
          <View key={rating} style={styles.bin}>
            <Text variant="badge" align="center" allowFontScaling={false}>
              {viewingCount > 0 ? formatCompactCount(viewingCount) : ''}
            </Text>
            <Svg width="100%" height={height}>
              <Rect x="8%" width="84%" height={height} rx={MIN_BAR_HEIGHT} fill={fill} />
            </Svg>
            <Text variant="caption" color="textMuted" align="center" allowFontScaling={false}>
              {rating}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', alignItems: 'flex-end'},
  bin: {flex: 1, gap: spacing.xs},
});
