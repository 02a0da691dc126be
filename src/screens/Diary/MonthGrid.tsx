import type {Day} from '@foyer/core/dates';
import {type DiaryItem, isWatchedIn, listCalendarWeeks, toMonth} from '@foyer/core/library/diary';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Artwork} from '../../components/Artwork';
import {Text} from '../../components/Text';
import {GeneratedArtwork} from '../../components/titles/GeneratedArtwork';
import {Touchable} from '../../components/Touchable';
import {formatDate} from '../../i18n/format';
import {colors, radii, sizes, spacing} from '../../styles/theme';

const DAYS_PER_WEEK = 7;
const CELL_BORDER = 2;
const CELL_ASPECT_RATIO = 3 / 4;

interface DayCellProps {
  day: Day;
  items: DiaryItem[];
  width: number;
  isSelected: boolean;
  onPress(): void;
}

function DayCell({day, items, width, isSelected, onPress}: DayCellProps): ReactElement {
  const {t} = useTranslation();
  const innerWidth = width - 2 * CELL_BORDER;
  const size = {width: innerWidth, height: Math.round(innerWidth / CELL_ASPECT_RATIO)};
  const card = items[0]?.card;
  const dayNumber = (
    <View style={[styles.dayNumber, card && styles.scrim]}>
      <Text variant="badge" color={card ? 'text' : 'textMuted'} maxFontSizeMultiplier={1.5}>
        {parseISO(day).getDate()}
      </Text>
    </View>
  );
  if (!card) {
    return (
      <View aria-hidden style={styles.cell}>
        <View style={[styles.surface, size]} />
        {dayNumber}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={`${formatDate(day)}, ${t('library.viewingCount', {count: items.length})}`}
      hitSlop={Math.max(0, (sizes.touchTarget - width) / 2)}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selected]}>
      <Artwork
        {...size}
        path={card.posterUrl}
        fallback={<GeneratedArtwork id={card.id} {...size} />}
        style={styles.surface}
      />
      {dayNumber}
    </Touchable>
  );
}

interface MonthGridProps {
  /** YYYY-MM. */
  month: string;
  items: DiaryItem[];
  width: number;
  selectedDay?: Day;
  onSelectDay(day: Day): void;
}

/** A month's days. A day with viewings shows the poster of the latest one. */
export function MonthGrid({
  month,
  items,
  width,
  selectedDay,
  onSelectDay,
}: MonthGridProps): ReactElement {
  const weeks = listCalendarWeeks(month);
  const cellWidth = Math.floor(width / DAYS_PER_WEEK);
  return (
    <View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0]?.map(day => (
          <Text
            key={day}
            variant="badge"
            color="textMuted"
            align="center"
            style={{width: cellWidth}}>
            {format(parseISO(day), 'EEEEE')}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(day =>
            toMonth(day) === month ? (
              <DayCell
                key={day}
                day={day}
                items={items.filter(({entry}) => isWatchedIn(entry, day))}
                width={cellWidth}
                isSelected={day === selectedDay}
                onPress={() => onSelectDay(day)}
              />
            ) : (
              <View key={day} style={{width: cellWidth}} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {flexDirection: 'row', justifyContent: 'center'},
  weekdays: {paddingBottom: spacing.xs},
  cell: {
    minWidth: 0,
    borderWidth: CELL_BORDER,
    borderColor: colors.backgroundClear,
    borderRadius: radii.sm + CELL_BORDER,
  },
  selected: {borderColor: colors.text},
  surface: {borderRadius: radii.sm, backgroundColor: colors.panel},
  dayNumber: {
    position: 'absolute',
    top: spacing.xxs,
    left: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
  },
  scrim: {backgroundColor: colors.scrim},
});
