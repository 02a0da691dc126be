import {distance} from 'fastest-levenshtein';

const MIN_LENGTH_FOR_ONE_TYPO = 3;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;

function appendToBucket<Key, Item>(buckets: Map<Key, Item[]>, key: Key, item: Item): void {
  const bucket = buckets.get(key) ?? [];
  bucket.push(item);
  buckets.set(key, bucket);
}

/** Finds terms by their first characters. */
export class PrefixLexicon {
  private readonly termsByPrefix = new Map<string, string[]>();

  /** `bucketLengths` is ascending. A prefix shorter than its first item has no completions. */
  constructor(private readonly bucketLengths: number[]) {}

  addTerm(term: string): void {
    for (const length of this.bucketLengths) {
      if (term.length > length) {
        appendToBucket(this.termsByPrefix, term.slice(0, length), term);
      }
    }
  }

  findCompletions(prefix: string): string[] {
    const length = this.bucketLengths.findLast(candidate => candidate <= prefix.length) ?? 0;
    const terms = this.termsByPrefix.get(prefix.slice(0, length)) ?? [];
    return terms.filter(term => term.startsWith(prefix));
  }
}

/** Returns a bit set of the characters in `term`. */
function getLetterBits(term: string): number {
  let bits = 0;
  for (let index = 0; index < term.length; index++) {
    bits |= 1 << (term.charCodeAt(index) % 30);
  }
  return bits;
}

function hasAtMostBits(bits: number, maxCount: number): boolean {
  let remainingBits = bits;
  for (let count = 0; count < maxCount; count++) {
    remainingBits &= remainingBits - 1;
  }
  return remainingBits === 0;
}

function listTranspositions(term: string): string[] {
  return Array.from(
    {length: term.length - 1},
    (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  );
}

/** Finds terms by edit distance. */
export class TypoLexicon {
  private readonly termsByLength = new Map<number, string[]>();
  private readonly letterBitsByLength = new Map<number, number[]>();

  addTerm(term: string): void {
    appendToBucket(this.termsByLength, term.length, term);
    appendToBucket(this.letterBitsByLength, term.length, getLetterBits(term));
  }

  /** Maps each candidate correction of `typedTerm` to its number of typos. */
  findCorrections(typedTerm: string): Map<string, number> {
    // A different digit is a different sequel or year, not a typo.
    if (typedTerm.length < MIN_LENGTH_FOR_ONE_TYPO || /\d/.test(typedTerm)) {
      return new Map();
    }
    const maxTypos = typedTerm.length >= MIN_LENGTH_FOR_TWO_TYPOS ? 2 : 1;
    const typedBits = getLetterBits(typedTerm);
    const typoCounts = new Map<string, number>();

    for (
      let length = typedTerm.length - maxTypos;
      length <= typedTerm.length + maxTypos;
      length++
    ) {
      const terms = this.termsByLength.get(length) ?? [];
      const letterBits = this.letterBitsByLength.get(length) ?? [];
      for (let index = 0; index < letterBits.length; index++) {
        const bits = letterBits[index]!;
        // A typo adds and removes at most one letter, which rules out most terms cheaply.
        if (
          hasAtMostBits(bits & ~typedBits, maxTypos) &&
          hasAtMostBits(typedBits & ~bits, maxTypos)
        ) {
          const typoCount = distance(typedTerm, terms[index]!);
          if (typoCount <= maxTypos) {
            typoCounts.set(terms[index]!, typoCount);
          }
        }
      }
    }
    // Levenshtein distance counts swapped neighbours as two edits.
    for (const transposition of listTranspositions(typedTerm)) {
      typoCounts.set(transposition, 1);
    }
    return typoCounts;
  }
}
