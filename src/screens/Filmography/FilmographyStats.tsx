import type {FilmographySummary} from '@foyer/core/catalogue/filmography';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {spacing} from '../../styles/theme';

function Stat({value, label}: {value: string; label: string}): ReactElement {
  return (
    <View accessible style={styles.stat}>
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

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
          <Stat
            value={titleCount.toLocaleString('en')}
            label={t('filmography.stats.titles', {count: titleCount})}
          />
          {scoredCount > 0 && (
            <Stat
              value={(scoreTotal / scoredCount).toFixed(1)}
              label={t('filmography.stats.averageScore')}
            />
          )}
          {bestYear && yearlyScores.length > 1 && (
            <Stat value={String(bestYear.year)} label={t('filmography.stats.bestYear')} />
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
  stat: {flexGrow: 1},
  seen: {gap: spacing.sm, marginTop: spacing.sm},
});
