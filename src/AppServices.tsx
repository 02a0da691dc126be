import {type ReactElement, useEffect} from 'react';
import {AddToListSheet} from './components/lists/AddToListSheet';
import {PosterMenu} from './components/tracking/PosterMenu';
import {ViewingEditor} from './components/tracking/ViewingEditor';
import {useAccountRefresh} from './hooks/account';
import {useConnectionMonitor} from './hooks/connection';
import {useKeyCommands} from './hooks/keyCommands';
import {useLibrarySync} from './hooks/librarySync';
import {useReminderScheduling} from './hooks/reminderScheduling';
import {useWidgetUpdates} from './hooks/widget';
import {getPlatform} from './services/platform';
import {deleteExpiredQueries} from './services/queryClient';

/** Delays cache cleanup so that it does not compete with the first screen. */
const CACHE_CLEANUP_DELAY_MS = 30_000;

/** Background work and overlays that live as long as the navigator. */
export function AppServices(): ReactElement {
  useConnectionMonitor();
  useAccountRefresh();
  useLibrarySync();
  useReminderScheduling();
  useKeyCommands();
  useWidgetUpdates();

  useEffect(() => {
    const timer = setTimeout(
      () => deleteExpiredQueries().catch(getPlatform().reportError),
      CACHE_CLEANUP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <PosterMenu />
      <ViewingEditor />
      <AddToListSheet />
    </>
  );
}
