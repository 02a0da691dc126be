import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {Section} from '../../components/Section';
import {SignInCard} from '../../components/SignInCard';
import {useAccountRefresh} from '../../hooks/account';
import {useSession} from '../../store/session';
import {AboutSection} from './AboutSection';
import {AccountSection} from './AccountSection';
import {DataSection} from './DataSection';
import {MemberSection} from './MemberSection';
import {PreferencesSection} from './PreferencesSection';

export function ProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const {token, account} = useSession();
  const refreshAccount = useAccountRefresh();
  const isSignedIn = token !== null && account !== null;

  return (
    <Screen title={t('common.tabs.ProfileTab')} isNarrow>
      <ScreenScroll onRefresh={token ? refreshAccount : undefined}>
        {isSignedIn ? (
          <MemberSection account={account} />
        ) : (
          <Section>
            <SignInCard />
          </Section>
        )}
        <PreferencesSection />
        {isSignedIn && <DataSection />}
        {account && <AccountSection canDelete={isSignedIn} />}
        <AboutSection />
      </ScreenScroll>
    </Screen>
  );
}
