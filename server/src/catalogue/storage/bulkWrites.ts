import {type Insertable, type RawBuilder, sql} from 'kysely';
import type {Database} from '../../database/connection';
import type {CatalogueTables} from '../tables';

type TableName = keyof CatalogueTables;
export type Row<Table extends TableName> = Insertable<CatalogueTables[Table]>;

const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;

/** Copies JSON data with trimmed strings, no undefined properties and nothing PostgreSQL rejects. */
export function toStorable<Value>(value: Value): Value {
  if (typeof value === 'string') {
    return value.replace(UNSTORABLE_CHARACTERS, '').trim() as Value;
  }
  if (Array.isArray(value)) {
    return value.map(toStorable) as Value;
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  const copy = {} as Value;
  for (const key in value) {
    if (value[key] !== undefined) {
      copy[key] = toStorable(value[key]);
    }
  }
  return copy;
}

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function joinColumns(columns: string[], prefix = ''): RawBuilder<unknown> {
  return sql.join(columns.map(column => sql.ref(prefix + column)));
}

/** Inserts `rows`, which all have the same keys, through one JSON parameter. */
export async function insertRows<Table extends TableName>(
  db: Database,
  table: Table,
  rows: Row<Table>[],
  conflictClause: RawBuilder<unknown> = sql``,
): Promise<void> {
  if (!rows[0]) {
    return;
  }
  const columns = Object.keys(rows[0]);
  const columnNames = columns.map(column => [column, toSnakeCase(column)] as const);
  const records = rows.map((row: Record<string, unknown>) => {
    const record: Record<string, unknown> = {};
    for (const [column, sqlName] of columnNames) {
      record[sqlName] = row[column];
    }
    return record;
  });
  await sql`
    insert into ${sql.table(table)} (${joinColumns(columns)})
    select ${joinColumns(columns)}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})
    ${conflictClause}
  `.execute(db);
}

/** Inserts or updates `rows` by `id`. A row that is already equal is not rewritten. */
export async function upsertRows<Table extends 'titles' | 'entities'>(
  db: Database,
  table: Table,
  rows: Row<Table>[],
): Promise<void> {
  if (!rows[0]) {
    return;
  }
  const columns = Object.keys(rows[0]).filter(column => column !== 'id');
  const newValues = sql`row(${joinColumns(columns, 'excluded.')})`;
  const conflictClause = sql`
    on conflict (id) do update set (${joinColumns(columns)}) = ${newValues}
    where row(${joinColumns(columns, `${table}.`)}) is distinct from ${newValues}
  `;
  await insertRows(db, table, rows, conflictClause);
}
