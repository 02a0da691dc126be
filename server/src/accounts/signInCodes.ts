import {randomInt, scrypt} from 'node:crypto';
import {promisify} from 'node:util';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  getAddress,
  type Recipient,
} from '@foyer/core/accounts/signIn';
import {addMinutes} from 'date-fns/addMinutes';
import type {ServerContext} from '../context';
import {ApiError} from '../http/errors';
import {generateToken, hashSecret} from '../secrets';

const MAX_ATTEMPTS_PER_CODE = 5;
const HASH_BYTE_COUNT = 32;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** A code has only a million values, so its hash must be slow to compute. */
async function hashCode(code: string, salt: string): Promise<string> {
  return (await deriveKey(code, salt, HASH_BYTE_COUNT)).toString('base64url');
}

async function deliverCode(
  {mailer, smsSender, logger}: ServerContext,
  recipient: Recipient,
  code: string,
): Promise<void> {
  const to = getAddress(recipient);
  const subject = `${code} is your Foyer sign-in code`;
  const text = `${subject}. It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this message.`;
  try {
    await (recipient.email ? mailer.sendMail({to, subject, text}) : smsSender?.sendSms(to, text));
  } catch (error) {
    logger.error({err: error}, 'Sign-in code delivery failed');
    throw new ApiError(503, 'delivery_failed', 'The code could not be sent. Try again shortly.');
  }
}

/** Sends a new code. It replaces the recipient's previous code only once it is delivered. */
export async function sendSignInCode(context: ServerContext, recipient: Recipient): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = generateToken();
  const row = {
    addressHash: hashSecret(getAddress(recipient)),
    codeHash: await hashCode(code, salt),
    salt,
    attemptCount: 0,
    expiresAt: addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES),
  };
  await deliverCode(context, recipient, code);
  await context.db
    .insertInto('signInCodes')
    .values(row)
    .onConflict(conflict => conflict.column('addressHash').doUpdateSet(row))
    .execute();
}

/** Returns whether `code` is the current code of `address`. It returns true once per code. */
export async function consumeSignInCode(
  {db, clock}: ServerContext,
  address: string,
  code: string,
): Promise<boolean> {
  const addressHash = hashSecret(address);
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const attempt = await db
    .updateTable('signInCodes')
    .set(expression => ({attemptCount: expression('attemptCount', '+', 1)}))
    .where('addressHash', '=', addressHash)
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .where('expiresAt', '>', clock.now())
    .returning('salt')
    .executeTakeFirst();
  if (!attempt) {
    return false;
  }
  const {numDeletedRows} = await db
    .deleteFrom('signInCodes')
    .where('addressHash', '=', addressHash)
    .where('codeHash', '=', await hashCode(code, attempt.salt))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteExpiredSignInCodes({db, clock}: ServerContext): Promise<void> {
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', clock.now()).execute();
}
