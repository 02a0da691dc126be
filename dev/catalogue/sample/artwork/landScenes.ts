import {drawBareTree, drawCamel, drawCloakedFigure, drawFox, drawRider} from './figures';
import {
  CANVAS,
  drawBirds,
  drawCirrus,
  drawForest,
  drawGround,
  drawPine,
  drawRidge,
  drawSky,
  drawStars,
  repeatItems,
  scatterItems,
  type Scene,
} from './scenery';
import {drawCircle, drawGlow, drawLine, drawRectangle, drawShape} from './svg';

export const WINTER_SCENE: Scene = {
  lettering: {prefix: 'THE WINTER', title: 'ASSIZE', color: '#16283c', weight: 1, tracking: 7},
  drawLayers: () => [
    drawSky(520, ['#6c8cac', '#c4d2dc', '#fbeee0']),
    drawCircle(690, 150, 84, ['#d8382c', '#f08060']),
    drawRidge(340, 150, ['#ffffff', '#9cb4cc', '#9cb4cc']),
    drawRidge(421, 110, ['#6484a8', '#dce6ee', '#dce6ee']),
    drawForest(460, 0.8, '#7894b0'),
    drawShape(
      'M640 510v-54l30-26v-44l14-56 14 56v44h44l24 28v52zM540 510v-30l28-22 28 22v30z',
      '#22384f',
    ),
    drawShape('M680 392h8v16h-8zM710 466h8v14h-8zM734 466h8v14h-8zM563 482h10v11h-10z', '#ffd070'),
    drawGround('M0 480Q300 530 640 504T1280 490', ['#ffffff', '#c8d8e8']),
    ...[0, 880].map(left =>
      scatterItems(16, [left, 520, 400, 20], (x, y, size) =>
        drawPine(x, y + size * 90, 1.3 + size * 2.2, size > 0.4 ? '#16283c' : '#3c5874'),
      ),
    ),
    drawShape('M590 626l-90 44h70l72-44z', ['#6484a880', '#6484a800']),
    drawCloakedFigure({x: 620, y: 628, scale: 1.35}, '#c4241c'),
    scatterItems(320, CANVAS, (x, y, size) => drawCircle(x, y, 0.8 + size * 2.2, '#fff', 0.8)),
  ],
};

export const DESERT_SCENE: Scene = {
  lettering: {prefix: 'A MAP OF', title: 'DRY RIVERS', color: '#ffe2b0', weight: 1, tracking: 3.4},
  drawLayers: () => [
    drawSky(520, ['#7a1c3c', '#dc4a2c', '#ff9a3c', '#ffd88a']),
    drawGlow(640, 310, 520, '#ffe8a8', 0.8),
    drawCircle(640, 300, 200, ['#fffbe6', '#ffd070']),
    drawCirrus(8, [0, 40, 1280, 260], '#e8583070'),
    drawGround('M0 420Q140 360 300 420T700 450Q980 350 1100 390T1280 400', ['#f59a4c', '#c8502c']),
    drawGround('M0 520Q300 440 640 446T1280 500', ['#d85c28', '#8a2428']),
    drawCamel({x: 500, y: 450, scale: 0.9}, '#3c0e20'),
    drawCamel({x: 604, y: 447, scale: 0.95}, '#3c0e20'),
    drawCamel({x: 714, y: 449}, '#3c0e20'),
    drawCloakedFigure({x: 808, y: 453, scale: 0.6}, '#3c0e20'),
    drawShape('M860 455q-190 40-60 80t-200 110h680V500q-200-34-420-45', '#6c1a2c', 0.6),
    drawGround('M0 600Q200 500 380 540T800 630T1280 590', ['#f07c34', '#701c28']),
    drawGround('M0 600Q200 500 380 540q-120 30 20 76T1280 690', ['#5c1630', '#240818']),
  ],
};

