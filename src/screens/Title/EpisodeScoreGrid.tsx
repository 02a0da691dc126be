import {type SeasonOutline, SPECIALS_SEASON} from '@foyer/core/catalogue/episodes';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {usePaneWidth} from '../../navigation/layout';
import {getScoreColor} from '../../styles/scoreColors';
import {radii, sizes} from '../../styles/theme';

const MIN_CELL_WIDTH = 29;
const MAX_CELL_WIDTH = 60;
const CELL_HEIGHT = 26;
const LABEL_WIDTH = 30;
const GAP = 3;

function listScoredEpisodes(
  seasons: SeasonOutline[],
): {season: number; number: number; score: number}[] {
  return seasons
    .filter(season => season.number !== SPECIALS_SEASON)
    .flatMap(season =>
      season.episodes.flatMap(({number, score}) =>
        score === null ? [] : [{season: season.number, number, score}],
      ),
    );
}

const listDistinct = (numbers: number[]): number[] =>
  [...new Set(numbers)].sort((first, second) => first - second);

/** A row per season and a column per episode number. Columns are virtualized. */
export const EpisodeScoreGrid = memo(function EpisodeScoreGrid({
  seasons,
}: {
  seasons: SeasonOutline[];
}): ReactElement | null {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const gridWidth = usePaneWidth() - 2 * sizes.gutter - LABEL_WIDTH;

  const episodes = listScoredEpisodes(seasons);
  if (episodes.length < 2) {
    return null;
  }
  const scoresByPosition = new Map(
    episodes.map(({season, number, score}) => [`${season}:${number}`, score]),
  );
  const seasonNumbers = listDistinct(episodes.map(episode => episode.season));
  const episodeNumbers = listDistinct(episodes.map(episode => episode.number));
  const best = episodes.reduce((first, second) => (second.score > first.score ? second : first));

  const fittedWidth = Math.min(gridWidth / episodeNumbers.length - GAP, MAX_CELL_WIDTH);
  const cellWidth = Math.max(fittedWidth, MIN_CELL_WIDTH * fontScale);
  const cellStyle = [styles.cell, {height: CELL_HEIGHT * fontScale}];

  const renderLabel = (label: string): ReactElement => (
    <View key={label} style={cellStyle}>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );

  const renderCell = (season: number, number: number): ReactElement => {
    const score = scoresByPosition.get(`${season}:${number}`);
    if (score === undefined) {
      return <View key={season} style={cellStyle} />;
    }
    return (
      <View
        key={season}
        accessible
        role="img"
        aria-label={t('title.episodes.gridCell', {season, number, score})}
        style={[cellStyle, {backgroundColor: getScoreColor(score)}]}>
        <Text variant="badge" color="textOnAccent">
          {score.toFixed(1)}
        </Text>
      </View>
    );
  };

  return (
    <Section
      title={t('title.episodes.grid')}
      subtitle={t('title.episodes.gridSummary', {...best, score: best.score.toFixed(1)})}>
      <View style={styles.grid}>
        <View style={[styles.column, styles.labels]}>
          {renderLabel('')}
          {seasonNumbers.map(number => renderLabel(t('title.episodes.seasonShort', {number})))}
        </View>
        <FlatList
          horizontal
          tabIndex={0}
          data={episodeNumbers}
          keyExtractor={String}
          initialNumToRender={Math.ceil(gridWidth / cellWidth)}
          windowSize={3}
          renderItem={({item: number}) => (
            <View style={[styles.column, {width: cellWidth}]}>
              {renderLabel(String(number))}
              {seasonNumbers.map(season => renderCell(season, number))}
            </View>
          )}
        />
      </View>
    </Section>
  );
});

const styles = StyleSheet.create({
  grid: {flexDirection: 'row'},
  column: {gap: GAP, marginRight: GAP},
  labels: {minWidth: LABEL_WIDTH - GAP, alignItems: 'flex-start'},
  cell: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm},
});
