import {drawLettering} from './lettering';
import {createDocument, drawShape} from './svg';

const INK = '#14141c';

interface Logo {
  wordmark: string;
  symbolPath: string;
}

export const LOGOS = new Map<string, Logo>([
  [
    'Lterntidepictures',
    {
      wordmark: 'TERN AND TIDE',
      symbolPath:
        'M130 40q76-14 108 50q30-74 116-74q-70 26-92 92l26 10-40 6-44 26 14-36q-24-58-88-74M140 166q25-22 50 0t50 0 50 0 50 0v14q-25 22-50 0t-50 0-50 0-50 0z',
    },
  ],
  [
    'Lninthsummitfilms',
    {
      wordmark: 'NINTH SUMMIT',
      symbolPath: 'M110 184l70-100 20 26 48-94 122 168zM248 46l-28 56 22-12 14 22 12-22 18 8z',
    },
  ],
  [
    'Lstudiomoonfox',
    {
      wordmark: 'MOONFOX',
      symbolPath:
        'M170 16l50 48h40l50-48 14 104-84 70-84-70zM192 108l12 20 22 4zM288 108l-34 24 22-4z',
    },
  ],
  [
    'Lhalcyonone',
    {
      wordmark: 'HALCYON',
      symbolPath: 'M240 16a86 86 0 0 1 0 172a86 86 0 0 1 0-172M238 52l-34 22v24l26-14v68h30V52z',
    },
  ],
]);

export function drawLogo({wordmark, symbolPath}: Logo): string {
  return createDocument([0, 0, 480, 300], 640, [
    drawShape(symbolPath, INK),
    drawLettering({title: wordmark, color: INK, weight: 2, tracking: 4}, 240, 222, 420),
  ]);
}
