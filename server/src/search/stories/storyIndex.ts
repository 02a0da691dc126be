import type {TitleKind} from '@foyer/core/catalogue/titleCard';
import {uniqBy} from 'es-toolkit';
import {stemmer} from 'stemmer';
import type {DocumentTable} from '../index/documents';
import {createPosting, NO_POSTINGS, PostingList, type ScoredTerm} from '../index/postings';
import {type Clause, type Mask, rankIds} from '../index/ranking';
import {splitWords} from '../words';
import {findRelatedStems} from './relatedWords';
import {splitContentWords, toContentWord} from './storyWords';

const BM25_K1 = 1.2;
const BM25_B = 0.75;
/** Stands in for BM25's average length, so that a posting's weight never has to be recomputed. */
const TYPICAL_WORD_COUNT = 50;

// These multiply a stem's IDF to give a score on the scale of log10(votes).
const FREQUENCY_FACTOR = 0.45;
const PRESENCE_FACTOR = 0.1;
const QUOTATION_PRESENCE_FACTOR = 0.35;

/** A related word below this barely changes the ranking, and has the longest posting lists. */
const MIN_RELATED_IDF = 1.4;
/** Series have fewer votes and shorter plots than equally well-known films. */
const SERIES_BONUS = 0.7;
/** A plot that contains every word of a query this long is probably being quoted. */
const MIN_QUOTATION_WORDS = 4;
const MAX_QUERY_WORDS = 40;

interface DescribedTitle {
  kind: TitleKind;
  name: string;
  storyText: string;
  genres: string[];
  settings: string[];
  countries: string[];
}

interface Term {
  postings: PostingList;
  /** Occurrences in the title being indexed; 0 between titles. */
  count: number;
}

/** Ranks plots by BM25. A query word also matches related words, at a discount. */
export class StoryIndex {
  private readonly termsByStem = new Map<string, Term>();
  /** Caches stemming while indexing. A stop word maps to null. */
  private readonly termsByWord = new Map<string, Term | null>();
  private readonly bonuses: number[] = [];

  constructor(private readonly documents: DocumentTable) {}

  addTitle(documentIndex: number, title: DescribedTitle): void {
    const {kind, name, storyText, genres, settings, countries} = title;
    const text = [name, storyText, ...genres, ...settings, ...countries.slice(0, 1)].join(' ');
    const terms: Term[] = [];
    let wordCount = 0;
    for (const word of splitWords(text)) {
      const term = this.getTerm(word);
      if (term) {
        wordCount += 1;
        term.count += 1;
        if (term.count === 1) {
          terms.push(term);
        }
      }
    }
    const saturation = BM25_K1 * (1 - BM25_B + (BM25_B * wordCount) / TYPICAL_WORD_COUNT);
    for (const term of terms) {
      term.postings.append(createPosting(documentIndex, term.count / (term.count + saturation)));
      term.count = 0;
    }
    this.bonuses[documentIndex] = kind === 'series' ? SERIES_BONUS : 0;
  }

  findIds(text: string, limit: number, mask?: Mask): string[] {
    const words = uniqBy(splitContentWords(text), stemmer).slice(0, MAX_QUERY_WORDS);
    const anyWordQuery = {
      clauses: words.map(word => this.buildClause(word)),
      minMatchCount: 1,
      bonuses: this.bonuses,
    };
    const quotationQuery = {
      clauses: words
        .map(stemmer)
        .map(stem => [this.scoreStem(stem, this.getIdf(stem), QUOTATION_PRESENCE_FACTOR)]),
    };
    const queries =
      words.length < MIN_QUOTATION_WORDS ? [anyWordQuery] : [anyWordQuery, quotationQuery];
    return rankIds(this.documents, queries, limit, mask);
  }

  private buildClause(word: string): Clause {
    const typedStem = stemmer(word);
    const similarities = new Map([...findRelatedStems(word), [typedStem, 1]]);
    return [...similarities].flatMap(([stem, similarity]) => {
      // A rare synonym of a common word says no more than the common word does.
      const idf = similarity * Math.min(this.getIdf(typedStem), this.getIdf(stem));
      return stem === typedStem || idf >= MIN_RELATED_IDF
        ? this.scoreStem(stem, idf, PRESENCE_FACTOR)
        : [];
    });
  }

  private scoreStem(stem: string, idf: number, presenceFactor: number): ScoredTerm {
    return {
      postings: this.getPostings(stem),
      base: idf * presenceFactor,
      scale: idf * FREQUENCY_FACTOR,
    };
  }

  private getTerm(word: string): Term | null {
    let term = this.termsByWord.get(word);
    if (term === undefined) {
      const contentWord = toContentWord(word);
      term = contentWord ? this.ensureTerm(stemmer(contentWord)) : null;
      this.termsByWord.set(word, term);
    }
    return term;
  }

  private ensureTerm(stem: string): Term {
    const term = this.termsByStem.get(stem) ?? {postings: new PostingList(), count: 0};
    this.termsByStem.set(stem, term);
    return term;
  }

  private getPostings(stem: string): PostingList {
    return this.termsByStem.get(stem)?.postings ?? NO_POSTINGS;
  }

  private getIdf(stem: string): number {
    return Math.log((this.documents.ids.length + 1) / (this.getPostings(stem).length + 0.5));
  }
}
