import {sql} from 'kysely';
import {createLocalIntegrations} from '../../../dev/server/localIntegrations';
import {startTestServer} from '../../support/testServer';
import {RELEASE_DATE, resetToBeforeRelease, storeReleaseDate, TITLE_ID} from './support';

const REMINDER_TIME = `${RELEASE_DATE}T08:00:00Z`;
const NEXT_RUN_TIME = `${RELEASE_DATE}T08:05:00Z`;

let server;
let member;
beforeAll(async () => {
  server = await startTestServer({createIntegrations: createLocalIntegrations});
});
beforeEach(async () => {
  await resetToBeforeRelease(server);
  member = await server.createMember();
  await member.api.post('/reminders', {titleId: TITLE_ID});
});
afterAll(() => server.stop());

/** Runs the delivery job at `instant`, and returns all mail that the member has received. */
async function deliverAt(instant) {
  server.clock.setTime(instant);
  await server.runJob('deliverDueReminders');
  return server.mailbox.listMail(member.email);
}

function reportDeviceSchedule(schedule) {
  return member.api.put('/reminders/device-schedule', schedule);
}

test('the mail names the title and links to it', async () => {
  expect(await deliverAt(REMINDER_TIME)).toMatchObject([
    {
      to: member.email,
      subject: 'Spring Tide is out',
      text: expect.stringContaining(`foyer://title/${TITLE_ID}`),
    },
  ]);
});

test.each([
  ['America/Los_Angeles', '2027-03-14T14:59:00Z', '2027-03-14T15:00:00Z'],
  ['Asia/Kathmandu', '2027-03-14T02:14:00Z', '2027-03-14T02:15:00Z'],
  ['Pacific/Kiritimati', '2027-03-13T17:59:00Z', '2027-03-13T18:00:00Z'],
])('one mail is sent at 08:00 in %s', async (timeZone, minuteBefore, dueTime) => {
  await member.api.patch('/me', {timeZone});
  expect(await deliverAt(minuteBefore)).toHaveLength(0);
  expect(await deliverAt(dueTime)).toHaveLength(1);
  expect(await deliverAt('2027-03-20T08:00:00Z')).toHaveLength(1);
});

test('concurrent runs send one mail', async () => {
  await Promise.all([1, 2, 3].map(() => deliverAt(REMINDER_TIME)));
  expect(server.mailbox.listMail(member.email)).toHaveLength(1);
});

test('the mail follows a postponed release', async () => {
  await storeReleaseDate(server, '2027-04-02');
  expect(await deliverAt(REMINDER_TIME)).toHaveLength(0);
  expect(await deliverAt('2027-04-02T08:00:00Z')).toHaveLength(1);
});

test.each([undefined, '2027-03', '2027'])(
  'the release date %s sends no mail',
  async releaseDate => {
    await storeReleaseDate(server, releaseDate);
    expect(await deliverAt('2028-06-01T12:00:00Z')).toHaveLength(0);
  },
);

test('a cancelled reminder sends no mail', async () => {
  await member.api.delete(`/reminders/${TITLE_ID}`);
  expect(await deliverAt(REMINDER_TIME)).toHaveLength(0);
});

test('no mail is sent while notifications are off', async () => {
  await member.api.patch('/me', {notificationsEnabled: false});
  expect(await deliverAt(REMINDER_TIME)).toHaveLength(0);
});

test('a member without an e-mail address gets an SMS', async () => {
  await server.db.updateTable('users').set({email: null, phoneNumber: '+15555550100'}).execute();
  await deliverAt(REMINDER_TIME);
  expect(server.mailbox.listMail('+15555550100')).toHaveLength(1);
});

describe('a reminder that a device has scheduled', () => {
  beforeEach(() => reportDeviceSchedule({[TITLE_ID]: RELEASE_DATE}));

  test('is not mailed', async () => {
    expect(await deliverAt(REMINDER_TIME)).toHaveLength(0);
  });

  test('is mailed when the device has not seen the new date', async () => {
    await storeReleaseDate(server, '2027-03-12');
    expect(await deliverAt('2027-03-12T08:00:00Z')).toHaveLength(1);
  });

  test('is mailed once the device reports that it no longer holds it', async () => {
    await reportDeviceSchedule({});
    expect(await deliverAt(REMINDER_TIME)).toHaveLength(1);
  });

  test('is mailed once the device has signed out', async () => {
    await member.api.delete('/auth/session');
    expect(await deliverAt(REMINDER_TIME)).toHaveLength(1);
  });
});

test('a reminder is sent by the next run after SMTP was unreachable', async () => {
  const {DATABASE_URL} = server.context.settings;
  const serverWithoutSmtp = await startTestServer({environment: {DATABASE_URL}});
  await serverWithoutSmtp.mailbox.stop();
  serverWithoutSmtp.clock.setTime(REMINDER_TIME);
  await serverWithoutSmtp.runJob('deliverDueReminders');
  await serverWithoutSmtp.stop();
  expect(await deliverAt(NEXT_RUN_TIME)).toHaveLength(1);
});

test("one member's failed mail does not delay another's", async () => {
  const other = await server.createMember();
  await other.api.post('/reminders', {titleId: TITLE_ID});
  jest
    .spyOn(server.context.mailer, 'sendMail')
    .mockRejectedValueOnce(new Error('550 Unknown user'));
  await deliverAt(REMINDER_TIME);
  expect([member, other].flatMap(({email}) => server.mailbox.listMail(email))).toHaveLength(1);
});

test('a mail that is sent again after a crash keeps its Message-ID', async () => {
  const {mailer} = server.context;
  const sendMail = mailer.sendMail.bind(mailer);
  jest.spyOn(mailer, 'sendMail').mockImplementationOnce(async mail => {
    await sendMail(mail);
    await sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and state = 'idle in transaction'
    `.execute(server.db);
  });
  await deliverAt(REMINDER_TIME);
  const [secondMail, firstMail] = await deliverAt(NEXT_RUN_TIME);
  expect(secondMail.messageId).toBe(firstMail.messageId);
});
