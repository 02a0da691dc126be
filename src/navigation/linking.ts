import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import {ALL_SCREENS} from './allScreens';
import {LINK_PREFIX, type RootRoutes, type ScreenName, type TabName} from './routes';
import {TABS} from './tabs';

// Every tab can show every screen, so a path names only the screen, not its nesting.
const flatConfig = {
  screens: Object.fromEntries(Object.entries(ALL_SCREENS).map(([name, {path}]) => [name, path])),
};

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: [LINK_PREFIX],

  getStateFromPath: path => {
    const route = getStateFromPath<ParamListBase>(path, flatConfig)?.routes[0] ?? {
      name: 'NotFound',
    };
    const {tab = 'HomeTab'} = ALL_SCREENS[route.name as ScreenName];
    const {rootScreen} = TABS[tab];
    const stackRoutes = route.name === rootScreen ? [route] : [{name: rootScreen}, route];
    return {routes: [{name: 'Tabs', state: {routes: [{name: tab, state: {routes: stackRoutes}}]}}]};
  },

  getPathFromState: state => {
    const tabsState = state.routes[0]?.state;
    const route = (tabsState && findFocusedRoute(tabsState)) ?? {
      name: 'HomeTab',
      params: undefined,
    };
    // A tab that has not navigated yet has no nested state.
    const leaf =
      route.name in TABS
        ? {name: TABS[route.name as TabName].rootScreen}
        : {name: route.name, params: route.params};
    return getPathFromState<ParamListBase>({routes: [leaf]}, flatConfig);
  },
};
