import {useSession} from '../store/session';

export function useIsSignedIn(): boolean {
  return useSession(state => state.token !== null);
}

export function useIsLapsed(): boolean {
  return useSession(state => state.account?.entitlement === 'lapsed');
}
