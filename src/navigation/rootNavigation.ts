import {createNavigationContainerRef} from '@react-navigation/native';
import type {RootRoutes, TabName} from './routes';

export const navigationRef = createNavigationContainerRef<RootRoutes>();

function openModal(name: 'SignIn' | 'Paywall'): void {
  if (navigationRef.isReady()) {
    navigationRef.navigate(name);
  }
}

export const openSignIn = (): void => openModal('SignIn');
export const openPaywall = (): void => openModal('Paywall');

export function openTab(tab: TabName): void {
  navigationRef.navigate('Tabs', {screen: tab}, {pop: true});
}

export function resetToHome(): void {
  navigationRef.resetRoot({routes: [{name: 'Tabs'}]});
}

/** Shows the Search screen itself, closing any screen above it. */
export function openSearch(): void {
  navigationRef.navigate(
    'Tabs',
    {screen: 'SearchTab', params: {screen: 'Search', pop: true}},
    {pop: true},
  );
}
