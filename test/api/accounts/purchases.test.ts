import {randomUUID} from 'node:crypto';
import {createLocalIntegrations} from '../../../dev/server/localIntegrations';
import {DAY_MS, startTestServer} from '../../support/testServer';

let server;
let member;
beforeAll(async () => {
  server = await startTestServer({
    createIntegrations: createLocalIntegrations,
    environment: {LOG_LEVEL: 'silent'},
  });
});
beforeEach(async () => {
  member = await server.createMember();
  server.clock.advanceBy(3 * DAY_MS);
});
afterAll(() => server.stop());

const createReceipt = (dayCount, subscriptionId = randomUUID()) =>
  `local:${subscriptionId}:${server.clock.now().getTime() + dayCount * DAY_MS}`;
const submitReceipt = async ({api}, receipt) => (await api.post('/purchases', {receipt})).data;
const fetchEntitlement = async ({api}) => (await api.get('/me')).data.entitlement;

test('a verified receipt makes a lapsed account active', async () => {
  await submitReceipt(member, createReceipt(30));
  expect(await fetchEntitlement(member)).toBe('active');
});

test('a receipt that the store does not confirm changes nothing', async () => {
  expect((await submitReceipt(member, 'paid')).code).toBe('invalid_receipt');
  expect(await fetchEntitlement(member)).toBe('lapsed');
});

test('a receipt for an ended period is refused', async () => {
  expect((await submitReceipt(member, createReceipt(-1))).code).toBe('subscription_ended');
});

test('submitting a receipt again does not extend the period', async () => {
  const receipt = createReceipt(30);
  await submitReceipt(member, receipt);
  await submitReceipt(member, receipt);
  server.clock.advanceBy(30 * DAY_MS);
  expect(await fetchEntitlement(member)).toBe('lapsed');
});

test('an older receipt does not shorten a renewed period', async () => {
  const subscriptionId = randomUUID();
  const {paidUntil} = await submitReceipt(member, createReceipt(60, subscriptionId));
  expect(await submitReceipt(member, createReceipt(30, subscriptionId))).toMatchObject({paidUntil});
});

test('a receipt serves one account, also when submitted concurrently', async () => {
  const receipt = createReceipt(30);
  const members = [member, await server.createMember()];
  const replies = await Promise.all(members.map(buyer => submitReceipt(buyer, receipt)));
  const outcomes = replies.map(reply => reply.entitlement ?? reply.code);
  expect(outcomes.sort()).toEqual(['active', 'subscription_in_use']);
});

test("a deleted account's subscription can be restored to a new account", async () => {
  const receipt = createReceipt(30);
  await submitReceipt(member, receipt);
  await member.api.delete('/me');
  expect((await submitReceipt(await server.createMember(), receipt)).entitlement).toBe('active');
});

test('a store outage is reported as such', async () => {
  jest
    .spyOn(server.context.purchaseVerifier, 'verifyReceipt')
    .mockRejectedValueOnce(new Error('Connection timed out'));
  expect((await submitReceipt(member, createReceipt(30))).code).toBe('store_unreachable');
});
