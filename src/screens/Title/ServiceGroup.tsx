import type {WatchOption} from '@foyer/core/catalogue/watchOptions';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {joinDetails} from '../../i18n/format';
import {openExternalUrl} from '../../services/externalLinks';
import {colors, glassSurface, radii, spacing} from '../../styles/theme';

interface ServiceGroupProps {
  heading: string;
  options: WatchOption[];
  /** Whether the links open the title's own page or a search for it. */
  action: 'open' | 'search';
}

export function ServiceGroup({heading, options, action}: ServiceGroupProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.group}>
      <Text variant="badge" color="textMuted">
        {heading}
      </Text>
      <View style={styles.services}>
        {options.map(({service, url, isMine}) => (
          <Touchable
            key={service.id}
            role="link"
            label={joinDetails([
              t(`watch.${action}`, {service: service.name}),
              isMine && t('watch.mine'),
            ])}
            onPress={() => openExternalUrl(url)}
            style={[styles.service, isMine && action === 'open' && styles.mine]}>
            <View style={[styles.monogram, {backgroundColor: service.color}]}>
              {action === 'search' ? (
                <Icon name="magnify" />
              ) : (
                <Text variant="heading" allowFontScaling={false}>
                  {service.name[0]}
                </Text>
              )}
            </View>
            <Text variant="label" style={styles.name}>
              {service.name}
            </Text>
            {isMine && action === 'open' && <Icon name="check-circle" size={16} color="success" />}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: 6, marginBottom: spacing.xs},
  services: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  service: {
    ...glassSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    padding: 5,
    paddingRight: spacing.md,
    borderRadius: radii.md,
  },
  mine: {borderColor: colors.success},
  monogram: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  },
  name: {flexShrink: 1},
});
