import type {QueueEntry} from '@foyer/core/library/deviceStorage';
import {SyncEngine} from '@foyer/core/library/syncEngine';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {t} from 'i18next';
import {useEffect} from 'react';
import {api, RequestError} from '../services/api';
import {showNotice} from '../services/notices';
import {getPlatform} from '../services/platform';
import {queryClient} from '../services/queryClient';
import {deviceLibrary, useLibrary} from '../store/library';
import {useSession} from '../store/session';
import {useIsOnline} from './connection';

/** Picks up other devices' changes, and retries after a server error. */
const POLL_INTERVAL_MS = 60_000;

function invalidateDependentQueries(): void {
  void queryClient.invalidateQueries({predicate: query => query.meta?.dependsOnLibrary === true});
}

function announceRejection({card}: QueueEntry): void {
  showNotice(t('library.rejected.notice', {name: card.name}), 'danger');
}

const syncEngine = new SyncEngine({
  library: deviceLibrary,
  http: api,
  canPush: () => useSession.getState().account?.entitlement !== 'lapsed',
  onRecordsReceived: invalidateDependentQueries,
  onWriteRejected: announceRejection,
});

function resetSyncStatus(): void {
  const {accountId, replica} = deviceLibrary;
  const isAwaitingFirstSync = accountId !== null && replica.revision === 0;
  useLibrary.setState({isAwaitingFirstSync, syncError: null});
}

const getSessionAccountId = (): string | null => useSession.getState().account?.id ?? null;

function handleSessionChange(): void {
  if (getSessionAccountId() !== deviceLibrary.accountId) {
    deviceLibrary.switchAccount(getSessionAccountId());
    resetSyncStatus();
  }
}

/** Loads the stored library of the restored session, and follows later changes of account. */
export async function restoreLibrary(): Promise<void> {
  await deviceLibrary.restoreState(getSessionAccountId());
  resetSyncStatus();
  useSession.subscribe(handleSessionChange);
}

/** Sends the queued writes and pulls the server's changes. A failure is stored, not thrown. */
export async function syncLibrary(): Promise<void> {
  const {token, account} = useSession.getState();
  if (!token || !account) {
    return;
  }
  try {
    await syncEngine.syncLibrary();
    useLibrary.setState({isAwaitingFirstSync: false, syncError: null});
  } catch (syncError) {
    useLibrary.setState({syncError});
    if (!(syncError instanceof RequestError)) {
      getPlatform().reportError(syncError);
    }
  }
}

function syncWhenActive(): void {
  if (onlineManager.isOnline() && focusManager.isFocused()) {
    void syncLibrary();
  }
}

/** Syncs on launch, sign-in, renewal, reconnection and return to the foreground, and periodically. */
export function useLibrarySync(): void {
  const token = useSession(state => state.token);
  const accountId = useSession(state => state.account?.id);
  const entitlement = useSession(state => state.account?.entitlement);
  const isOnline = useIsOnline();

  useEffect(syncWhenActive, [token, accountId, entitlement, isOnline]);
  useEffect(() => focusManager.subscribe(syncWhenActive), []);
  useEffect(() => {
    const timer = setInterval(syncWhenActive, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}

export function useUnsentWriteCount(): number {
  return useLibrary(state => state.view.unsentEntries.length);
}
