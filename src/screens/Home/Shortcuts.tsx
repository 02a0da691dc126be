import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {glassSurface, radii, spacing} from '../../styles/theme';

const SHORTCUTS = [
  {screen: 'Spin', icon: 'dice-multiple-outline', color: 'link', labelKey: 'discovery.spin.title'},
  {
    screen: 'GroupPick',
    icon: 'account-group-outline',
    color: 'pink',
    labelKey: 'rounds.title',
  },
  {screen: 'Browse', icon: 'view-grid-outline', color: 'cyan', labelKey: 'discovery.browse.title'},
] as const;

export function Shortcuts(): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Section>
      <View style={styles.row}>
        {SHORTCUTS.map(({screen, icon, color, labelKey}) => (
          <Touchable
            key={screen}
            label={t(labelKey)}
            onPress={() => navigation.push(screen)}
            style={styles.shortcut}>
            <Icon name={icon} size={26} color={color} />
            <Text variant="label" align="center">
              {t(labelKey)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  shortcut: {
    ...glassSurface,
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    minWidth: 60,
    paddingHorizontal: 6,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
});
