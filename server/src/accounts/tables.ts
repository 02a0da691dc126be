import type {Genre} from '@foyer/core/catalogue/vocabulary';
import type {Generated, Selectable} from 'kysely';

interface UsersTable {
  id: Generated<string>;
  email: string | null;
  phoneNumber: string | null;
  displayName: string;
  prefGenres: Generated<Genre[]>;
  prefLanguages: Generated<string[]>;
  familyMode: Generated<boolean>;
  notificationsEnabled: Generated<boolean>;
  timeZone: Generated<string>;
  createdAt: Date;
  trialEndsAt: Date;
  paidUntil: Date | null;
}
export type User = Selectable<UsersTable>;

interface SignInCodesTable {
  addressHash: string;
  codeHash: string;
  salt: string;
  attemptCount: number;
  expiresAt: Date;
}

export interface AccountsTables {
  users: UsersTable;
  sessions: {tokenHash: string; userId: string; createdAt: Date};
  signInCodes: SignInCodesTable;
  subscriptions: {id: string; userId: string};
}
