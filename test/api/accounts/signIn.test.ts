import {randomUUID} from 'node:crypto';
import {createLocalIntegrations} from '../../../dev/server/localIntegrations';
import {readSignInCode, requestSignInCode, signIn} from '../../support/signIn';
import {DAY_MS, startTestServer} from '../../support/testServer';

const PREFERENCES = {prefGenres: ['Drama'], prefLanguages: ['Korean'], familyMode: true};
const NO_PREFERENCES = {prefGenres: [], prefLanguages: [], familyMode: false};

let server;
let email;
beforeAll(async () => {
  server = await startTestServer({createIntegrations: createLocalIntegrations});
});
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});
afterAll(() => server.stop());

const submitCode = code => server.guest.post('/auth/session', {email, code});

describe('sign-in by e-mail', () => {
  test('a mailed code gives a token for the account', async () => {
    const {api} = await signIn(server, email);
    expect((await api.get('/me')).data).toMatchObject({email, entitlement: 'trial'});
  });

  test('the first sign-in starts a trial of three days', async () => {
    const {account} = await signIn(server, email);
    expect(Date.parse(account.trialEndsAt) - Date.parse(account.createdAt)).toBe(3 * DAY_MS);
  });

  test('a later sign-in does not restart the trial', async () => {
    await signIn(server, email);
    server.clock.advanceBy(3 * DAY_MS);
    expect((await signIn(server, email)).account.entitlement).toBe('lapsed');
  });

  test('case and surrounding spaces do not make a second account', async () => {
    const {account} = await signIn(server, email);
    const code = await requestSignInCode(server, email.toUpperCase());
    const {data} = await server.guest.post('/auth/session', {email: ` ${email} `, code});
    expect(data.account.id).toBe(account.id);
  });

  test('the default display name omits the domain and the plus tag', async () => {
    const {account} = await signIn(server, 'member+films@example.com');
    expect(account.displayName).toBe('member');
  });

  test.each([
    {},
    {email: 'member'},
    {email: 'a@example.com, b@example.com'},
    {email: 'a@example.com\r\nBcc: b@example.com'},
    {email: `${'a'.repeat(300)}@example.com`},
    {email: 'a@example.com', phoneNumber: '+12025550123'},
    {phoneNumber: '202 555 0123'},
  ])('an invalid recipient is refused (%#)', async recipient => {
    const {status, data} = await server.guest.post('/auth/code', recipient);
    expect([status, data.code]).toEqual([400, 'invalid_request']);
  });

  test('replies are the same whether or not the address has an account', async () => {
    const collectReplies = async address => {
      const replies = [
        await server.guest.post('/auth/session', {email: address, code: '000000'}),
        await server.guest.post('/auth/code', {email: address}),
      ];
      return replies.map(({status, data}) => ({status, data}));
    };
    const member = await server.createMember();
    expect(await collectReplies(member.email)).toEqual(await collectReplies(email));
  });
});

describe('a sign-in code', () => {
  test('works once, also when submitted concurrently', async () => {
    const code = await requestSignInCode(server, email);
    const replies = await Promise.all([submitCode(code), submitCode(code), submitCode(code)]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 400, 400]);
  });

  test('expires after ten minutes', async () => {
    const code = await requestSignInCode(server, email);
    server.clock.advanceBy(10 * 60_000);
    expect((await submitCode(code)).data.code).toBe('invalid_code');
  });

  test('is replaced by a newer code', async () => {
    const firstCode = await requestSignInCode(server, email);
    await requestSignInCode(server, email);
    expect((await submitCode(firstCode)).data.code).toBe('invalid_code');
  });

  test('does not work for another address', async () => {
    await requestSignInCode(server, email);
    const otherCode = await requestSignInCode(server, `other-${email}`);
    expect((await submitCode(otherCode)).data.code).toBe('invalid_code');
  });

  test('is stored without its digits or its address', async () => {
    const code = await requestSignInCode(server, email);
    const rows = await server.db.selectFrom('signInCodes').selectAll().execute();
    expect(rows).not.toEqual([]);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${email}`));
  });

  test('is deleted by a job once expired', async () => {
    await requestSignInCode(server, email);
    server.clock.advanceBy(10 * 60_000);
    await server.runJob('deleteExpiredSignInCodes');
    expect(await server.db.selectFrom('signInCodes').selectAll().execute()).toEqual([]);
  });
});

describe('sign-in by SMS', () => {
  test('is offered when the server has an SMS sender', async () => {
    expect((await server.guest.get('/auth/methods')).data).toEqual({hasSms: true});
  });

  test('a formatted number signs in, and stays out of the display name', async () => {
    await server.guest.post('/auth/code', {phoneNumber: '+1 (202) 555-0123'});
    const phoneNumber = '+12025550123';
    const code = readSignInCode(server, phoneNumber);
    const {data} = await server.guest.post('/auth/session', {phoneNumber, code});
    expect(data.account).toMatchObject({phoneNumber, email: null, displayName: 'Film fan'});
  });
});

describe("the device's preferences at sign-in", () => {
  test('become those of a new account', async () => {
    expect((await signIn(server, email, PREFERENCES)).account).toMatchObject(PREFERENCES);
  });

  test('do not replace those of an existing account', async () => {
    await signIn(server, email, PREFERENCES);
    expect((await signIn(server, email, NO_PREFERENCES)).account).toMatchObject(PREFERENCES);
  });

  test('turn Family mode on in an existing account', async () => {
    await signIn(server, email, NO_PREFERENCES);
    const {account} = await signIn(server, email, PREFERENCES);
    expect(account).toMatchObject({...NO_PREFERENCES, familyMode: true});
  });
});

describe('a session', () => {
  test('is stored without its token', async () => {
    const {token} = await signIn(server, email);
    const rows = await server.db.selectFrom('sessions').selectAll().execute();
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  test("sign-out revokes the caller's token only", async () => {
    const phone = await signIn(server, email);
    const tablet = await signIn(server, email);
    await phone.api.delete('/auth/session');
    expect((await phone.api.get('/me')).status).toBe(401);
    expect((await tablet.api.get('/me')).status).toBe(200);
  });
});
