import type {DocumentTable} from '../index/documents';
import {InvertedIndex, type ScoredTerm} from '../index/postings';
import {type Clause, getBestScore, type IndexQuery, type Mask, rankIds} from '../index/ranking';
import {PrefixLexicon, TypoLexicon} from './lexicons';
import {isOptionalWord, normalizeNumeral} from './nameWords';

// Scores are on the scale of log10(votes): 1 is worth ten times the votes.
const ALL_WORDS_SCORE = 1.5;
const COMPLETION_PENALTY = 1;
export const TYPO_PENALTY = 2;

/** Text with more literal matches than this is taken to be spelled correctly. */
const MAX_MATCHES_OF_MISSPELLING = 10;
const MIN_SPLIT_PART_LENGTH = 2;
const MAX_RESPACINGS = 8;

/** Matches the words of names in any order. The last typed word may be incomplete. */
export class NameIndex {
  private readonly prefixes = new PrefixLexicon([1, 2]);
  private readonly typos = new TypoLexicon();
  private readonly words = new InvertedIndex(word => {
    this.prefixes.addTerm(word);
    this.typos.addTerm(word);
  });
  /** Caches the completions of single letters, which number thousands. */
  private readonly termsByInitial = new Map<string, ScoredTerm[]>();

  /** A word's weight is its share of the name, so a fully typed name outranks a longer one. */
  addName(documentIndex: number, words: string[]): void {
    this.termsByInitial.clear();
    const requiredWordCount = words.filter(word => !isOptionalWord(word)).length;
    for (const word of new Set([...words, ...words.map(normalizeNumeral)])) {
      this.words.addPosting(word, documentIndex, isOptionalWord(word) ? 0 : 1 / requiredWordCount);
    }
  }

  /** Matches `words` as typed, or with one space added or removed. */
  buildLiteralQueries(words: string[]): IndexQuery[] {
    return [words, ...this.listRespacings(words).slice(0, MAX_RESPACINGS)].map(variant => ({
      clauses: this.buildClauses(variant, () => []),
    }));
  }

  buildTypoQuery(words: string[]): IndexQuery {
    return {clauses: this.buildClauses(words, word => this.findTypoTerms(word))};
  }

  private buildClauses(words: string[], findExtraTerms: (word: string) => ScoredTerm[]): Clause[] {
    return words.flatMap((word, wordIndex) => {
      const isLast = wordIndex === words.length - 1;
      if (isOptionalWord(word) && !isLast) {
        return [];
      }
      const spellings = [...new Set([word, normalizeNumeral(word, wordIndex)])];
      const terms = spellings.map(spelling => this.scoreWord(spelling, 0));
      return [terms.concat(isLast ? this.findCompletionTerms(word) : [], findExtraTerms(word))];
    });
  }

  private findCompletionTerms(prefix: string): ScoredTerm[] {
    const terms =
      this.termsByInitial.get(prefix) ??
      this.prefixes.findCompletions(prefix).map(word => this.scoreWord(word, COMPLETION_PENALTY));
    if (prefix.length === 1) {
      this.termsByInitial.set(prefix, terms);
    }
    return terms;
  }

  private findTypoTerms(word: string): ScoredTerm[] {
    return Array.from(this.typos.findCorrections(word), ([correction, typoCount]) =>
      this.scoreWord(correction, typoCount * TYPO_PENALTY),
    );
  }

  private scoreWord(word: string, penalty: number): ScoredTerm {
    return this.words.scoreTerm(word, -penalty, ALL_WORDS_SCORE);
  }

  private listRespacings(words: string[]): string[][] {
    const respacings: string[][] = [];
    const addIfIndexed = (start: number, replacedCount: number, replacements: string[]): void => {
      if (replacements.every(word => this.words.hasTerm(word))) {
        respacings.push(words.toSpliced(start, replacedCount, ...replacements));
      }
    };
    words.forEach((word, index) => {
      if (index > 0) {
        addIfIndexed(index - 1, 2, [words[index - 1] + word]);
      }
      for (let end = MIN_SPLIT_PART_LENGTH; end <= word.length - MIN_SPLIT_PART_LENGTH; end++) {
        // An optional first part would be dropped: "another" must not match "other".
        if (!isOptionalWord(word.slice(0, end))) {
          addIfIndexed(index, 1, [word.slice(0, end), word.slice(end)]);
        }
      }
    });
    return respacings;
  }
}

/** Ranks by `literalQueries`, adding corrections only if one matches better than the typed text. */
export function rankNameMatches(
  documents: DocumentTable,
  literalQueries: IndexQuery[],
  buildTypoQueries: () => IndexQuery[],
  limit: number,
  mask?: Mask,
): string[] {
  const literalIds = rankIds(documents, literalQueries, limit, mask);
  if (literalIds.length > MAX_MATCHES_OF_MISSPELLING) {
    return literalIds;
  }
  const typoQueries = buildTypoQueries();
  return getBestScore(documents, typoQueries) > getBestScore(documents, literalQueries)
    ? rankIds(documents, [...literalQueries, ...typoQueries], limit, mask)
    : literalIds;
}
