import {readLibrary, uploadFile} from '../../support/imports';
import {startTestServer, type TestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';

const EPISODES = [
  {season: 0, number: 1},
  {season: 1, number: 1},
  {season: 1, number: 2},
  {season: 2, number: 1},
  {season: 2, number: 2},
];

export async function startImportServer(environment = {}) {
  const server = await startTestServer({environment});
  await storeTestTitles(server, [
    {id: 'tt0083866', name: 'E.T.', year: 1982},
    {id: 'tt1798709', name: 'Her', year: 2013},
    {id: 'tt6723592', name: 'Tenet', year: 2020},
    {
      id: 'tt0211915',
      name: 'Amélie',
      year: 2001,
      otherNames: ["Le Fabuleux Destin d'Amélie Poulain"],
    },
    {id: 'tt5580036', name: 'I, Tonya', year: 2017},
    {id: 'tt1013752', name: 'Fast & Furious', year: 2009},
    {id: 'tt0172495', name: 'Gladiator', year: 2000},
    {id: 'tt0093894', name: 'The Running Man', year: 1987},
    {id: 'tt14107334', name: 'The Running Man', year: 2025},
    {id: 'tt1034415', name: 'Suspiria', year: 2018},
    {id: 'tt0086250', name: 'Scarface', year: 1983},
    {id: 'tt0023427', name: 'Scarface', year: 1932},
    {id: 'tt9000001', name: 'Pilot', year: 2008},
    {id: 'tt9000002', name: 'Twin', year: 2010, votes: 900_000},
    {id: 'tt9000003', name: 'Twin', year: 2010, votes: 12},
    {id: 'tt9000004', name: 'Dark', year: 2017},
    {id: 'tt5753856', name: 'Dark', year: 2017, kind: 'series', episodes: EPISODES},
  ]);
  return server;
}

/** Imports a file into a new account, and returns the reply and the resulting library. */
export async function importIntoNewAccount(server: TestServer, content, options = {}) {
  const member = await server.createMember();
  const {status, data} = await uploadFile(member, content, options);
  const reasons = data.unmatched?.map(row => row.reason);
  return {member, status, report: data, reasons, library: await readLibrary(member)};
}
