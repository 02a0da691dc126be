import type {TitleFilters} from '@foyer/core/catalogue/filters';
import type {TitleKind} from '@foyer/core/catalogue/titleCard';
import type {SimilarTitle} from '@foyer/core/catalogue/titlePage';
import {groupBy, memoize, uniq, uniqBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {Database} from '../../database/connection';
import {buildFilterCondition, isAnyOf} from '../titleQueries';
import {findCreditConnections, findProfiles, findTitlePools} from './candidates';
import {type Connection, rankSimilarTitles, SIMILAR_TITLE_COUNT} from './ranking';

const FRANCHISE_WEIGHT = 2.8;
const SETTING_WEIGHT = 0.6;
const FALLBACK_POOL_SIZE = 400;

interface Neighborhood {
  connections: Connection[];
  candidateIds: string[];
}

async function findNeighborhoods(
  db: Database,
  titleIds: string[],
  filters: TitleFilters,
): Promise<Map<string, Neighborhood>> {
  const titles = await db
    .selectFrom('titles')
    .select(['id', 'franchiseId', 'genreGroup'])
    .select(sql<string>`coalesce(franchise_name, name)`.as('franchiseName'))
    .select(sql<string | null>`settings[1]`.as('setting'))
    .where(isAnyOf('id', titleIds))
    .execute();
  const creditConnections = groupBy(
    await findCreditConnections(db, titleIds),
    connection => connection.subjectId,
  );
  const franchisePools = await findTitlePools(
    db,
    titles.map(title => title.franchiseId),
    sql`franchise_id = key`,
    filters,
  );
  const settingPools = await findTitlePools(
    db,
    titles.map(title => title.setting),
    sql`settings[1] = key`,
    filters,
  );
  const genrePools = await findTitlePools(
    db,
    titles.map(title => title.genreGroup),
    sql`genre_group = key`,
    filters,
  );

  return new Map(
    titles.map(({id, franchiseId, franchiseName, setting, genreGroup}) => {
      const connections: Connection[] = [
        ...(creditConnections[id] ?? []),
        {
          reason: {type: 'franchise', name: franchiseName},
          weight: FRANCHISE_WEIGHT,
          titleIds: franchisePools.get(franchiseId) ?? [],
        },
        {
          reason: {type: 'setting', name: setting ?? ''},
          weight: SETTING_WEIGHT,
          titleIds: settingPools.get(setting) ?? [],
        },
      ];
      const connectedIds = connections.flatMap(connection => connection.titleIds);
      return [
        id,
        {connections, candidateIds: uniq([...connectedIds, ...(genrePools.get(genreGroup) ?? [])])},
      ];
    }),
  );
}

/** The batch form of findSimilarTitles. It runs a fixed number of queries. */
export async function findSimilarTitlesById(
  db: Database,
  titleIds: string[],
  filters: TitleFilters = {},
): Promise<Map<string, SimilarTitle[]>> {
  const matchesFilters = buildFilterCondition(filters);
  const neighborhoods = await findNeighborhoods(db, titleIds, filters);
  const allCandidateIds = uniq(
    [...neighborhoods.values()].flatMap(({candidateIds}) => candidateIds),
  );
  const profiles = await findProfiles(
    db,
    [isAnyOf('id', allCandidateIds), matchesFilters],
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
    const candidates = candidateIds.flatMap(id => profilesById.get(id) ?? []);
    let similarTitles = rankSimilarTitles(subject, connections, candidates);
    if (similarTitles.length < SIMILAR_TITLE_COUNT) {
      candidates.push(...(await findBestKnown(subject.card.kind)));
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
  filters?: TitleFilters,
): Promise<SimilarTitle[]> {
  return (await findSimilarTitlesById(db, [titleId], filters)).get(titleId) ?? [];
}
