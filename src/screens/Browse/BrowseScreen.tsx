import {type TitleKind, titleKindSchema} from '@foyer/core/catalogue/titleCard';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {NoTitlesState} from '../../components/discovery/NoTitlesState';
import {PreferencesNote} from '../../components/discovery/PreferencesNote';
import {createOptions} from '../../components/forms/options';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {QueryView} from '../../components/states/QueryView';
import {PosterGrid, PosterGridSkeleton} from '../../components/titles/PosterGrid';
import {Toolbar} from '../../components/Toolbar';
import {useBrowseQuery} from '../../hooks/browse';
import {useToday} from '../../hooks/clock';
import {sizes, spacing} from '../../styles/theme';
import {DecadeChips, YearStepper} from './YearControls';

export function BrowseScreen(): ReactElement {
  const {t} = useTranslation();
  const [kind, setKind] = useState<TitleKind>('movie');
  const [selectedYear, setSelectedYear] = useState<number>();
  const query = useBrowseQuery({kind, year: selectedYear});
  const currentYear = Number.parseInt(useToday(), 10);
  const year = selectedYear ?? query.data?.year ?? currentYear;
  const yearProps = {year, currentYear, onChange: setSelectedYear};

  return (
    <Screen title={t('discovery.browse.title')}>
      <Toolbar style={styles.controls}>
        <YearStepper {...yearProps} />
        <View style={styles.kindToggle}>
          <SegmentedControl<TitleKind>
            options={createOptions(titleKindSchema.options, value =>
              t(`common.kindPlural.${value}`),
            )}
            value={kind}
            onChange={setKind}
          />
        </View>
      </Toolbar>
      <DecadeChips {...yearProps} />
      <PreferencesNote />
      <View style={styles.grid}>
        <QueryView query={query} skeleton={<PosterGridSkeleton />}>
          {({titles}) => (
            <PosterGrid
              key={`${kind}:${year}`}
              titles={titles}
              paging={query}
              onRefresh={query.refetch}
              ListEmptyComponent={
                <NoTitlesState
                  icon="calendar-search"
                  title={t(`discovery.browse.emptyTitle.${kind}`, {year})}
                  message={t('discovery.browse.emptyMessage')}
                />
              }
            />
          )}
        </QueryView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', flexWrap: 'wrap', maxWidth: sizes.readableWidth},
  kindToggle: {flexGrow: 1, minWidth: 140},
  grid: {flex: 1, marginTop: spacing.xs},
});
