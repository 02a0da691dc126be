import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../../hooks/connection';
import {colors, radii, sizes, spacing} from '../../styles/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';

export function OfflineBanner({message}: {message?: string}): ReactElement | null {
  const {t} = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="warning" />
      <Text variant="detail" color="warning" style={styles.text}>
        {message ?? t('common.offlineBanner')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: sizes.gutter,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.panelRaised,
  },
  text: {flex: 1},
});
