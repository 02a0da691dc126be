import {createTitle, ET} from '../../standIns/titles';
import {startWithProviders} from './support';

const [ACTOR] = ET.cast;
const EARLIER = createTitle(1, {releaseDate: '1975-06-20', cast: [{...ACTOR, character: 'Child'}]});
const LATER = createTitle(2, {releaseDate: '1993-06-11', director: ACTOR, studio: ET.studio});

async function startWithOneStoredTitle() {
  const setup = await startWithProviders({titles: [ET, EARLIER, LATER], enabled: ['wikidata']});
  await setup.getTitle(ET.id);
  return {...setup, getPage: async (path: string) => (await setup.guest.get(path)).data};
}

test('opening a person completes their career from Wikidata', async () => {
  const {getPage, runQueuedJobs} = await startWithOneStoredTitle();
  expect(await getPage(`/people/${ACTOR.id}`)).toMatchObject({
    isCompleting: true,
    credits: [{titleId: ET.id}],
  });

  await runQueuedJobs();

  expect(await getPage(`/people/${ACTOR.id}`)).toMatchObject({
    isCompleting: false,
    credits: [
      {titleId: LATER.id, roles: ['director'], year: 1993},
      {titleId: ET.id, roles: ['actor'], character: 'Elliott'},
      {titleId: EARLIER.id, name: EARLIER.name, character: 'Child', isOutsideLibrary: true},
    ],
  });
});

test('opening a studio stores the rest of its output', async () => {
  const {getPage, runQueuedJobs, runFetchJobs, listTitleIdsReadBy} =
    await startWithOneStoredTitle();
  await getPage(`/studios/${ET.studio.id}`);

  await runQueuedJobs();
  await runFetchJobs();

  expect(await listTitleIdsReadBy('wikidata')).toEqual([ET.id, LATER.id]);
});

test('a page stops waiting when the query fails', async () => {
  const {getPage, runQueuedJobs, providers} = await startWithOneStoredTitle();
  providers.sparql.intercept = () => 'serverError';
  await getPage(`/people/${ACTOR.id}`);

  await runQueuedJobs();

  expect(await getPage(`/people/${ACTOR.id}`)).toMatchObject({
    isCompleting: false,
    credits: [{titleId: ET.id}],
  });
});
