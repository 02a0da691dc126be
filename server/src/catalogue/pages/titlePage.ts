import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {Credit, CreditRole, TitlePage, TitleStudio} from '@foyer/core/catalogue/titlePage';
import type {Day} from '@foyer/core/dates';
import {groupBy, keyBy, sortBy, uniq} from 'es-toolkit';
import type {Selectable} from 'kysely';
import type {Database} from '../../database/connection';
import type {CreditReading, StudioReading} from '../reading';
import {findSimilarTitlesById} from '../similar/similarTitles';
import {type IdentifiedTitle, listCreditedEntities} from '../storage/rows';
import {findReadings, mergeStoredReadings} from '../storage/titles';
import type {CatalogueTables} from '../tables';
import {isAnyOf, TITLE_CARD_COLUMNS} from '../titleQueries';
import {SHOWN_ENTITY_COLUMNS} from './invalidation';
import {getProviderUrl, listLinkedScores, listWatchLinks} from './links';
import {buildSeriesOutline} from './seriesOutline';
import {findStandings} from './standing';

type ShownEntity = Pick<
  Selectable<CatalogueTables['entities']>,
  (typeof SHOWN_ENTITY_COLUMNS)[number]
>;

/** Keyed by `kind:id`, so that a credit never links to a page of the other kind. */
type EntityIndex = Map<string, ShownEntity>;

async function findShownEntities(db: Database, titles: IdentifiedTitle[]): Promise<EntityIndex> {
  const entityIds = uniq(titles.flatMap(listCreditedEntities).map(entity => entity.id));
  const entities = await db
    .selectFrom('entities')
    .select(SHOWN_ENTITY_COLUMNS)
    .where(isAnyOf('id', entityIds))
    .execute();
  return new Map(entities.map(entity => [`${entity.kind}:${entity.id}`, entity]));
}

/** Orders each franchise by its parts' ordinals if all have one, else by release. */
async function findFranchiseParts(
  db: Database,
  titles: IdentifiedTitle[],
): Promise<Map<string | undefined, TitleCard[]>> {
  const rows = await db
    .selectFrom('titles')
    .select([...TITLE_CARD_COLUMNS, 'franchiseId', 'franchiseOrder'])
    .where(
      isAnyOf(
        'franchiseId',
        titles.flatMap(title => title.franchise?.id ?? []),
      ),
    )
    .where('isListed', '=', true)
    .orderBy('year')
    .orderBy('releaseDate')
    .orderBy('id')
    .$narrowType<{franchiseId: string}>()
    .execute();
  return new Map(
    Object.entries(groupBy(rows, row => row.franchiseId)).map(([id, parts]) => {
      const isNumbered = parts.every(part => part.franchiseOrder !== null);
      const orderedParts = isNumbered ? sortBy(parts, ['franchiseOrder']) : parts;
      return [id, orderedParts.map(({franchiseId, franchiseOrder, ...card}) => card)];
    }),
  );
}

function toCredit({personId, name, role, character}: CreditReading, entities: EntityIndex): Credit {
  const person = entities.get(`person:${personId}`);
  return {
    personId: person?.id ?? null,
    name: person?.name ?? name,
    role,
    character: character ?? null,
    portraitUrl: person?.imageUrl ?? null,
    birthDate: person?.birthDate ?? null,
    deathDate: person?.deathDate ?? null,
  };
}

function toStudio({id, name, role}: StudioReading, entities: EntityIndex): TitleStudio {
  const studio = entities.get(`studio:${id}`);
  return {
    id: studio?.id ?? null,
    name: studio?.name ?? name,
    role,
    logoUrl: studio?.imageUrl ?? null,
  };
}

function buildCreditFields(
  title: IdentifiedTitle,
  entities: EntityIndex,
): Pick<TitlePage, 'studio' | 'directors' | 'creators' | 'cast' | 'credits' | 'studios'> {
  const credits = title.credits.map(credit => toCredit(credit, entities));
  const studios = title.studios.map(studio => toStudio(studio, entities));
  const listNames = (role: CreditRole): string[] =>
    credits.filter(credit => credit.role === role).map(credit => credit.name);
  return {
    studio: studios[0]?.name ?? null,
    directors: listNames('director'),
    creators: listNames('creator'),
    cast: listNames('actor'),
    credits,
    studios,
  };
}

/** Assembles the pages of the stored titles among `titleIds`, in a fixed number of queries. */
export async function assembleTitlePages(
  db: Database,
  titleIds: string[],
  utcToday: Day,
): Promise<TitlePage[]> {
  const rows = await db
    .selectFrom('titles')
    .select([
      ...TITLE_CARD_COLUMNS,
      'popularity',
      'franchiseId',
      'franchiseName',
      'franchiseOrder',
      'updatedAt',
    ])
    .where(isAnyOf('id', titleIds))
    .execute();
  const rowsById = keyBy(rows, row => row.id);
  const readings = sortBy(await findReadings(db, titleIds), ['provider']);
  const readingsByTitleId = groupBy(readings, reading => reading.titleId);
  const titles = mergeStoredReadings(readings);
  const entities = await findShownEntities(db, titles);
  const franchiseParts = await findFranchiseParts(db, titles);
  const standings = await findStandings(db, rows);
  // The franchise has its own section on the page.
  const similarTitles = await findSimilarTitlesById(db, titleIds, {
    filters: {},
    includesFranchise: false,
  });

  return titles.flatMap(title => {
    const row = rowsById[title.id];
    if (!row) {
      return [];
    }
    return {
      ...row,
      ...buildCreditFields(title, entities),
      plot: title.plot,
      fullPlot: title.fullPlot ?? null,
      otherNames: title.otherNames,
      languages: title.languages,
      countries: title.countries,
      scores: listLinkedScores(title),
      standing: standings.get(title.id) ?? null,
      trailers: title.trailers,
      watch: listWatchLinks(title),
      awards: title.awards,
      nominations: title.nominations,
      awardsSummary: title.awardsSummary ?? null,
      filmingLocations: title.filmingLocations,
      settings: title.settings,
      basedOnNovel: title.basedOnNovel,
      sourceWorks: title.sourceWorks,
      franchiseParts: franchiseParts.get(title.franchise?.id) ?? [],
      similar: similarTitles.get(title.id) ?? [],
      seasons: title.seasonCount ?? null,
      series: row.kind === 'series' ? buildSeriesOutline(title, utcToday) : null,
      sources: (readingsByTitleId[title.id] ?? []).map(({provider, fetchedAt}) => ({
        provider,
        url: getProviderUrl(provider, title),
        fetchedAt: fetchedAt.toISOString(),
      })),
      updatedAt: row.updatedAt.toISOString(),
    };
  });
}
