import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../Text';
import {TrackingBadge} from '../tracking/TrackingBadge';
import {Poster} from './Poster';
import {TitleLink} from './TitleLink';

interface PosterTileProps {
  title: TitleCard;
  width: number;
  caption?: string;
}

/** A tappable poster with the user's tracking mark and an optional caption. */
export const PosterTile = memo(function PosterTile({
  title,
  width,
  caption,
}: PosterTileProps): ReactElement {
  return (
    <TitleLink title={title} description={caption} style={[styles.tile, {width}]}>
      <Poster title={title} width={width} />
      <TrackingBadge titleId={title.id} />
      {caption ? (
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {caption}
        </Text>
      ) : null}
    </TitleLink>
  );
});

const styles = StyleSheet.create({tile: {gap: 6}});
