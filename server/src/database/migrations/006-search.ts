import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create index titles_popularity on titles (popularity desc, id);

    -- Drops case, diacritics, spaces and punctuation. Explicit ranges work in every locale.
    create function fold_name(name text) returns text immutable parallel safe
    return coalesce(
      nullif(
        regexp_replace(
          lower(normalize(replace(name, '&', 'and'), nfkd)),
          '[\\x01-\\x2f\\x3a-\\x60\\x7b-\\xbf\\u0300-\\u036f\\u2000-\\u206f]', '', 'g'
        ),
        ''
      ),
      name
    );

    create index entities_name on entities (kind, fold_name(name) collate "C");
    create index entities_last_word on entities
      (kind, fold_name(split_part(name, ' ', -1)) collate "C");
  `.execute(db);

  // 250 ids stay below the 8,000-byte limit of a notification's payload.
  await sql`
    create function notify_changed_ids() returns trigger language plpgsql as $$
    begin
      perform pg_notify(tg_table_name || '_changed', string_agg(id, ' '))
      from (select id, row_number() over () / 250 as chunk from changed_rows) as numbered_rows
      group by chunk;
      return null;
    end $$;
  `.execute(db);

  for (const table of ['titles', 'entities']) {
    for (const event of ['insert', 'update', 'delete']) {
      await sql`
        create trigger ${sql.id(`notify_${event}`)} after ${sql.raw(event)} on ${sql.table(table)}
        referencing ${sql.raw(event === 'delete' ? 'old' : 'new')} table as changed_rows
        for each statement execute function notify_changed_ids()
      `.execute(db);
    }
  }
}
