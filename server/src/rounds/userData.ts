import {sql} from 'kysely';
import type {Database} from '../database/connection';
import {deleteParticipant} from './participants';
import {findRoundState, getRoundStatus, lockRound} from './state';

function findParticipations(
  db: Database,
  userId: string,
): Promise<{id: string; roundCode: string}[]> {
  return db
    .selectFrom('roundParticipants')
    .select(['id', 'roundCode'])
    .where('userId', '=', userId)
    .orderBy('roundCode')
    .execute();
}

/** Exports the user's rounds with the user's own votes only. */
export async function exportRounds(
  db: Database,
  userId: string,
  now: Date,
): Promise<Record<string, object[]>> {
  const pickRounds = [];
  for (const {id, roundCode} of await findParticipations(db, userId)) {
    const round = await findRoundState(db, roundCode);
    if (!round) {
      continue;
    }
    const {previousTitleIds, participants, ...fields} = round;
    const votes = await db
      .selectFrom('roundVotes')
      .select(['participantId as participant', 'titleId', 'yes'])
      .where('participantId', '=', id)
      .execute();
    pickRounds.push({
      ...fields,
      hostId: participants[0].id,
      participants: participants.map(participant => participant.id),
      votes,
      status: getRoundStatus(round, now),
    });
  }
  return {pickRounds};
}

export async function leaveAllRounds(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<void> {
  for (const {id, roundCode} of await findParticipations(transaction, userId)) {
    const round = await lockRound(transaction, roundCode);
    if (round) {
      await deleteParticipant(transaction, round, id, now);
    }
  }
}

export async function moveRoundTitles(
  transaction: Database,
  fromId: string,
  toId: string,
): Promise<void> {
  await sql`
    update rounds set
      stack = array_replace(array_remove(stack, ${toId}), ${fromId}, ${toId}),
      winner_id = case when winner_id = ${fromId} then ${toId} else winner_id end
    where ${fromId} = any(stack)
  `.execute(transaction);
  await sql`
    update rounds set previous_title_ids = array_replace(previous_title_ids, ${fromId}, ${toId})
    where ${fromId} = any(previous_title_ids)
  `.execute(transaction);
  await sql`
    with moved as (delete from round_votes where title_id = ${fromId} returning *)
    insert into round_votes (participant_id, title_id, yes)
    select participant_id, ${toId}, yes from moved
    on conflict do nothing
  `.execute(transaction);
}
