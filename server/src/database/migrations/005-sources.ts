import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table provider_budgets (
      endpoint text primary key,
      next_request_at timestamptz not null default 'epoch',
      paused_until timestamptz not null default 'epoch',
      leases timestamptz[] not null default '{}',
      quota_day date not null default 'epoch',
      request_count integer not null default 0,
      miss_count integer not null default 0,
      failure_count integer not null default 0,
      last_error text,
      last_error_at timestamptz
    );
    insert into provider_budgets (endpoint) values ('sparql'), ('wikidata'), ('simkl'), ('omdb');

    create table fetch_tasks (
      queue text not null,
      key text collate "C" not null,
      remote_id text,
      priority integer not null,
      sitelink_count integer not null,
      due_at timestamptz,
      locked_until timestamptz not null,
      failure_count integer not null,
      fetched_at timestamptz,
      primary key (queue, key)
    );
    create index on fetch_tasks (queue, priority desc, sitelink_count desc, due_at);
    create index on fetch_tasks (queue, due_at);

    create table wikidata_labels (
      id text collate "C" primary key,
      canonical_id text not null,
      name text,
      is_novel boolean not null,
      has_details boolean not null,
      fetched_at timestamptz not null
    );
  `.execute(db);
}
