import {CollectionScreen} from '../../screens/Collection/CollectionScreen';
import {DiaryScreen} from '../../screens/Diary/DiaryScreen';
import {LibraryScreen} from '../../screens/Library/LibraryScreen';
import {YearReviewScreen} from '../../screens/YearReview/YearReviewScreen';
import type {ScreenDefinitions} from '../screenDefinition';

export type LibraryRoutes = {
  Library: undefined;
  Collection: {name: string};
  Diary: undefined;
  YearReview: undefined;
};

export const LIBRARY_SCREENS: ScreenDefinitions<LibraryRoutes> = {
  Library: {component: LibraryScreen, path: 'library', tab: 'LibraryTab'},
  Collection: {component: CollectionScreen, path: 'library/:name', tab: 'LibraryTab'},
  Diary: {component: DiaryScreen, path: 'diary', tab: 'LibraryTab'},
  YearReview: {component: YearReviewScreen, path: 'year-in-review', tab: 'LibraryTab'},
};
