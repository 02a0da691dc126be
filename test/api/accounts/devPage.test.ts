import {registerDevRoutes} from '../../../dev/server/devRoutes';
import {startTestServer} from '../../support/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer({
    extendApp: async (app, standIns) => registerDevRoutes(app, standIns),
  });
});
afterAll(() => server.stop());

test('the dev page shows mail as text', async () => {
  server.mailbox.addMail({to: '<i>', subject: '<i>', text: '<i>'});
  const {data: html} = await server.guest.get(`${server.url}/dev`);
  expect(html.match(/&lt;i&gt;/g)).toHaveLength(3);
});
