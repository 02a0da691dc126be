import {DocumentTable} from '@foyer/server/search/index/documents';
import {InvertedIndex} from '@foyer/server/search/index/postings';
import {rankIds} from '@foyer/server/search/index/ranking';
import {TypoLexicon} from '@foyer/server/search/names/lexicons';
import {findSenses} from '@foyer/server/search/stories/wordnet';
import fc from 'fast-check';

const TERMS = ['a', 'b', 'c', 'd'];

test('ranking equals scoring and sorting every document', () => {
  const rowArbitrary = fc.record({terms: fc.subarray(TERMS), popularity: fc.nat(500)});
  const countArbitrary = fc.integer({min: 1, max: TERMS.length});
  fc.assert(
    fc.property(
      fc.array(rowArbitrary, {size: 'medium'}),
      countArbitrary,
      countArbitrary,
      (records, minMatchCount, limit) => {
        const rows = records.map((record, index) => ({...record, id: `${index}`, textHash: 0}));
        const documents = new DocumentTable();
        const index = new InvertedIndex();
        for (const [documentIndex, {terms}] of documents.replaceRows([], rows)) {
          terms.forEach(term => index.addPosting(term, documentIndex));
        }
        const getScore = row => row.terms.length + Math.log10(1 + row.popularity);
        const expectedIds = rows
          .filter(row => row.terms.length >= minMatchCount)
          .sort((left, right) => getScore(right) - getScore(left))
          .slice(0, limit)
          .map(row => row.id);

        const clauses = TERMS.map(term => [index.scoreTerm(term, 1)]);
        expect(rankIds(documents, [{clauses, minMatchCount}], limit)).toEqual(expectedIds);
      },
    ),
  );
});

test('any single insertion, deletion, substitution or swap is corrected', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-z]{4,12}$/),
      fc.nat(),
      fc.stringMatching(/^[a-z]$/),
      (word, seed, letter) => {
        const lexicon = new TypoLexicon();
        lexicon.addTerm(word);
        const index = seed % (word.length - 1);
        const [first, second] = word.slice(index);
        for (const pair of [first + letter + second, second, letter + second, second + first]) {
          const typo = word.slice(0, index) + pair + word.slice(index + 2);
          expect(lexicon.findCorrections(typo).get(word)).toBeLessThanOrEqual(1);
        }
      },
    ),
  );
});

test.each([
  ["'hood", 1],
  ['friend', 5],
  ['zyrian', 1],
  ['!', 0],
  ['千', 0],
])('WordNet lists %s with %i senses', (lemma, senseCount) => {
  expect(findSenses(lemma)).toHaveLength(senseCount);
});
