import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useUnsentWriteCount} from '../../hooks/librarySync';
import {useSignOut} from '../../hooks/signIn';
import {DeleteAccountRow} from './DeleteAccountRow';

export function AccountSection({canDelete}: {canDelete: boolean}): ReactElement {
  const {t} = useTranslation();
  const signOut = useSignOut();
  const unsentWriteCount = useUnsentWriteCount();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Section title={t('account.profile.account')}>
      <Card>
        <ListRow
          icon="logout"
          label={t('account.signOut.action')}
          onPress={() => setIsConfirming(true)}
        />
        {canDelete && <DeleteAccountRow />}
      </Card>
      <ConfirmSheet
        title={t('account.signOut.title')}
        message={
          unsentWriteCount > 0
            ? t('account.signOut.unsentWarning', {count: unsentWriteCount})
            : t('account.signOut.message')
        }
        confirmLabel={t('account.signOut.action')}
        isVisible={isConfirming}
        onConfirm={signOut}
        onDismiss={() => setIsConfirming(false)}
      />
    </Section>
  );
}
