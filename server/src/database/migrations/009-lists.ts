import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table lists (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      invite_code text not null unique
    );

    create table list_members (
      list_id uuid not null references lists on delete cascade,
      user_id uuid not null references users on delete cascade,
      role text not null check (role in ('owner', 'editor')),
      joined_at timestamptz not null,
      primary key (list_id, user_id)
    );
    create index on list_members (user_id);
    create unique index on list_members (list_id) where role = 'owner';

    create table list_items (
      list_id uuid not null references lists on delete cascade,
      title_id text collate "C" not null references titles,
      added_by uuid references users on delete set null,
      added_at timestamptz not null,
      primary key (list_id, title_id)
    );
    create index on list_items (title_id);
    create index on list_items (added_by);
  `.execute(db);
}
