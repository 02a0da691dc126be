import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {openSearch} from '../../navigation/rootNavigation';
import {hasErrorCode, RequestError} from '../../services/api';
import {ErrorState} from '../states/ErrorState';
import {MessageState} from '../states/MessageState';

const PERMANENT_STATUSES = [400, 404];

/** Explains why a title, person or studio did not open. It offers a retry only where one can help. */
export function DetailError({error, onRetry}: {error: unknown; onRetry(): void}): ReactElement {
  const {t} = useTranslation();
  const action = {label: t('title.searchInstead'), onPress: openSearch};

  if (error instanceof RequestError && PERMANENT_STATUSES.includes(error.status)) {
    const {message} = error;
    return hasErrorCode(error, 'outside_library') ? (
      <MessageState
        icon="filmstrip-off"
        title={t('title.outsideLibrary')}
        message={t('title.outsideLibraryMessage')}
        action={action}
      />
    ) : (
      <MessageState
        icon="movie-search-outline"
        title={t('title.notFound')}
        message={message}
        action={action}
      />
    );
  }
  return <ErrorState error={error} onRetry={onRetry} />;
}
