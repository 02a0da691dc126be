import {openPaywall, openSignIn} from '../navigation/rootNavigation';
import {useSession} from '../store/session';

/** Runs `action` now for a member, or after sign-in for a guest. A lapsed member gets the paywall. */
export function runAsMember(action: () => void): void {
  const {token, account} = useSession.getState();
  if (!token) {
    openSignIn();
  } else if (account?.entitlement === 'lapsed') {
    openPaywall();
  } else {
    action();
  }
}
