import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import {countDaysBetween, hasDayPrecision} from '@foyer/core/dates';
import {t} from 'i18next';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Artwork} from '../../components/Artwork';
import {Badge} from '../../components/Badge';
import {Hero, HeroName} from '../../components/detail/Hero';
import {Text} from '../../components/Text';
import {GeneratedArtwork} from '../../components/titles/GeneratedArtwork';
import {Poster} from '../../components/titles/Poster';
import {useToday} from '../../hooks/clock';
import {formatDuration, joinDetails} from '../../i18n/format';
import {useIsWidePane, usePaneWidth} from '../../navigation/layout';
import {spacing} from '../../styles/theme';

/** Above this text scale, the name needs the poster's share of the width. */
const MAX_FONT_SCALE_BESIDE_POSTER = 1.3;
const MAX_GENRE_COUNT = 3;

function formatYears({year}: TitleCard, series: TitlePage['series'] = null): string {
  if (year === null) {
    return t('common.unknownYear');
  }
  if (series?.status === 'airing') {
    return t('title.since', {year});
  }
  return series?.endYear && series.endYear > year ? `${year}–${series.endYear}` : String(year);
}

function Countdown({releaseDate}: Pick<TitleCard, 'releaseDate'>): ReactElement | null {
  const today = useToday();
  if (!releaseDate || !hasDayPrecision(releaseDate) || releaseDate < today) {
    return null;
  }
  return (
    <Badge
      icon="timer-sand"
      color="cyan"
      label={t('title.countdown', {count: countDaysBetween(today, releaseDate)})}
    />
  );
}

/** Renders from `card` alone, so that it paints before `page` has loaded. */
export function TitleHero({card, page}: {card: TitleCard; page?: TitlePage}): ReactElement {
  const width = usePaneWidth();
  const isWide = useIsWidePane();
  const {height: windowHeight, fontScale} = useWindowDimensions();
  const artworkPath = card.backdropUrl ?? card.posterUrl;
  const height =
    useSafeAreaInsets().top +
    Math.min(
      width * (artworkPath ? 0.96 : 0.68),
      Math.max(windowHeight * (artworkPath ? 0.52 : 0.36), 260),
    );
  const showsPoster =
    card.posterUrl !== null && (isWide || fontScale <= MAX_FONT_SCALE_BESIDE_POSTER);

  const details = joinDetails([
    formatYears(card, page?.series),
    card.ageRating,
    card.kind === 'series' &&
      (page?.seasons ? t('title.seasonCount', {count: page.seasons}) : t('common.kind.series')),
    card.runtimeMin && formatDuration(card.runtimeMin),
  ]);

  return (
    <Hero
      minHeight={height}
      artwork={
        <Artwork
          path={artworkPath}
          width={width}
          height={height}
          style={!card.backdropUrl && showsPoster && styles.dimmed}
          fallback={<GeneratedArtwork id={card.id} width={width} height={height} />}
        />
      }>
      <View style={styles.identity}>
        {showsPoster && <Poster title={card} width={isWide ? 140 : 96} />}
        <View style={styles.text}>
          <Countdown releaseDate={card.releaseDate} />
          <HeroName name={card.name} />
          <Text variant="label">{details}</Text>
          {card.genres.length > 0 && (
            <Text variant="detail" color="textSecondary">
              {card.genres.slice(0, MAX_GENRE_COUNT).join(', ')}
            </Text>
          )}
        </View>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  dimmed: {opacity: 0.75},
  identity: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg},
  text: {flex: 1, gap: spacing.xs},
});
