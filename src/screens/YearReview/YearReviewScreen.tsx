import {listDiaryPeriods} from '@foyer/core/library/diary';
import {buildYearReview, type YearReview} from '@foyer/core/library/yearReview';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Chip, ChipScroller} from '../../components/Chip';
import {Screen} from '../../components/Screen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {Section} from '../../components/Section';
import {Statistic, type StatisticProps} from '../../components/Statistic';
import {EmptyLibraryState} from '../../components/tracking/EmptyLibraryState';
import {useToday} from '../../hooks/clock';
import {useLibraryTitles} from '../../hooks/library';
import {syncLibrary} from '../../hooks/librarySync';
import {formatDecade, formatNumber, joinDetails} from '../../i18n/format';
import {spacing} from '../../styles/theme';
import {RatingHistogram} from './RatingHistogram';

function StatisticCard(props: StatisticProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Statistic isLarge {...props} />
    </Card>
  );
}

function ReviewSections({review}: {review: YearReview}): ReactElement {
  const {t} = useTranslation();
  const {viewingCount, totalMinutes, favoriteDecade, histogram} = review;
  return (
    <>
      <Section>
        <View style={styles.statistics}>
          <StatisticCard
            label={t('library.review.viewings', {count: viewingCount})}
            value={formatNumber(viewingCount)}
            color="success"
          />
          <StatisticCard
            label={t('library.review.hours')}
            value={formatNumber(totalMinutes / 60)}
            color="cyan"
          />
          {favoriteDecade && (
            <StatisticCard
              label={joinDetails([
                t('library.review.favoriteDecade'),
                t('library.viewingCount', {count: favoriteDecade.viewingCount}),
              ])}
              value={formatDecade(favoriteDecade.decade)}
              color="pink"
            />
          )}
        </View>
      </Section>
      <Section title={t('library.review.ratings')}>
        <Card>
          <RatingHistogram histogram={histogram} />
        </Card>
      </Section>
    </>
  );
}

export function YearReviewScreen(): ReactElement {
  const {t} = useTranslation();
  const titles = useLibraryTitles();
  const currentYear = useToday().slice(0, 'YYYY'.length);
  const [year, setYear] = useState(currentYear);
  const years = useMemo(
    () =>
      listDiaryPeriods(
        titles.flatMap(title => title.viewings),
        currentYear,
      ),
    [titles, currentYear],
  );
  const review = useMemo(() => buildYearReview(titles, year), [titles, year]);

  return (
    <Screen isNarrow title={t('library.review.title')}>
      <ScreenScroll onRefresh={syncLibrary} contentContainerStyle={styles.content}>
        <ChipScroller>
          {years.map(option => (
            <Chip
              key={option}
              role="radio"
              label={option}
              isSelected={option === year}
              onPress={() => setYear(option)}
            />
          ))}
        </ChipScroller>
        {review.viewingCount > 0 ? (
          <ReviewSections review={review} />
        ) : (
          <EmptyLibraryState
            icon="chart-box-outline"
            title={t('library.review.emptyTitle', {year})}
            message={t('library.review.emptyMessage')}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg},
  statistics: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  card: {flexGrow: 1, flexBasis: '40%'},
});
