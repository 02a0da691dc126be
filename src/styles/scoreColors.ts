import {colors} from './theme';

/** Each color is light enough for dark text at 4.5:1. */
const SCORE_BANDS = [
  {minimum: 9, color: '#2FE0B0'},
  {minimum: 8.5, color: '#6FD68F'},
  {minimum: 8, color: '#A9D66E'},
  {minimum: 7, color: '#EBCF5E'},
  {minimum: 6, color: '#FFA057'},
];

/** Returns the heat-map color of a score out of 10. */
export function getScoreColor(score: number): string {
  return SCORE_BANDS.find(band => score >= band.minimum)?.color ?? colors.danger;
}
