import type {ExternalSource} from '@foyer/core/catalogue/ids';
import {type LinkReference, type LinkTarget, parseLink} from '@foyer/core/search/links';
import type {EntityKind} from '../catalogue/tables';
import {requireTitleId} from '../catalogue/titleLookup';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {ApiError} from '../http/errors';
import {resolveExternalId} from '../sources/onDemand';
import {getLiveIndex} from './liveIndex';
import {findEntities} from './entitySearch';
import {splitWords} from './words';

const FAILURE_MESSAGES = {
  not_a_link: 'That isn’t a link or an ID.',
  short_link: 'A short link doesn’t say where it leads. Open it, then paste the full address.',
  not_a_title: 'That page isn’t a title, a person or a studio.',
  unknown_site: 'Foyer can’t read links from that site.',
  not_found: 'That link doesn’t match one film, series, person or studio in Foyer.',
};

function findEntity(db: Database, id: string): Promise<LinkTarget | undefined> {
  return db.selectFrom('entities').select(['kind', 'id']).where('id', '=', id).executeTakeFirst();
}

async function findStoredTarget(
  db: Database,
  source: ExternalSource,
  externalId: string,
): Promise<LinkTarget | undefined> {
  const target = await db
    .selectFrom('externalIds')
    .select(['targetKind as kind', 'targetId as id'])
    .where('source', '=', source)
    .where('externalId', '=', externalId)
    .executeTakeFirst();
  return target ?? (source === 'wikidata' ? findEntity(db, externalId) : undefined);
}

/** Returns the only person or studio called `name`. It never chooses between namesakes. */
async function findEntityByName(
  context: ServerContext,
  kind: EntityKind,
  name: string,
): Promise<LinkTarget | undefined> {
  const index = await getLiveIndex(context).getCurrentIndex();
  const {people, studios} = await findEntities(context.pool, index, name);
  const [entity, ...namesakes] = (kind === 'person' ? people : studios).filter(
    candidate => splitWords(candidate.name).join('') === splitWords(name).join(''),
  );
  return entity && namesakes.length === 0 ? {kind, id: entity.id} : undefined;
}

async function findTarget(
  context: ServerContext,
  reference: Exclude<LinkReference, {type: 'unsupported'}>,
  requesterIp: string,
): Promise<LinkTarget | undefined> {
  switch (reference.type) {
    case 'ownId':
      return reference.kind === 'title' ? reference : findEntity(context.db, reference.id);
    case 'entityName':
      return findEntityByName(context, reference.kind, reference.name);
    case 'externalId':
      return (
        (await findStoredTarget(context.db, reference.source, reference.externalId)) ??
        resolveExternalId(context, reference.source, reference.externalId, requesterIp)
      );
  }
}

/** Returns the id of the page that shows `titleId`: its own, its successor's or its series'. */
async function getPageTitleId(
  context: ServerContext,
  titleId: string,
  requesterIp: string,
): Promise<string> {
  try {
    return await requireTitleId(context, titleId, requesterIp);
  } catch (error) {
    const {seriesId}: {seriesId?: string} = error instanceof ApiError ? error.details : {};
    if (!seriesId) {
      throw error;
    }
    return requireTitleId(context, seriesId, requesterIp);
  }
}

/** Resolves the link or id in `text` from stored ids or the providers. The link is never fetched. */
export async function resolveLink(
  context: ServerContext,
  text: string,
  requesterIp: string,
): Promise<LinkTarget> {
  const {reference, searchText} = parseLink(text) ?? {};
  const createError = (code: keyof typeof FAILURE_MESSAGES): ApiError =>
    new ApiError(code === 'not_found' ? 404 : 422, code, FAILURE_MESSAGES[code], {searchText});

  if (!reference || reference.type === 'unsupported') {
    throw createError(reference?.reason ?? 'not_a_link');
  }
  const target = await findTarget(context, reference, requesterIp);
  if (!target) {
    throw createError('not_found');
  }
  return target.kind === 'title'
    ? {kind: 'title', id: await getPageTitleId(context, target.id, requesterIp)}
    : target;
}
