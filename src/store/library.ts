import {DeviceLibrary, type LibraryView} from '@foyer/core/library/deviceLibrary';
import {DeviceStorage} from '@foyer/core/library/deviceStorage';
import {t} from 'i18next';
import {v4 as createUuid} from 'uuid';
import {create} from 'zustand';
import {showNotice} from '../services/notices';
import {getPlatform} from '../services/platform';
import {stateStorage} from '../services/storage';

interface LibraryState {
  view: LibraryView;
  /** True until the account's first sync on this device has succeeded. */
  isAwaitingFirstSync: boolean;
  /** The failure of the last sync, or null. */
  syncError: unknown;
}

function handleStorageError(error: unknown): void {
  getPlatform().reportError(error);
  showNotice(t('library.storageFailed'), 'danger');
}

export const deviceLibrary: DeviceLibrary = new DeviceLibrary({
  storage: new DeviceStorage(stateStorage, handleStorageError),
  getDeviceTime: () => Date.now(),
  createId: createUuid,
  onChange: view => useLibrary.setState({view}),
});

export const useLibrary = create<LibraryState>(() => ({
  view: deviceLibrary.view,
  isAwaitingFirstSync: false,
  syncError: null,
}));
