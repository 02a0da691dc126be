import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table provider_budgets (
      endpoint text primary key,
      next_request_at timestamptz not null default 'epoch',
      paused_until timestamptz not null default 'epoch',
      quota_day date not null default 'epoch',
      request_count integer not null default 0,
      miss_count integer not null default 0,
      failure_count integer not null default 0,
      last_error text,
      last_error_at timestamptz
    );
    insert into provider_budgets (endpoint) values ('wikidata'), ('sparql'), ('simkl'), ('omdb');

    create table fetch_tasks (
      queue text not null,
      key text collate "C" not null,
      remote_id text collate "C",
      priority integer not null default 0,
      sitelink_count integer not null default 0,
      due_at timestamptz not null,
      locked_until timestamptz not null default 'epoch',
      failure_count integer not null default 0,
      fetched_at timestamptz,
      primary key (queue, key)
    );
    create index on fetch_tasks (queue, priority desc, sitelink_count desc) where priority > 0;
    create index on fetch_tasks (due_at) where priority = 0;
    create index on fetch_tasks (remote_id) where remote_id is not null;

    create table wikidata_labels (
      id text collate "C" not null,
      usage text not null,
      canonical_id text collate "C" not null,
      label text,
      is_novel boolean not null,
      fetched_at timestamptz not null,
      primary key (id, usage)
    );
  `.execute(db);
}
