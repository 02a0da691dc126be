import type {Day} from '@foyer/core/dates';
import type {
  EntityReading,
  TitleReading,
  TitleReadings,
  TitleUpdate,
} from '@foyer/server/catalogue/reading';
import {FICTIONAL_ENTITIES} from './fictional/entities';
import {buildReleasedFilms} from './fictional/releasedFilms';
import {buildSeries} from './fictional/series';
import {buildUpcomingFilms} from './fictional/upcomingFilms';
import films1980s from './real/films1980s.json';
import films1990s from './real/films1990s.json';
import films2000s from './real/films2000s.json';
import films2010s from './real/films2010s.json';
import films2020s from './real/films2020s.json';
import filmsBefore1980 from './real/filmsBefore1980.json';
import realSeries from './real/series.json';
import {convertSampleTitle, createSampleId, type SampleTitle} from './sampleTitle';

const REAL_FILMS: SampleTitle[] = [
  ...filmsBefore1980,
  ...films1980s,
  ...films1990s,
  ...films2000s,
  ...films2010s,
  ...films2020s,
];

/** Assigns each field to the provider that supplies it, so that the sample exercises the merge. */
function splitByProvider(reading: TitleReading): TitleReadings {
  const {plot, fullPlot, ageRating, awardsSummary, scores, ...remainingFields} = reading;
  const {poster, backdrop, trailers, seriesStatus, episodes, ...wikidata} = remainingFields;
  const {kind, name, year, runtimeMin} = reading;
  const commonFields = {kind, name, year, runtimeMin};
  const simklScores = scores?.filter(score => score.source === 'Simkl');
  const omdbScores = scores?.filter(score => score.source !== 'Simkl');
  return {
    wikidata,
    simkl: {
      ...commonFields,
      poster,
      backdrop,
      trailers,
      seriesStatus,
      episodes,
      scores: simklScores,
    },
    omdb: {...commonFields, plot, fullPlot, ageRating, awardsSummary, scores: omdbScores},
  };
}

function listEntities({credits = [], studios = []}: TitleReading): EntityReading[] {
  return [
    ...credits.map(({name}) => ({id: createSampleId(name), kind: 'person' as const, name})),
    ...studios.map(({name}) => ({id: createSampleId(name), kind: 'studio' as const, name})),
  ];
}

/** Builds the sample catalogue. Fictional release and air dates are relative to `today`. */
export function buildSampleCatalogue(today: Day): {
  entities: EntityReading[];
  titles: TitleUpdate[];
} {
  const films = [...REAL_FILMS, ...buildReleasedFilms(today), ...buildUpcomingFilms(today)];
  const series: SampleTitle[] = [...realSeries, ...buildSeries(today)];
  const titles = [
    ...films.map(title => ({titleId: title.id, reading: convertSampleTitle(title, 'movie')})),
    ...series.map(title => ({titleId: title.id, reading: convertSampleTitle(title, 'series')})),
  ];
  // The detailed fictional entities come last, so they replace the name-only ones.
  const entities = [...titles.flatMap(({reading}) => listEntities(reading)), ...FICTIONAL_ENTITIES];
  return {
    entities: [...new Map(entities.map(entity => [entity.id, entity])).values()],
    titles: titles.map(({titleId, reading}) => ({titleId, readings: splitByProvider(reading)})),
  };
}
