import {CreditsScreen} from '../../screens/Credits/CreditsScreen';
import {EpisodesScreen} from '../../screens/Episodes/EpisodesScreen';
import {PersonScreen, StudioScreen} from '../../screens/Filmography/FilmographyScreen';
import {SharedTitlesScreen} from '../../screens/Filmography/SharedTitlesScreen';
import {NotFoundScreen} from '../../screens/NotFound/NotFoundScreen';
import {TitleScreen} from '../../screens/Title/TitleScreen';
import {WatchSettingsScreen} from '../../screens/WatchSettings/WatchSettingsScreen';
import type {ScreenDefinitions} from '../screenDefinition';

export type CatalogueRoutes = {
  Title: {id: string; section?: 'seasons'};
  Credits: {id: string};
  Episodes: {id: string; season: string};
  Person: {id: string};
  Studio: {id: string};
  SharedTitles: {kind: 'person' | 'studio'; id: string; personId: string};
  WatchSettings: undefined;
  NotFound: undefined;
};

export const CATALOGUE_SCREENS: ScreenDefinitions<CatalogueRoutes> = {
  Title: {component: TitleScreen, path: 'title/:id', isDetail: true},
  Credits: {component: CreditsScreen, path: 'title/:id/credits', isDetail: true},
  Episodes: {component: EpisodesScreen, path: 'title/:id/season/:season([0-9]+)', isDetail: true},
  Person: {component: PersonScreen, path: 'person/:id', isDetail: true},
  Studio: {component: StudioScreen, path: 'studio/:id', isDetail: true},
  SharedTitles: {
    component: SharedTitlesScreen,
    path: ':kind(person|studio)/:id/with/:personId',
    isDetail: true,
  },
  WatchSettings: {component: WatchSettingsScreen, path: 'where-to-watch', tab: 'ProfileTab'},
  NotFound: {component: NotFoundScreen, path: '*'},
};
