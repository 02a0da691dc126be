import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DarkTheme, NavigationContainer, type Theme} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useState} from 'react';
import {AppServices} from '../AppServices';
import {ScreenBoundary} from '../components/states/ScreenBoundary';
import {PaywallScreen} from '../screens/Paywall/PaywallScreen';
import {SignInScreen} from '../screens/SignIn/SignInScreen';
import {getPlatform} from '../services/platform';
import {colors} from '../styles/theme';
import {useWindowLayout} from './layout';
import {linking} from './linking';
import {navigationRef} from './rootNavigation';
import type {RootRoutes, TabRoutes} from './routes';
import {getStackOptions} from './stackOptions';
import {TabBar} from './TabBar';
import {TAB_NAMES} from './tabs';
import {TabStack} from './TabStack';

const RootStack = createNativeStackNavigator<RootRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background, primary: colors.violet},
};

function TabNavigator(): ReactElement {
  const {sidebarWidth} = useWindowLayout();
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{headerShown: false, tabBarPosition: sidebarWidth > 0 ? 'left' : 'bottom'}}>
      {TAB_NAMES.map(name => (
        <Tabs.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tabs.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const [isReady, setIsReady] = useState(false);

  const handleReady = (): void => {
    setIsReady(true);
    getPlatform().hideLaunchScreen?.();
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{enabled: false}}
      onReady={handleReady}>
      <RootStack.Navigator
        screenOptions={getStackOptions()}
        screenLayout={({children}) => <ScreenBoundary>{children}</ScreenBoundary>}>
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        {/* These are cards, not native modals: notices and sheets would open behind a native modal. */}
        <RootStack.Group screenOptions={getStackOptions({animation: 'slide_from_bottom'})}>
          <RootStack.Screen name="SignIn" component={SignInScreen} />
          <RootStack.Screen name="Paywall" component={PaywallScreen} />
        </RootStack.Group>
      </RootStack.Navigator>
      {isReady && <AppServices />}
    </NavigationContainer>
  );
}
