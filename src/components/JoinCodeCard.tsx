import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {showError} from '../services/notices';
import {getPlatform} from '../services/platform';
import {spacing} from '../styles/theme';
import {Button} from './Button';
import {Card} from './Card';
import {Text} from './Text';

interface JoinCodeCardProps {
  label: string;
  code: string;
  /** The text that the share sheet sends. */
  invitation: string;
}

export function JoinCodeCard({label, code, invitation}: JoinCodeCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text selectable variant="heading" style={styles.code}>
          {code}
        </Text>
      </View>
      <Button
        icon="share-variant-outline"
        label={t('lists.invite.action')}
        onPress={() => getPlatform().shareText(invitation).catch(showError)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  text: {flexGrow: 1, flexBasis: 120},
  code: {letterSpacing: 2},
});