export const FOX_SCENE: Scene = {
  lettering: {
    prefix: 'THE FOX WHO KEPT',
    title: 'THE MOON',
    color: '#fff1c4',
    weight: 2,
    tracking: 3.4,
    isRounded: true,
  },
  drawLayers: () => [
    drawSky(620, ['#0c1048', '#24308c', '#4a6cc8', '#9ad0e8']),
    drawStars(600),
    drawGlow(680, 190, 480, '#fff1c4', 0.85),
    drawCircle(680, 196, 166, ['#fffdf0', '#ffe29a']),
    drawLine('M604 190q20 20 42 0M714 190q20 20 42 0M656 252q24 20 48 0', '#d09a58', 5),
    drawGlow(598, 236, 50, '#ff9a80', 0.7),
    drawGlow(762, 236, 50, '#ff9a80', 0.7),
    drawForest(520, 1.2, '#3c58b0'),
    drawForest(580, 2.4, '#1e2c7c'),
    drawGround('M0 720Q300 690 460 590T800 600T1280 720', ['#14506c', '#080c34', '#080c34']),
    drawFox({x: 610, y: 566, scale: 1.2}),
    scatterItems(
      46,
      [100, 400, 1080, 260],
      (x, y, size) => drawGlow(x, y, 8 + size * 16, '#e8ff8a') + drawCircle(x, y, 1 + size, '#fff'),
    ),
  ],
};

export const FARMHOUSE_SCENE: Scene = {
  lettering: {title: 'HARROW ACRE', color: '#f4e4d0', weight: 0.9, tracking: 2.4, stretch: 1.9},
  drawLayers: () => [
    drawSky(540, ['#0c0206', '#4c060e', '#c01818', '#ff6a30']),
    drawGlow(640, 260, 380, '#ff8a50', 0.7),
    drawCircle(640, 250, 160, ['#ffe4c0', '#ff7a48']),
    drawCirrus(16, [0, -40, 1280, 340], '#28030ab0'),
    drawForest(510, 0.5, '#58080e'),
    drawGround('M0 540Q640 450 1280 540', ['#30040a', '#080104', '#080104']),
    repeatItems(64, x =>
      drawShape(`M${480 + x / 4} 504L${x * 3 - 1280} 720h34z`, ['#d0281870', '#d0281800']),
    ),
    drawShape(
      'M520 504V392h-14l44-62h14v-38h18v38h16l58-92 62 102h-10v50h40l36 44h-14v70z',
      '#080104',
    ),
    drawShape(
      'M544 400h20v32h-20zM586 400h20v32h-20zM664 400h20v32h-20zM724 444h20v28h-20zM628 450h26v50h-26z',
      '#58080e',
    ),
    drawGlow(656, 326, 80, '#ffd070', 0.8),
    drawRectangle([642, 304, 28, 42], '#ffe9a0'),
    drawShape('M648 346q0-14 5-16a6 7 0 1 1 7 0q5 2 5 16z', '#080104'),
    drawBareTree({x: 860, y: 516, scale: 1.1, rotation: 4}, '#080104'),
    drawBirds(13, [380, 100, 230, 190], '#080104'),
  ],
};

export const CANYON_SCENE: Scene = {
  lettering: {
    prefix: 'ELEVEN MILES TO',
    title: 'MERCY',
    color: '#ffd98a',
    weight: 2.4,
    tracking: 7,
  },
  drawLayers: () => [
    drawSky(520, ['#0a4c5c', '#1c9494', '#a8d8b0', '#ffe890']),
    drawGlow(640, 450, 420, '#fffbd8'),
    drawCirrus(12, [0, -40, 1280, 340], '#fff0c8a0'),
    drawGround('M0 490h60l20-60h70l16 60h330l14-36h30l12 36h230l12-50h16l10 50h460', [
      '#eaa868',
      '#c85430',
    ]),
    drawShape(
      'M120 540l110-110 14-200 22-14h130l16 24 6 110 10-2 4-90h18l12 176 100 106zM740 540l96-100 10-180h20l8 90 12-4 8-150 24-16h170l20 30 12 220 140 110z',
      ['#d85028', '#8c2820'],
    ),
    drawShape(
      'M120 540l110-110 14-200 22-14h60l-12 120 14 100-50 104zM1000 180h88l20 30 12 220 140 110h-210l-44-106 12-130z',
      '#48142a',
      0.5,
    ),
    drawGround('M0 536H1280', ['#d8743c', '#581820']),
    drawGround('M0 660l300-24 150-44 70-26h230l60 40 170 34 300 20', ['#30101c', '#180810']),
    drawLine(
      'M930 640V500M930 580q-34 0-34-44M930 560q32 0 32-40M220 650V560M220 616q24 0 24-32',
      '#30101c',
      16,
    ),
    drawRider({x: 636, y: 566, scale: 1.9}, '#240c18'),
    drawBirds(4, [560, 140, 180, 100], '#240c18'),
  ],
};
