import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {CreditLines} from '../../i18n/credits';
import {sizes, spacing} from '../../styles/theme';
import {Icon} from '../Icon';
import {Portrait} from '../Portrait';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

export const PERSON_TILE_WIDTH = 104;
const MAX_TILE_SCALE = 2;

interface PersonTileProps extends Partial<CreditLines> {
  name: string;
  portraitUrl: string | null;
  /** `column` for a carousel, `row` for a vertical list. */
  layout?: 'column' | 'row';
  /** Absent for a person known only by name, who has no page. */
  onPress?(): void;
}

export function PersonTile({
  name,
  portraitUrl,
  part,
  note,
  seenIn,
  layout = 'column',
  onPress,
}: PersonTileProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  const isRow = layout === 'row';
  const align = isRow ? 'left' : 'center';
  const style = isRow
    ? styles.row
    : [
        styles.column,
        {width: PERSON_TILE_WIDTH * Math.min(Math.max(fontScale, 1), MAX_TILE_SCALE)},
      ];
  const lines = [
    {text: part, color: 'textSecondary'},
    {text: note, color: 'textMuted'},
    {text: seenIn, color: 'success'},
  ] as const;

  const content = (
    <>
      <Portrait name={name} path={portraitUrl} size={isRow ? 56 : 88} />
      <View style={[styles.lines, isRow && styles.rowLines]}>
        <Text variant={isRow ? 'strong' : 'label'} align={align} numberOfLines={2}>
          {name}
        </Text>
        {lines.map(({text, color}) =>
          text ? (
            <Text
              key={color}
              variant={isRow ? 'detail' : 'caption'}
              color={color}
              align={align}
              numberOfLines={3}>
              {text}
            </Text>
          ) : null,
        )}
      </View>
      {isRow && onPress && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      label={[name, part, note, seenIn].filter(Boolean).join(', ')}
      onPress={onPress}
      style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: {alignItems: 'center', gap: spacing.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  lines: {maxWidth: '100%', gap: spacing.xxs},
  rowLines: {flex: 1},
});
