import type {FilmographySummary} from '@foyer/core/catalogue/filmography';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, ChipScroller} from '../../components/Chip';
import {createOptions} from '../../components/forms/options';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {EntityPage, FilmographyFilters} from '../../hooks/filmography';
import {usePreferences} from '../../hooks/preferences';
import {formatDecade, joinDetails} from '../../i18n/format';

const SORT_ORDERS = ['date', 'score', 'fame'] as const;
const TRACKING_FILTERS = ['watched', 'unwatched', 'watchlist'] as const;

interface FilmographyControlsProps {
  page: EntityPage;
  summary: FilmographySummary;
  filters: FilmographyFilters;
  onChange(filters: FilmographyFilters): void;
}

export function FilmographyControls({
  page,
  summary,
  filters,
  onChange,
}: FilmographyControlsProps): ReactElement {
  const {t} = useTranslation();
  const {familyMode} = usePreferences();

  /** Renders a toggle for each value; a filter with a single value would change nothing. */
  function renderChips<Key extends keyof FilmographyFilters, Value extends FilmographyFilters[Key]>(
    key: Key,
    values: readonly Value[],
    getLabel: (value: Value) => string,
  ): ReactElement[] {
    return (values.length > 1 ? values : []).map(value => {
      const isSelected = filters[key] === value;
      return (
        <Chip
          key={value}
          label={getLabel(value)}
          isSelected={isSelected}
          onPress={() => onChange({...filters, [key]: isSelected ? undefined : value})}
        />
      );
    });
  }

  const chipRows = {
    credits: [
      ...renderChips(
        'role',
        summary.roles.map(({role}) => role),
        role => t(`title.roles.${role}`),
      ),
      ...renderChips('kind', summary.kinds, kind => t(`common.kindPlural.${kind}`)),
    ],
    decades: renderChips('decade', page.kind === 'studio' ? summary.decades : [], formatDecade),
    tracking: renderChips(
      'tracking',
      summary.seenCount === null ? [] : TRACKING_FILTERS,
      tracking => t(`filmography.tracking.${tracking}`),
    ),
  };

  return (
    <Section
      isFullWidth
      title={t(`filmography.listTitle.${page.kind}`)}
      subtitle={joinDetails([
        page.isCompleting && t('filmography.completing'),
        familyMode && t('filmography.familyNote'),
      ])}>
      {page.credits.length > 1 && (
        <>
          <Section>
            <SegmentedControl
              options={createOptions(SORT_ORDERS, sort => t(`filmography.sort.${sort}`))}
              value={filters.sort ?? 'date'}
              onChange={sort => onChange({...filters, sort: sort === 'date' ? undefined : sort})}
            />
          </Section>
          <View>
            {Object.entries(chipRows).map(
              ([name, chips]) =>
                chips.length > 0 && <ChipScroller key={name}>{chips}</ChipScroller>,
            )}
          </View>
        </>
      )}
    </Section>
  );
}
