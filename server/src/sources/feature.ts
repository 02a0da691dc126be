import type {Feature} from '../feature';

export const sourcesFeature: Feature = {};
