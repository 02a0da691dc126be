import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {api} from '../services/api';

const PROBE_INTERVAL_MS = 5000;

const subscribeToOnlineState = (onChange: () => void): (() => void) =>
  onlineManager.subscribe(onChange);

/** True unless the network is down or the last request could not reach the server. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

function probeServer(): void {
  // The client's interceptors record the outcome in onlineManager.
  api.get('/health').catch(() => {});
}

/** Keeps TanStack Query's online and focus state current. */
export function useConnectionMonitor(): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    // NetInfo's default reachability check calls a third-party host.
    NetInfo.configure({reachabilityShouldRun: () => false});
    return NetInfo.addEventListener(({isConnected}) => {
      if (isConnected === false) {
        onlineManager.setOnline(false);
      } else if (!onlineManager.isOnline()) {
        probeServer();
      }
    });
  }, []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isOnline) {
      return undefined;
    }
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline]);
}
