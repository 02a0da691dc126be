import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useWindowLayout} from '../navigation/layout';
import {getPlatform} from '../services/platform';
import {colors, glassSurface, radii, spacing} from '../styles/theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

export interface SheetProps {
  title: string;
  isVisible: boolean;
  onDismiss(): void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A modal panel: at the bottom on phones, centered on tablets. iOS shows one at a time. */
export function Sheet({title, isVisible, onDismiss, footer, children}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const {Modal} = getPlatform();
  const {top, bottom} = useSafeAreaInsets();
  const isCentered = useWindowLayout().sidebarWidth > 0;

  return (
    <Modal label={title} isVisible={isVisible} onDismiss={onDismiss}>
      <View
        style={[
          styles.frame,
          isCentered && styles.centered,
          {marginTop: top, marginBottom: bottom},
        ]}>
        <View style={[styles.panel, styles.header]}>
          <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
        </View>
        <View style={[styles.panel, styles.body]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: 520,
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  centered: {justifyContent: 'center'},
  panel: {...glassSurface, backgroundColor: colors.panelRaised, borderRadius: radii.xl},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    paddingLeft: 20,
  },
  title: {flex: 1},
  body: {flexShrink: 1, overflow: 'hidden'},
  content: {gap: spacing.lg, padding: 20},
  footer: {gap: spacing.sm, padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border},
});
