import type {Recipient} from '@foyer/core/accounts/signIn';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {resolvePendingAction} from '../../services/memberActions';
import {CodeForm} from './CodeForm';
import {RecipientForm} from './RecipientForm';

export function SignInScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [recipient, setRecipient] = useState<Recipient>({});
  const [isCodeSent, setIsCodeSent] = useState(false);

  useEffect(() => resolvePendingAction, []);

  const handleCodeSent = (sentTo: Recipient): void => {
    setRecipient(sentTo);
    setIsCodeSent(true);
  };

  return (
    <Screen title={t('common.signIn')} offlineMessage={t('account.signIn.offline')} isNarrow>
      <ScreenScroll>
        {isCodeSent ? (
          <CodeForm
            recipient={recipient}
            onChangeRecipient={() => setIsCodeSent(false)}
            onSignedIn={() => navigation.goBack()}
          />
        ) : (
          <RecipientForm initialRecipient={recipient} onCodeSent={handleCodeSent} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
