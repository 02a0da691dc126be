import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {SimilarityReason, SimilarTitle} from '@foyer/core/catalogue/titlePage';
import {sumBy} from 'es-toolkit';
import {listDefiningGenres} from './genreGroup';

export const SIMILAR_TITLE_COUNT = 12;

const MAX_TITLES_PER_CONNECTION = 3;
const AVERAGE_SCORE = 6.5;
const MAX_YEAR_DISTANCE = 30;

const WEIGHTS = {
  genreOverlap: 4,
  furtherConnection: 0.5,
  voteMagnitude: 0.5,
  scorePoint: 0.35,
  sameKind: 2,
  languageMismatch: -1.5,
  yearDistance: -0.03,
  formatMismatch: -1.5,
  audienceMismatch: -4,
};

/** The broadest genres say little about a title. Any other genre weighs 1. */
const GENRE_WEIGHTS: Record<string, number> = {Drama: 0.4, Comedy: 0.8, Thriller: 0.7, Action: 0.8};
const FORMAT_GENRES = ['Animation', 'Documentary'];
const MATURE_RATINGS: (string | null)[] = ['R', 'NC-17', 'TV-MA'];

export interface TitleProfile {
  card: TitleCard;
  popularity: number;
  language: string | null;
  franchiseId: string | null;
}

/** A person, studio, franchise or setting of one title, and the titles that share it. */
export interface Connection {
  reason: SimilarityReason;
  weight: number;
  titleIds: string[];
}

function getGenreWeight(genre: string): number {
  return GENRE_WEIGHTS[genre] ?? 1;
}

function listSharedGenres(first: TitleCard, second: TitleCard): string[] {
  return first.genres.filter(genre => second.genres.includes(genre));
}

/** Returns the weighted Jaccard index of two titles' genres. */
function measureGenreOverlap(first: TitleCard, second: TitleCard): number {
  const sharedWeight = sumBy(listSharedGenres(first, second), getGenreWeight);
  const totalWeight = sumBy(first.genres, getGenreWeight) + sumBy(second.genres, getGenreWeight);
  return sharedWeight && sharedWeight / (totalWeight - sharedWeight);
}

/** `connections` are those that the two titles share, strongest first. */
function scoreCandidate(
  subject: TitleProfile,
  candidate: TitleProfile,
  connections: Connection[],
): number {
  const {card} = candidate;
  const {genres, kind, year} = subject.card;
  const yearDistance = year && card.year ? Math.abs(year - card.year) : 0;
  const hasFormatMismatch = FORMAT_GENRES.some(
    genre => genres.includes(genre) !== card.genres.includes(genre),
  );
  const hasLanguageMismatch =
    subject.language !== null &&
    candidate.language !== null &&
    subject.language !== candidate.language;
  const hasAudienceMismatch = genres.includes('Family') && MATURE_RATINGS.includes(card.ageRating);
  return (
    (connections[0]?.weight ?? 0) +
    WEIGHTS.furtherConnection * sumBy(connections.slice(1, 3), ({weight}) => weight) +
    WEIGHTS.genreOverlap * measureGenreOverlap(subject.card, card) +
    WEIGHTS.voteMagnitude * Math.log10(candidate.popularity + 1) +
    WEIGHTS.scorePoint * ((card.score ?? AVERAGE_SCORE) - AVERAGE_SCORE) +
    WEIGHTS.sameKind * Number(kind === card.kind) +
    WEIGHTS.languageMismatch * Number(hasLanguageMismatch) +
    WEIGHTS.yearDistance * Math.min(yearDistance, MAX_YEAR_DISTANCE) +
    WEIGHTS.formatMismatch * Number(hasFormatMismatch) +
    WEIGHTS.audienceMismatch * Number(hasAudienceMismatch)
  );
}

function describeSharedGenres(first: TitleCard, second: TitleCard): SimilarityReason | undefined {
  const genres = listDefiningGenres(listSharedGenres(first, second));
  return genres.length > 0 ? {type: 'genres', name: genres.join(', ')} : undefined;
}

/** Picks the `candidates` most like `subject`. Each one's reason is its strongest connection. */
export function rankSimilarTitles(
  subject: TitleProfile,
  connections: Connection[],
  candidates: TitleProfile[],
): SimilarTitle[] {
  const connectionsByTitleId = new Map<string, Connection[]>();
  for (const connection of connections.toSorted((first, second) => second.weight - first.weight)) {
    for (const titleId of connection.titleIds) {
      connectionsByTitleId.set(titleId, [...(connectionsByTitleId.get(titleId) ?? []), connection]);
    }
  }
  const rankedCandidates = candidates
    .map(candidate => {
      const shared = connectionsByTitleId.get(candidate.card.id) ?? [];
      return {
        card: candidate.card,
        connection: shared[0],
        score: scoreCandidate(subject, candidate, shared),
      };
    })
    .sort((first, second) => second.score - first.score);

  const similarTitles: SimilarTitle[] = [];
  for (const {card, connection} of rankedCandidates) {
    const reason = connection?.reason ?? describeSharedGenres(subject.card, card);
    const useCount = similarTitles.filter(
      similar => similar.reason.name === connection?.reason.name,
    ).length;
    if (reason && useCount < MAX_TITLES_PER_CONNECTION) {
      similarTitles.push({title: card, reason});
    }
    if (similarTitles.length === SIMILAR_TITLE_COUNT) {
      break;
    }
  }
  return similarTitles;
}
