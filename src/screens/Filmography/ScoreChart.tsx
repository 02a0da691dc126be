import type {FilmographySummary} from '@foyer/core/catalogue/filmography';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, G, Line, Polyline, Text as SvgText} from 'react-native-svg';
import {usePaneWidth} from '../../navigation/layout';
import {getScoreColor} from '../../styles/scoreColors';
import {colors, fonts, sizes} from '../../styles/theme';

const HEIGHT = 170;
const MARGIN = {top: 10, right: 18, bottom: 28, left: 36};
const YEAR_LABEL_WIDTH = 52;
const YEAR_STEPS = [1, 2, 5, 10];
const MAX_YEAR_STEP = 20;
const LABEL_STYLE = {fill: colors.textMuted, fontFamily: fonts.regular, fontSize: 12};

/** Returns the multiples of `step` from `minimum` to `maximum`. */
function listTicks(minimum: number, maximum: number, step: number): number[] {
  const values = Array.from({length: maximum - minimum + 1}, (_, index) => minimum + index);
  return values.filter(value => value % step === 0);
}

/** A line of yearly average scores; a larger dot means more titles. It needs at least two years. */
export function ScoreChart({yearlyScores}: Pick<FilmographySummary, 'yearlyScores'>): ReactElement {
  const {t} = useTranslation();
  const width = usePaneWidth() - 2 * sizes.gutter;
  const plotWidth = width - MARGIN.left - MARGIN.right;
  const plotHeight = HEIGHT - MARGIN.top - MARGIN.bottom;

  const years = yearlyScores.map(point => point.year);
  const scores = yearlyScores.map(point => point.score);
  const [firstYear, lastYear] = [Math.min(...years), Math.max(...years)];
  const [lowest, highest] = [Math.min(...scores), Math.max(...scores)];
  const axisMaximum = Math.ceil(highest);
  const axisMinimum = Math.min(Math.floor(lowest), axisMaximum - 2);
  const yearStep =
    YEAR_STEPS.find(step => ((lastYear - firstYear) / step) * YEAR_LABEL_WIDTH <= plotWidth) ??
    MAX_YEAR_STEP;
  const scoreStep = axisMaximum - axisMinimum > 5 ? 2 : 1;

  const getX = (year: number): number =>
    MARGIN.left + ((year - firstYear) / (lastYear - firstYear)) * plotWidth;
  const getY = (score: number): number =>
    MARGIN.top + ((axisMaximum - score) / (axisMaximum - axisMinimum)) * plotHeight;

  return (
    <View
      accessible
      role="img"
      aria-label={t('filmography.chart.label', {
        firstYear,
        lastYear,
        lowest: lowest.toFixed(1),
        highest: highest.toFixed(1),
      })}>
      <Svg width={width} height={HEIGHT}>
        {listTicks(axisMinimum, axisMaximum, scoreStep).map(score => (
          <G key={score}>
            <Line
              x1={MARGIN.left - 12}
              x2={width}
              y1={getY(score)}
              y2={getY(score)}
              stroke={colors.border}
            />
            <SvgText x={0} y={getY(score) + 4} {...LABEL_STYLE}>
              {score}
            </SvgText>
          </G>
        ))}
        {listTicks(firstYear, lastYear, yearStep).map(year => (
          <SvgText key={year} x={getX(year)} y={HEIGHT - 4} textAnchor="middle" {...LABEL_STYLE}>
            {year}
          </SvgText>
        ))}
        <Polyline
          points={yearlyScores.map(({year, score}) => `${getX(year)},${getY(score)}`).join(' ')}
          fill="none"
          stroke={colors.violet}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {yearlyScores.map(({year, score, titleCount}) => (
          <Circle
            key={year}
            cx={getX(year)}
            cy={getY(score)}
            r={titleCount > 1 ? 4.5 : 3.5}
            fill={getScoreColor(score)}
            stroke={colors.background}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
    </View>
  );
}
