import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { newAgency, newEmail, newProvider, signIn } from '../../../testing/people.js';
import { commit, csv, exported, preview, tableOf } from '../../../testing/spreadsheets.js';
import { serverForTests } from '../../../testing/testServer.js';

const post = { received: [], isDown: false };
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onConnect: (_session, done) => done(post.isDown ? new Error('Down') : null),
  onData: async (stream, { envelope }, done) => {
    post.received.push({ to: envelope.rcptTo[0].address, body: await text(stream) });
    done();
  },
});
const environment = { MAIL_FROM: 'dispatch@example.org', PUBLIC_URL: 'https://example.org' };
beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  environment.SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
});
const server = serverForTests({ environment });
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

const ROSTER = { kind: 'providers' };
const roster = (...people) => csv(tableOf(people));
const invitesTo = (email) =>
  post.received.filter(({ to, body }) => to === email && body.includes('Join agency'));

let admin, email, person;
beforeEach(async () => {
  admin = await newAgency(server);
  email = newEmail();
  person = { Name: 'Sample Person', Email: email };
});

const redeem = async (address, code) => {
  const visitor = await signIn(server, address);
  return { visitor, ...(await visitor.attempt.post('/invites/redeem', { code })) };
};

test('a row becomes an invite whose profile waits, filled in, for the provider to confirm', async () => {
  const row = {
    'First name': 'Zoë',
    'Last name': 'Sample',
    'E-mail address': ` ${email.toUpperCase()} `,
    Cell: '(410) 555-0100',
    Services: 'Interpreter / Note-taker',
    Languages: 'ASL; spanish and Haitian Creole',
    'Hourly rate': '$42,50',
    City: 'Towson',
    State: 'MD',
    Employment: 'Staff',
    Rating: '4',
  };
  expect(await commit(admin, roster(row), ROSTER)).toMatchObject({ added: 1, emailed: true });
  const [listed] = await exported(admin, 'invites');
  expect(listed).toMatchObject({ Name: 'Zoë Sample', 'E-mail': email, 'E-mailed': '' });

  const { visitor } = await redeem(email, listed['Invite code']);
  const { user, profile } = await visitor.get('/me');
  expect(user).toMatchObject({ name: 'Zoë Sample', phone: row.Cell, profileComplete: false });
  expect(profile).toMatchObject({
    serviceTypes: ['interpreting', 'note-taking'],
    languages: ['ase', 'es', 'ht'],
    payRate: '42.50',
    isStaff: true,
    home: { place: 'Towson, MD' },
  });
  expect(profile.rating).toBeUndefined();
  expect((await admin.get(`/providers/${user.id}`)).rating).toBe(4);
  expect(await exported(admin, 'invites')).toEqual([]);
});

test('a personal invite works only for its own address', async () => {
  await commit(admin, roster(person), ROSTER);
  const [{ 'Invite code': code }] = await exported(admin, 'invites');
  const stranger = await redeem(newEmail(), code);
  expect(stranger.body.message).toBe('Invite not valid');
  expect((await stranger.visitor.get('/me')).user).toBeNull();
  expect((await redeem(email, code)).status).toBe(200);
});

test('an invite is e-mailed once, also after an outage, and a revoked one not at all', async () => {
  const other = { Name: 'Revoked', Email: newEmail() };
  await commit(admin, roster(person, other), ROSTER);
  const invites = (await admin.get('/invites')).items;
  const codeOf = (address) => invites.find((invite) => invite.email === address).code;
  await admin.post(`/invites/${codeOf(other.Email)}/revoke`);

  post.isDown = true;
  server.runtime.logger.level = 'silent';
  await server.sweep();
  post.isDown = false;
  expect(invitesTo(email)).toEqual([]);
  for (const minutes of [2, 60]) {
    server.clock.advance(minutes);
    await server.sweep();
  }
  expect(invitesTo(email)).toHaveLength(1);
  expect(invitesTo(email)[0].body.replaceAll('=\r\n', '')).toMatch(codeOf(email));
  expect(invitesTo(other.Email)).toEqual([]);
  expect((await exported(admin, 'invites'))[0]['E-mailed']).toBe('2027-01-11 08:02');
});

test('importing again invites nobody twice, until their invite has run out', async () => {
  const member = { Name: 'Member', Email: (await newProvider(admin)).email };
  const content = roster(person, member);
  expect((await commit(admin, content, ROSTER)).added).toBe(1);
  const { rows } = await preview(admin, content, ROSTER);
  expect(rows.flatMap(({ notes }) => notes)).toEqual(['Already invited', 'Already a member']);
  server.clock.advance(7 * 24 * 60);
  expect((await commit(admin, content, ROSTER)).added).toBe(1);
});

test('each unsound row is named with its cause', async () => {
  const someone = (fields) => ({ Name: 'Sample', Email: newEmail(), ...fields });
  const content = roster(
    person,
    person,
    { ...person, Name: 'Someone Else' },
    someone({ Email: 'a@example.org, b@example.org' }),
    someone({ Name: '' }),
    someone({ Languages: 'Chinese' }),
    someone({ Address: 'Nowhere at all' }),
    someone({ Status: 'Inactive' }),
  );
  const { rows } = await preview(admin, content, ROSTER);
  expect(rows.map(({ outcome, problems }) => problems[0]?.field ?? outcome)).toEqual([
    ...['new', 'duplicate', 'email', 'email', 'name', 'languages', 'homeAddress', 'left-out'],
  ]);
});
