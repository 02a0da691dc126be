import {
  drawCircle,
  drawGlow,
  drawGroup,
  drawLine,
  drawRectangle,
  drawShape,
  type Paint,
  type Transform,
} from './svg';

const LAMPLIGHT = '#ffd98a';

export function drawLighthouse(transform: Transform): string {
  const iron = '#06161f';
  return drawGroup(transform, [
    drawGlow(0, -242, 190, '#fff0b8', 0.8),
    drawShape('M-38 0l14-220h48l14 220z', ['#fff3d6', '#8fb8b4']),
    drawShape('M-27-176h54l3 44h-60zM-32.5-88h65l3 44h-71z', '#d9482f'),
    drawShape('M8 0l-2-220h18l14 220z', iron, 0.4),
    drawRectangle([-18, -262, 36, 38], '#fffbe8'),
    drawShape(
      'M-34-226h68l-9 13h-50zM-25-260q4-18 23-24l2-16 2 16q19 6 23 24zM20 4v-40l34-22 40 22v40z',
      iron,
    ),
    drawLine('M-33-224v-14h66v14M-18-260v36M18-260v36', iron, 2),
    drawShape('M48-28h12v15h-12zM-9-118h8v16h-8z', LAMPLIGHT),
    drawGlow(0, -242, 70, '#fff0b8'),
  ]);
}

export function drawSchooner(transform: Transform, hull: string, sails: Paint): string {
  return drawGroup(transform, [
    drawShape(
      'M-26-22v-92l-38-20q-2 60-22 108zM-26-120v-34l-32 17zM24-22v-82l-40-16q6 50-4 96zM24-110v-30l-35 17zM30-128q30 50 30 100l-30 6q10-50 0-106M36-132q44 44 66 98l-36 5q-2-54-30-103',
      sails,
    ),
    drawLine('M-24-10v-152M27-10v-136M60-18l48-14', hull, 2.5),
    drawShape('M-80-20q70 12 156-2q-8 16-26 26h-118zM-24-162l-20 4 20 5z', hull),
    drawGlow(72, -27, 36, LAMPLIGHT),
    drawCircle(72, -27, 2.5, '#fff'),
  ]);
}

export function drawWhale(transform: Transform): string {
  return drawGroup(transform, [
    drawShape(
      'M-240 0C-220-42-110-62-20-52Q40-46 78-32l20-12 2 18Q170-8 208-34q-4-34 22-58q4 28 8 44q24 2 50 16q-34 16-62 12C180 40 70 66-40 68S-220 44-240 0',
      ['#0f5c86', '#06224a'],
    ),
    drawShape('M-238 4q70-8 120 18t130 43C-90 76-210 54-238 4', ['#8fe0dc', '#2a86a8']),
    drawLine('M-222 16q70 6 140 36M-204 30q50 10 100 28', '#0b4670', 1.5, 0.6),
    drawShape('M-92 30q14 70 96 112q-18-60-50-110z', ['#0a3a64', '#1c7aa0']),
    drawCircle(-122, 6, 3.5, '#d8fff6'),
  ]);
}

export function drawSuitedFigure(transform: Transform, suit: string, visor: string): string {
  return drawGroup(transform, [
    drawLine('M-6-40l-4 20-2 17M6-40l6 18 1 19', suit, 11),
    drawLine('M-12-68l-8 15-1 13M12-68l10 13 2 12', suit, 8),
    drawLine('M0-64v20', suit, 26),
    drawCircle(0, -86, 13, suit),
    drawGlow(3, -86, 34, visor, 0.7),
    drawCircle(3, -86, 8, visor),
  ]);
}

export function drawCloakedFigure(transform: Transform, cloak: string): string {
  return drawGroup(transform, [
    drawShape(
      'M0-100q12 2 11 18l-2 5q8 6 10 18l12 8-2 5-11-4q2 26 4 42l-14 2v8h-6l-2-8-5 0-2 8h-6v-8q-16 0-28-8q22-22 26-52q2-8 7-12q-6-18 8-22',
      cloak,
    ),
    drawGlow(31, -36, 44, LAMPLIGHT),
    drawRectangle([27, -44, 8, 13], '#fff3c9'),
  ]);
}

export function drawCamel(transform: Transform, color: string): string {
  return drawGroup(transform, [
    drawShape(
      'M-34-48q-4-18 10-24q12-20 26-4q8 10 18 12q10 2 12-14q0-12 10-11l14 5v5l-13 1q0 28-20 32q-10 8-26 6q-14-4-31-8M-20-78l4-24h9l6 26z',
      color,
    ),
    drawLine('M-29-52l-7 28-3 24M-24-50l4 26-2 24M10-48l-2 24-6 24M15-50l9 24 2 26', color, 4.5),
    drawCircle(-11, -107, 6, color),
  ]);
}

