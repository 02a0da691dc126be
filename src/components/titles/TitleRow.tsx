import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatTitleDetails} from '../../i18n/format';
import {sizes, spacing} from '../../styles/theme';
import {Text} from '../Text';
import {TrackingBadge} from '../tracking/TrackingBadge';
import {Poster} from './Poster';
import {ScoreLabel} from './ScoreLabel';
import {TitleLink} from './TitleLink';

export const ROW_POSTER_WIDTH = 56;

interface TitleRowProps {
  title: TitleCard;
  /** Replaces the line with the year, age rating and running time. */
  details?: string;
  /** What screen readers say after the name; `details` by default. */
  description?: string;
  /** A control beside the row, outside its touch target. It replaces the score. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Further lines under the details. */
  children?: ReactNode;
}

export function TitleRow({
  title,
  details,
  description = details,
  trailing,
  onPress,
  children,
}: TitleRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <TitleLink title={title} description={description} onPress={onPress} style={styles.link}>
        <View>
          <Poster title={title} width={ROW_POSTER_WIDTH} />
          <TrackingBadge titleId={title.id} />
        </View>
        <View style={styles.text}>
          <Text variant="strong" numberOfLines={2}>
            {title.name}
          </Text>
          <Text variant="detail" color="textMuted" numberOfLines={2}>
            {details ?? formatTitleDetails(title)}
          </Text>
          {children}
        </View>
        {!trailing && <ScoreLabel score={title.score} />}
      </TitleLink>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
  },
  link: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6},
  text: {flex: 1, gap: spacing.xxs},
});
