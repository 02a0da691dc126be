import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table pending_import_rows (
      user_id uuid not null references users on delete cascade,
      imdb_id text collate "C" not null,
      row_hash text not null,
      import_row jsonb not null,
      created_at timestamptz not null,
      primary key (user_id, imdb_id, row_hash)
    );
  `.execute(db);
}
