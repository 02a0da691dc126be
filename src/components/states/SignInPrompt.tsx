import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {openSignIn} from '../../navigation/rootNavigation';
import {MessageState} from './MessageState';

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
