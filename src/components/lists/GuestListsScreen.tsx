import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../Screen';
import {SignInPrompt} from '../states/SignInPrompt';

/** What a guest sees in place of any screen about their lists. */
export function GuestListsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen isNarrow title={t('lists.title')}>
      <SignInPrompt title={t('lists.signInTitle')} message={t('lists.signInMessage')} />
    </Screen>
  );
}
