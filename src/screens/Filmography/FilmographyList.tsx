import type {FilmographyEntry} from '@foyer/core/catalogue/filmography';
import {isUpcoming} from '@foyer/core/catalogue/titleCard';
import type {Day} from '@foyer/core/dates';
import {t} from 'i18next';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Icon} from '../../components/Icon';
import {ScreenList, type ScreenListProps} from '../../components/ScreenList';
import {MessageState} from '../../components/states/MessageState';
import {QueryView} from '../../components/states/QueryView';
import {ListSkeleton} from '../../components/states/Skeleton';
import {Text} from '../../components/Text';
import {ROW_POSTER_WIDTH, TitleRow} from '../../components/titles/TitleRow';
import {useToday} from '../../hooks/clock';
import type {FilmographyResult} from '../../hooks/filmography';
import {formatRoles} from '../../i18n/credits';
import {joinDetails} from '../../i18n/format';
import {colors, radii, sizes, spacing} from '../../styles/theme';

/** The entry's jobs and character. A character implies acting, and a studio's page implies its role. */
function formatPart({roles, character}: FilmographyEntry): string {
  const namedRoles = roles.filter(role => role !== 'studio' && !(role === 'actor' && character));
  return joinDetails([
    formatRoles(namedRoles),
    character && t('filmography.character', {character}),
  ]);
}

const EntryRow = memo(function EntryRow({
  entry,
  today,
}: {
  entry: FilmographyEntry;
  today: Day;
}): ReactElement {
  const {titleId, roles, character, isOutsideLibrary, ...card} = entry;
  const part = formatPart(entry);
  const upcomingLabel = isUpcoming(entry, today) && t('filmography.upcoming');
  if (isOutsideLibrary) {
    return (
      <View style={styles.outsideRow}>
        <View style={styles.outsidePoster}>
          <Icon name="filmstrip" color="textMuted" />
        </View>
        <View style={styles.outsideText}>
          <Text variant="strong" color="textSecondary">
            {entry.name}
          </Text>
          <Text variant="detail" color="textMuted">
            {joinDetails([entry.year, part])}
          </Text>
          <Badge label={t('title.outsideLibrary')} />
        </View>
      </View>
    );
  }
  return (
    <TitleRow title={{...card, id: titleId}} description={joinDetails([part, upcomingLabel])}>
      {part ? (
        <Text variant="detail" color="textSecondary" numberOfLines={2}>
          {part}
        </Text>
      ) : null}
      {upcomingLabel && <Badge color="cyan" label={upcomingLabel} />}
    </TitleRow>
  );
});

interface FilmographyListProps extends Omit<
  ScreenListProps<FilmographyEntry>,
  'data' | 'renderItem'
> {
  query: FilmographyResult;
  onClearFilters?(): void;
}

export function FilmographyList({
  query,
  onClearFilters,
  ...props
}: FilmographyListProps): ReactElement {
  const today = useToday();
  return (
    <ScreenList
      data={query.data?.pages.flatMap(page => page.credits)}
      keyExtractor={entry => entry.titleId}
      getItemType={entry => String(entry.isOutsideLibrary)}
      renderItem={({item}) => <EntryRow entry={item} today={today} />}
      paging={query}
      onRefresh={query.refetch}
      ListEmptyComponent={
        <QueryView query={query} skeleton={<ListSkeleton />}>
          {() => (
            <MessageState
              icon="filmstrip"
              title={t('filmography.empty')}
              action={onClearFilters && {label: t('common.clearFilters'), onPress: onClearFilters}}
            />
          )}
        </QueryView>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outsideRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 6,
  },
  outsidePoster: {
    width: ROW_POSTER_WIDTH,
    aspectRatio: sizes.posterAspectRatio,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.glassSelected,
  },
  outsideText: {flex: 1, gap: spacing.xxs},
});
