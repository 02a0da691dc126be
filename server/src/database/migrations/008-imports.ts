import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create index on excluded_titles using hash (fold_name(name));

    create table title_name_keys (
      name_key text not null,
      title_id text collate "C" not null references titles on delete cascade
    );
    create index on title_name_keys using hash (name_key);
    create index on title_name_keys (title_id);

    create function update_title_name_keys() returns trigger language plpgsql as $$
    begin
      if (new.name, new.other_names) is distinct from (old.name, old.other_names) then
        delete from title_name_keys where title_id = old.id;
        insert into title_name_keys
        select distinct fold_name(name), new.id from unnest(new.name || new.other_names) as name;
      end if;
      return null;
    end $$;
    create trigger update_name_keys after insert or update of name, other_names on titles
    for each row execute function update_title_name_keys();

    create table pending_import_rows (
      user_id uuid not null references users on delete cascade,
      imdb_id text collate "C" not null,
      row_hash text not null,
      import_row jsonb not null,
      unmatched_reason text,
      created_at timestamptz not null,
      primary key (user_id, imdb_id, row_hash)
    );
  `.execute(db);
}
