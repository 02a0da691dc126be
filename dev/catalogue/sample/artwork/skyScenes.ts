import {drawBalloon, drawSuitedFigure, drawTram} from './figures';
import {
  CANVAS,
  drawCirrus,
  drawGround,
  drawRidge,
  drawSky,
  drawStars,
  repeatItems,
  scatterItems,
  type Scene,
} from './scenery';
import {
  drawCircle,
  drawGlow,
  drawGroup,
  drawLine,
  drawRectangle,
  drawShape,
  type Paint,
} from './svg';

function drawSkyline(baseline: number, width: number, paint: Paint, windowColor: string): string {
  return repeatItems(width, (left, noise) => {
    const top = Math.round(baseline - noise * 150 - Math.abs(left - 620) * 0.36);
    const tower = `M${left} 840V${top}h10v-12h10l2 ${-noise * 50}l2 ${noise * 50}H${left + width - 16}v12h10V840z`;
    const windows = scatterItems(width, [8, 14, width - 22, 380], (x, y, size) =>
      drawRectangle([left + x - (x % 8), top + y - (y % 14), 4, 7], windowColor, 0.2 + size * 0.8),
    );
    return drawShape(tower, paint) + windows;
  });
}

export const TRAM_SCENE: Scene = {
  lettering: {
    prefix: 'NIGHT LINE',
    title: 'NINE',
    color: '#6ff5ea',
    weight: 1.4,
    tracking: 12,
    isRounded: true,
  },
  drawLayers: () => [
    drawRectangle(CANVAS, ['#0e0630', '#4a1278', '#e0388c', '#ff9a6a', '#ff9a6a']),
    drawStars(320),
    drawGlow(640, 240, 400, '#ff8ab0', 0.8),
    drawCircle(640, 240, 170, ['#fff0d0', '#ff6a9c']),
    drawCirrus(8, [0, 60, 1280, 220], '#7a1c8890'),
    drawSkyline(420, 46, ['#8a2490', '#ff6a8c'], '#ffd0d8'),
    drawSkyline(540, 78, ['#2c0e5c', '#8a2080'], '#6ff5ea'),
    drawLine('M0 290Q320 322 630 303T1280 290', '#120726', 2),
    drawTram({x: 640, y: 500, scale: 1.2}),
    repeatItems(160, x =>
      drawShape(`M${x - 81} 500h162V840h-19V600a62 62 0 0 0-124 0V840h-19z`, '#120726'),
    ),
    drawGround('M0 560H1280', ['#12072600', '#120726', '#120726']),
  ],
};

function drawRings(half: 'near' | 'far'): string {
  const sweep = half === 'far' ? 1 : 0;
  const drawRing = (inner: number, outer: number, color: string): string =>
    drawShape(
      `M${-outer} 0A${outer} ${outer / 5} 0 0 ${sweep} ${outer} 0H${inner}A${inner} ${inner / 5} 0 0 ${1 - sweep} ${-inner} 0z`,
      color,
    );
  return (
    drawRing(270, 310, '#7c5450') + drawRing(314, 410, '#f4d8ac') + drawRing(424, 480, '#b88868')
  );
}

export const ORBIT_SCENE: Scene = {
  lettering: {prefix: 'THE SLOWEST', title: 'ORBIT', color: '#ffe9c8', weight: 0.6, tracking: 10},
  drawLayers: () => [
    drawSky(620, ['#02030c', '#080e28', '#1c2c54', '#6a6488']),
    drawStars(700),
    drawGlow(620, 200, 520, '#ffb070', 0.55),
    drawGroup({x: 640, y: 230, rotation: -18}, [
      drawGroup({x: 0, y: 1}, [drawRings('far')]),
      drawCircle(0, 0, 215, [
        '#fff4dc',
        '#ffd9a0',
        '#f0a860',
        '#ffd090',
        '#e08850',
        '#e8a068',
        '#a8503c',
        '#60304a',
        '#241c40',
        '#141838',
      ]),
      drawRings('near'),
    ]),
    drawLine('M520-30q-110 40-150 130', '#bfe8ff', 1.2, 0.5),
    drawGlow(370, 100, 22, '#ffffff'),
    drawRidge(560, 60, ['#9c90ac', '#28284c', '#28284c']),
    drawGlow(640, 560, 260, '#ffd9b0', 0.6),
    drawGround('M0 600l140 30 200-8 160-20 90-18h110l110 26 220 22 250-50', ['#14142c', '#04040e']),
    drawSuitedFigure({x: 640, y: 584, scale: 1.25}, '#0c0c20', '#ffc070'),
  ],
};

function drawCloudBank(baseline: number, radius: number, highlight: string, shade: string): string {
  const getTop = (x: number): number => baseline - Math.abs(x - 640) * 0.14;
  const billows = repeatItems(radius * 1.1, (x, noise) =>
    drawCircle(x, getTop(x), radius * (0.65 + noise * 0.7), [highlight, shade, shade]),
  );
  return billows + drawGround(`M0 ${getTop(0)}L640 ${baseline}L1280 ${getTop(1280)}`, shade);
}

export const BALLOON_SCENE: Scene = {
  lettering: {
    prefix: 'THE CLOUD',
    title: 'REGATTA',
    color: '#1c3c7c',
    weight: 1.9,
    tracking: 3.4,
    isRounded: true,
  },
  drawLayers: () => [
    drawSky(640, ['#1c64c8', '#58b0ec', '#bce4f4', '#ffe4c0']),
    drawGlow(760, 500, 420, '#fffbe0'),
    drawCirrus(9, [0, -60, 1280, 400], '#ffffff50'),
    drawBalloon({x: 1090, y: 170, scale: 0.5}, '#7a4cc8', '#ffd9e8'),
    drawBalloon({x: 190, y: 230, scale: 0.6}, '#f08a24', '#fff4dc'),
    drawBalloon({x: 420, y: 70, scale: 0.3}, '#e8508c', '#fff4dc'),
    drawCloudBank(560, 44, '#fff6e8', '#c4bce8'),
    drawBalloon({x: 410, y: 400, scale: 0.55}, '#109c94', '#fff4dc'),
    drawBalloon({x: 872, y: 370, scale: 0.68}, '#1c3c7c', '#ffc83c'),
    drawCloudBank(640, 66, '#fff6e8', '#f4c4cc'),
    drawBalloon({x: 640, y: 220, scale: 1.7, rotation: 3}, '#e43c30', '#fff4dc'),
    drawCloudBank(730, 90, '#ffffff', '#ffeadc'),
  ],
};
