import {type Account, TRIAL_DAY_COUNT} from '@foyer/core/accounts/account';
import {getAddress} from '@foyer/core/accounts/signIn';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {openSignIn} from '../../navigation/rootNavigation';
import {spacing} from '../../styles/theme';

export function SignInSection({expiredAccount}: {expiredAccount: Account | null}): ReactElement {
  const {t} = useTranslation();
  return (
    <Section>
      <Card style={styles.card}>
        <Text variant="title">
          {t(expiredAccount ? 'account.profile.expiredTitle' : 'account.signIn.headline')}
        </Text>
        <Text color="textSecondary">
          {expiredAccount
            ? t('account.profile.expiredMessage', {address: getAddress(expiredAccount)})
            : t('account.profile.guestMessage', {count: TRIAL_DAY_COUNT})}
        </Text>
        <Button variant="primary" label={t('common.signIn')} onPress={openSignIn} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({card: {gap: spacing.md}});
