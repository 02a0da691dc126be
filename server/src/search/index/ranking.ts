import type {DocumentTable} from './documents';
import {MAX_WEIGHT, type ScoredTerm, WEIGHT_BITS} from './postings';

/** Alternative terms, of which a document's best one counts. */
export type Clause = ScoredTerm[];

/** A document's score is the sum over `clauses`, plus log10 of its votes. */
export interface IndexQuery {
  clauses: Clause[];
  /** How many clauses a document must match; all of them by default. */
  minMatchCount?: number;
  /** By document index, an amount added to the score of a match. */
  bonuses?: readonly number[];
}

interface Match {
  documentIndex: number;
  score: number;
}

/** By document index: 1 if the document passes the filters. */
export type Mask = Uint8Array;

/** Keeps the `limit` best matches without sorting them all. */
class TopMatches {
  /** A lower score cannot reach the top. Deleted documents are below it from the start. */
  minScore = -Number.MAX_VALUE;
  private scores = new Map<number, number>();

  constructor(private readonly limit: number) {}

  addMatch(documentIndex: number, score: number): void {
    this.scores.set(documentIndex, Math.max(score, this.scores.get(documentIndex) ?? score));
    if (this.scores.size > 2 * this.limit) {
      const matches = this.listMatches();
      this.scores = new Map(matches.map(match => [match.documentIndex, match.score]));
      this.minScore = matches.at(-1)!.score;
    }
  }

  listMatches(): Match[] {
    return Array.from(this.scores, ([documentIndex, score]) => ({documentIndex, score}))
      .sort((left, right) => right.score - left.score || left.documentIndex - right.documentIndex)
      .slice(0, this.limit);
  }
}

/** Scores queries term by term, in arrays by document index that are reset after each query. */
class Scorer {
  /** The documents that have matched any clause. */
  private readonly candidates: Int32Array;
  private candidateCount = 0;
  private readonly totalScores: Float32Array;
  private readonly matchCounts: Uint8Array;
  /** The last clause that each document matched, and its best score in that clause. */
  private readonly lastClauses: Uint8Array;
  private readonly clauseScores: Float32Array;

  constructor(readonly capacity: number) {
    this.candidates = new Int32Array(capacity);
    this.totalScores = new Float32Array(capacity);
    this.matchCounts = new Uint8Array(capacity);
    this.lastClauses = new Uint8Array(capacity);
    this.clauseScores = new Float32Array(capacity);
  }

  scoreQuery(query: IndexQuery, documents: DocumentTable, top: TopMatches, mask?: Mask): void {
    const {clauses, minMatchCount = clauses.length, bonuses} = query;
    for (const [clauseIndex, clause] of clauses.entries()) {
      const minEarlierMatches = minMatchCount - (clauses.length - clauseIndex);
      if (minEarlierMatches > 0 && this.candidateCount === 0) {
        break;
      }
      for (const term of clause) {
        this.scoreTerm(term, clauseIndex, minEarlierMatches, mask);
      }
    }

    const {candidates, candidateCount, totalScores, matchCounts} = this;
    const {logPopularities} = documents;
    for (let position = 0; position < candidateCount; position++) {
      const index = candidates[position]!;
      const score = totalScores[index]! + logPopularities[index]! + (bonuses ? bonuses[index]! : 0);
      if (score >= top.minScore && matchCounts[index]! >= minMatchCount) {
        top.addMatch(index, score);
      }
      totalScores[index] = 0;
      matchCounts[index] = 0;
    }
    this.candidateCount = 0;
  }

  private scoreTerm(
    {postings: {values, length}, base, scale}: ScoredTerm,
    clauseIndex: number,
    minEarlierMatches: number,
    mask?: Mask,
  ): void {
    const {candidates, totalScores, matchCounts, lastClauses, clauseScores} = this;
    // Under CommonJS, each read of an imported constant is a getter call.
    const weightBits = WEIGHT_BITS;
    const maxWeight = MAX_WEIGHT;
    const scorePerWeight = scale / maxWeight;

    for (let position = 0; position < length; position++) {
      const posting = values[position]!;
      const index = posting >> weightBits;
      const matchCount = matchCounts[index]!;
      if (matchCount < minEarlierMatches || (mask && !mask[index])) {
        continue;
      }
      if (matchCount === 0) {
        candidates[this.candidateCount++] = index;
      }
      const score = base + scorePerWeight * (posting & maxWeight);
      if (matchCount === 0 || lastClauses[index] !== clauseIndex) {
        matchCounts[index] = matchCount + 1;
        lastClauses[index] = clauseIndex;
        totalScores[index]! += score;
        clauseScores[index] = score;
      } else if (score > clauseScores[index]!) {
        totalScores[index]! += score - clauseScores[index]!;
        clauseScores[index] = score;
      }
    }
  }
}

// Ranking is synchronous, so all calls can share one scorer.
let scorer = new Scorer(0);

/** Returns the `limit` best documents, each scored by the best of `queries` that it matches. */
function rankDocuments(
  documents: DocumentTable,
  queries: IndexQuery[],
  limit: number,
  mask?: Mask,
): Match[] {
  if (scorer.capacity < documents.ids.length) {
    scorer = new Scorer(2 * documents.ids.length);
  }
  const top = new TopMatches(limit);
  for (const query of queries) {
    scorer.scoreQuery(query, documents, top, mask);
  }
  return top.listMatches();
}

export function getBestScore(documents: DocumentTable, queries: IndexQuery[]): number {
  return rankDocuments(documents, queries, 1)[0]?.score ?? -Infinity;
}

export function rankIds(
  documents: DocumentTable,
  queries: IndexQuery[],
  limit: number,
  mask?: Mask,
): string[] {
  const matches = rankDocuments(documents, queries, limit, mask);
  return matches.map(match => documents.ids[match.documentIndex]!);
}
