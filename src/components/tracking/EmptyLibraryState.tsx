import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {syncLibrary} from '../../hooks/librarySync';
import {useIsSignedIn} from '../../hooks/session';
import {openSearch} from '../../navigation/rootNavigation';
import {useLibrary} from '../../store/library';
import type {IconName} from '../Icon';
import {ErrorState} from '../states/ErrorState';
import {MessageState} from '../states/MessageState';
import {SignInPrompt} from '../states/SignInPrompt';
import {ListSkeleton} from '../states/Skeleton';

interface EmptyLibraryStateProps {
  icon: IconName;
  title: string;
  message: string;
  isOpenToGuests?: boolean;
  skeleton?: ReactElement;
}

/** Explains a library list without rows: signed out, still loading, failed to load, or empty. */
export function EmptyLibraryState({
  isOpenToGuests,
  skeleton = <ListSkeleton />,
  ...messageProps
}: EmptyLibraryStateProps): ReactElement {
  const {t} = useTranslation();
  const isSignedIn = useIsSignedIn();
  const isAwaitingFirstSync = useLibrary(state => state.isAwaitingFirstSync);
  const syncError = useLibrary(state => state.syncError);

  if (!isSignedIn && !isOpenToGuests) {
    return <SignInPrompt title={t('library.guest.title')} message={t('library.guest.message')} />;
  }
  if (isSignedIn && isAwaitingFirstSync) {
    return syncError ? <ErrorState error={syncError} onRetry={syncLibrary} /> : skeleton;
  }
  return (
    <MessageState
      action={{label: t('library.collection.findTitles'), onPress: openSearch}}
      {...messageProps}
    />
  );
}
