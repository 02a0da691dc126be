import {type Insertable, type RawBuilder, sql} from 'kysely';
import type {Database} from '../../database/connection';
import type {CatalogueTables} from '../tables';

type TableName = keyof CatalogueTables;
export type Row<Table extends TableName> = Insertable<CatalogueTables[Table]>;

/** Matches an escaped backslash (captured), or the JSON escape of NUL or an unpaired surrogate. */
const UNSTORABLE_ESCAPE_PATTERN = /(\\\\)|\\u(?:0000|d[89a-f][0-9a-f]{2})/g;

/** Copies `value` without undefined properties and without the characters PostgreSQL rejects. */
export function toStorable<Value extends object>(value: Value): Value {
  return JSON.parse(JSON.stringify(value).replace(UNSTORABLE_ESCAPE_PATTERN, '$1'));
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