export function drawRider(transform: Transform, color: string): string {
  return drawGroup(transform, [
    drawShape(
      'M-38-52q0-18 18-17q16 4 32-1q10-18 26-22l3-7 3 8 16 20-5 6-14-8q-6 14-10 26q-6 12-24 10l-24-3q-18 4-21-12M-34-64q-20-2-20 20q0 12-8 20q20-4 20-32M-18-64l8-34q6-6 14 0l4 32zM-18-110q6 3 9 0l2-9h10l2 9q4 3 10 0q-4 7-17 6q-12 1-16-6',
      color,
    ),
    drawLine(
      'M-29-50l-2 14-8 12-1 24M-22-48l3 12-5 12 5 24M20-44l-1 22-3 22M26-48l14 18-5 18M0-92l10 14 10 2',
      color,
      5.5,
    ),
    drawCircle(-2, -104, 5.5, color),
  ]);
}

export function drawFox(transform: Transform): string {
  const cream = '#fff1dc';
  const brown = '#3a1430';
  return drawGroup(transform, [
    drawShape('M-20 0C-90 10-138-30-118-104C-104-70-60-78-44-36z', ['#ff8a3c', '#c8381e']),
    drawShape('M-118-104q-9 32-1 54l8-12 8 8 2-14 12-8q-20-8-29-28', cream),
    drawShape(
      'M-46 0C-62-50-20-80-12-116l-26-38 32 12-2-34 28 30q16 0 26 6l34-10q-6 26-36 42C56-76 36-50 36-8l8 8z',
      ['#ff8a3c', '#d8431f'],
    ),
    drawShape('M80-150q-6 26-36 42q8 28-6 62q-24-34-18-66q8-18 60-38', cream),
    drawShape('M-30-147l19 8-1 15zM-3-164l15 18-12 4zM22-34h15l-1 26 8 8h-22z', brown),
    drawLine('M24-132q7 2 11-5M-22-44q30 4 26 40', brown, 2, 0.8),
    drawCircle(79, -150, 4, brown),
  ]);
}

export function drawTram(transform: Transform): string {
  const iron = '#120726';
  const windows = [-132, -86, -40, 6, 52, 98].map(x =>
    drawRectangle([x, -88, 36, 40], ['#fff6cf', '#ffb454']),
  );
  const passengers = [-112, -20, 26, 118].map(
    x => drawCircle(x, -68, 6.5, iron) + drawShape(`M${x - 12} -48q0-14 12-14t12 14`, iron),
  );
  return drawGroup(transform, [
    drawGlow(0, -60, 280, '#ffb454', 0.55),
    drawLine('M-10-112l34-26-34-26M-28-164h36', iron, 3),
    ...[-96, -62, 62, 96].map(x => drawCircle(x, -11, 12, iron)),
    drawShape('M-146-14v-68q0-16 14-16h264q14 0 14 16v68z', ['#19c2c0', '#0a5570']),
    drawShape('M-152-96q10-14 52-14l6-8h188l6 8q42 0 52 14zM-152-20h304v8h-304z', iron),
    drawLine('M-144-40h288', LAMPLIGHT, 2),
    ...windows,
    ...passengers,
    drawGlow(148, -32, 70, '#fff6cf'),
  ]);
}

export function drawBalloon(transform: Transform, color: string, stripe: string): string {
  const drawGore = (width: number, paint: Paint): string =>
    drawShape(
      `M0-100C${width * 1.2} -100 ${width * 1.35} 20 ${width * 0.2} 112H${-width * 0.2}C${-width * 1.35} 20 ${-width * 1.2} -100 0-100`,
      paint,
    );
  return drawGroup(transform, [
    drawGore(100, color),
    drawGore(78, stripe),
    drawGore(52, color),
    drawGore(18, stripe),
    drawGore(100, ['#ffffff30', '#40206000', '#40206060']),
    drawLine('M-19 112l7 34M19 112l-7 34', '#4a2a3a', 1.2),
    drawLine('M-5 139v8M5 140v8', '#4a2a3a', 6),
    drawShape('M-15 145h30l-3 19h-24z', '#8a4a32'),
    drawGlow(0, 116, 24, LAMPLIGHT),
  ]);
}

export function drawBareTree(transform: Transform, color: string, depth = 7): string {
  if (depth === 0) {
    return '';
  }
  return drawGroup(transform, [
    drawLine('M0 0q-10-50 0-100', color, 15),
    drawBareTree({x: 0, y: -100, scale: 0.72, rotation: 14 + depth * 2}, color, depth - 1),
    drawBareTree({x: -3, y: -82, scale: 0.68, rotation: -38}, color, depth - 1),
  ]);
}
