import type {Database} from '../database/connection';
import {generateToken, hashSecret} from '../secrets';
import type {User} from './tables';

/** Returns the new session's bearer token. Only its hash is stored. */
export async function createSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = generateToken();
  await db
    .insertInto('sessions')
    .values({tokenHash: hashSecret(token), userId, createdAt: now})
    .execute();
  return token;
}

export function findSessionUser(db: Database, token: string): Promise<User | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .where('tokenHash', '=', hashSecret(token))
    .executeTakeFirst();
}

export async function deleteSession(db: Database, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', hashSecret(token)).execute();
}
