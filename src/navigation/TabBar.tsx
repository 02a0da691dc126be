import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StackActions} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gradient} from '../components/Gradient';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {Wordmark} from '../components/Wordmark';
import {colors, radii, sizes, spacing} from '../styles/theme';
import {RAIL_WIDTH, useTabBarOffset, useWindowLayout} from './layout';
import {navigationRef} from './rootNavigation';
import type {TabName} from './routes';
import {TABS} from './tabs';

const BAR_SCRIM = [colors.backgroundClear, colors.scrim, colors.background];

/** The tabs: a floating pill on phones, a rail or a sidebar on larger windows. */
export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const {sidebarWidth, listPaneWidth} = useWindowLayout();
  const bottom = useTabBarOffset();
  const isBar = sidebarWidth === 0;
  const isRail = sidebarWidth === RAIL_WIDTH;
  const sideItemStyle = isRail ? styles.railItem : styles.sidebarItem;

  const items = state.routes.map((route, index) => {
    const name = route.name as TabName;
    const label = t(`common.tabs.${name}`);
    const isSelected = index === state.index;
    const color = isSelected ? 'text' : 'textSecondary';

    const selectTab = (): void => {
      const shouldPopToRoot = isSelected && (route.state?.routes.length ?? 0) > 1;
      if (shouldPopToRoot) {
        navigationRef.dispatch(StackActions.popToTop());
      }
      // useScrollToTop listens for this event. Without a split view, a covered list keeps its offset.
      if (!shouldPopToRoot || listPaneWidth > 0) {
        navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
      }
      if (!isSelected) {
        navigation.navigate(name);
      }
    };

    return (
      <Touchable
        key={route.key}
        role="tab"
        label={label}
        aria-selected={isSelected}
        onPress={selectTab}
        style={[isBar ? styles.barItem : sideItemStyle, isSelected && styles.selected]}>
        <Icon name={isSelected ? TABS[name].activeIcon : TABS[name].icon} size={24} color={color} />
        {!isBar && (
          <Text
            variant={isRail ? 'caption' : 'strong'}
            color={color}
            align={isRail ? 'center' : 'left'}
            maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        )}
      </Touchable>
    );
  });

  if (isBar) {
    return (
      <>
        <Gradient colors={BAR_SCRIM} style={[styles.scrim, {height: bottom + sizes.tabBar}]} />
        <View role="tablist" style={[styles.bar, {bottom}]}>
          {items}
        </View>
      </>
    );
  }
  return (
    <View style={[styles.sidebar, {width: sidebarWidth, paddingTop: insets.top}]}>
      <View style={isRail ? styles.railBrand : styles.sidebarBrand}>
        <Wordmark isMarkOnly={isRail} />
      </View>
      <View role="tablist" style={styles.sidebarItems}>
        {items}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    width: '88%',
    maxWidth: 420,
    height: sizes.tabBar,
    padding: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panelRaised,
    boxShadow: `0 8px 32px ${colors.background}`,
  },
  scrim: {position: 'absolute', bottom: 0, left: 0, right: 0},
  barItem: {flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
  selected: {backgroundColor: colors.border},
  sidebar: {backgroundColor: colors.panel, borderRightWidth: 1, borderRightColor: colors.border},
  railBrand: {alignItems: 'center', paddingVertical: spacing.xl},
  sidebarBrand: {padding: spacing.xl},
  sidebarItems: {gap: spacing.xs, paddingHorizontal: 6},
  railItem: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
  sidebarItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
