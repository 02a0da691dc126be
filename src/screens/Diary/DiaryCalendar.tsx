import type {Day} from '@foyer/core/dates';
import {type DiaryItem, isWatchedIn, listDiaryPeriods, toMonth} from '@foyer/core/library/diary';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {ScreenList} from '../../components/ScreenList';
import {Stepper} from '../../components/Stepper';
import {Text} from '../../components/Text';
import {useToday} from '../../hooks/clock';
import {syncLibrary} from '../../hooks/librarySync';
import {formatDate} from '../../i18n/format';
import {usePaneWidth} from '../../navigation/layout';
import {sizes, spacing} from '../../styles/theme';
import {DiaryRow} from './DiaryRow';
import {MonthGrid} from './MonthGrid';

const MAX_CALENDAR_WIDTH = 460;

/** One month and its viewings. The arrows skip months that have none. */
export function DiaryCalendar({items}: {items: DiaryItem[]}): ReactElement {
  const {t} = useTranslation();
  const currentMonth = toMonth(useToday());
  const width = Math.min(MAX_CALENDAR_WIDTH, usePaneWidth() - 2 * sizes.gutter);
  const [{month, day}, setSelection] = useState<{month: string; day?: Day}>({month: currentMonth});

  const months = useMemo(
    () =>
      listDiaryPeriods(
        items.map(item => item.entry),
        currentMonth,
      ),
    [items, currentMonth],
  );
  const monthItems = useMemo(
    () => items.filter(({entry}) => isWatchedIn(entry, month)),
    [items, month],
  );
  const earlierMonth = months.find(candidate => candidate < month);
  const laterMonth = months.filter(candidate => candidate > month).at(-1);

  const showMonth = (newMonth: string): void => {
    setSelection({month: newMonth});
    AccessibilityInfo.announceForAccessibility(formatDate(newMonth));
  };

  const calendar = (
    <View style={[styles.calendar, {width}]}>
      <Stepper
        previous={{
          label: t('library.diary.earlierMonth'),
          disabled: !earlierMonth,
          onPress: () => showMonth(earlierMonth ?? month),
        }}
        next={{
          label: t('library.diary.laterMonth'),
          disabled: !laterMonth,
          onPress: () => showMonth(laterMonth ?? month),
        }}>
        <Text role="heading" variant="heading" align="center">
          {formatDate(month)}
        </Text>
        <Text variant="detail" color="textMuted" align="center">
          {t('library.viewingCount', {count: monthItems.length})}
        </Text>
      </Stepper>
      <MonthGrid
        month={month}
        items={monthItems}
        width={width}
        selectedDay={day}
        onSelectDay={newDay => setSelection({month, day: newDay === day ? undefined : newDay})}
      />
    </View>
  );

  return (
    <ScreenList
      data={monthItems.filter(({entry}) => isWatchedIn(entry, day ?? month))}
      keyExtractor={({entry}) => entry.entryId}
      renderItem={({item}) => <DiaryRow {...item} />}
      ListHeaderComponent={calendar}
      onRefresh={syncLibrary}
    />
  );
}

const styles = StyleSheet.create({
  calendar: {alignSelf: 'center', gap: spacing.md, paddingVertical: spacing.md},
});
