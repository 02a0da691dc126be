import type {TitleFilters} from '@foyer/core/catalogue/filters';
import type {TitleKind} from '@foyer/core/catalogue/titleCard';
import type {SimilarTitle} from '@foyer/core/catalogue/titlePage';
import {groupBy, memoize, uniq, uniqBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {Database} from '../../database/connection';
import {buildFilterCondition, isAnyOf} from '../titleQueries';
import {findCreditConnections, findProfiles, findTitlePools} from './candidates';
import {
  type Connection,
  rankSimilarTitles,
  SIMILAR_TITLE_COUNT,
  type TitleProfile,
} from './ranking';

const FRANCHISE_WEIGHT = 2.8;
const SETTING_WEIGHT = 0.6;
const FALLBACK_POOL_SIZE = 300;

/** Titles with an equal value of one of these expressions are candidates for each other. */
const POOL_KEYS = {
  franchise: sql<string | null>`franchise_id`,
  setting: sql<string | null>`settings[1]`,
  genres: sql<string | null>`genre_group`,
  contemporaries: sql<
    string | null
  >`genre_group || coalesce(languages[1], '') || (year / 10)::text`,
};

interface Neighborhood {
  connections: Connection[];
  candidateIds: string[];
}

interface SimilarityOptions {
  filters: TitleFilters;
  includesFranchise: boolean;
}

async function findNeighborhoods(
  db: Database,
  titleIds: string[],
  filters: TitleFilters,
): Promise<Map<string, Neighborhood>> {
  const titles = await db
    .selectFrom('titles')
    .select([
      'id',
      sql<string>`coalesce(franchise_name, name)`.as('franchiseName'),
      POOL_KEYS.franchise.as('franchise'),
      POOL_KEYS.setting.as('setting'),
      POOL_KEYS.genres.as('genres'),
      POOL_KEYS.contemporaries.as('contemporaries'),
    ])
    .where(isAnyOf('id', titleIds))
    .execute();
  const findPools = (name: keyof typeof POOL_KEYS): Promise<Map<string | null, string[]>> =>
    findTitlePools(
      db,
      titles.map(title => title[name]),
      POOL_KEYS[name],
      filters,
    );
  const franchisePools = await findPools('franchise');
  const settingPools = await findPools('setting');
  const genrePools = await findPools('genres');
  const contemporaryPools = await findPools('contemporaries');
  const creditConnections = groupBy(
    await findCreditConnections(db, titleIds),
    connection => connection.subjectId,
  );

  return new Map(
    titles.map(({id, franchise, franchiseName, setting, genres, contemporaries}) => {
      const connections: Connection[] = [
        ...(creditConnections[id] ?? []),
        {
          reason: {type: 'franchise', name: franchiseName},
          weight: FRANCHISE_WEIGHT,
          titleIds: franchisePools.get(franchise) ?? [],
        },
        {
          reason: {type: 'setting', name: setting ?? ''},
          weight: SETTING_WEIGHT,
          titleIds: settingPools.get(setting) ?? [],
        },
      ];
      const candidateIds = uniq([
        ...connections.flatMap(connection => connection.titleIds),
        ...(genrePools.get(genres) ?? []),
        ...(contemporaryPools.get(contemporaries) ?? []),
      ]);
      return [id, {connections, candidateIds}];
    }),
  );
}

/** The batch form of findSimilarTitles. It runs a fixed number of queries. */
export async function findSimilarTitlesById(
  db: Database,
  titleIds: string[],
  {filters, includesFranchise}: SimilarityOptions,
): Promise<Map<string, SimilarTitle[]>> {
  const neighborhoods = await findNeighborhoods(db, titleIds, filters);
  const allCandidateIds = uniq(
    [...neighborhoods.values()].flatMap(({candidateIds}) => candidateIds),
  );
  const profiles = await findProfiles(
    db,
    [isAnyOf('id', allCandidateIds), buildFilterCondition(filters)],
    allCandidateIds.length,
  );
  const profilesById = new Map(profiles.map(profile => [profile.card.id, profile]));
  const findBestKnown = memoize((kind: TitleKind) =>
    findProfiles(
      db,
      [buildFilterCondition({...filters, kind: filters.kind ?? kind})],
      FALLBACK_POOL_SIZE,
    ),
  );

  const similarTitlesById = new Map<string, SimilarTitle[]>();
  for (const subject of await findProfiles(db, [isAnyOf('id', titleIds)], titleIds.length)) {
    const {connections = [], candidateIds = []} = neighborhoods.get(subject.card.id) ?? {};
    const isEligible = (candidate?: TitleProfile): candidate is TitleProfile =>
      candidate !== undefined &&
      candidate.card.id !== subject.card.id &&
      (includesFranchise || !subject.franchiseId || candidate.franchiseId !== subject.franchiseId);

    const candidates = candidateIds.map(id => profilesById.get(id)).filter(isEligible);
    let similarTitles = rankSimilarTitles(subject, connections, candidates);
    if (similarTitles.length < SIMILAR_TITLE_COUNT) {
      candidates.push(...(await findBestKnown(subject.card.kind)).filter(isEligible));
      similarTitles = rankSimilarTitles(
        subject,
        connections,
        uniqBy(candidates, ({card}) => card.id),
      );
    }
    similarTitlesById.set(subject.card.id, similarTitles);
  }
  return similarTitlesById;
}

/** Returns up to 12 titles like `titleId` that match `filters`, best first, each with its reason. */
export async function findSimilarTitles(
  db: Database,
  titleId: string,
  filters: TitleFilters = {},
): Promise<SimilarTitle[]> {
  const options = {filters, includesFranchise: true};
  return (await findSimilarTitlesById(db, [titleId], options)).get(titleId) ?? [];
}
