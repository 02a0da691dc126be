import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {openSearch} from '../../navigation/rootNavigation';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {hasErrorCode, RequestError} from '../../services/api';
import {ErrorState} from '../states/ErrorState';
import {MessageState} from '../states/MessageState';

const PERMANENT_STATUSES = [400, 404];

/** Explains why a title, person or studio did not open. It offers a retry only where one can help. */
export function DetailError({error, onRetry}: {error: unknown; onRetry(): void}): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const action = {label: t('title.searchInstead'), onPress: openSearch};

  if (hasErrorCode(error, 'episode') && typeof error.body.seriesId === 'string') {
    const id = error.body.seriesId;
    return (
      <MessageState
        icon="television"
        title={t('title.episodeLink')}
        message={error.message}
        action={{label: t('title.openSeries'), onPress: () => navigation.replace('Title', {id})}}
      />
    );
  }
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
