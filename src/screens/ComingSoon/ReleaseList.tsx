import {isUpcoming} from '@foyer/core/catalogue/titleCard';
import type {Day} from '@foyer/core/dates';
import type {Release} from '@foyer/core/discovery/comingSoon';
import type {UseInfiniteQueryResult, UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {RemindMeButton} from '../../components/reminders/RemindMeButton';
import {ScreenList} from '../../components/ScreenList';
import {QueryView} from '../../components/states/QueryView';
import {ListSkeleton} from '../../components/states/Skeleton';
import {Text} from '../../components/Text';
import {TitleRow} from '../../components/titles/TitleRow';
import {useToday} from '../../hooks/clock';
import {sizes, spacing} from '../../styles/theme';
import {formatDateHeading, formatReleaseDetails} from './releaseText';

interface ReleaseRowProps {
  release: Release;
  today: Day;
  isFirstOfDate: boolean;
}

function ReleaseRow({release, today, isFirstOfDate}: ReleaseRowProps): ReactElement {
  const {date, title} = release;
  return (
    <>
      {isFirstOfDate && (
        <Text
          role="heading"
          variant="heading"
          color={date === today ? 'cyan' : 'text'}
          style={styles.heading}>
          {formatDateHeading(date, today)}
        </Text>
      )}
      <TitleRow
        title={title}
        details={formatReleaseDetails(release)}
        // The key resets the button's state when the list recycles this row.
        trailing={isUpcoming(title, today) && <RemindMeButton key={title.id} title={title} />}
      />
    </>
  );
}

interface ReleaseListProps {
  query: UseQueryResult<Release[]>;
  paging?: UseInfiniteQueryResult;
  emptyState: ReactElement;
}

/** Releases in date order, with a heading above the first release of each date. */
export function ReleaseList({query, paging, emptyState}: ReleaseListProps): ReactElement {
  const today = useToday();
  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {releases => (
        <ScreenList
          data={releases}
          extraData={today}
          paging={paging}
          onRefresh={query.refetch}
          keyExtractor={({date, title, episodes}) => [date, title.id, episodes?.season].join()}
          renderItem={({item, index}) => (
            <ReleaseRow
              release={item}
              today={today}
              isFirstOfDate={releases[index - 1]?.date !== item.date}
            />
          )}
          ListEmptyComponent={emptyState}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: sizes.gutter, paddingTop: spacing.lg, paddingBottom: spacing.xs},
});
