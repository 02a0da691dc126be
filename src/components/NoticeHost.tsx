import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import FlashMessage, {type MessageComponentProps} from 'react-native-flash-message';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, glassSurface, radii, spacing} from '../styles/theme';
import {Icon} from './Icon';
import {Text} from './Text';

function Notice({message}: MessageComponentProps): ReactElement {
  const {top} = useSafeAreaInsets();
  const isError = message.type === 'danger';
  return (
    <View role="alert" style={[styles.notice, {marginTop: top + spacing.md}]}>
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        color={isError ? 'danger' : 'success'}
      />
      <Text variant="label" style={styles.text}>
        {message.message}
      </Text>
    </View>
  );
}

/** Renders the messages passed to showNotice. */
export function NoticeHost(): ReactElement {
  // A notice spans the header, so it must not intercept touches meant for the back button.
  return (
    <View style={styles.host}>
      <FlashMessage position="top" MessageComponent={Notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none'},
  notice: {
    ...glassSurface,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.panelRaised,
  },
  text: {flexShrink: 1},
});
