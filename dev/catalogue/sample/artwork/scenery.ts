import type {Lettering} from './lettering';
import {
  drawCircle,
  drawGroup,
  drawLine,
  drawRectangle,
  drawShape,
  type Bounds,
  type Paint,
} from './svg';

/** Scenes cover this area. The backdrop and the poster are two crops of it. */
export const CANVAS: Bounds = [0, -120, 1280, 960];
const CLOSE_ALONG_BOTTOM = 'V840H0z';

export interface Scene {
  drawLayers(): string[];
  lettering: Lettering;
}

/** Returns a deterministic pseudorandom number in [0, 1). */
export function getNoise(seed: number, index: number): number {
  return Math.abs(Math.sin(seed * 78.233 + index * 12.9898) * 43758.5453) % 1;
}

/** Draws `count` items at pseudorandom points in `bounds`, in ascending `size` from 0 to 1. */
export function scatterItems(
  count: number,
  [x, y, width, height]: Bounds,
  drawItem: (x: number, y: number, size: number) => string,
): string {
  const seed = count + x + y;
  return Array.from({length: count}, (_, index) =>
    drawItem(
      x + width * getNoise(seed, index),
      y + height * getNoise(seed + 1, index),
      (index / count) ** 2,
    ),
  ).join('');
}

/** Draws an item every `spacing` units across the canvas. `noise` is in [0, 1). */
export function repeatItems(
  spacing: number,
  drawItem: (x: number, noise: number) => string,
): string {
  const count = Math.ceil(CANVAS[2] / spacing) + 1;
  return Array.from({length: count}, (_, index) =>
    drawItem(index * spacing, getNoise(spacing, index)),
  ).join('');
}

export function drawSky(horizon: number, colors: string[]): string {
  const [x, y, width] = CANVAS;
  return drawRectangle([x, y, width, horizon - y + 1], colors);
}

export function drawGround(outline: string, paint: Paint): string {
  return drawShape(outline + CLOSE_ALONG_BOTTOM, paint);
}

export function drawStars(height: number): string {
  return scatterItems(240, [0, -120, 1280, height], (x, y, size) =>
    drawCircle(x, y, 0.6 + size * 1.2, '#fff', 0.3 + size * 0.6),
  );
}

export function drawCirrus(count: number, bounds: Bounds, color: string): string {
  return scatterItems(count, bounds, (x, y, size) =>
    drawGroup({x, y, scale: 0.6 + size}, [
      drawShape('M-170 0q70-4 100-12t70-6q30 10 170 18q-170 10-340 0', color),
    ]),
  );
}

export function drawRidge(baseline: number, height: number, paint: Paint): string {
  const points = repeatItems(16, (x, noise) => {
    const peaks =
      1.4 - Math.abs(Math.sin(x / 150 + baseline)) - 0.4 * Math.abs(Math.sin(x / 53 + height));
    return `L${x} ${baseline - height * (peaks + noise * 0.07)}`;
  });
  return drawGround(`M0 ${baseline}${points}`, paint);
}

export function drawWaves(baseline: number, length: number, paint: Paint): string {
  const crests = repeatItems(
    length,
    (x, noise) =>
      `Q${x + length * 0.55} ${baseline + length * 0.14} ${x + length} ${baseline - noise * length * 0.16}`,
  );
  return (
    drawGround(`M0 ${baseline}${crests}`, paint) +
    drawLine(`M0 ${baseline}${crests}`, '#c8fff0', 1.5, 0.3)
  );
}

export function drawRipples(bounds: Bounds, color: string): string {
  return scatterItems(60, bounds, (x, y, size) =>
    drawLine(`M${x - size * 22} ${y}h${8 + size * 44}`, color, 1.6, 0.2 + size * 0.5),
  );
}

export function drawPine(x: number, y: number, scale: number, color: string): string {
  return drawGroup({x, y, scale}, [
    drawShape(
      'M0-100l8 22-4-1 10 21-6-2 12 23-7-2 14 25-25-4v30h-4v-30l-25 4 14-25-7 2 12-23-6 2 10-21-4 1z',
      color,
    ),
  ]);
}

/** The trees are shortest at the center, which frames the scene's subject. */
export function drawForest(baseline: number, scale: number, color: string): string {
  const trees = repeatItems(22 * scale, (x, noise) =>
    drawPine(
      x,
      baseline + 30 * scale,
      scale * (0.4 + noise * 0.5 + Math.abs(x - 640) / 640),
      color,
    ),
  );
  return trees + drawGround(`M0 ${baseline}H1280`, color);
}

export function drawBirds(count: number, bounds: Bounds, color: string): string {
  return scatterItems(count, bounds, (x, y, size) =>
    drawGroup({x, y, scale: 0.5 + size, rotation: (x % 50) - 25}, [
      drawShape('M-15-5Q-6-9 0-1Q6-10 16-8Q6-5 0 4Q-6-4-15-5', color),
    ]),
  );
}
