import type {Feature} from '../feature';

export const roundsFeature: Feature = {};
