import type {Fact, FactValue} from '@foyer/core/search/search';
import {uniqBy} from 'es-toolkit';
import type {DocumentTable} from './index/documents';
import {InvertedIndex} from './index/postings';
import {type Mask, rankIds} from './index/ranking';
import {splitWords} from './words';

const MAX_SUGGESTIONS = 50;
/** The term of every title that has the fact. An empty search text maps to it. */
const ANY_VALUE = '';

interface TitleFacts {
  awards: string[];
  filmingLocations: string[];
  settings: string[];
  franchiseId: string | null;
  franchiseName: string | null;
}

type LabelledValue = Omit<FactValue, 'titleCount'>;

/** "Paris, Texas, USA" is also in "Texas, USA" and "USA". */
function expandLocation(location: string): string[] {
  return location.split(', ').map((_, index, parts) => parts.slice(index).join(', '));
}

/** An "Academy Award for Best Picture" is also an "Academy Award". */
function expandAward(award: string): string[] {
  return [award, award.replace(/(: | for ).*/, '')];
}

const labelValue = (value: string): LabelledValue => ({value, label: value});

const VALUE_READERS: Record<Fact, (title: TitleFacts) => LabelledValue[]> = {
  award: title => title.awards.flatMap(expandAward).map(labelValue),
  filmedIn: title => title.filmingLocations.flatMap(expandLocation).map(labelValue),
  setIn: title => title.settings.flatMap(expandLocation).map(labelValue),
  franchise: ({franchiseId, franchiseName}) =>
    franchiseId && franchiseName ? [{value: franchiseId, label: franchiseName}] : [],
};

const toTerm = (text: string): string => splitWords(text).join(' ');

/** The values of one fact, and the titles that have each. */
export class FactIndex {
  private readonly terms = new InvertedIndex();
  private readonly values: (LabelledValue & {term: string; labelWords: string})[] = [];

  constructor(
    private readonly fact: Fact,
    private readonly documents: DocumentTable,
  ) {}

  addTitle(documentIndex: number, title: TitleFacts): void {
    const values = VALUE_READERS[this.fact](title).map(item => ({
      ...item,
      term: toTerm(item.value),
    }));
    for (const item of uniqBy(values, ({term}) => term)) {
      if (!this.terms.hasTerm(item.term)) {
        this.values.push({...item, labelWords: ` ${toTerm(item.label)}`});
      }
      this.terms.addPosting(item.term, documentIndex);
    }
    if (values.length > 0) {
      this.terms.addPosting(ANY_VALUE, documentIndex);
    }
  }

  findIds(value: string, limit: number, mask?: Mask): string[] {
    const query = {clauses: [[this.terms.scoreTerm(toTerm(value))]]};
    return rankIds(this.documents, [query], limit, mask);
  }

  /** Returns the values with a word that starts with each word of `text`, most titles first. */
  suggestValues(text: string): FactValue[] {
    const wordStarts = splitWords(text).map(word => ` ${word}`);
    // Posting counts include deleted documents, so they only preselect the values to count.
    return this.values
      .filter(({labelWords}) => wordStarts.every(wordStart => labelWords.includes(wordStart)))
      .map(item => ({item, postingCount: this.terms.getPostings(item.term).length}))
      .sort((left, right) => right.postingCount - left.postingCount)
      .slice(0, MAX_SUGGESTIONS)
      .map(({item: {value, label, term}}) => ({value, label, titleCount: this.countTitles(term)}))
      .filter(({titleCount}) => titleCount > 0)
      .sort((left, right) => right.titleCount - left.titleCount);
  }

  private countTitles(term: string): number {
    return this.terms.getDocumentIndexes(term).filter(index => !this.documents.isDeleted(index))
      .length;
  }
}
