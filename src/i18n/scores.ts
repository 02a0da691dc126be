import type {Score, ScoreSource} from '@foyer/core/catalogue/titlePage';
import {t} from 'i18next';

export function getScoreSourceName(source: ScoreSource): string {
  return source === 'Internet Movie Database' ? t('title.scores.imdb') : source;
}

/** Returns the score without its denominator: 8.7, 88% or 73. */
export function formatScore({value}: Pick<Score, 'value'>): string {
  return value.replace(/\/\d+$/, '');
}
