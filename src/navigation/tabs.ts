import type {IconName} from '../components/Icon';
import type {ScreenName, TabName} from './routes';

export const TABS: Record<TabName, {rootScreen: ScreenName; icon: IconName; activeIcon: IconName}> =
  {
    HomeTab: {rootScreen: 'Home', icon: 'home-variant-outline', activeIcon: 'home-variant'},
    SearchTab: {rootScreen: 'Search', icon: 'magnify', activeIcon: 'magnify'},
    ComingSoonTab: {
      rootScreen: 'ComingSoon',
      icon: 'calendar-blank-outline',
      activeIcon: 'calendar-blank',
    },
    LibraryTab: {
      rootScreen: 'Library',
      icon: 'bookmark-multiple-outline',
      activeIcon: 'bookmark-multiple',
    },
    ProfileTab: {
      rootScreen: 'Profile',
      icon: 'account-circle-outline',
      activeIcon: 'account-circle',
    },
  };

export const TAB_NAMES = Object.keys(TABS) as TabName[];
