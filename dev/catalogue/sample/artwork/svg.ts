/** A color, or the stops of a top-to-bottom gradient. */
export type Paint = string | string[];

export type Bounds = [x: number, y: number, width: number, height: number];

export interface Transform {
  x: number;
  y: number;
  scale?: number;
  rotation?: number;
}

export function createDocument(viewBox: Bounds, pixelWidth: number, layers: string[]): string {
  const [, , width, height] = viewBox;
  const size = `width="${pixelWidth}" height="${Math.round((pixelWidth * height) / width)}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${viewBox.join(' ')}">${layers.join('')}</svg>`;
}

function defineGradient(
  type: 'linear' | 'radial',
  colors: string[],
): {markup: string; url: string} {
  const id = type + colors.join('').replaceAll('#', '-');
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const direction = type === 'linear' ? 'x2="0" y2="1"' : '';
  return {
    markup: `<${type}Gradient id="${id}" ${direction}>${stops.join('')}</${type}Gradient>`,
    url: `url(#${id})`,
  };
}

export function drawShape(path: string, paint: Paint, opacity = 1): string {
  if (typeof paint === 'string') {
    return `<path d="${path}" fill="${paint}" fill-opacity="${opacity}"/>`;
  }
  const gradient = defineGradient('linear', paint);
  return gradient.markup + drawShape(path, gradient.url, opacity);
}

export function drawLine(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawRectangle([x, y, width, height]: Bounds, paint: Paint, opacity = 1): string {
  return drawShape(`M${x} ${y}h${width}v${height}h${-width}z`, paint, opacity);
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  paint: Paint,
  opacity = 1,
): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return drawShape(
    `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`,
    paint,
    opacity,
  );
}

/** `color` must be a six-digit hex color, because alpha digits are appended to it. */
export function drawGlow(x: number, y: number, radius: number, color: string, opacity = 1): string {
  const gradient = defineGradient(
    'radial',
    ['ff', '80', '34', '10', '00'].map(alpha => color + alpha),
  );
  return gradient.markup + drawCircle(x, y, radius, gradient.url, opacity);
}

export function drawGroup({x, y, scale = 1, rotation = 0}: Transform, layers: string[]): string {
  return `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${scale})">${layers.join('')}</g>`;
}
