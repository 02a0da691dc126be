import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text unique,
      phone_number text unique,
      display_name text not null,
      pref_genres text[] not null default '{}',
      pref_languages text[] not null default '{}',
      family_mode boolean not null default false,
      notifications_enabled boolean not null default true,
      time_zone text not null default 'UTC',
      created_at timestamptz not null,
      trial_ends_at timestamptz not null,
      paid_until timestamptz
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz not null
    );
    create index on sessions (user_id);

    create table sign_in_codes (
      address_hash text primary key,
      code_hash text not null,
      salt text not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table subscriptions (
      id text primary key,
      user_id uuid not null references users on delete cascade
    );
    create index on subscriptions (user_id);
  `.execute(db);
}
