import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../styles/theme';
import {Artwork} from '../Artwork';
import {getInitials} from '../Portrait';
import {Text} from '../Text';
import {GeneratedArtwork} from './GeneratedArtwork';

const THUMBNAIL_MAX_WIDTH = 72;
/** Posters up to this width share one source size, so a tapped poster is already cached. */
const SHARED_SOURCE_WIDTH = 120;
const SHARED_SOURCE_MAX_WIDTH = 180;
/** The widest average glyph width in Inter ExtraBold, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.66;

interface PosterProps {
  title: Pick<TitleCard, 'id' | 'name' | 'year' | 'posterUrl'>;
  width: number;
}

function PosterLettering({title, width}: PosterProps): ReactElement {
  if (width <= THUMBNAIL_MAX_WIDTH) {
    return (
      <View style={styles.thumbnail}>
        <Text variant="heading" allowFontScaling={false}>
          {getInitials(title.name.replace(/^(the|an?) /i, ''))}
        </Text>
      </View>
    );
  }
  const padding = width * 0.08;
  const longestWordLength = Math.max(...title.name.split(/[\s-]/).map(word => word.length));
  const maxFontSize = width * (title.name.length > 28 ? 0.105 : 0.14);
  const fontSize = Math.max(
    9,
    Math.min(maxFontSize, (width - 2 * padding) / (longestWordLength * GLYPH_WIDTH_RATIO)),
  );
  return (
    <View style={[styles.lettering, {padding}]}>
      <Text
        variant="heading"
        allowFontScaling={false}
        numberOfLines={5}
        style={{fontSize, lineHeight: fontSize * 1.15}}>
        {title.name}
      </Text>
      <Text variant="caption" color="textSecondary" allowFontScaling={false}>
        {title.year}
      </Text>
    </View>
  );
}

/** A title's poster. Without artwork it is typographic, colored from the title's id. */
export function Poster({title, width}: PosterProps): ReactElement {
  const height = Math.round(width / sizes.posterAspectRatio);
  return (
    <Artwork
      path={title.posterUrl}
      width={width}
      height={height}
      sourceWidth={width <= SHARED_SOURCE_MAX_WIDTH ? SHARED_SOURCE_WIDTH : width}
      style={[styles.outline, {borderRadius: width <= THUMBNAIL_MAX_WIDTH ? radii.sm : radii.md}]}
      fallback={
        <>
          <GeneratedArtwork id={title.id} width={width} height={height} />
          <PosterLettering title={title} width={width} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Separates a dark poster from the background without affecting layout.
  outline: {outlineWidth: 1, outlineStyle: 'solid', outlineColor: colors.border},
  thumbnail: {flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: spacing.sm},
  lettering: {flex: 1, justifyContent: 'flex-end', gap: spacing.xxs},
});
