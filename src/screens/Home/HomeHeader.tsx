import type {PickedTitle} from '@foyer/core/discovery/picks';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PickHero} from '../../components/discovery/PickHero';
import {Skeleton, SkeletonBlock} from '../../components/states/Skeleton';
import {Wordmark} from '../../components/Wordmark';
import {useIsWidePane, usePaneWidth, useWindowLayout} from '../../navigation/layout';
import {colors, sizes, spacing} from '../../styles/theme';

const MIN_HERO_HEIGHT = 300;
const MAX_HERO_HEIGHT = 560;

interface HomeHeaderProps {
  pick: PickedTitle | null | undefined;
  isLoading: boolean;
}

/** Tonight's pick as full-bleed artwork, under the wordmark unless a sidebar shows it. */
export function HomeHeader({pick, isLoading}: HomeHeaderProps): ReactElement {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const width = usePaneWidth();
  const windowHeightShare = useIsWidePane() ? 0.66 : 0.56;
  const preferredHeight = Math.round(useWindowDimensions().height * windowHeightShare);
  const height = Math.min(Math.max(preferredHeight, MIN_HERO_HEIGHT), MAX_HERO_HEIGHT);
  const hasSidebar = useWindowLayout().sidebarWidth > 0;

  return (
    <View style={{minHeight: top + (hasSidebar ? 0 : sizes.control)}}>
      {pick && (
        <PickHero
          title={pick}
          label={t('discovery.home.tonightsPick')}
          icon="weather-night"
          summary={pick.plot}
          width={width}
          height={height}
        />
      )}
      {isLoading && (
        <Skeleton style={[styles.skeleton, {height}]}>
          <SkeletonBlock width={120} height={22} />
          <SkeletonBlock width="65%" height={34} />
          <SkeletonBlock width="85%" height={56} />
        </Skeleton>
      )}
      {!hasSidebar && (
        <View style={[styles.wordmark, {top: top + spacing.lg}]}>
          <Wordmark />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {justifyContent: 'flex-end', paddingBottom: spacing.lg, backgroundColor: colors.panel},
  wordmark: {position: 'absolute', left: sizes.gutter, pointerEvents: 'none'},
});
