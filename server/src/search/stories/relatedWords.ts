import {LRUCache} from 'lru-cache';
import {listStems} from './storyWords';
import {findSenses, readDefinition, readLemmas, readPointers, type Sense} from './wordnet';

const MAX_SENSES = 3;
const MIN_SIMILARITY = 0.2;
const SYNONYM_SIMILARITY = 0.7;
/** By WordNet's pointer symbol: derived form, pertains to, hypernym and similar adjective. */
const POINTER_SIMILARITIES: Record<string, number> = {'+': 0.6, '\\': 0.6, '@': 0.5, '&': 0.4};

/** An inflection's suffix, and the ending that replaces it in the lemma. */
const INFLECTIONS: [RegExp, string][] = [
  [/s$/, ''],
  [/(ss|x|ch|sh|o)es$/, '$1'],
  [/ie[sd]$/, 'y'],
  [/men$/, 'man'],
  [/(ed|ing)$/, ''],
  [/(ed|ing)$/, 'e'],
  [/(.)\1(ed|ing)$/, '$1'],
];

function findCommonSenses(word: string): Sense[] {
  const lemmas = new Set([word, ...INFLECTIONS.map(([suffix, end]) => word.replace(suffix, end))]);
  return [...lemmas]
    .flatMap(findSenses)
    .sort((left, right) => right.frequency - left.frequency || left.senseNumber - right.senseNumber)
    .slice(0, MAX_SENSES);
}

function computeRelatedStems(word: string): Map<string, number> {
  const similarities = new Map<string, number>();
  const addStems = (stems: string[], similarity: number): void => {
    for (const stem of stems) {
      similarities.set(stem, Math.max(similarity, similarities.get(stem) ?? 0));
    }
  };

  const senses = findCommonSenses(word);
  for (const sense of senses) {
    const senseWeight = Math.sqrt((sense.frequency + 1) / (senses[0]!.frequency + 1));
    addStems(readLemmas(sense).flatMap(listStems), senseWeight * SYNONYM_SIMILARITY);
    // Each word of a short definition says more than a word of a long one.
    const definitionStems = listStems(readDefinition(sense));
    addStems(
      definitionStems,
      (senseWeight * SYNONYM_SIMILARITY) / Math.sqrt(definitionStems.length),
    );
    for (const pointer of readPointers(sense)) {
      const similarity = POINTER_SIMILARITIES[pointer.symbol];
      if (similarity) {
        addStems(readLemmas(pointer).flatMap(listStems), senseWeight * similarity);
      }
    }
  }
  return new Map([...similarities].filter(([, similarity]) => similarity >= MIN_SIMILARITY));
}

const cache = new LRUCache<string, Map<string, number>>({
  max: 5000,
  memoMethod: computeRelatedStems,
});

/** Maps the stems that WordNet relates to `word` to a similarity between 0 and 1. */
export function findRelatedStems(word: string): ReadonlyMap<string, number> {
  return cache.memo(word);
}
