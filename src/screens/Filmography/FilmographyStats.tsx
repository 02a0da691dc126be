import type {FilmographySummary} from '@foyer/core/catalogue/filmography';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {Section} from '../../components/Section';
import {Statistic} from '../../components/Statistic';
import {Text} from '../../components/Text';
import {formatNumber} from '../../i18n/format';
import {spacing} from '../../styles/theme';

export function FilmographyStats({summary}: {summary: FilmographySummary}): ReactElement {
  const {t} = useTranslation();
  const {titleCount, seenCount, yearlyScores} = summary;
  const scoredCount = yearlyScores.reduce((sum, year) => sum + year.titleCount, 0);
  const scoreTotal = yearlyScores.reduce((sum, year) => sum + year.score * year.titleCount, 0);
  const [bestYear] = [...yearlyScores].sort((first, second) => second.score - first.score);

  return (
    <Section>
      <Card>
        <View style={styles.stats}>
          <Statistic
            value={formatNumber(titleCount)}
            label={t('filmography.stats.titles', {count: titleCount})}
          />
          {scoredCount > 0 && (
            <Statistic
              value={(scoreTotal / scoredCount).toFixed(1)}
              label={t('filmography.stats.averageScore')}
            />
          )}
          {bestYear && yearlyScores.length > 1 && (
            <Statistic value={String(bestYear.year)} label={t('filmography.stats.bestYear')} />
          )}
        </View>
        {seenCount !== null && (
          <View style={styles.seen}>
            <Text variant="label" color={seenCount > 0 ? 'success' : 'textSecondary'}>
              {t('filmography.seen', {seen: seenCount, total: titleCount})}
            </Text>
            <ProgressBar fraction={seenCount / titleCount} />
          </View>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  stats: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg},
  seen: {gap: spacing.sm, marginTop: spacing.sm},
});
