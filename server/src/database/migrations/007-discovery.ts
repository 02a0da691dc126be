import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table daily_picks (
      day date not null,
      position integer not null,
      title_id text collate "C" not null references titles on delete cascade,
      primary key (day, position)
    );
    create index on daily_picks (title_id);

    -- Each list has an index in its own order that includes the filtered columns, so that
    -- titles which fail the filters are skipped without reading the table.
    create index titles_browse on titles (kind, year, popularity desc, id desc)
      include (genres, languages, age_rating, is_listed);

    create index titles_coming_soon on titles
      ((coalesce(release_date, year::text, '') || '~'), (-popularity), id)
      include (release_date, year, popularity, genres, languages, age_rating, is_listed);

    create index titles_spin on titles (hashtext(id), score, year)
      include (id, release_date, genres, languages, age_rating, is_listed);

    create index titles_on_this_day on titles (substr(release_date, 6), popularity desc)
      include (id, release_date, year, genres, languages, age_rating, is_listed)
      where popularity >= 1000;

    create index titles_best_known on titles (year desc, popularity desc)
      include (id, release_date, genres, languages, age_rating, is_listed)
      where popularity >= 10000;

    create index titles_hidden_gems on titles (hashtext(id))
      include (id, release_date, year, genres, languages, age_rating, is_listed)
      where score >= 7.5 and critic_score >= 70 and popularity between 2000 and 49999;

    create index titles_underrated on titles (hashtext(id))
      include (id, release_date, year, genres, languages, age_rating, is_listed)
      where score >= 6 and score < 7 and critic_score >= 75 and popularity >= 10000;

    create index titles_award_winners on titles (hashtext(id))
      include (id, release_date, year, genres, languages, age_rating, is_listed)
      where awards <> '{}' and score >= 7 and popularity >= 10000;

    -- For filters that few titles pass.
    create index titles_genres_languages on titles using gin (genres, languages);
    create index titles_score_year on titles (score, year)
      include (id, release_date, genres, languages, age_rating, is_listed);
  `.execute(db);
}
