import {COMMON_LANGUAGES, GENRES} from '@foyer/core/catalogue/vocabulary';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useUpdateAccountMutation} from '../../hooks/account';
import {usePreferences, useUpdatePreferencesMutation} from '../../hooks/preferences';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {showError} from '../../services/notices';
import {useSession} from '../../store/session';
import {PreferenceListRow} from './PreferenceListRow';

function FamilyModeRow(): ReactElement {
  const {t} = useTranslation();
  const preferences = usePreferences();
  const {mutate, isPending, variables} = useUpdatePreferencesMutation();
  return (
    <SwitchRow
      icon="human-male-child"
      label={t('filters.family')}
      detail={t('filters.familyDetail')}
      value={Boolean((isPending ? variables : preferences).familyMode)}
      onChange={familyMode => mutate({familyMode}, {onError: showError})}
    />
  );
}

function NotificationsRow({isEnabled}: {isEnabled: boolean}): ReactElement {
  const {t} = useTranslation();
  const {mutate, isPending, variables} = useUpdateAccountMutation();
  return (
    <SwitchRow
      icon="bell-outline"
      label={t('account.preferences.notifications')}
      detail={t('account.preferences.notificationsDetail')}
      value={isPending ? Boolean(variables.notificationsEnabled) : isEnabled}
      onChange={notificationsEnabled => mutate({notificationsEnabled}, {onError: showError})}
    />
  );
}

export function PreferencesSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const account = useSession(state => state.account);
  return (
    <Section title={t('account.preferences.title')}>
      <Card>
        <PreferenceListRow name="prefGenres" icon="drama-masks" options={GENRES} />
        <PreferenceListRow name="prefLanguages" icon="translate" options={COMMON_LANGUAGES} />
        <ListRow
          icon="television-play"
          label={t('watch.title')}
          detail={t('account.preferences.watchDetail')}
          onPress={() => navigation.push('WatchSettings')}
        />
        <FamilyModeRow />
        {account && <NotificationsRow isEnabled={account.notificationsEnabled} />}
      </Card>
    </Section>
  );
}
