import {createDocument, drawCircle, drawGlow, drawLine, drawRectangle, drawShape} from './svg';

const INK = '#24141c';

/** Each style has a path behind the head and a path over the forehead. */
const HAIRSTYLES = {
  long: [
    'M84 150C74 32 226 32 216 150q4 70 22 130H62q18-60 22-130',
    'M94 160C78 44 222 44 206 160q-10-44-44-62q-20 36-68 62',
  ],
  bob: [
    'M82 150C76 44 224 44 218 150q8 50-6 74H88q-14-24-6-74',
    'M92 150C80 54 220 54 208 150l-10-26q-50 4-96 0z',
  ],
  afro: [
    'M150 36a40 40 0 0 1 52 18a40 40 0 0 1 32 54a42 42 0 0 1-6 66q-8 30-40 28h-76q-32 2-40-28a42 42 0 0 1-6-66a40 40 0 0 1 32-54a40 40 0 0 1 52-18',
    'M94 150C84 56 216 56 206 150q-10-48-56-48t-56 48',
  ],
  bun: [
    'M150 28a30 28 0 0 1 0 56a30 28 0 0 1 0-56',
    'M94 158C74 44 226 44 206 158q-12-40-56-58q-44 18-56 58',
  ],
  quiff: [
    '',
    'M96 158q-16-52 6-70q10-36 60-30q24 2 40-4q4 16-2 28q18 22 4 76l-10-42q-44 6-80-8q-12 14-18 50',
  ],
  cropped: ['', 'M96 152C80 46 220 46 204 152l-10-38q-44-18-88 0z'],
  receding: ['', 'M97 162q-14-46 14-66q-6 26-6 58zM203 162q14-46-14-66q6 26 6 58z'],
} as const;

const ACCESSORIES = {
  beard: (hair: string) =>
    drawShape(
      'M97 160q6 30 24 32q29-16 58 0q18-2 24-32q4 82-53 86q-57-4-53-86M132 200q18 22 36 0q-18-6-36 0',
      hair,
    ),
  glasses: () =>
    drawLine(
      'M144 152a17 16 0 1 0 0 1q6-6 12 0a17 16 0 1 0 0-1M110 150l-12-3M190 150l12-3',
      INK,
      3,
    ),
  earrings: () => drawLine('M95 176a9 11 0 1 0 1 0M204 176a9 11 0 1 0 1 0', '#ffc83c', 3.5),
  lipstick: () => drawShape('M133 198q10-6 17-3q7-3 17 3q-17 22-34 0', '#b82c3c'),
};

type Portrait = [
  skin: string,
  hair: string,
  clothing: string,
  background: string,
  hairstyle: keyof typeof HAIRSTYLES,
  ...accessories: (keyof typeof ACCESSORIES)[],
];

export const PORTRAITS = new Map<string, Portrait>([
  ['Lmaritvellacourt', ['#f4cdb0', '#e8e0d4', '#1c2434', '#2a8088', 'bob', 'glasses']],
  ['Lisaurapenhallow', ['#f8d0b4', '#b8441c', '#e8b030', '#1c5468', 'long', 'lipstick']],
  ['Ltobiahokonmere', ['#845034', '#1c1214', '#1c3c6c', '#e09c3c', 'cropped', 'beard']],
  ['Lanselthornquist', ['#ecbc9c', '#ecece8', '#384838', '#7090a8', 'receding', 'beard']],
  ['Ljuniacastellmar', ['#d09468', '#28161c', '#f4e8d8', '#c8483c', 'long', 'earrings']],
  ['Lrenzotakamorivale', ['#e8bc90', '#181820', '#683050', '#88b098', 'quiff']],
  ['Lodalysfenwright', ['#945c3c', '#c8c4c8', '#e06c30', '#583c88', 'afro', 'earrings']],
  ['Lpimlarkspur', ['#fcd8c0', '#d87428', '#2c7858', '#90c0e0', 'quiff']],
  ['Ldevikaashgrove', ['#b87c50', '#1c1018', '#108c88', '#e88098', 'bun', 'earrings', 'lipstick']],
  ['Lcaspiandunmorrow', ['#ecb898', '#6c4c38', '#282830', '#a85c44', 'quiff', 'beard']],
  ['Lnoorhalvaren', ['#d8a478', '#34204c', '#d8405c', '#f0c860', 'bob', 'lipstick']],
  ['Lemericsowanderoth', ['#a86c44', '#24181c', '#c89030', '#3c60a8', 'cropped', 'glasses']],
  ['Lsuzumeharrowgate', ['#f4d0ac', '#181824', '#34489c', '#f09c74', 'bun', 'glasses']],
  ['Lleopoldmarrowby', ['#e8b094', '#98949c', '#7c2434', '#c8b888', 'receding', 'glasses']],
  ['Lzanelebrightwater', ['#74442c', '#181014', '#f4c430', '#38987c', 'afro', 'lipstick']],
  ['Lottiliequillfeather', ['#f4d0bc', '#b8b4c0', '#24545c', '#b078a8', 'bun', 'earrings']],
]);

export function drawPortrait(portrait: Portrait): string {
  const [skin, hair, clothing, background, hairstyle, ...accessories] = portrait;
  const [backHair, frontHair] = HAIRSTYLES[hairstyle];
  return createDocument([14, 22, 272, 290], 640, [
    drawRectangle([0, 0, 300, 340], background),
    drawGlow(150, 140, 240, '#ffffff', 0.45),
    drawShape(backHair, hair),
    drawShape('M30 340q2-66 62-78l34-12h48l34 12q60 12 62 78z', clothing),
    drawShape('M128 200h44l3 52q-25 32-50 0z', skin),
    drawShape('M128 210h44l1 22q-20 18-46 8z', INK, 0.2),
    drawLine('M122 252q28 38 56 0', INK, 7, 0.25),
    drawCircle(97, 164, 11, skin),
    drawCircle(203, 164, 11, skin),
    drawShape('M98 140C98 62 202 62 202 140v24c0 40-28 66-52 66s-52-26-52-66z', skin),
    drawShape('M176 88q26 16 26 52v24c0 40-28 66-52 66q52-40 26-142', INK, 0.08),
    drawGlow(118, 182, 24, '#e85048', 0.35),
    drawGlow(182, 182, 24, '#e85048', 0.35),
    drawShape('M117 155q10-11 21 0q-10 7-21 0M162 155q11-11 21 0q-11 7-21 0', '#fff'),
    drawCircle(128, 154, 4.5, INK),
    drawCircle(172, 154, 4.5, INK),
    drawLine('M116 155q11-11 22-1M162 154q11-10 22 1', INK, 2),
    drawLine('M115 139q11-7 23-2M162 137q12-5 23 2', hair, 4),
    drawLine('M153 160l5 20q-7 6-15 1', INK, 2.5, 0.3),
    drawShape(frontHair, hair),
    ...accessories.map(accessory => ACCESSORIES[accessory](hair)),
    drawLine('M136 199q14 8 28 0', '#6c2028', 2.5),
  ]);
}
