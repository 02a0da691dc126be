import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage, hasErrorCode} from '../../services/api';
import {MessageState} from './MessageState';

export function ErrorState({error, onRetry}: {error: unknown; onRetry(): void}): ReactElement {
  const {t} = useTranslation();
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <MessageState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={getErrorMessage(error)}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
