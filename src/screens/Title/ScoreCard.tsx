import type {Score, ScoreSource, TitlePage} from '@foyer/core/catalogue/titlePage';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type DimensionValue, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from '../../components/Card';
import {FactLine} from '../../components/detail/FactLine';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatCompactCount, joinDetails} from '../../i18n/format';
import {formatScore, getScoreSourceName} from '../../i18n/scores';
import {usePaneWidth} from '../../navigation/layout';
import {openExternalUrl} from '../../services/externalLinks';
import {type ColorName, colors, spacing} from '../../styles/theme';

const MIN_SCORE_WIDTH = 62;
/** A narrower pane cannot hold four scores in one row, so it shows two rows of two. */
const FOUR_SCORE_MIN_PANE_WIDTH = 340;

const SCALES: Record<ScoreSource, {maximum: number; color: ColorName}> = {
  'Internet Movie Database': {maximum: 10, color: 'warning'},
  'Rotten Tomatoes': {maximum: 100, color: 'pink'},
  Metacritic: {maximum: 100, color: 'success'},
  Simkl: {maximum: 10, color: 'cyan'},
};

function ScoreLink({score, flexBasis}: {score: Score; flexBasis: DimensionValue}): ReactElement {
  const {t} = useTranslation();

  const {maximum, color} = SCALES[score.source];
  const source = getScoreSourceName(score.source);
  const figure = formatScore(score);
  const votes = score.votes
    ? t('title.scores.votes', {count: score.votes, votes: formatCompactCount(score.votes)})
    : null;
  return (
    <Touchable
      role="link"
      label={t('title.scores.open', {source, value: joinDetails([score.value, votes])})}
      onPress={() => openExternalUrl(score.url)}
      style={[styles.score, {flexBasis}]}>
      <Text variant="title">
        {figure}
        <Text variant="caption" color="textMuted" style={styles.denominator}>
          {score.value.slice(figure.length)}
        </Text>
      </Text>
      <ProgressBar fraction={parseFloat(score.value) / maximum} color={color} />
      <View>
        <Text variant="badge" color="textSecondary">
          {source}
        </Text>
        {votes && (
          <Text variant="caption" color="textMuted">
            {votes}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function ScoreCard({title}: {title: TitlePage}): ReactElement | null {
  const {t} = useTranslation();
  const {scores, standing, kind, year} = title;
  const {fontScale} = useWindowDimensions();
  const hasTwoRows = usePaneWidth() < FOUR_SCORE_MIN_PANE_WIDTH && scores.length === 4;
  if (scores.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.scores}>
        {scores.map(score => (
          <ScoreLink
            key={score.source}
            score={score}
            flexBasis={hasTwoRows ? '40%' : MIN_SCORE_WIDTH * fontScale}
          />
        ))}
      </View>
      {standing && year !== null && (
        <View style={styles.standing}>
          <FactLine
            icon="podium"
            color="text"
            text={t(`title.scores.standing.${kind}`, {percent: standing.percent, year})}
          />
          <Text variant="caption" color="textMuted">
            {t('title.scores.peerCount', {count: standing.peerCount})}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, paddingVertical: spacing.md, paddingHorizontal: 14},
  scores: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  score: {flexGrow: 1, gap: 6},
  denominator: {letterSpacing: 0},
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
