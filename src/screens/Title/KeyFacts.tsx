import type {SeriesOutline} from '@foyer/core/catalogue/episodes';
import {isUpcoming} from '@foyer/core/catalogue/titleCard';
import type {Credit, TitlePage} from '@foyer/core/catalogue/titlePage';
import {type Day, toLocalDay} from '@foyer/core/dates';
import {addMinutes} from 'date-fns/addMinutes';
import {t} from 'i18next';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FactLine} from '../../components/detail/FactLine';
import {formatAirDate} from '../../components/episodes/EpisodeRow';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useCurrentMinute} from '../../hooks/clock';
import {formatDate, formatTime, joinDetails} from '../../i18n/format';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {spacing} from '../../styles/theme';

const MAX_AUTHOR_COUNT = 3;

function AuthorLink({
  credit: {personId, name},
  isLast,
}: {
  credit: Credit;
  isLast: boolean;
}): ReactElement {
  const navigation = useStackNavigation();
  const text = (
    <Text variant="label" color={personId ? 'link' : 'text'}>
      {isLast ? name : `${name},`}
    </Text>
  );
  if (!personId) {
    return text;
  }
  return (
    <Touchable
      role="link"
      label={name}
      onPress={() => navigation.push('Person', {id: personId})}
      style={styles.author}>
      {text}
    </Touchable>
  );
}

/** A film's directors, or a series' creators. */
function Byline({title}: {title: TitlePage}): ReactElement | null {
  const role = title.kind === 'series' && title.creators.length > 0 ? 'creator' : 'director';
  const authors = title.credits.filter(credit => credit.role === role);
  if (authors.length === 0) {
    return null;
  }
  const shownAuthors = authors.slice(0, MAX_AUTHOR_COUNT);
  return (
    <View style={styles.byline}>
      <Icon name="movie-open-outline" size={16} color="textSecondary" />
      <View style={styles.authors}>
        <Text variant="detail" color="textSecondary">
          {t(role === 'creator' ? 'title.createdBy' : 'title.directedBy')}
        </Text>
        {shownAuthors.map(credit => (
          <AuthorLink
            key={credit.personId ?? credit.name}
            credit={credit}
            isLast={credit === shownAuthors.at(-1)}
          />
        ))}
        {authors.length > MAX_AUTHOR_COUNT && (
          <Text variant="detail" color="textSecondary">
            {t('title.moreAuthors', {count: authors.length - MAX_AUTHOR_COUNT})}
          </Text>
        )}
      </View>
    </View>
  );
}

function formatRelease(title: TitlePage, today: Day): string | null {
  const date = title.releaseDate && formatDate(title.releaseDate);
  if (isUpcoming(title, today)) {
    return date ? t('title.releases', {date}) : t('title.noReleaseDate');
  }
  return date ? t(`title.released.${title.kind}`, {date}) : null;
}

function SeriesStatus({series, today}: {series: SeriesOutline; today: Day}): ReactElement | null {
  const nextEpisode = series.scheduledEpisodes.find(episode => episode.airDate >= today);
  const text = joinDetails([
    series.status && t(`title.episodes.status.${series.status}`),
    nextEpisode &&
      t('title.episodes.next', {...nextEpisode, date: formatAirDate(nextEpisode.airDate, today)}),
  ]);
  return text ? <FactLine icon="television" color={nextEpisode && 'cyan'} text={text} /> : null;
}

export function KeyFacts({title}: {title: TitlePage}): ReactElement {
  const now = useCurrentMinute();
  const today = toLocalDay(now);
  const release = formatRelease(title, today);
  return (
    <View style={styles.facts}>
      <Byline title={title} />
      {release && <FactLine icon="calendar-blank-outline" text={release} />}
      {title.series && <SeriesStatus series={title.series} today={today} />}
      {title.runtimeMin !== null && !isUpcoming(title, today) && (
        <FactLine
          icon="clock-outline"
          text={t(`title.endsAt.${title.kind}`, {
            time: formatTime(addMinutes(now, title.runtimeMin)),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {gap: 6, marginTop: -spacing.sm, marginBottom: spacing.xs},
  byline: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, zIndex: 1},
  authors: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs},
  // The negative margin keeps the 44-point target from making the line taller.
  author: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
});
