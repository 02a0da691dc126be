import {FIRST_CATALOGUE_YEAR} from '@foyer/core/catalogue/titleCard';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {ApiError} from '../http/errors';
import {fetchMissingTitle} from '../sources/onDemand';
import {resolveTitleId} from './titleQueries';

export function createUnknownTitleError(titleId: string): ApiError {
  return new ApiError(404, 'not_found', `We couldn't find a title with the ID ${titleId}.`);
}

async function rejectExcludedTitle(db: Database, titleId: string): Promise<void> {
  const exclusion = await db
    .selectFrom('excludedTitles')
    .selectAll()
    .where('id', '=', titleId)
    .executeTakeFirst();
  if (!exclusion) {
    return;
  }
  const {reason, name, year, seriesId} = exclusion;
  switch (reason) {
    case 'before_1980':
      throw new ApiError(
        404,
        'outside_library',
        `${name} is from ${year}. Foyer covers titles from ${FIRST_CATALOGUE_YEAR} on.`,
        {name, year},
      );
    case 'episode':
      throw new ApiError(404, 'episode', `${name} is a single episode. Open its series instead.`, {
        name,
        seriesId,
      });
    case 'adult':
      throw new ApiError(404, 'adult_title', "Foyer doesn't list adult titles.");
  }
}

async function findCurrentId(db: Database, titleId: string): Promise<string | undefined> {
  const currentId = await resolveTitleId(db, titleId);
  if (!currentId) {
    await rejectExcludedTitle(db, titleId);
  }
  return currentId;
}

/**
 * Returns the current id of `titleId`, after asking the providers for it if it is unknown.
 * Throws a 404 error that says why when the catalogue does not hold the title.
 */
export async function requireTitleId(
  context: ServerContext,
  titleId: string,
  requesterIp: string,
): Promise<string> {
  let currentId = await findCurrentId(context.db, titleId);
  if (!currentId) {
    await fetchMissingTitle(context, titleId, requesterIp);
    currentId = await findCurrentId(context.db, titleId);
  }
  if (!currentId) {
    throw createUnknownTitleError(titleId);
  }
  return currentId;
}
