import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {openSignIn} from '../../navigation/rootNavigation';
import {MessageState} from './MessageState';

/** What a guest sees in place of a screen that needs an account. */
export function SignInPrompt(props: {title: string; message: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <MessageState
      icon="account-circle-outline"
      action={{label: t('common.signIn'), onPress: openSignIn}}
      {...props}
    />
  );
}
