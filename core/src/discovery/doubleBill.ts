import {isFamilyRating} from '../catalogue/filters';
import {isUpcoming} from '../catalogue/titleCard';
import type {SimilarTitle, TitlePage} from '../catalogue/titlePage';
import type {Day} from '../dates';

type FirstFeature = Pick<TitlePage, 'id' | 'franchiseName' | 'franchiseParts' | 'similar'>;

interface Viewer {
  today: Day;
  familyMode: boolean;
  hasWatched(titleId: string): boolean;
}

function findSequel({id, franchiseName, franchiseParts}: FirstFeature): SimilarTitle | undefined {
  const title = franchiseParts.find((_, index) => franchiseParts[index - 1]?.id === id);
  return title && franchiseName
    ? {title, reason: {type: 'franchise', name: franchiseName}}
    : undefined;
}

/**
 * Ranks the released titles that could follow `first`: its sequel, then its similar titles, with
 * those that the viewer has watched last.
 */
export function rankSecondFeatures(first: FirstFeature, viewer: Viewer): SimilarTitle[] {
  const sequel = findSequel(first);
  const others = first.similar.filter(({title}) => title.id !== sequel?.title.id);
  const candidates = (sequel ? [sequel, ...others] : others)
    .filter(({title}) => !isUpcoming(title, viewer.today))
    .filter(({title}) => !viewer.familyMode || isFamilyRating(title.ageRating));
  return [
    ...candidates.filter(({title}) => !viewer.hasWatched(title.id)),
    ...candidates.filter(({title}) => viewer.hasWatched(title.id)),
  ];
}
