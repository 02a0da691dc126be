import type {Feature} from '../feature';

export const savedSearchesFeature: Feature = {};
