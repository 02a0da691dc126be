import {accountsFeature} from './accounts/feature';
import {artworkFeature} from './artwork/feature';
import {catalogueFeature} from './catalogue/feature';
import {discoveryFeature} from './discovery/feature';
import {importsFeature} from './imports/feature';
import {libraryFeature} from './library/feature';
import {listsFeature} from './lists/feature';
import {remindersFeature} from './reminders/feature';
import {roundsFeature} from './rounds/feature';
import {savedSearchesFeature} from './savedSearches/feature';
import {searchFeature} from './search/feature';
import {sourcesFeature} from './sources/feature';
import type {Feature} from './feature';
import {rateLimitsFeature} from './http/rateLimit';

export const FEATURES: readonly Feature[] = [
  accountsFeature,
  artworkFeature,
  catalogueFeature,
  discoveryFeature,
  importsFeature,
  libraryFeature,
  listsFeature,
  rateLimitsFeature,
  remindersFeature,
  roundsFeature,
  savedSearchesFeature,
  searchFeature,
  sourcesFeature,
];
