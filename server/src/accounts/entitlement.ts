import type {Entitlement} from '@foyer/core/accounts/account';
import type {User} from './tables';

export function getEntitlement(user: User, now: Date): Entitlement {
  if (user.paidUntil && user.paidUntil > now) {
    return 'active';
  }
  return user.trialEndsAt > now ? 'trial' : 'lapsed';
}
