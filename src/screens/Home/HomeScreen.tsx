import type {Home} from '@foyer/core/discovery/home';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {NoTitlesState} from '../../components/discovery/NoTitlesState';
import {PreferencesNote} from '../../components/discovery/PreferencesNote';
import {Gradient} from '../../components/Gradient';
import {ScreenScroll} from '../../components/ScreenScroll';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {QueryView} from '../../components/states/QueryView';
import {UpNextSection} from '../../components/tracking/UpNextSection';
import {useHomeQuery} from '../../hooks/home';
import {syncLibrary} from '../../hooks/librarySync';
import {colors} from '../../styles/theme';
import {CuratedRow, CuratedRowSkeleton} from './CuratedRow';
import {HomeHeader} from './HomeHeader';
import {Shortcuts} from './Shortcuts';

const STATUS_BAR_SCRIM = [colors.background, colors.scrim, colors.backgroundClear];

function CuratedRows({rows}: Pick<Home, 'rows'>): ReactElement {
  const {t} = useTranslation();
  if (rows.length === 0) {
    return (
      <NoTitlesState
        icon="movie-open-outline"
        title={t('discovery.home.emptyTitle')}
        message={t('discovery.home.emptyMessage')}
      />
    );
  }
  return (
    <>
      {rows.map(row => (
        <CuratedRow key={row.id} row={row} />
      ))}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const query = useHomeQuery();
  const {top} = useSafeAreaInsets();
  return (
    <>
      <ScreenScroll onRefresh={options => Promise.all([query.refetch(options), syncLibrary()])}>
        <HomeHeader pick={query.data?.pick} isLoading={query.isPending} />
        <OfflineBanner />
        <Shortcuts />
        <UpNextSection />
        <PreferencesNote />
        <QueryView query={query} skeleton={<CuratedRowSkeleton />}>
          {home => <CuratedRows rows={home.rows} />}
        </QueryView>
      </ScreenScroll>
      <Gradient colors={STATUS_BAR_SCRIM} style={[styles.statusBarScrim, {height: top}]} />
    </>
  );
}

const styles = StyleSheet.create({
  statusBarScrim: {position: 'absolute', top: 0, left: 0, right: 0},
});
