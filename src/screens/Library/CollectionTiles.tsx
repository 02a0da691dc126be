import {countCollection} from '@foyer/core/library/collections';
import type {LibraryTitle} from '@foyer/core/library/libraryTitle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatNumber} from '../../i18n/format';
import {usePaneWidth} from '../../navigation/layout';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {sizes, spacing} from '../../styles/theme';
import {COLLECTION_STYLES} from '../Collection/collectionStyles';

const TILE_NAMES = ['watchlist', 'watched', 'favorites', 'ratings'] as const;

export function CollectionTiles({titles}: {titles: LibraryTitle[]}): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const flexBasis = usePaneWidth() >= sizes.readableWidth ? '20%' : '40%';
  return (
    <View style={styles.grid}>
      {TILE_NAMES.map(name => {
        const {icon, color} = COLLECTION_STYLES[name];
        const label = t(`library.collections.${name}.title`);
        const count = countCollection(titles, name);
        return (
          <Touchable
            key={name}
            label={`${label}, ${t('common.titleCount', {count})}`}
            onPress={() => navigation.push('Collection', {name})}
            style={[styles.tile, {flexBasis}]}>
            <Card style={styles.card}>
              <View style={styles.header}>
                <Text variant="title">{formatNumber(count)}</Text>
                <Icon name={icon} size={22} color={color} />
              </View>
              <Text variant="label" color="textSecondary">
                {label}
              </Text>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {flexGrow: 1},
  card: {flexGrow: 1, gap: spacing.xxs, paddingVertical: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
});
