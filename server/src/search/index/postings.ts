/** A posting is one integer: a document index, then a term's weight in this many low bits. */
export const WEIGHT_BITS = 6;
export const MAX_WEIGHT = 2 ** WEIGHT_BITS - 1;
const GROWTH_FACTOR = 1.5;

export class PostingList {
  /** The first `length` items are postings; the rest is spare capacity. */
  values = new Int32Array(2);
  length = 0;

  append(posting: number): this {
    if (this.length === this.values.length) {
      const values = new Int32Array(Math.ceil(this.length * GROWTH_FACTOR));
      values.set(this.values);
      this.values = values;
    }
    this.values[this.length++] = posting;
    return this;
  }
}

export const NO_POSTINGS = new PostingList();

/** `weight` is between 0 and 1. */
export function createPosting(documentIndex: number, weight: number): number {
  return (documentIndex << WEIGHT_BITS) | Math.round(weight * MAX_WEIGHT);
}

/** A document in `postings` scores `base + scale × weight`. */
export interface ScoredTerm {
  postings: PostingList;
  base: number;
  scale: number;
}

export class InvertedIndex {
  /** Most terms have one posting, which is stored without a list to save memory. */
  private readonly postingsByTerm = new Map<string, PostingList | number>();

  constructor(private readonly onNewTerm?: (term: string) => void) {}

  addPosting(term: string, documentIndex: number, weight = 0): void {
    const posting = createPosting(documentIndex, weight);
    const stored = this.postingsByTerm.get(term);
    if (stored === undefined) {
      this.postingsByTerm.set(term, posting);
      this.onNewTerm?.(term);
    } else if (typeof stored === 'number') {
      this.postingsByTerm.set(term, new PostingList().append(stored).append(posting));
    } else {
      stored.append(posting);
    }
  }

  hasTerm(term: string): boolean {
    return this.postingsByTerm.has(term);
  }

  getPostings(term: string): PostingList {
    const stored = this.postingsByTerm.get(term) ?? NO_POSTINGS;
    return typeof stored === 'number' ? new PostingList().append(stored) : stored;
  }

  getDocumentIndexes(term: string): Int32Array {
    const {values, length} = this.getPostings(term);
    return values.slice(0, length).map(posting => posting >> WEIGHT_BITS);
  }

  scoreTerm(term: string, base = 0, scale = 0): ScoredTerm {
    return {postings: this.getPostings(term), base, scale};
  }
}
