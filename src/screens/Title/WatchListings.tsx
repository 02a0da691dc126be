import type {WatchOption} from '@foyer/core/catalogue/watchOptions';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {openExternalUrl} from '../../services/externalLinks';
import {colors, glassSurface, radii, spacing} from '../../styles/theme';

function ServiceLink({option: {service, url, isMine}}: {option: WatchOption}): ReactElement {
  const {t} = useTranslation();
  return (
    <Touchable
      role="link"
      label={t(isMine ? 'watch.openMine' : 'watch.open', {service: service.name})}
      onPress={() => openExternalUrl(url)}
      style={[styles.service, isMine && styles.mine]}>
      <View style={[styles.monogram, {backgroundColor: service.color}]}>
        <Text variant="heading" allowFontScaling={false}>
          {service.name[0]}
        </Text>
      </View>
      <Text variant="label" style={styles.name}>
        {service.name}
      </Text>
      {isMine && <Icon name="check-circle" size={16} color="success" />}
    </Touchable>
  );
}

/** Direct links grouped by kind. `listings` is sorted, so a group with the user's service comes first. */
export function WatchListings({listings}: {listings: WatchOption[]}): ReactElement {
  const {t} = useTranslation();
  const kinds = [...new Set(listings.map(listing => listing.service.kind))];
  return (
    <>
      {kinds.map(kind => (
        <View key={kind} style={styles.group}>
          <Text variant="badge" color="textMuted">
            {t(`watch.kinds.${kind}`)}
          </Text>
          <View style={styles.services}>
            {listings
              .filter(listing => listing.service.kind === kind)
              .map(listing => (
                <ServiceLink key={listing.service.id} option={listing} />
              ))}
          </View>
        </View>
      ))}
      <Text variant="caption" color="textMuted">
        {t('watch.caveat')}
      </Text>
    </>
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
