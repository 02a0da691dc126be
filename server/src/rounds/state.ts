import {findWinnerId, isStackExhausted, type Voter} from '@foyer/core/rounds/outcome';
import type {Round, RoundStatus} from '@foyer/core/rounds/round';
import {type Selectable, sql} from 'kysely';
import {isAnyOf, TITLE_CARD_COLUMNS} from '../catalogue/titleQueries';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {ApiError} from '../http/errors';
import {hashSecret} from '../secrets';
import type {RoundsTable} from './tables';

/** Enough cards to swipe ahead of the replies, and few enough to keep each poll small. */
const NEXT_TITLE_COUNT = 6;

export interface RoundCredentials {
  code: string;
  token: string;
}

interface ParticipantState extends Voter {
  id: string;
  joinOrder: number;
  displayName: string | null;
  tokenHash: string;
}

export interface RoundState extends Selectable<RoundsTable> {
  /** In join order. The first is the host. A round without participants is deleted. */
  participants: [ParticipantState, ...ParticipantState[]];
}

export async function findRoundState(db: Database, code: string): Promise<RoundState | undefined> {
  const {rows} = await sql<RoundState>`
    select code, filters, previous_title_ids, winner_id, expires_at,
    -- The catalogue may delete a title during a round.
    array(
      select id from unnest(stack) with ordinality as entry (id, index)
      join titles using (id) order by index
    ) as stack,
    json_agg(json_build_object(
      'id', participant.id,
      'joinOrder', join_order,
      'displayName', display_name,
      'tokenHash', token_hash,
      'votes', (
        select coalesce(json_object_agg(title_id, yes), '{}')
        from round_votes where participant_id = participant.id
      )
    ) order by join_order) as participants
    from rounds
    join round_participants as participant on round_code = code
    left join users on users.id = user_id
    where code = ${code}
    group by code
  `.execute(db);
  return rows[0];
}

/** Reads a round under its row lock, which serializes every change to the round. */
export async function lockRound(
  transaction: Database,
  code: string,
): Promise<RoundState | undefined> {
  await transaction
    .selectFrom('rounds')
    .select('code')
    .where('code', '=', code)
    .forUpdate()
    .execute();
  return findRoundState(transaction, code);
}

/** A missing round and a wrong token get one error, so the reply does not reveal valid codes. */
export function authenticateParticipant(
  round: RoundState | undefined,
  token: string,
): {round: RoundState; caller: ParticipantState} {
  const tokenHash = hashSecret(token);
  const caller = round?.participants.find(participant => participant.tokenHash === tokenHash);
  if (!round || !caller) {
    throw new ApiError(403, 'not_in_round', 'You’re no longer in this round.');
  }
  return {round, caller};
}

export function getRoundStatus(round: RoundState, now: Date): RoundStatus {
  if (round.winnerId) {
    return 'won';
  }
  if (round.expiresAt <= now) {
    return 'expired';
  }
  return isStackExhausted(round.stack, round.participants) ? 'exhausted' : 'open';
}

export function assertNotExpired(round: RoundState, now: Date): void {
  if (round.expiresAt <= now) {
    throw new ApiError(410, 'round_expired', 'This round has ended. Start a new one.');
  }
}

/** Stores the winner if the votes now produce one. The caller holds the round's lock. */
export async function updateWinner(transaction: Database, code: string, now: Date): Promise<void> {
  const round = await findRoundState(transaction, code);
  if (!round || getRoundStatus(round, now) !== 'open') {
    return;
  }
  const winnerId = findWinnerId(round.stack, round.participants);
  if (winnerId) {
    await transaction.updateTable('rounds').set({winnerId}).where('code', '=', code).execute();
  }
}

export async function getRound(
  {db, clock}: ServerContext,
  {code, token}: RoundCredentials,
): Promise<Round> {
  const {round, caller} = authenticateParticipant(await findRoundState(db, code), token);
  const nextIds = round.stack.filter(id => !(id in caller.votes)).slice(0, NEXT_TITLE_COUNT);
  const titles = await db
    .selectFrom('titles')
    .select([...TITLE_CARD_COLUMNS, 'plot'])
    .where(isAnyOf('id', [...nextIds, round.winnerId]))
    .execute();
  return {
    code,
    status: getRoundStatus(round, clock.now()),
    expiresAt: round.expiresAt.toISOString(),
    hostId: round.participants[0].id,
    participantId: caller.id,
    participants: round.participants.map(({id, displayName, joinOrder, votes}) => ({
      id,
      displayName,
      joinOrder,
      voteCount: Object.keys(votes).length,
    })),
    stack: round.stack,
    nextTitles: nextIds.flatMap(id => titles.find(title => title.id === id) ?? []),
    winner: titles.find(title => title.id === round.winnerId) ?? null,
  };
}
