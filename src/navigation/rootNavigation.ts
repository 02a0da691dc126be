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

/** Shows a tab's first screen, closing any screen above it. */
function openTabRoot(tab: TabName, screen: 'Search' | 'Library' | 'Profile'): void {
  navigationRef.navigate('Tabs', {screen: tab, params: {screen, pop: true}}, {pop: true});
}

export const openSearch = (): void => openTabRoot('SearchTab', 'Search');
export const openLibrary = (): void => openTabRoot('LibraryTab', 'Library');
export const openProfile = (): void => openTabRoot('ProfileTab', 'Profile');
