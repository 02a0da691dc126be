import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAnnouncement} from '../../hooks/announcement';
import {formatTitleDetails, formatTitleName} from '../../i18n/format';
import {useIsWidePane, usePaneWidth} from '../../navigation/layout';
import {colors, radii, sizes, spacing} from '../../styles/theme';
import {Artwork} from '../Artwork';
import {Badge} from '../Badge';
import {Hero, HeroName} from '../detail/Hero';
import type {IconName} from '../Icon';
import {Text} from '../Text';
import {GeneratedArtwork} from '../titles/GeneratedArtwork';
import {Poster} from '../titles/Poster';
import {ScoreLabel} from '../titles/ScoreLabel';
import {TitleLink} from '../titles/TitleLink';

export const PICK_CARD_HEIGHT = 330;
const BACKDROP_ASPECT_RATIO = 16 / 9;
/** Below this width, at the default text size, the name needs the poster's share of the row. */
const MIN_WIDTH_WITH_POSTER = 320;

interface PickProps {
  title: TitleCard;
  label: string;
  icon: IconName;
  /** Shown under the title's details, in at most two lines. */
  summary: string;
}

/** A picked title on its artwork: the backdrop, else the poster, else generated artwork. */
export function PickHero({
  title,
  label,
  icon,
  summary,
  width,
  height,
}: PickProps & {width: number; height: number}): ReactElement {
  const isWide = useIsWidePane();
  const {fontScale} = useWindowDimensions();
  const showsPoster =
    !title.backdropUrl && title.posterUrl !== null && width / fontScale >= MIN_WIDTH_WITH_POSTER;

  return (
    <TitleLink title={title} description={`${label}. ${summary}`}>
      <Hero
        minHeight={height}
        artwork={
          <Artwork
            path={title.backdropUrl ?? title.posterUrl}
            width={width}
            height={height}
            sourceWidth={
              title.backdropUrl ? Math.max(width, height * BACKDROP_ASPECT_RATIO) : width
            }
            style={showsPoster && styles.dimmed}
            fallback={<GeneratedArtwork id={title.id} width={width} height={height} />}
          />
        }>
        <View style={styles.identity}>
          {showsPoster && <Poster title={title} width={isWide ? 140 : 96} />}
          <View style={styles.text}>
            <Badge icon={icon} color="link" label={label} />
            <HeroName name={title.name} />
            <View style={styles.details}>
              <ScoreLabel score={title.score} />
              <Text variant="label" color="textSecondary">
                {formatTitleDetails(title)}
              </Text>
            </View>
            {summary ? (
              <Text variant="detail" color="textSecondary" numberOfLines={2}>
                {summary}
              </Text>
            ) : null}
          </View>
        </View>
      </Hero>
    </TitleLink>
  );
}

/** A PickHero in a rounded frame that fills a narrow screen's column. It announces each title. */
export function PickCard(props: PickProps): ReactElement {
  const width = Math.min(usePaneWidth(), sizes.readableWidth) - 2 * sizes.gutter;
  useAnnouncement(formatTitleName(props.title));

  return (
    <View style={styles.card}>
      <PickHero width={width} height={PICK_CARD_HEIGHT - spacing.lg} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  dimmed: {opacity: 0.55},
  identity: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg},
  text: {flex: 1, maxWidth: sizes.readableWidth, gap: 6},
  details: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
  card: {
    paddingBottom: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.glassSelected,
    overflow: 'hidden',
  },
});
