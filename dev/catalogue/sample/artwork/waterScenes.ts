import {
  drawCloakedFigure,
  drawLighthouse,
  drawSchooner,
  drawSuitedFigure,
  drawWhale,
} from './figures';
import {
  CANVAS,
  drawBirds,
  drawCirrus,
  drawGround,
  drawRidge,
  drawRipples,
  drawSky,
  drawStars,
  drawWaves,
  repeatItems,
  scatterItems,
  type Scene,
} from './scenery';
import {drawCircle, drawGlow, drawGroup, drawRectangle, drawShape, type Transform} from './svg';

function drawBeam(transform: Transform): string {
  const cones = [40, 80, 130].map(spread =>
    drawShape(`M-8 0h16L${spread} 900H${-spread}z`, ['#fff0b090', '#ffe9a030', '#b0ffe000']),
  );
  return drawGroup(transform, cones);
}

export const LIGHTHOUSE_SCENE: Scene = {
  lettering: {title: 'SALTLIGHT', color: '#ffe9b0', weight: 1.3, tracking: 3.6},
  drawLayers: () => [
    drawSky(510, ['#030c1c', '#07263c', '#0f5566', '#58b0a0']),
    drawStars(480),
    drawGlow(520, 500, 460, '#ffe2a0', 0.8),
    drawCirrus(12, [0, 250, 1280, 200], '#0a3a4e80'),
    drawBeam({x: 730, y: 156, rotation: 82}),
    drawBeam({x: 730, y: 156, rotation: -98, scale: 0.7}),
    drawRidge(512, 30, '#1c6870'),
    drawGround('M0 510H1280', ['#2d8c88', '#062432', '#031018']),
    drawRipples([360, 514, 280, 60], '#ffe9b0'),
    drawSchooner({x: 470, y: 516, scale: 0.95}, '#06202c', ['#fffaf0', '#ffe2a0']),
    drawLighthouse({x: 730, y: 424, scale: 1.1}),
    drawShape(
      'M540 620l26-58 22-6 16-36 26-8 8-40 14-4 6-30 24-16h160l20 14 6 30 22 8 8 34 30 4 14-20 20 42 34 16 30 70z',
      ['#0d3442', '#031018'],
    ),
    drawShape(
      'M682 422l-24 16-6 30-14 4-8 40-26 8-16 36 42-18 26-8 18-62 36-46zM770 440l-26 34-6 60 22-44zM830 470l-20 44 4 40 14-44zM942 492l-14 20 6 36z',
      '#58b0a0',
      0.3,
    ),
    drawBirds(7, [800, 240, 200, 110], '#e8f6ee'),
    drawWaves(576, 70, ['#15636e', '#031018']),
    drawWaves(614, 120, ['#0b4152', '#031018']),
    drawWaves(668, 190, ['#062836', '#020a10']),
  ],
};

function drawSunkenHouses(baseline: number, width: number, color: string): string {
  return repeatItems(width, (x, noise) =>
    drawShape(
      `M${x} 840V${baseline - noise * 70}l${width / 2} ${-width / 2}l${width / 2} ${width / 2}V840z`,
      color,
    ),
  );
}

export const SUNKEN_TOWN_SCENE: Scene = {
  lettering: {
    prefix: 'SALTLIGHT',
    title: 'THE DROWNED BELL',
    color: '#c8fff0',
    weight: 1.4,
    tracking: 3,
  },
  drawLayers: () => [
    drawRectangle(CANVAS, ['#9af5dc', '#22b0c0', '#0c64a0', '#082c66', '#030d28']),
    drawGlow(600, -60, 520, '#f0fff0', 0.8),
    repeatItems(130, (x, noise) =>
      drawShape(`M${400 + x / 3} -120h${10 + noise * 20}L${x * 1.3 - 100 + noise * 90} 660h-90z`, [
        '#ffffff48',
        '#ffffff00',
      ]),
    ),
    scatterItems(110, [60, 300, 1160, 130], (x, y, size) =>
      drawGroup({x, y: y + 60 * Math.sin(x / 170), scale: 0.4 + size * 0.7}, [
        drawShape('M-10 0q8-6 16 0l5-4v8l-5-4q-8 6-16 0', '#b8fff0', 0.5),
      ]),
    ),
    drawWhale({x: 630, y: 180, scale: 1.1, rotation: -10}),
    drawSunkenHouses(600, 54, '#0a3470'),
    drawGlow(690, 490, 320, '#7af0e0', 0.8),
    drawShape('M664 840V452h-8l48-132 48 132h-8v110h90l40 44V840z', ['#051a44', '#030d28']),
    drawGlow(704, 500, 90, '#ffc860', 0.85),
    drawShape('M680 536v-46a24 24 0 0 1 48 0v46z', ['#fff6cf', '#ffb840']),
    drawShape(
      'M702 466h4v16q10 2 10 18q0 10 6 16h-14a4 4 0 0 1-8 0h-14q6-6 6-16q0-16 10-18z',
      '#5a2c10',
    ),
    drawSuitedFigure({x: 530, y: 520, scale: 0.9, rotation: 18}, '#04143a', '#ffd98a'),
    scatterItems(14, [540, 330, 30, 96], (x, y, size) =>
      drawCircle(x, y, 1.5 + size * 3, '#e0fff8', 0.6),
    ),
    drawSunkenHouses(700, 96, '#030d28'),
  ],
};

