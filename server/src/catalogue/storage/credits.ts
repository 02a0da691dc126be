import {uniqBy} from 'es-toolkit';
import {type RawBuilder, sql} from 'kysely';
import type {Database} from '../../database/connection';
import {invalidateEntityPages} from '../pages/invalidation';
import {isAnyOf} from '../titleQueries';
import {insertRows} from './bulkWrites';
import {type IdentifiedTitle, listCreditedEntities, type NamedEntity, toCreditRows} from './rows';

/** Sums the votes of an entity's titles. A credit billed below tenth counts for a tenth. */
function buildPopularity(entityIdColumn: string): RawBuilder<number> {
  return sql`(
    select coalesce(sum(title_popularity / case when billing_order < 10 then 1 else 10 end), 0)
    from credits where entity_id = ${sql.ref(entityIdColumn)}
  )`;
}

function buildEntityTable(entities: NamedEntity[]): RawBuilder<unknown> {
  const distinctEntities = uniqBy(entities.toReversed(), entity => entity.id);
  return sql`json_to_recordset(${JSON.stringify(distinctEntities)}) as named (id text, kind text, name text)`;
}

function getCreditKey(credit: {entityId: string; titleId: string; role: string}): string {
  return `${credit.entityId}:${credit.titleId}:${credit.role}`;
}

/** Replaces the credits of `titleIds` with those of `titles`, and creates the entities they name. */
export async function replaceCredits(
  transaction: Database,
  titleIds: string[],
  titles: IdentifiedTitle[],
): Promise<void> {
  const previousCredits = await transaction
    .deleteFrom('credits')
    .where(isAnyOf('titleId', titleIds))
    .returning(['entityId', 'titleId', 'role'])
    .execute();
  const credits = titles.flatMap(toCreditRows);
  await insertRows(transaction, 'credits', credits);
  await sql`
    insert into entities (id, kind, name, popularity)
    select id, kind, name, ${buildPopularity('named.id')}
    from ${buildEntityTable(titles.flatMap(listCreditedEntities))}
    on conflict (id) do update set popularity = excluded.popularity
    where entities.popularity <> excluded.popularity
  `.execute(transaction);

  const creditKeys = new Set(credits.map(getCreditKey));
  const removedCredits = previousCredits.filter(credit => !creditKeys.has(getCreditKey(credit)));
  if (removedCredits.length === 0) {
    return;
  }
  await transaction
    .updateTable('entities')
    .set({popularity: buildPopularity('entities.id')})
    .where(
      isAnyOf(
        'id',
        removedCredits.map(credit => credit.entityId),
      ),
    )
    .execute();
  // A filmography that was fetched earlier would otherwise keep showing the removed credit.
  await sql`
    delete from filmography_credits
    using json_to_recordset(${JSON.stringify(removedCredits)})
      as removed ("entityId" text, "titleId" text, role text)
    where (entity_id, title_id, filmography_credits.role) = ("entityId", "titleId", removed.role)
  `.execute(transaction);
}

export async function renameEntities(
  transaction: Database,
  entities: NamedEntity[],
): Promise<void> {
  if (entities.length === 0) {
    return;
  }
  const {rows} = await sql<{id: string}>`
    update entities set name = named.name
    from ${buildEntityTable(entities)}
    where entities.id = named.id and entities.name <> named.name
    returning entities.id
  `.execute(transaction);
  await invalidateEntityPages(
    transaction,
    rows.map(row => row.id),
  );
}
