import {findTitleCards} from '../catalogue/titleQueries';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {ApiError} from '../http/errors';
import {generateToken, hashSecret} from '../secrets';
import {
  assertNotExpired,
  authenticateParticipant,
  lockRound,
  type RoundCredentials,
  type RoundState,
  updateWinner,
} from './state';

const MAX_PARTICIPANTS = 12;

export async function insertParticipant(
  transaction: Database,
  participant: {roundCode: string; joinOrder: number; userId: string | undefined},
): Promise<{id: string; token: string}> {
  const token = generateToken();
  const {id} = await transaction
    .insertInto('roundParticipants')
    .values({...participant, tokenHash: hashSecret(token)})
    .returning('id')
    .executeTakeFirstOrThrow();
  return {id, token};
}

/** Votes no for the participant on titles that Family mode hides, and restricts later stacks. */
async function applyFamilyMode(
  transaction: Database,
  {code, stack, filters}: RoundState,
  participantId: string,
): Promise<void> {
  const familyTitles = await findTitleCards(transaction, stack, {family: true});
  const votes = stack
    .filter(titleId => !familyTitles.some(title => title.id === titleId))
    .map(titleId => ({participantId, titleId, yes: false}));
  if (votes.length > 0) {
    await transaction.insertInto('roundVotes').values(votes).execute();
  }
  await transaction
    .updateTable('rounds')
    .set({filters: {...filters, family: true}})
    .where('code', '=', code)
    .execute();
}

export function joinRound(
  {db, clock}: ServerContext,
  code: string,
  {userId, family}: {userId: string | undefined; family: boolean},
): Promise<RoundCredentials> {
  return db.transaction().execute(async transaction => {
    const round = await lockRound(transaction, code);
    if (!round) {
      throw new ApiError(404, 'round_not_found', 'No round has that code. Check it and try again.');
    }
    assertNotExpired(round, clock.now());
    if (round.participants.length >= MAX_PARTICIPANTS) {
      throw new ApiError(409, 'round_full', `This round already has ${MAX_PARTICIPANTS} people.`);
    }
    const joinOrder = Math.max(...round.participants.map(participant => participant.joinOrder)) + 1;
    const {id, token} = await insertParticipant(transaction, {roundCode: code, joinOrder, userId});
    if (family) {
      await applyFamilyMode(transaction, round, id);
    }
    return {code, token};
  });
}

/** Deletes a participant and their votes, then recounts. The caller holds the round's lock. */
export async function deleteParticipant(
  transaction: Database,
  round: RoundState,
  participantId: string,
  now: Date,
): Promise<void> {
  if (round.participants.every(participant => participant.id === participantId)) {
    await transaction.deleteFrom('rounds').where('code', '=', round.code).execute();
    return;
  }
  await transaction
    .deleteFrom('roundParticipants')
    .where(eb => eb.and({id: participantId, roundCode: round.code}))
    .execute();
  await updateWinner(transaction, round.code, now);
}

/** A participant may remove themselves. The host may remove anyone, such as an absent voter. */
export function removeParticipant(
  {db, clock}: ServerContext,
  {code, token}: RoundCredentials,
  participantId: string,
): Promise<void> {
  return db.transaction().execute(async transaction => {
    const {round, caller} = authenticateParticipant(await lockRound(transaction, code), token);
    if (caller.id !== participantId && caller.id !== round.participants[0].id) {
      throw new ApiError(403, 'host_only', 'Only the host can remove someone.');
    }
    await deleteParticipant(transaction, round, participantId, clock.now());
  });
}
