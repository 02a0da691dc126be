import {toUtcDay} from '@foyer/core/dates';
import {createWrite} from '../../../support/library';
import {FILM, SERIES, UPCOMING_FILM} from './populatedMember';

export const UNTRACKED_FILM = {id: 'tt9000004'};

interface RouteRule {
  access: 'guest' | 'account' | 'member';
  /**
   * Whose data the route uses.
   * - `public`: nobody's.
   * - `caller`: the caller's own.
   * - `owner`: a resource named in the request, which other users are refused.
   * - `joinCode`: a resource that anyone with its code may see or join.
   */
  scope: 'public' | 'caller' | 'owner' | 'joinCode';
  /** Builds a valid request that names the owner's data wherever the route takes an id. */
  createRequest?(owner): {path?: object; params?: object; data?: unknown};
  /** The status that the owner gets, where it is not a success. */
  ownerStatus?: number;
}

function createRule(
  access: RouteRule['access'],
  scope: RouteRule['scope'],
  createRequest?: RouteRule['createRequest'],
  ownerStatus?: number,
): RouteRule {
  return {access, scope, createRequest, ownerStatus};
}

const createFeedRequest = () => ({
  params: {today: toUtcDay(new Date()), kind: 'movie', year: 2000},
});
const createListRequest = ({list, editor}) => ({
  path: {listId: list.id, inviteCode: list.inviteCode, titleId: FILM.id, userId: editor.id},
  data: {name: 'Renamed'},
});
const createSavedSearchRequest = ({search}) => ({path: search, data: {...search, query: 'heist'}});
const createRoundRequest = ({round}) => ({path: round, data: {titleId: round.stack[1], yes: true}});

function createImportRequest() {
  const data = new FormData();
  data.append('file', new Blob([`imdbID,Rating\n${UNTRACKED_FILM.id},4`]), 'ratings.csv');
  return {data};
}

function createDiaryWriteRequest({entryId}) {
  const fields = {watchedOn: null, note: 'Changed'};
  return {
    data: {writes: [createWrite({type: 'diary', titleId: UNTRACKED_FILM.id, entryId, fields})]},
  };
}

/** Every route of the API. The access test fails until a new route is listed here. */
export const ROUTE_RULES: Record<string, RouteRule> = {
  'GET /health': createRule('guest', 'public'),
  'GET /openapi.json': createRule('guest', 'public'),

  'GET /auth/methods': createRule('guest', 'public'),
  'POST /auth/code': createRule('guest', 'caller', ({email}) => ({data: {email}})),
  'POST /auth/session': createRule(
    'guest',
    'owner',
    ({email}) => ({data: {email, code: '000000'}}),
    400,
  ),
  'DELETE /auth/session': createRule('account', 'caller'),
  'GET /me': createRule('account', 'caller'),
  'PATCH /me': createRule('account', 'caller', ({id}) => ({data: {id, familyMode: true}})),
  'DELETE /me': createRule('account', 'caller'),
  'POST /purchases': createRule('account', 'owner', ({receipt}) => ({data: {receipt}})),
  'GET /export': createRule('account', 'caller'),

  'GET /artwork/{key}': createRule('guest', 'public', () => ({path: {key: 'unknown'}}), 400),
  'GET /titles/{id}': createRule('guest', 'public', () => ({path: FILM})),
  'GET /titles/{id}/seasons/{season}': createRule('guest', 'public', () => ({
    path: {id: SERIES.id, season: 1},
  })),
  'GET /people/{id}': createRule('guest', 'public', () => ({path: {id: 'Q1'}}), 404),
  'GET /studios/{id}': createRule('guest', 'public', () => ({path: {id: 'Q1'}}), 404),

  'GET /home': createRule('guest', 'public', createFeedRequest),
  'GET /daily-pick': createRule('guest', 'public', createFeedRequest),
  'GET /spin': createRule('guest', 'public', createFeedRequest),
  'GET /browse': createRule('guest', 'public', createFeedRequest),
  'GET /coming-soon': createRule('guest', 'public', createFeedRequest),
  'GET /coming-soon/for-you': createRule('guest', 'caller', createFeedRequest),

  'GET /search': createRule('guest', 'public'),
  'GET /facts/{fact}': createRule('guest', 'public', () => ({path: {fact: 'award'}})),
  'GET /resolve': createRule('guest', 'public', () => ({params: {text: FILM.id}})),
  'GET /saved-searches': createRule('account', 'caller'),
  'POST /saved-searches': createRule('member', 'caller', createSavedSearchRequest),
  'GET /saved-searches/{id}': createRule('account', 'owner', createSavedSearchRequest),
  'DELETE /saved-searches/{id}': createRule('member', 'caller', createSavedSearchRequest),
  'DELETE /saved-searches/{id}/new-matches': createRule(
    'account',
    'caller',
    createSavedSearchRequest,
  ),

  'GET /library/changes': createRule('account', 'caller'),
  'GET /library/titles': createRule('account', 'caller', () => ({
    params: {updatedSince: new Date(0)},
  })),
  'POST /library/writes': createRule('member', 'caller', createDiaryWriteRequest),
  'POST /imports': createRule('member', 'caller', createImportRequest),
  'GET /imports/pending': createRule('account', 'caller'),

  'GET /reminders': createRule('account', 'caller'),
  'POST /reminders': createRule('member', 'caller', () => ({data: {titleId: UPCOMING_FILM.id}})),
  'DELETE /reminders/{id}': createRule('member', 'caller', () => ({path: UPCOMING_FILM})),
  'PUT /reminders/device-schedule': createRule('account', 'caller', () => ({data: {}})),

  'GET /lists': createRule('account', 'caller'),
  'POST /lists': createRule('member', 'caller', createListRequest),
  'GET /lists/{listId}': createRule('account', 'owner', createListRequest),
  'PATCH /lists/{listId}': createRule('member', 'owner', createListRequest),
  'DELETE /lists/{listId}': createRule('member', 'owner', createListRequest),
  'PUT /lists/{listId}/items/{titleId}': createRule('member', 'owner', createListRequest),
  'DELETE /lists/{listId}/items/{titleId}': createRule('member', 'owner', createListRequest),
  'DELETE /lists/{listId}/members/{userId}': createRule('member', 'owner', createListRequest),
  'GET /list-invites/{inviteCode}': createRule('guest', 'joinCode', createListRequest),
  'POST /list-invites/{inviteCode}/accept': createRule('member', 'joinCode', createListRequest),

  'POST /rounds': createRule('guest', 'public', () => ({data: {}})),
  'POST /rounds/{code}/participants': createRule('guest', 'joinCode', createRoundRequest),
  'GET /rounds/{code}': createRule('guest', 'owner', createRoundRequest),
  'POST /rounds/{code}/votes': createRule('guest', 'owner', createRoundRequest),
  'POST /rounds/{code}/stack': createRule('guest', 'owner', createRoundRequest),
  'DELETE /rounds/{code}/participants/{participantId}': createRule(
    'guest',
    'owner',
    createRoundRequest,
  ),
};
