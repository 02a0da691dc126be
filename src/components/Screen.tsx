import {useNavigation, useRoute} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../styles/theme';
import {IconButton} from './IconButton';
import {OfflineBanner} from './states/OfflineBanner';
import {Text} from './Text';

interface ScreenProps {
  title: string;
  /** Controls at the header's trailing edge. */
  actions?: ReactNode;
  offlineMessage?: string;
  /** Centers the screen in a column of readable width, for forms and settings. */
  isNarrow?: boolean;
  children?: ReactNode;
}

/** A screen's frame: header, back button, offline banner and keyboard avoidance. */
export function Screen({
  title,
  actions,
  offlineMessage,
  isNarrow,
  children,
}: ScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const {top} = useSafeAreaInsets();
  const isRoot = navigation.getState()?.routes[0]?.key === route.key;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, isNarrow && styles.narrow, {paddingTop: top}]}>
      <View style={styles.header}>
        {!isRoot && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <Text
          role="heading"
          variant={isRoot ? 'display' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      <OfflineBanner message={offlineMessage} />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  narrow: {width: '100%', maxWidth: sizes.readableWidth, alignSelf: 'center'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 72,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
  },
  title: {flex: 1},
});
