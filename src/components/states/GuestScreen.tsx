import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../Screen';
import {ScreenScroll} from '../ScreenScroll';
import {SignInPrompt} from './SignInPrompt';

/** What a guest sees in place of any screen of a feature that needs an account. */
export function GuestScreen({
  feature,
}: {
  feature: 'imports' | 'lists' | 'savedSearches';
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen isNarrow title={t(`${feature}.title`)}>
      <ScreenScroll>
        <SignInPrompt title={t(`${feature}.signInTitle`)} message={t(`${feature}.signInMessage`)} />
      </ScreenScroll>
    </Screen>
  );
}
