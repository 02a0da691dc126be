import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DetailError} from '../../components/detail/DetailError';
import {DetailScreen, useDetailBarHeight} from '../../components/detail/DetailScreen';
import {SourceLinks} from '../../components/detail/SourceLinks';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {ListSkeleton, Skeleton, SkeletonBlock} from '../../components/states/Skeleton';
import {
  type EntityPage,
  type FilmographyFilters,
  useFilmographyQuery,
} from '../../hooks/filmography';
import type {ScreenProps} from '../../navigation/routes';
import {radii, spacing} from '../../styles/theme';
import {FilmographyControls} from './FilmographyControls';
import {FilmographyList} from './FilmographyList';
import {FilmographyOverview} from './FilmographyOverview';
import {PersonHero} from './PersonHero';
import {StudioHero} from './StudioHero';

function FilmographySkeleton(): ReactElement {
  return (
    <>
      <Skeleton>
        <SkeletonBlock height={180} radius={radii.lg} />
        <SkeletonBlock width="60%" height={32} />
        <SkeletonBlock height={76} radius={radii.lg} />
      </Skeleton>
      <ListSkeleton rowCount={4} />
    </>
  );
}

function FilmographyScreen({kind, id}: Pick<EntityPage, 'kind' | 'id'>): ReactElement {
  const {t} = useTranslation();
  const barHeight = useDetailBarHeight();
  const [filters, setFilters] = useState<FilmographyFilters>({});
  // Both hooks share one request until a filter is set; the header then outlives a failed filter request.
  const pageQuery = useFilmographyQuery(kind, id);
  const listQuery = useFilmographyQuery(kind, id, filters);
  const page = pageQuery.data?.pages[0];
  const hasFilters = Object.values(filters).some(value => value !== undefined);

  return (
    <DetailScreen name={page?.name} path={`${kind}/${id}`} webUrl={page?.wikidataUrl}>
      {scrollProps =>
        page?.summary ? (
          <FilmographyList
            query={listQuery}
            onClearFilters={hasFilters ? () => setFilters({}) : undefined}
            ListHeaderComponent={
              <View style={styles.header}>
                {page.kind === 'person' ? (
                  <PersonHero person={page} />
                ) : (
                  <StudioHero studio={page} />
                )}
                <OfflineBanner />
                <FilmographyOverview page={page} summary={page.summary} />
                <FilmographyControls
                  page={page}
                  summary={page.summary}
                  filters={filters}
                  onChange={setFilters}
                />
              </View>
            }
            ListFooterComponent={
              <SourceLinks
                links={[
                  {label: t('title.sources.wikidata'), url: page.wikidataUrl},
                  {label: t('title.sources.imageCredit'), url: page.imageCreditUrl},
                ]}
              />
            }
            {...scrollProps}
          />
        ) : (
          <View style={[styles.header, {paddingTop: barHeight + spacing.xl}]}>
            {pageQuery.error ? (
              <DetailError error={pageQuery.error} onRetry={pageQuery.refetch} />
            ) : (
              <FilmographySkeleton />
            )}
          </View>
        )
      }
    </DetailScreen>
  );
}

export function PersonScreen({route: {params}}: ScreenProps<'Person'>): ReactElement {
  return <FilmographyScreen key={params.id} kind="person" id={params.id} />;
}

export function StudioScreen({route: {params}}: ScreenProps<'Studio'>): ReactElement {
  return <FilmographyScreen key={params.id} kind="studio" id={params.id} />;
}

const styles = StyleSheet.create({header: {gap: spacing.xl, paddingBottom: spacing.sm}});
