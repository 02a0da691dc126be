import {openPaywall, openSignIn} from '../navigation/rootNavigation';
import {useSession} from '../store/session';

let pendingAction: (() => void) | undefined;

/** Runs `action` now for a member, or after sign-in for a guest. A lapsed member gets the paywall. */
export function runAsMember(action: () => void): void {
  const {token, account} = useSession.getState();
  if (!token) {
    pendingAction = action;
    openSignIn();
  } else if (account?.entitlement === 'lapsed') {
    openPaywall();
  } else {
    action();
  }
}

/** Called when the sign-in screen closes: runs the guest's action, or drops it if not signed in. */
export function resolvePendingAction(): void {
  const action = pendingAction;
  pendingAction = undefined;
  if (action && useSession.getState().token) {
    runAsMember(action);
  }
}