function drawAurora(baseline: number, phase: number, color: string): string {
  return repeatItems(3, (x, noise) => {
    const bottom = baseline + 70 * Math.sin(x / 170 + phase) + 22 * Math.sin(x / 55) - x / 9;
    const height = 230 + noise * 60 + 50 * Math.sin(x / 31);
    return drawRectangle(
      [x - 6, bottom - height, 12, height],
      ['#a050ff00', '#a050ff0c', `${color}10`, `${color}24`, `${color}58`, `${color}00`],
    );
  });
}

function drawIceberg(transform: Transform): string {
  return drawGroup(transform, [
    drawShape('M-120 0l30-80 30-12 40-88 44 56 26-8 70 132z', ['#e4fff8', '#62b4d0']),
    drawShape('M-20-180l10 90-26 30 20 60h136l-70-132-26 8zM-90-80l14 80h-44z', '#16307a', 0.55),
    drawShape('M-120 0l100 120 140-120z', ['#8fe0e060', '#8fe0e000']),
  ]);
}

export const AURORA_SCENE: Scene = {
  lettering: {
    prefix: 'SALTLIGHT',
    title: 'TRUE NORTH',
    color: '#f0fff8',
    weight: 1.3,
    tracking: 3.4,
  },
  drawLayers: () => [
    drawSky(530, ['#08062a', '#141456', '#12407a', '#2aa8a0']),
    drawStars(600),
    drawAurora(250, 2.4, '#ff6ad0'),
    drawAurora(400, 0.6, '#4dffb0'),
    drawRidge(530, 46, ['#5aa8c8', '#12306a']),
    drawGround('M0 530H1280', ['#1a8890', '#0a1c50', '#05061e']),
    drawIceberg({x: 130, y: 550, scale: 0.8}),
    drawIceberg({x: 350, y: 580, scale: 1.3}),
    drawIceberg({x: 930, y: 560, scale: 1}),
    drawIceberg({x: 1170, y: 610, scale: 1.7}),
    drawRipples([480, 540, 360, 100], '#7dffd0'),
    drawGlow(750, 540, 190, '#ffc860', 0.7),
    drawSchooner({x: 630, y: 580, scale: 1.65}, '#05061e', ['#fff6e0', '#ffae5c']),
  ],
};

function drawLantern(x: number, y: number, size: number): string {
  return drawGroup({x, y, scale: 0.16 + size ** 4 * 1.1, rotation: (x % 20) - 10}, [
    drawGlow(0, 4, 70, '#ffa040', 0.7),
    drawShape('M-17-16q17-16 34 0l-5 36q-12 5-24 0z', ['#ff8a3c', '#ffd070', '#fffbe0']),
  ]);
}

export const LANTERN_SCENE: Scene = {
  lettering: {
    prefix: 'NINE HUNDRED',
    title: 'LANTERNS',
    color: '#ffe0b0',
    weight: 0.8,
    tracking: 3.4,
  },
  drawLayers: () => [
    drawSky(500, ['#1c0f3c', '#54206a', '#c04a7c', '#ffb08a']),
    drawCirrus(9, [0, 240, 1280, 180], '#ffc0b040'),
    drawShape('M180 500Q480 420 600 232l26 8 20-8 30 4Q800 420 1100 500z', ['#4a2a78', '#a04a86']),
    drawShape(
      'M600 232l26 8 20-8 30 4q24 38 56 70l-40-16 4 32-34-34-18 40-18-42-34 32 4-32-48 20q32-34 56-74',
      ['#fff0f0', '#f0a8c0'],
    ),
    drawRidge(506, 36, '#3c1a5c'),
    drawGround('M0 504H1280', ['#f08a80', '#5c2068', '#1c0c38', '#0e0620']),
    drawRipples([100, 510, 1080, 130], '#ffc890'),
    drawRipples([620, 604, 90, 36], '#ffe0a0'),
    scatterItems(150, [0, -120, 1280, 590], drawLantern),
    drawCloakedFigure({x: 630, y: 590, scale: 1.1}, '#180a2c'),
    drawShape('M520 572q110 26 240-6q-20 36-60 38h-130q-34-6-50-32', '#180a2c'),
  ],
};
