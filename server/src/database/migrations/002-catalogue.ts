import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table titles (
      id text collate "C" primary key,
      kind text not null check (kind in ('movie', 'series')),
      name text not null,
      other_names text[] not null default '{}',
      year integer check (year >= 1980),
      release_date text collate "C",
      runtime_min integer,
      age_rating text,
      genres text[] not null default '{}',
      languages text[] not null default '{}',
      countries text[] not null default '{}',
      score double precision,
      critic_score integer,
      popularity integer not null default 0,
      poster_url text,
      backdrop_url text,
      plot text not null default '',
      story_text text not null default '',
      awards text[] not null default '{}',
      filming_locations text[] not null default '{}',
      settings text[] not null default '{}',
      based_on_novel boolean not null default false,
      franchise_id text,
      franchise_name text,
      franchise_order integer,
      series_status text,
      updated_at timestamptz not null default now()
    );

    create table title_aliases (
      alias_id text collate "C" primary key,
      title_id text collate "C" not null references titles on delete cascade
    );

    create table excluded_titles (
      id text collate "C" primary key,
      reason text not null check (reason in ('before_1980', 'episode', 'adult')),
      name text not null,
      year integer,
      series_id text collate "C"
    );

    create table episodes (
      title_id text collate "C" not null references titles on delete cascade,
      season integer not null,
      number integer not null,
      name text,
      air_date date,
      runtime_min integer,
      score double precision,
      plot text,
      still_url text,
      primary key (title_id, season, number)
    );

    create table entities (
      id text collate "C" primary key,
      kind text not null check (kind in ('person', 'studio')),
      name text not null,
      description text,
      image_url text,
      popularity bigint not null default 0,
      updated_at timestamptz not null default now()
    );

    create table credits (
      entity_id text collate "C" not null,
      title_id text collate "C" not null,
      role text not null,
      character text,
      billing_order integer not null,
      primary key (entity_id, title_id, role)
    );
    create index on credits (title_id);

    create table external_ids (
      source text not null,
      external_id text not null,
      target_kind text not null check (target_kind in ('title', 'person', 'studio')),
      target_id text collate "C" not null,
      primary key (source, external_id, target_kind)
    );
  `.execute(db);
}
