import {resetServer} from '../../support/resetServer';
import type {TestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';

export const TITLE_ID = 'tt0000001';
/** Clocks in Los Angeles go forward on this day. */
export const RELEASE_DATE = '2027-03-14';

export function storeReleaseDate(server: TestServer, releaseDate: string | undefined) {
  const year = releaseDate === undefined ? undefined : Number.parseInt(releaseDate, 10);
  return storeTestTitles(server, [{id: TITLE_ID, name: 'Spring Tide', releaseDate, year}]);
}

export async function resetToBeforeRelease(server: TestServer) {
  await resetServer(server, '2027-03-10T12:00:00Z');
  await storeReleaseDate(server, RELEASE_DATE);
}
