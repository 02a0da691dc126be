import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table rate_limits (
      key_hash text primary key,
      hit_count integer not null,
      resets_at timestamptz not null
    );
  `.execute(db);
}
