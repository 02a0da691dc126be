import type {SimilarityReason} from '@foyer/core/catalogue/titlePage';
import {t} from 'i18next';

export function formatSimilarityReason({type, name}: SimilarityReason): string {
  return t(`title.reasons.${type}`, {name});
}
