import {TitleScreen} from '../../screens/Title/TitleScreen';
import {PersonScreen} from '../../screens/Person/PersonScreen';
import {StudioScreen} from '../../screens/Studio/StudioScreen';
import {NotFoundScreen} from '../../screens/NotFound/NotFoundScreen';
import type {ScreenDefinitions} from '../screenDefinition';

export type CatalogueRoutes = {
  Title: {id: string};
  Person: {id: string};
  Studio: {id: string};
  NotFound: undefined;
};

export const CATALOGUE_SCREENS: ScreenDefinitions<CatalogueRoutes> = {
  Title: {component: TitleScreen, path: 'title/:id', isDetail: true},
  Person: {component: PersonScreen, path: 'person/:id', isDetail: true},
  Studio: {component: StudioScreen, path: 'studio/:id', isDetail: true},
  NotFound: {component: NotFoundScreen, path: '*'},
};
