import {
  CANYON_SCENE,
  DESERT_SCENE,
  FARMHOUSE_SCENE,
  FOX_SCENE,
  WINTER_SCENE,
} from './artwork/landScenes';
import {drawLettering} from './artwork/lettering';
import {drawLogo, LOGOS} from './artwork/logos';
import {drawPortrait, PORTRAITS} from './artwork/portraits';
import {getNoise, type Scene} from './artwork/scenery';
import {BALLOON_SCENE, ORBIT_SCENE, TRAM_SCENE} from './artwork/skyScenes';
import {createDocument} from './artwork/svg';
import {
  AURORA_SCENE,
  LANTERN_SCENE,
  LIGHTHOUSE_SCENE,
  SUNKEN_TOWN_SCENE,
} from './artwork/waterScenes';

const IMAGE_PATH = /^(\w+)\/(\w+)(?:\/(\d+)-(\d+))?$/;

const SCENES = new Map<string, Scene>([
  ['tt9900000001', LIGHTHOUSE_SCENE],
  ['tt9900000002', SUNKEN_TOWN_SCENE],
  ['tt9900000003', AURORA_SCENE],
  ['tt9900000004', TRAM_SCENE],
  ['tt9900000005', WINTER_SCENE],
  ['tt9900000006', DESERT_SCENE],
  ['tt9900000007', ORBIT_SCENE],
  ['tt9900000008', FOX_SCENE],
  ['tt9900000009', LANTERN_SCENE],
  ['tt9900000010', FARMHOUSE_SCENE],
  ['tt9900000011', CANYON_SCENE],
  ['tt9900000012', BALLOON_SCENE],
]);

function drawBackdrop(scene: Scene): string {
  return createDocument([0, 0, 1280, 720], 1920, scene.drawLayers());
}

function drawPoster(scene: Scene): string {
  const lettering = drawLettering(scene.lettering, 640, 716, 520);
  return createDocument([320, -120, 640, 960], 640, [...scene.drawLayers(), lettering]);
}

/** A still is a crop of the series' scene, at an offset that depends on the episode. */
function drawStill(scene: Scene, season: number, episode: number): string {
  const x = 200 + 400 * getNoise(season, episode);
  const y = 60 + 320 * getNoise(episode, -season);
  return createDocument([x, y, 480, 270], 640, scene.drawLayers());
}

function drawImage(path: string): string | undefined {
  const [, type, id = '', season = 0, episode = 0] = IMAGE_PATH.exec(path) ?? [];
  const scene = SCENES.get(id);
  const portrait = PORTRAITS.get(id);
  const logo = LOGOS.get(id);
  switch (type) {
    case 'backdrop':
      return scene && drawBackdrop(scene);
    case 'poster':
      return scene && drawPoster(scene);
    case 'still':
      return scene && drawStill(scene, Number(season), Number(episode));
    case 'portrait':
      return portrait && drawPortrait(portrait);
    case 'logo':
      return logo && drawLogo(logo);
    default:
      return undefined;
  }
}

/** Returns the SVG document of a sample image, or null if `path` names none. */
export async function readSampleImage(path: string): Promise<Buffer | null> {
  const document = drawImage(path);
  return document ? Buffer.from(document) : null;
}
