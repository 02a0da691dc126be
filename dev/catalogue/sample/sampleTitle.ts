import {creditRoleSchema, type CreditRole} from '@foyer/core/catalogue/titlePage';
import {fillUrlTemplate, WATCH_SERVICES} from '@foyer/core/catalogue/watchServices';
import {foldText} from '@foyer/core/text';
import type {CreditReading, TitleReading} from '@foyer/server/catalogue/reading';

const MAX_LOCAL_ID_LENGTH = 25;

interface SampleScores {
  imdb: number;
  imdbVotes: number;
  rottenTomatoes?: number;
  metacritic?: number;
  simkl?: number;
  simklVotes?: number;
}

/** A compact form of `TitleReading` that refers to people, studios and franchises by name. */
export interface SampleTitle extends Omit<
  TitleReading,
  'kind' | 'scores' | 'credits' | 'studios' | 'franchise'
> {
  id: string;
  scores?: SampleScores;
  /** In billing order. An actor's entry may be `Name as Character`. */
  credits?: Partial<Record<CreditRole, string[]>>;
  studios?: string[];
  networks?: string[];
  franchise?: {name: string; order: number};
  /** The title's ids at streaming services, by Wikidata property. */
  watchIds?: Partial<Record<string, string>>;
}

/** Derives a readable id from a name: `Keanu Reeves` becomes `Lkeanureeves`. */
export function createSampleId(name: string): string {
  return `L${foldText(name).replace(/[^a-z0-9]/g, '')}`.slice(0, MAX_LOCAL_ID_LENGTH);
}

function convertScores(scores: SampleScores): TitleReading['scores'] {
  const candidates = [
    {source: 'Internet Movie Database', value: scores.imdb, votes: scores.imdbVotes},
    {source: 'Rotten Tomatoes', value: scores.rottenTomatoes},
    {source: 'Metacritic', value: scores.metacritic},
    {source: 'Simkl', value: scores.simkl, votes: scores.simklVotes},
  ] as const;
  return candidates.flatMap(({value, ...score}) => (value === undefined ? [] : {...score, value}));
}

function parseCredit(entry: string, role: CreditRole): CreditReading {
  const [name = entry, character] = entry.split(' as ');
  return {personId: createSampleId(name), name, role, character};
}

function buildWatchLinks(watchIds: Partial<Record<string, string>>): TitleReading['watchLinks'] {
  return WATCH_SERVICES.flatMap(service =>
    Object.entries(service.titleUrls).flatMap(([property, template]) => {
      const watchId = watchIds[property];
      return watchId ? {serviceId: service.id, url: fillUrlTemplate(template, watchId)} : [];
    }),
  );
}

export function convertSampleTitle(title: SampleTitle, kind: TitleReading['kind']): TitleReading {
  const {id, scores, credits, studios = [], networks = [], franchise, watchIds, ...fields} = title;
  return {
    ...fields,
    kind,
    seriesStatus: fields.endYear ? 'ended' : fields.seriesStatus,
    scores: scores && convertScores(scores),
    credits: creditRoleSchema.options.flatMap(
      role => credits?.[role]?.map(entry => parseCredit(entry, role)) ?? [],
    ),
    studios: [
      ...studios.map(name => ({id: createSampleId(name), name, role: 'studio' as const})),
      ...networks.map(name => ({id: createSampleId(name), name, role: 'network' as const})),
    ],
    franchise: franchise && {id: createSampleId(franchise.name), ...franchise},
    watchLinks: watchIds ? buildWatchLinks(watchIds) : fields.watchLinks,
  };
}
