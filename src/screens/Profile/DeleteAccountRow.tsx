import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/forms/ErrorText';
import {TextField} from '../../components/forms/TextField';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useDeleteAccountMutation} from '../../hooks/account';
import {useIsOnline} from '../../hooks/connection';
import {getErrorMessage} from '../../services/api';
import {useSession} from '../../store/session';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountRow(): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isSubscribed = useSession(state => state.account?.entitlement === 'active');
  const deleteAccount = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [confirmationText, setConfirmationText] = useState('');
  const errorMessage = deleteAccount.error && getErrorMessage(deleteAccount.error);

  const openSheet = (): void => {
    deleteAccount.reset();
    setConfirmationText('');
    setIsConfirming(true);
  };

  return (
    <>
      <ListRow
        icon="delete-outline"
        color="danger"
        label={t('account.deletion.title')}
        onPress={openSheet}
      />
      <Sheet
        title={t('account.deletion.title')}
        isVisible={isConfirming}
        onDismiss={() => setIsConfirming(false)}
        footer={
          <>
            <TextField
              label={t('account.deletion.confirmation', {word: CONFIRMATION_WORD})}
              value={confirmationText}
              autoCapitalize="characters"
              autoCorrect={false}
              onChangeText={setConfirmationText}
            />
            <ErrorText message={isOnline ? errorMessage : t('account.deletion.offline')} />
            <Button
              variant="danger"
              label={t('account.deletion.action')}
              disabled={!isOnline || confirmationText.trim() !== CONFIRMATION_WORD}
              isLoading={deleteAccount.isPending}
              onPress={() => deleteAccount.mutate()}
            />
          </>
        }>
        <Text color="textSecondary">{t('account.deletion.message')}</Text>
        {isSubscribed && <Text color="warning">{t('account.deletion.subscriptionWarning')}</Text>}
      </Sheet>
    </>
  );
}
