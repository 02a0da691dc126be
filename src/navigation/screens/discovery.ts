import {BrowseScreen} from '../../screens/Browse/BrowseScreen';
import {ComingSoonScreen} from '../../screens/ComingSoon/ComingSoonScreen';
import {CompareScreen} from '../../screens/Compare/CompareScreen';
import {DoubleBillScreen} from '../../screens/DoubleBill/DoubleBillScreen';
import {HomeScreen} from '../../screens/Home/HomeScreen';
import {SpinScreen} from '../../screens/Spin/SpinScreen';
import type {ScreenDefinitions} from '../screenDefinition';

export type DiscoveryRoutes = {
  Home: undefined;
  ComingSoon: undefined;
  Browse: undefined;
  Spin: undefined;
  DoubleBill: {id: string};
  Compare: {id: string; otherId?: string};
};

export const DISCOVERY_SCREENS: ScreenDefinitions<DiscoveryRoutes> = {
  Home: {component: HomeScreen, path: ''},
  ComingSoon: {component: ComingSoonScreen, path: 'coming-soon', tab: 'ComingSoonTab'},
  Browse: {component: BrowseScreen, path: 'browse'},
  Spin: {component: SpinScreen, path: 'spin'},
  DoubleBill: {component: DoubleBillScreen, path: 'double-bill/:id', isDetail: true},
  Compare: {component: CompareScreen, path: 'compare/:id', isDetail: true},
};
