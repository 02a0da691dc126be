import {type DiaryItem, toMonth} from '@foyer/core/library/diary';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ScreenList} from '../../components/ScreenList';
import {Text} from '../../components/Text';
import {syncLibrary} from '../../hooks/librarySync';
import {formatDate} from '../../i18n/format';
import {sizes, spacing} from '../../styles/theme';
import {DiaryRow} from './DiaryRow';

interface MonthSummary {
  /** YYYY-MM, or null for undated viewings. */
  month: string | null;
  viewingCount: number;
}

function insertMonthSummaries(items: DiaryItem[]): (MonthSummary | DiaryItem)[] {
  const rows = [];
  let summary: MonthSummary | undefined;
  for (const item of items) {
    const {watchedOn} = item.entry.fields;
    const month = watchedOn && toMonth(watchedOn);
    if (summary?.month !== month) {
      summary = {month, viewingCount: 0};
      rows.push(summary);
    }
    summary.viewingCount += 1;
    rows.push(item);
  }
  return rows;
}

function MonthHeader({month, viewingCount}: MonthSummary): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading">
        {month ? formatDate(month) : t('library.diary.unknownDate')}
      </Text>
      <Text variant="detail" color="textMuted">
        {t('library.viewingCount', {count: viewingCount})}
      </Text>
    </View>
  );
}

export function DiaryList({items}: {items: DiaryItem[]}): ReactElement {
  const rows = useMemo(() => insertMonthSummaries(items), [items]);
  return (
    <ScreenList
      data={rows}
      getItemType={row => ('entry' in row ? 'viewing' : 'month')}
      keyExtractor={row => ('entry' in row ? row.entry.entryId : String(row.month))}
      renderItem={({item: row}) =>
        'entry' in row ? <DiaryRow {...row} /> : <MonthHeader {...row} />
      }
      onRefresh={syncLibrary}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
