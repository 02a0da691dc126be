import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {FunctionComponent, ReactElement} from 'react';
import {ScreenBoundary} from '../components/states/ScreenBoundary';
import {ALL_SCREENS} from './allScreens';
import type {TabRoutes} from './routes';
import {SplitStack} from './SplitStackNavigator';
import {getStackOptions} from './stackOptions';
import {TABS} from './tabs';

export function TabStack({route}: BottomTabScreenProps<TabRoutes>): ReactElement {
  return (
    <SplitStack.Navigator
      initialRouteName={TABS[route.name].rootScreen}
      screenOptions={getStackOptions()}
      screenLayout={({children}) => <ScreenBoundary>{children}</ScreenBoundary>}>
      {Object.entries(ALL_SCREENS).map(([name, {component}]) => (
        <SplitStack.Screen key={name} name={name} component={component as FunctionComponent} />
      ))}
    </SplitStack.Navigator>
  );
}
