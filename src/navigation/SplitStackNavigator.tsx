import {
  createNavigatorFactory,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  StackRouter,
  type StackRouterOptions,
  useNavigationBuilder,
} from '@react-navigation/native';
import {
  type createNativeStackNavigator,
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
  NativeStackView,
} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../styles/theme';
import {ALL_SCREENS} from './allScreens';
import {PaneWidthContext, useWindowLayout} from './layout';
import type {ScreenName} from './routes';

type StackState = StackNavigationState<ParamListBase>;

const ACTIONS_THAT_CLOSE_DETAILS = ['PUSH', 'NAVIGATE', 'GO_BACK'];

/** A stack router in which navigating from the left pane first closes the right pane's screens. */
function createSplitRouter(options: StackRouterOptions): ReturnType<typeof StackRouter> {
  const router = StackRouter(options);
  return {
    ...router,
    getStateForAction(state, action, config) {
      const sourceIndex = state.routes.findIndex(route => route.key === action.source);
      const closesDetails =
        sourceIndex >= 0 &&
        sourceIndex < state.index &&
        ACTIONS_THAT_CLOSE_DETAILS.includes(action.type);
      const baseState = closesDetails
        ? {...state, index: sourceIndex, routes: state.routes.slice(0, sourceIndex + 1)}
        : state;
      return router.getStateForAction(baseState, action, config);
    },
  };
}

/**
 * One stack, drawn in one pane or two. Its trailing detail screens move to a second pane when the
 * window is wide enough, so the navigation state is unaffected by rotation and resizing.
 */
function SplitStackNavigator(props: NativeStackNavigatorProps): ReactElement {
  const {state, describe, descriptors, navigation, render} = useNavigationBuilder<
    StackState,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(createSplitRouter, props);
  const {contentWidth, listPaneWidth} = useWindowLayout();

  const lastListIndex = state.routes.findLastIndex(
    route => !ALL_SCREENS[route.name as ScreenName].isDetail,
  );
  const splitIndex = listPaneWidth > 0 ? lastListIndex + 1 : state.routes.length;
  const detailRoutes = state.routes.slice(splitIndex);
  const isSplit = detailRoutes.length > 0;

  const renderPane = (routes: StackState['routes'], width: number): ReactElement => (
    <PaneWidthContext value={width}>
      <View style={[styles.pane, {width}]}>
        <NativeStackView
          state={{...state, routes, index: routes.length - 1}}
          navigation={navigation}
          descriptors={descriptors}
          describe={describe}
        />
      </View>
    </PaneWidthContext>
  );

  return render(
    <View style={styles.panes}>
      {renderPane(state.routes.slice(0, splitIndex), isSplit ? listPaneWidth : contentWidth)}
      {isSplit && <View style={styles.divider} />}
      {isSplit && renderPane(detailRoutes, contentWidth - listPaneWidth - styles.divider.width)}
    </View>,
  );
}

export const SplitStack: ReturnType<typeof createNativeStackNavigator<ParamListBase>> =
  createNavigatorFactory(SplitStackNavigator)();

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row', justifyContent: 'center'},
  pane: {overflow: 'hidden'},
  divider: {width: 1, backgroundColor: colors.border},
});
