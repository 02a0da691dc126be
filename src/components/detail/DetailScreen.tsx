import {type ReactElement, type ReactNode, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type ScrollViewProps, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {LINK_PREFIX} from '../../navigation/routes';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {showError} from '../../services/notices';
import {getPlatform} from '../../services/platform';
import {colors, sizes, spacing} from '../../styles/theme';
import {IconButton} from '../IconButton';
import {Text} from '../Text';

const BAR_HEIGHT = 60;
const COLLAPSE_OFFSET = 150;
const FADE_DURATION_MS = 180;

type ScrollProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;

/** The height that the bar covers, including the status bar. */
export function useDetailBarHeight(): number {
  return useSafeAreaInsets().top + BAR_HEIGHT;
}

interface DetailScreenProps {
  /** Undefined until known; the share button needs it. */
  name?: string;
  /** The screen's link path, such as title/tt0133093. */
  path: string;
  /** A web page to share as well, for recipients without the app. */
  webUrl?: string | null;
  children(scrollProps: ScrollProps): ReactNode;
}

/** The frame of a page with full-bleed artwork: a floating bar that turns solid on scroll. */
export function DetailScreen({name, path, webUrl, children}: DetailScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const height = useDetailBarHeight();
  const isCollapsed = useRef(false);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  const onScroll: ScrollProps['onScroll'] = ({nativeEvent}) => {
    const shouldCollapse = nativeEvent.contentOffset.y > COLLAPSE_OFFSET;
    if (shouldCollapse !== isCollapsed.current) {
      isCollapsed.current = shouldCollapse;
      opacity.set(withTiming(shouldCollapse ? 1 : 0, {duration: FADE_DURATION_MS}));
    }
  };

  const shareLink = (): void => {
    const lines = [name, `${LINK_PREFIX}${path}`, webUrl];
    getPlatform().shareText(lines.filter(Boolean).join('\n')).catch(showError);
  };

  return (
    <View style={styles.screen}>
      <View style={[styles.bar, {height, paddingTop: height - BAR_HEIGHT}]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.barBackground, fadeStyle]} />
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
          style={styles.button}
        />
        <Animated.View aria-hidden style={[styles.name, fadeStyle]}>
          <Text variant="strong" align="center" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {name}
          </Text>
        </Animated.View>
        {name ? (
          <IconButton
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={shareLink}
            style={styles.button}
          />
        ) : null}
      </View>
      {children({onScroll, scrollEventThrottle: 32})}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    pointerEvents: 'box-none',
  },
  barBackground: {
    backgroundColor: colors.panel,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  button: {backgroundColor: colors.scrim},
  name: {flex: 1},
});
