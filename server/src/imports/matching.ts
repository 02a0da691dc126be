import {FIRST_CATALOGUE_YEAR} from '@foyer/core/catalogue/titleCard';
import type {ImportRow, UnmatchedRow} from '@foyer/core/imports/report';
import {sql} from 'kysely';
import type {ExclusionReason} from '../catalogue/tables';
import {isAnyOf, resolveTitleIds} from '../catalogue/titleQueries';
import type {Database} from '../database/connection';
import {REPLACEMENT_CHARACTER} from './cells';

export type MatchFailure = Exclude<UnmatchedRow['reason'], 'invalid_value'>;
export type MatchedRow = ImportRow & {titleId: string};
type FailedRow = UnmatchedRow & {reason: MatchFailure};
type Match = {titleId: string} | {failure: MatchFailure};

const FAILURE_MESSAGES: Record<MatchFailure, string> = {
  outside_library: `Outside the library, which starts in ${FIRST_CATALOGUE_YEAR}.`,
  episode: 'This is an episode or a season. Foyer rates and lists whole series.',
  not_found: 'No title in the library matches.',
  ambiguous: 'Several titles match. Add the year or the IMDb ID.',
  unreadable_name: 'The name has unreadable characters. Save the file as “CSV UTF-8”.',
};

const EXCLUSION_FAILURES: Record<ExclusionReason, MatchFailure> = {
  before_1980: 'outside_library',
  episode: 'episode',
  adult: 'not_found',
};

/** A stored or excluded title that has a row's name. */
interface Candidate {
  titleId: string;
  kind: ImportRow['kind'] | null;
  year: number | null;
  releaseYear: number | null;
  exclusionReason: ExclusionReason | null;
}

export function createUnmatchedRow(row: ImportRow, reason: MatchFailure): FailedRow {
  return {...row, reason, message: FAILURE_MESSAGES[reason]};
}

async function matchIds(db: Database, imdbIds: string[]): Promise<Map<string, Match>> {
  const matches = new Map<string, Match>();
  for (const [id, titleId] of await resolveTitleIds(db, imdbIds)) {
    matches.set(id, {titleId});
  }
  const exclusions = await db
    .selectFrom('excludedTitles')
    .select(['id', 'reason'])
    .where(isAnyOf('id', imdbIds))
    .execute();
  for (const {id, reason} of exclusions) {
    matches.set(id, {failure: EXCLUSION_FAILURES[reason]});
  }
  return matches;
}

async function findCandidates(db: Database, names: string[]): Promise<Map<string, Candidate[]>> {
  const {rows} = await sql<Candidate & {rowName: string}>`
    with row_names as materialized (
      select row_name, fold_name(row_name) as name_key from unnest(${names}::text[]) as row_name
    )
    select row_name, title_id, kind, year,
      left(release_date, 4)::integer as release_year, null as exclusion_reason
    from row_names join title_name_keys using (name_key) join titles on id = title_id and is_listed
    union all
    select row_name, id, case when reason = 'episode' then reason else kind end, year, null, reason
    from row_names join excluded_titles on fold_name(name) = name_key
  `.execute(db);
  const candidatesByName = new Map(names.map(name => [name, [] as Candidate[]]));
  for (const candidate of rows) {
    candidatesByName.get(candidate.rowName)?.push(candidate);
  }
  return candidatesByName;
}

/** Some services date a title by its public release instead of its premiere. */
function filterByYear(candidates: Candidate[], rowYear: number): Candidate[] {
  const sameYear = candidates.filter(({year}) => year === rowYear);
  return sameYear.length > 0
    ? sameYear
    : candidates.filter(({releaseYear}) => releaseYear === rowYear);
}

function isBeforeCatalogue({year}: ImportRow): boolean {
  return year !== undefined && year < FIRST_CATALOGUE_YEAR;
}

function matchName(row: ImportRow, namesakes: Candidate[]): Match | undefined {
  if (isBeforeCatalogue(row)) {
    return undefined;
  }
  if (row.name.includes(REPLACEMENT_CHARACTER)) {
    return {failure: 'unreadable_name'};
  }
  const kind = row.episode ? 'series' : row.kind;
  const sameKind = namesakes.filter(title => !kind || !title.kind || title.kind === kind);
  const [candidate, ...others] = row.year ? filterByYear(sameKind, row.year) : sameKind;
  if (!candidate) {
    return undefined;
  }
  if (others.length > 0) {
    return {failure: 'ambiguous'};
  }
  const {titleId, exclusionReason} = candidate;
  return exclusionReason ? {failure: EXCLUSION_FAILURES[exclusionReason]} : {titleId};
}

/** Matches each row by its IMDb id or, only when it has none, by its name and year. */
export async function matchRows(
  db: Database,
  rows: ImportRow[],
): Promise<{matched: MatchedRow[]; unmatched: FailedRow[]}> {
  const imdbIds = new Set(rows.flatMap(row => row.imdbId ?? []));
  const names = new Set(rows.flatMap(row => (row.imdbId ? [] : row.name)));
  const matchesById = await matchIds(db, [...imdbIds]);
  const candidatesByName = await findCandidates(db, [...names]);

  function matchRow(row: ImportRow): Match {
    // Trakt gives an episode's rating the id of its series, which must not receive that rating.
    if (row.kind === 'episode' && !row.episode) {
      return {failure: 'episode'};
    }
    const match = row.imdbId
      ? matchesById.get(row.imdbId)
      : matchName(row, candidatesByName.get(row.name) ?? []);
    return match ?? {failure: isBeforeCatalogue(row) ? 'outside_library' : 'not_found'};
  }

  const matched: MatchedRow[] = [];
  const unmatched: FailedRow[] = [];
  for (const row of rows) {
    const match = matchRow(row);
    if ('titleId' in match) {
      matched.push({...row, ...match});
    } else {
      unmatched.push(createUnmatchedRow(row, match.failure));
    }
  }
  return {matched, unmatched};
}
