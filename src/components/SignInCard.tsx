import {TRIAL_DAY_COUNT} from '@foyer/core/accounts/account';
import {getAddress} from '@foyer/core/accounts/signIn';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {openSignIn} from '../navigation/rootNavigation';
import {useSession} from '../store/session';
import {spacing} from '../styles/theme';
import {Button} from './Button';
import {Card} from './Card';
import {Text} from './Text';

/** Invites a guest to sign in, or a member whose session has expired to sign in again. */
export function SignInCard(): ReactElement {
  const {t} = useTranslation();
  const expiredAccount = useSession(state => state.account);
  return (
    <Card style={styles.card}>
      <Text variant="heading">
        {t(expiredAccount ? 'account.profile.expiredTitle' : 'account.signIn.headline')}
      </Text>
      <Text variant="detail" color="textSecondary">
        {expiredAccount
          ? t('account.profile.expiredMessage', {address: getAddress(expiredAccount)})
          : t('account.profile.guestMessage', {count: TRIAL_DAY_COUNT})}
      </Text>
      <Button variant="primary" label={t('common.signIn')} onPress={openSignIn} />
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: spacing.md}});
