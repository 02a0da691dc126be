import type {TitleFilters} from '@foyer/core/catalogue/filters';
import {ROUND_CODE_LENGTH, type Vote} from '@foyer/core/rounds/round';
import {addHours} from 'date-fns/addHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {subHours} from 'date-fns/subHours';
import type {ServerContext} from '../context';
import {ApiError} from '../http/errors';
import {generateJoinCode} from '../http/joinCodes';
import {insertParticipant} from './participants';
import {buildStack} from './stack';
import {
  assertNotExpired,
  authenticateParticipant,
  getRoundStatus,
  lockRound,
  type RoundCredentials,
  type RoundState,
  updateWinner,
} from './state';

const ROUND_DURATION_HOURS = 3;
/** An expired round is kept this long, so that its participants can still see its result. */
const RETENTION_HOURS = 24;

export async function createRound(
  {db, clock}: ServerContext,
  filters: TitleFilters,
  userId: string | undefined,
): Promise<RoundCredentials> {
  const stack = await buildStack(db, filters, clock.now());
  if (stack.length === 0) {
    throw new ApiError(422, 'no_matches', 'No matches – loosen filters');
  }
  const expiresAt = addHours(clock.now(), ROUND_DURATION_HOURS);
  return db.transaction().execute(async transaction => {
    let round;
    // The insert returns no row when the random code is already in use.
    while (!round) {
      round = await transaction
        .insertInto('rounds')
        .values({code: generateJoinCode(ROUND_CODE_LENGTH), filters, stack, expiresAt})
        .onConflict(conflict => conflict.doNothing())
        .returning('code')
        .executeTakeFirst();
    }
    const {code} = round;
    const {token} = await insertParticipant(transaction, {roundCode: code, joinOrder: 1, userId});
    return {code, token};
  });
}

/** Records a vote. Repeating a vote, or voting after the win, changes nothing. */
export function castVote(
  {db, clock}: ServerContext,
  {code, token}: RoundCredentials,
  {titleId, yes}: Vote,
): Promise<void> {
  return db.transaction().execute(async transaction => {
    const {round, caller} = authenticateParticipant(await lockRound(transaction, code), token);
    if (round.winnerId || caller.votes[titleId] === yes) {
      return;
    }
    assertNotExpired(round, clock.now());
    if (!round.stack.includes(titleId)) {
      throw new ApiError(409, 'not_in_stack', 'That title isn’t in this stack.');
    }
    if (titleId in caller.votes) {
      throw new ApiError(409, 'already_voted', 'You’ve already voted on that title.');
    }
    await transaction
      .insertInto('roundVotes')
      .values({participantId: caller.id, titleId, yes})
      .execute();
    await updateWinner(transaction, code, clock.now());
  });
}

/** Reduces `endsWithinMin` by the round's age, so that it still means the chosen end time. */
function getCurrentFilters({filters, expiresAt}: RoundState, now: Date): TitleFilters {
  if (filters.endsWithinMin === undefined) {
    return filters;
  }
  const elapsedMinutes = differenceInMinutes(now, subHours(expiresAt, ROUND_DURATION_HOURS));
  return {...filters, endsWithinMin: filters.endsWithinMin - elapsedMinutes};
}

/** Replaces an exhausted stack. Otherwise does nothing, so concurrent calls yield one stack. */
export function replaceStack(
  {db, clock}: ServerContext,
  {code, token}: RoundCredentials,
): Promise<void> {
  return db.transaction().execute(async transaction => {
    const {round} = authenticateParticipant(await lockRound(transaction, code), token);
    const now = clock.now();
    if (getRoundStatus(round, now) !== 'exhausted') {
      return;
    }
    const previousTitleIds = [...round.previousTitleIds, ...round.stack];
    const stack = await buildStack(
      transaction,
      getCurrentFilters(round, now),
      now,
      previousTitleIds,
    );
    if (stack.length === 0) {
      throw new ApiError(
        422,
        'no_matches',
        'No other titles match. Start a round with looser filters.',
      );
    }
    const participantIds = round.participants.map(participant => participant.id);
    await transaction
      .deleteFrom('roundVotes')
      .where('participantId', 'in', participantIds)
      .execute();
    await transaction
      .updateTable('rounds')
      .set({stack, previousTitleIds})
      .where('code', '=', code)
      .execute();
  });
}

export async function deleteExpiredRounds({db, clock}: ServerContext): Promise<void> {
  await db
    .deleteFrom('rounds')
    .where('expiresAt', '<=', subHours(clock.now(), RETENTION_HOURS))
    .execute();
}
