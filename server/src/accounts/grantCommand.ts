import {emailSchema, phoneNumberSchema} from '@foyer/core/accounts/signIn';
import {type Command, InvalidArgumentError} from 'commander';
import {sql} from 'kysely';
import {z} from 'zod';
import type {ServerContext} from '../context';
import type {RunWithContext} from '../feature';

const MAX_DAY_COUNT = 36_500;

function parseAddress(text: string): string {
  const result = emailSchema.or(phoneNumberSchema).safeParse(text);
  if (!result.success) {
    throw new InvalidArgumentError('Expected an e-mail address or an E.164 phone number.');
  }
  return result.data;
}

function parseDayCount(text: string): number {
  const result = z.coerce.number().int().min(1).max(MAX_DAY_COUNT).safeParse(text);
  if (!result.success) {
    throw new InvalidArgumentError(`Expected an integer from 1 to ${MAX_DAY_COUNT}.`);
  }
  return result.data;
}

/** Adds `dayCount` days after the account's trial or paid period, and returns the new end. */
async function grantPeriod(
  {db, clock}: ServerContext,
  address: string,
  dayCount: number,
): Promise<Date> {
  const periodStart = sql`greatest(paid_until, trial_ends_at, ${clock.now()})`;
  const user = await db
    .updateTable('users')
    .set({paidUntil: sql`${periodStart} + ${dayCount} * interval '24 hours'`})
    .where(expression => expression.or({email: address, phoneNumber: address}))
    .returning('paidUntil')
    .executeTakeFirst();
  if (!user?.paidUntil) {
    throw new Error(`No account has the address ${address}. Its user must sign in first.`);
  }
  return user.paidUntil;
}

export function registerGrantCommand(program: Command, runWithContext: RunWithContext): void {
  program
    .command('grant')
    .description('add subscription days to an account')
    .argument('<address>', "the account's e-mail address or phone number", parseAddress)
    .argument('<days>', 'the number of days to add', parseDayCount)
    .action((address: string, dayCount: number) =>
      runWithContext(async context => {
        const paidUntil = await grantPeriod(context, address, dayCount);
        process.stdout.write(`${address} is active until ${paidUntil.toISOString()}\n`);
      }),
    );
}
