import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table reminders (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      title_id text collate "C" not null references titles,
      status text not null default 'pending' check (status in ('pending', 'sent', 'cancelled')),
      failure_count integer not null default 0,
      retry_at timestamptz,
      unique (user_id, title_id)
    );
    create index on reminders (title_id, status);

    create table device_schedules (
      reminder_id uuid not null references reminders on delete cascade,
      token_hash text not null references sessions on delete cascade,
      scheduled_date date not null,
      primary key (reminder_id, token_hash)
    );
    create index on device_schedules (token_hash);
  `.execute(db);
}
