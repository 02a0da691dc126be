export interface Lettering {
  /** A smaller line above `title`. Both lines use only capitals and spaces. */
  prefix?: string;
  title: string;
  color: string;
  /** Stroke width and letter spacing, in tenths of the cap height. */
  weight: number;
  tracking: number;
  /** The vertical scale factor. */
  stretch?: number;
  isRounded?: boolean;
}

type Glyph = [width: number, path: string];

const CAP_HEIGHT = 10;
const SPACE: Glyph = [2, ''];

// Capitals are stroked paths, so that rendering needs no installed font.
const GLYPHS: Record<string, Glyph> = {
  A: [8, 'M0 10L4 0L8 10M1.6 7H6.4'],
  B: [6, 'M0 4.6H3A2.3 2.3 0 0 0 3 0H0V10H3.3A2.7 2.7 0 0 0 3.3 4.6'],
  C: [8, 'M7.9 .9A5 5 0 1 0 7.9 9.1'],
  D: [7.5, 'M0 0V10H2.5A5 5 0 0 0 2.5 0z'],
  E: [5.5, 'M5.5 0H0V10H5.5M0 4.9H4.6'],
  F: [5.2, 'M5.5 0H0V10M0 5H4.6'],
  G: [9.4, 'M8 1A5 5 0 1 0 9.4 7.4V5.4H6'],
  H: [7, 'M0 0V10M7 0V10M0 5H7'],
  I: [0.4, 'M.2 0V10'],
  J: [5, 'M5 0V7.4A2.6 2.6 0 0 1 0 8.4'],
  K: [6.5, 'M0 0V10M6 0L1.2 4.8L6.5 10'],
  L: [4.8, 'M0 0V10H5.3'],
  M: [9.4, 'M0 10V0L4.7 8L9.4 0V10'],
  N: [7.4, 'M0 10V0L7.4 10V0'],
  O: [9.6, 'M4.8 0A5 5 0 0 0 4.8 10A5 5 0 0 0 4.8 0z'],
  P: [6, 'M0 10V0H3.2A2.9 2.9 0 0 1 3.2 5.8H0'],
  Q: [10, 'M5 0A5 5 0 0 0 5 10A5 5 0 0 0 5 0zM6.5 6.5L10 10'],
  R: [6.3, 'M0 10V0H3.2A2.8 2.8 0 0 1 3.2 5.6H0M3.4 6L6.2 10'],
  S: [6.2, 'M5.6 1C4-.7 .3-.3 .3 2.4C.3 5.4 6.2 4.2 6.2 7.4C6.2 10.4 1.8 10.7 0 8.7'],
  T: [6.4, 'M-.4 0H6.8M3.2 0V10'],
  U: [7, 'M0 0V6.5A3.5 3.5 0 0 0 7 6.5V0'],
  V: [8, 'M0 0L4 10L8 0'],
  W: [12, 'M0 0L3 10L6 0L9 10L12 0'],
  X: [7, 'M0 0L7 10M7 0L0 10'],
  Y: [7, 'M-.2 0L3.5 5.6L7.2 0M3.5 5.6V10'],
  Z: [6.6, 'M.2 0H6.4L.2 10H6.6'],
};

function layOutText(text: string, tracking: number): {markup: string; width: number} {
  let markup = '';
  let offset = 0;
  for (const character of text) {
    const [width, path] = GLYPHS[character] ?? SPACE;
    markup += `<path transform="translate(${offset})" d="${path}"/>`;
    offset += width + tracking;
  }
  return {markup, width: offset - tracking};
}

function drawText(lettering: Lettering, centerX: number, top: number, scale: number): string {
  const {title, color, weight, tracking, stretch = 1, isRounded} = lettering;
  const {markup, width} = layOutText(title, tracking);
  const corners = isRounded
    ? 'stroke-linecap="round" stroke-linejoin="round"'
    : 'stroke-linecap="square" stroke-miterlimit="8"';
  // The clip trims mitered corners to the cap line and the baseline.
  return `<g transform="translate(${centerX - (width * scale) / 2} ${top}) scale(${scale} ${scale * stretch})">
    <clipPath id="line${top}"><rect x="-5" y="${-weight / 2}" width="${width + 10}" height="${CAP_HEIGHT + weight}"/></clipPath>
    <g clip-path="url(#line${top})" fill="none" stroke="${color}" stroke-width="${weight}" ${corners}>${markup}</g>
  </g>`;
}

/** Fits the title to `width` with its cap line at `top`, and draws the prefix above it. */
export function drawLettering(
  lettering: Lettering,
  centerX: number,
  top: number,
  width: number,
): string {
  const {prefix = '', title, tracking} = lettering;
  const prefixLettering = {...lettering, title: prefix, weight: 1.4, tracking: 5.5};
  return (
    drawText(prefixLettering, centerX, top - 52, 2.3) +
    drawText(lettering, centerX, top, width / layOutText(title, tracking).width)
  );
}
