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
      story_text text compression lz4 not null default '',
      awards text[] not null default '{}',
      filming_locations text[] not null default '{}',
      settings text[] not null default '{}',
      based_on_novel boolean not null default false,
      franchise_id text,
      franchise_name text,
      franchise_order integer,
      series_status text,
      genre_group text collate "C",
      episodes_hash text,
      is_listed boolean not null default true,
      updated_at timestamptz not null default clock_timestamp()
    );
    create index on titles (franchise_id, popularity desc) where franchise_id is not null;
    create index on titles (genre_group, popularity desc);
    create index on titles
      ((genre_group || coalesce(languages[1], '') || (year / 10)::text), popularity desc);
    create index on titles (year, kind, score) where popularity >= 1000 and is_listed;
    create index on titles ((settings[1]), popularity desc) where settings[1] is not null;

    create table title_readings (
      title_id text collate "C" not null,
      provider text not null,
      reading json compression lz4 not null,
      fetched_at timestamptz not null,
      primary key (title_id, provider)
    );

    create table title_pages (
      title_id text collate "C" primary key references titles on delete cascade,
      body json compression lz4 not null,
      shown_title_ids text[] collate "C" not null,
      built_at timestamptz not null
    ) with (toast_tuple_target = 4080);
    alter table title_pages alter body set storage main, alter shown_title_ids set storage main;
    create index on title_pages using gin (shown_title_ids);
    create index on title_pages (built_at);

    create table title_aliases (
      alias_id text collate "C" primary key,
      title_id text collate "C" not null references titles on delete cascade
    );
    create index on title_aliases (title_id);

    create table excluded_titles (
      id text collate "C" primary key,
      reason text not null check (reason in ('before_1980', 'episode', 'adult')),
      kind text,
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
      image_credit_url text,
      birth_date text,
      birth_place text,
      death_date text,
      country text,
      founded_year integer,
      popularity bigint not null default 0,
      updated_at timestamptz not null default clock_timestamp()
    );

    create table credits (
      entity_id text collate "C" not null,
      title_id text collate "C" not null,
      role text not null,
      character text,
      billing_order integer not null,
      title_popularity integer not null default 0,
      primary key (entity_id, title_id, role)
    );
    create index on credits (title_id);
    create index on credits (title_id) include (entity_id, role, billing_order, title_popularity)
      where role = 'director';

    create table filmography_credits (
      entity_id text collate "C" not null,
      title_id text collate "C" not null,
      role text not null,
      character text,
      kind text not null,
      name text not null,
      release_date text collate "C",
      primary key (entity_id, title_id, role)
    );
    create index on filmography_credits (title_id);

    create table external_ids (
      source text not null,
      external_id text not null,
      target_kind text not null check (target_kind in ('title', 'person', 'studio')),
      target_id text collate "C" not null,
      primary key (source, external_id, target_kind)
    );
    create index on external_ids (target_id);

    create table artwork (
      key text collate "C" primary key,
      source text not null,
      path text not null
    );

    create function set_updated_at() returns trigger language plpgsql as $$
      begin
        new.updated_at = clock_timestamp();
        return new;
      end
    $$;
    create trigger set_updated_at before update on titles
      for each row when (old is distinct from new) execute function set_updated_at();
    create trigger set_updated_at before update on entities
      for each row when (old is distinct from new) execute function set_updated_at();
  `.execute(db);
}
