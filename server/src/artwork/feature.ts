import type {Feature} from '../feature';

export const artworkFeature: Feature = {};
