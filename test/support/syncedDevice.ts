import type {QueueEntry} from '@foyer/core/library/deviceStorage';
import {SyncEngine} from '@foyer/core/library/syncEngine';
import {createDeviceLibrary} from './libraryDevice';
import {createApiClient, type TestServer} from './testServer';

/** Creates a signed-in device whose real sync engine talks to `server` over HTTP. */
export function createSyncedDevice(
  server: Pick<TestServer, 'url' | 'clock'>,
  member: {id: string; token: string},
) {
  const conditions = {isOffline: false, losesReplies: false, clockSkewMs: 0, canPush: true};
  const device = createDeviceLibrary(() => server.clock.now().getTime() + conditions.clockSkewMs);
  device.library.switchAccount(member.id);

  const http = createApiClient(server.url, member.token);
  http.defaults.validateStatus = status => status === 200;
  http.interceptors.request.use(config =>
    conditions.isOffline ? Promise.reject(new Error('Simulated network failure')) : config,
  );
  http.interceptors.response.use(response =>
    conditions.losesReplies ? Promise.reject(new Error('Simulated network failure')) : response,
  );

  const announcedRejections: QueueEntry[] = [];
  const engine = new SyncEngine({
    library: device.library,
    http,
    canPush: () => conditions.canPush,
    onWriteRejected: entry => announcedRejections.push(entry),
  });
  return {
    ...device,
    conditions,
    http,
    announcedRejections,
    syncLibrary: () => engine.syncLibrary(),
  };
}
