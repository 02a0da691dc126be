import {once} from 'es-toolkit';
import type {DocumentTable} from '../index/documents';
import {InvertedIndex} from '../index/postings';
import {type Clause, getBestScore, type IndexQuery, type Mask, rankIds} from '../index/ranking';
import {PrefixLexicon, TypoLexicon} from './lexicons';
import {NameIndex, rankNameMatches, TYPO_PENALTY} from './nameIndex';
import {createNormalizedKey, normalizeNumeral, splitName} from './nameWords';

// Scores are on the scale of log10(votes): 1 is worth ten times the votes.
const WHOLE_NAME_SCORE = 4.5;
const EXACT_SPELLING_BONUS = 2;
const NAME_PREFIX_SCORE = 0.7;
const CORRECTED_NAME_SCORE = 2.5;
const GENRE_SCORE = 0.5;
const ADJACENT_YEAR_PENALTY = 3;
/** Keeps the second part of a franchise behind a title whose name ends in 2. */
const FRANCHISE_ORDER_PENALTY = 1;

const MIN_CLAUSES_FOR_PARTIAL_MATCH = 3;
const KIND_SUFFIX = /(movies?|films?|shows|series)$/;

interface NamedTitle {
  name: string;
  otherNames: string[];
  year: number | null;
  franchiseOrder: number | null;
  genres: string[];
}

function allowMissingWord({clauses}: IndexQuery): IndexQuery[] {
  return clauses.length < MIN_CLAUSES_FOR_PARTIAL_MATCH
    ? []
    : [{clauses, minMatchCount: clauses.length - 1}];
}

/** Adds to word matching what only titles need: whole names, a trailing number and genres. */
export class TitleNameIndex {
  private readonly names = new NameIndex();
  private readonly keyPrefixes = new PrefixLexicon([4]);
  private readonly keyTypos = new TypoLexicon();
  /** Whole names, spelled out and normalized. Only the spelled-out main name has weight 1. */
  private readonly keys = new InvertedIndex(key => {
    this.keyPrefixes.addTerm(key);
    this.keyTypos.addTerm(key);
  });
  /** Years and positions in a franchise. */
  private readonly numbers = new InvertedIndex();
  private readonly genres = new InvertedIndex();

  constructor(private readonly documents: DocumentTable) {}

  addTitle(documentIndex: number, title: NamedTitle): void {
    const names = [title.name, ...title.otherNames].map(splitName);
    const keys = names.flatMap(words => [words.join(' '), createNormalizedKey(words)]);
    for (const words of names) {
      this.names.addName(documentIndex, words);
    }
    for (const key of new Set(keys.filter(Boolean))) {
      this.keys.addPosting(key, documentIndex, key === keys[0] ? 1 : 0);
    }
    for (const number of [title.year, title.franchiseOrder].filter(Boolean)) {
      this.numbers.addPosting(String(number), documentIndex);
    }
    for (const genre of title.genres) {
      this.genres.addPosting(splitName(genre).join(''), documentIndex);
    }
  }

  findIds(words: string[], limit: number, mask?: Mask): string[] {
    const {documents} = this;
    const literalQueries = this.buildLiteralQueries(words);
    const getTypoQueries = once(() => this.buildTypoQueries(words));
    const ids = rankNameMatches(documents, literalQueries, getTypoQueries, limit, mask);
    const hasUnfilteredMatch =
      ids.length > 0 ||
      getBestScore(documents, [...literalQueries, ...getTypoQueries()]) > -Infinity;
    return hasUnfilteredMatch
      ? ids
      : rankIds(documents, getTypoQueries().flatMap(allowMissingWord), limit, mask);
  }

  private buildLiteralQueries(words: string[]): IndexQuery[] {
    const genre = words.join('').replace(KIND_SUFFIX, '');
    return [
      {clauses: [this.buildKeyClause(words, EXACT_SPELLING_BONUS)]},
      {clauses: [[this.genres.scoreTerm(genre, GENRE_SCORE)]]},
      ...this.names.buildLiteralQueries(words),
      ...this.buildTrailingNumberQueries(words, nameWords => [
        {clauses: [this.buildKeyClause(nameWords, 0)]},
        ...this.names.buildLiteralQueries(nameWords),
      ]),
    ];
  }

  private buildTypoQueries(words: string[]): IndexQuery[] {
    return [
      {clauses: [this.buildKeyTypoClause(words)]},
      this.names.buildTypoQuery(words),
      ...this.buildTrailingNumberQueries(words, nameWords => [
        this.names.buildTypoQuery(nameWords),
      ]),
    ];
  }

  private buildKeyClause(words: string[], spellingBonus: number): Clause {
    const spelledKey = words.join(' ');
    return [...new Set([spelledKey, createNormalizedKey(words)])].flatMap(key => [
      this.keys.scoreTerm(key, WHOLE_NAME_SCORE, key === spelledKey ? spellingBonus : 0),
      ...this.keyPrefixes
        .findCompletions(key)
        .map(completion => this.keys.scoreTerm(completion, NAME_PREFIX_SCORE)),
    ]);
  }

  private buildKeyTypoClause(words: string[]): Clause {
    return Array.from(this.keyTypos.findCorrections(words.join(' ')), ([key, typoCount]) =>
      this.keys.scoreTerm(key, CORRECTED_NAME_SCORE - typoCount * TYPO_PENALTY),
    );
  }

  /** Reads a last word that is a number as a year or a position in a franchise. */
  private buildTrailingNumberQueries(
    words: string[],
    buildNameQueries: (nameWords: string[]) => IndexQuery[],
  ): IndexQuery[] {
    const digits = words.map(normalizeNumeral).at(-1) ?? '';
    if (words.length < 2 || !/^\d+$/.test(digits)) {
      return [];
    }
    return buildNameQueries(words.slice(0, -1)).map(({clauses}) => ({
      clauses: [...clauses, this.buildNumberClause(digits)],
    }));
  }

  private buildNumberClause(digits: string): Clause {
    if (digits.length < 'YYYY'.length) {
      return [this.numbers.scoreTerm(digits, -FRANCHISE_ORDER_PENALTY)];
    }
    // Sources disagree by a year when a premiere precedes the release.
    return [-1, 0, 1].map(offset =>
      this.numbers.scoreTerm(`${Number(digits) + offset}`, offset ? -ADJACENT_YEAR_PENALTY : 0),
    );
  }
}
