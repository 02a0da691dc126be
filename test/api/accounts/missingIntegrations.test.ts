import {requestSignInCode} from '../../support/signIn';
import {startTestServer} from '../../support/testServer';

let server;
beforeEach(async () => {
  server = await startTestServer({environment: {LOG_LEVEL: 'silent'}});
});
afterEach(() => server.stop());

test('without an SMS sender, SMS sign-in is neither offered nor accepted', async () => {
  expect((await server.guest.get('/auth/methods')).data).toEqual({hasSms: false});
  const {data} = await server.guest.post('/auth/code', {phoneNumber: '+12025550123'});
  expect(data.code).toBe('sms_unavailable');
});

test('without a purchase verifier, no receipt is accepted', async () => {
  const {api} = await server.createMember();
  expect((await api.post('/purchases', {receipt: 'paid'})).data.code).toBe('purchases_unavailable');
});

test('an SMTP outage is reported and leaves the previous code valid', async () => {
  const email = 'member@example.com';
  const code = await requestSignInCode(server, email);
  await server.mailbox.stop();
  expect((await server.guest.post('/auth/code', {email})).data.code).toBe('delivery_failed');
  expect((await server.guest.post('/auth/session', {email, code})).status).toBe(200);
});
