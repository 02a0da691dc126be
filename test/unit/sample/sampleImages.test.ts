import sharp from 'sharp';
import {buildSampleCatalogue} from '../../../dev/catalogue/sample/sampleCatalogue';
import {readSampleImage} from '../../../dev/catalogue/sample/sampleImages';

const {titles, entities} = buildSampleCatalogue('2027-03-15');
const references = [
  ...entities.map(entity => entity.image),
  ...titles.flatMap(({readings: {simkl}}) => [
    simkl.poster,
    simkl.backdrop,
    ...(simkl.episodes ?? []).map(episode => episode.still),
  ]),
];
const paths = references.filter(Boolean).map(reference => reference.path);

test('every referenced image rasterizes to a picture that is not blank', async () => {
  for (const path of paths) {
    const pixels = await sharp(await readSampleImage(path))
      .resize(60)
      .raw()
      .toBuffer();
    expect({path, isBlank: new Set(pixels).size < 32}).toEqual({path, isBlank: false});
  }
});

test('no image depends on an installed font', async () => {
  const documents = await Promise.all(paths.map(readSampleImage));
  expect(documents.filter(document => document.includes('<text'))).toEqual([]);
});

test.each([
  ['poster/tt9900000001', 2 / 3],
  ['backdrop/tt9900000001', 16 / 9],
  ['still/tt9900000004/1-1', 16 / 9],
])('%s has the aspect ratio of its type', async (path, expectedRatio) => {
  const {width, height} = await sharp(await readSampleImage(path)).metadata();
  expect(width / height).toBeCloseTo(expectedRatio);
});

test('a logo has a transparent background', async () => {
  const {isOpaque} = await sharp(await readSampleImage('logo/Lterntidepictures')).stats();
  expect(isOpaque).toBe(false);
});

test.each(['', 'poster/tt0133093', 'logo/tt9900000001', 'banner/tt9900000001'])(
  'returns null for the unknown path "%s"',
  async path => {
    expect(await readSampleImage(path)).toBeNull();
  },
);
