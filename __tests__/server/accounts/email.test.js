import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS, MINUTE_MS} from '@ongi/rules/time';
import {buildServer} from '../../../server/buildServer.js';
import {
  accountSteps,
  codeIn,
  otherCodeThan,
  PASSWORD,
} from '../../support/accounts.js';
import {retryNow} from '../../support/jobs.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile({
  environment: {TRUST_PROXY: '127.0.0.1'},
});
const {askForCode, dumpDatabase, isSignedIn, lastMailTo, post} =
  accountSteps(server);

const from = ip => ({headers: {'x-forwarded-for': ip}});
const times = (count, act) =>
  Promise.all(Array.from({length: count}, (_, index) => act(index)));
const statusesOf = replies => replies.map(({status}) => status).sort();

const verify = (email, code, fields) =>
  post('/auth/verify', {
    email,
    code,
    password: PASSWORD,
    displayName: 'Noor',
    ...fields,
  });

test('a mailed code makes an account, whatever the case and spaces of the address', async () => {
  await post('/auth/signup', {email: '  Noor@Ongi.TEST '});
  const code = codeIn(await lastMailTo('noor@ongi.test'));
  const {body} = await verify('NOOR@ongi.test', code, {country: 'ae'});

  assert.deepEqual(body.user, {
    id: body.user.id,
    authUid: body.user.id,
    role: 'traveler',
    displayName: 'Noor',
    email: 'noor@ongi.test',
    country: 'AE',
    phone: null,
    preferredLanguage: 'en',
    placeId: null,
    createdAt: server.clock.now().toISOString(),
    methods: ['email'],
  });
  assert.ok(await isSignedIn(body));
  const login = await post('/auth/login', {
    email: ' noor@ONGI.test',
    password: PASSWORD,
  });
  assert.equal(login.body.user.id, body.user.id);

  const dump = await dumpDatabase();
  for (const secret of [PASSWORD, body.accessToken, body.refreshToken]) {
    assert.ok(!dump.includes(secret));
  }
});

test('a code works once, also when it is sent twice at the same moment', async () => {
  const code = await askForCode('/auth/signup', 'twice@ongi.test');
  const replies = await times(2, () => verify('twice@ongi.test', code));
  assert.deepEqual(statusesOf(replies), [200, 400]);
});

test('a code outlasts four wrong tries, but not five, 15 minutes or a newer code', async () => {
  const tryAfter = async (email, mishap) => {
    const code = await askForCode('/auth/signup', email);
    await mishap(email, code);
    return (await verify(email, code)).status;
  };
  const wrongTries = count => (email, code) =>
    times(count, () => verify(email, otherCodeThan(code)));

  assert.equal(await tryAfter('four@ongi.test', wrongTries(4)), 200);
  assert.equal(await tryAfter('five@ongi.test', wrongTries(5)), 400);
  assert.equal(
    await tryAfter('late@ongi.test', () =>
      server.clock.advance(15 * MINUTE_MS),
    ),
    400,
  );
  assert.equal(
    await tryAfter('old@ongi.test', email => post('/auth/signup', {email})),
    400,
  );
});

test('a code is good only for its own address and purpose', async () => {
  const [owner, other] = await times(2, () => server.addUser());
  const code = await askForCode('/auth/forgot', owner.email);
  await askForCode('/auth/forgot', other.email);
  const crossed = await post('/auth/reset', {
    email: other.email,
    code,
    password: PASSWORD,
  });
  assert.deepEqual(Object.keys(crossed.body.fields), ['code']);
  assert.equal((await verify(owner.email, code)).status, 400);
});

test('replies are alike for a known and an unknown address', async () => {
  const {email: known} = await server.addUser({password: PASSWORD});
  const guess = {code: '000000', password: 'a wrong guess', displayName: 'X'};
  for (const step of ['signup', 'verify', 'login', 'reset', 'forgot']) {
    const [a, b] = await Promise.all(
      [known, 'nobody@ongi.test'].map(email =>
        post(`/auth/${step}`, {email, ...guess}),
      ),
    );
    assert.deepEqual([a.status, a.body], [b.status, b.body], step);
  }
});

test('signing up with a known address mails a way in, and no code', async () => {
  const {email} = await server.addUser();
  await post('/auth/signup', {email});
  await post('/auth/forgot', {email: 'stranger@ongi.test'});
  const mail = await lastMailTo(email);
  assert.equal(codeIn(mail), undefined);
  assert.match(mail.text, /app\/reset-password\?email=person/);
  assert.equal(await lastMailTo('stranger@ongi.test'), undefined);
});

test('a code waits out a mail outage, with no address readable meanwhile', async () => {
  server.standIns.mail.down = true;
  await post('/auth/signup', {email: 'patient@ongi.test'});
  await server.finishJobs();
  assert.ok(!(await dumpDatabase()).includes('patient@'));

  server.standIns.mail.down = false;
  await retryNow(server);
  const code = codeIn(await lastMailTo('patient@ongi.test'));
  assert.doesNotMatch(await dumpDatabase(), new RegExp(`[^\\w.]${code}\\W`));
  assert.equal((await verify('patient@ongi.test', code)).status, 200);
});

test('a reset ends every other sign-in and retires the old password', async () => {
  const user = await server.addUser({password: PASSWORD});
  const {email} = user;
  const elsewhere = await server.signIn(user);
  const code = await askForCode('/auth/forgot', email);
  const {body} = await post('/auth/reset', {
    email,
    code,
    password: 'a newer password',
  });

  assert.ok(await isSignedIn(body));
  assert.ok(!(await isSignedIn(elsewhere)));
  assert.equal(
    (await post('/auth/login', {email, password: PASSWORD})).status,
    401,
  );
  assert.equal(
    (await post('/auth/login', {email, password: 'a newer password'})).status,
    200,
  );
});

test('an invited Korean desk sets its first password from a Korean mail', async () => {
  const {email} = await server.addStaff(await server.addPlace(), {
    preferredLanguage: 'ko',
  });
  assert.equal(
    (await post('/auth/login', {email, password: PASSWORD})).status,
    401,
  );
  const code = await askForCode('/auth/forgot', email);
  assert.match((await lastMailTo(email)).subject, /인증번호/);
  const {body} = await post('/auth/reset', {email, code, password: PASSWORD});
  assert.equal(body.user.role, 'staff');
});

test('an address gets ten codes a day, counted across servers', async t => {
  const twin = await buildServer(server.app);
  t.after(() => twin.close());
  const body = {email: 'capped@ongi.test'};
  await times(10, () =>
    twin.inject({method: 'POST', url: '/auth/forgot', body}),
  );

  const refused = await post('/auth/forgot', body, from('203.0.113.9'));
  assert.equal(refused.status, 429);
  assert.equal(refused.headers.get('retry-after'), '86400');
  server.clock.advance(DAY_MS);
  assert.equal((await post('/auth/forgot', body)).status, 200);
});

test("a guesser is stopped without locking out the owner or the hotel's other guests", async () => {
  const [owner, guest] = await times(2, () =>
    server.addUser({password: PASSWORD}),
  );
  const hotel = from('198.51.100.7');
  const logIn = ({email}, password, where) =>
    post('/auth/login', {email, password}, where);

  const guesses = statusesOf(
    await times(70, index => logIn(owner, `guess ${index}`, hotel)),
  );
  assert.deepEqual(guesses, [...Array(10).fill(401), ...Array(60).fill(429)]);
  assert.equal((await logIn(owner, PASSWORD, hotel)).status, 429);
  assert.equal((await logIn(owner, PASSWORD, from('192.0.2.1'))).status, 200);
  for (let signIns = 0; signIns < 11; signIns += 1) {
    assert.equal((await logIn(guest, PASSWORD, hotel)).status, 200);
  }
});

test('guesses from many networks stop at the limit of the account', async () => {
  const guess = {email: 'target@ongi.test', password: 'a wrong guess'};
  const replies = await times(61, index =>
    post('/auth/login', guess, from(`203.0.113.${index}`)),
  );
  assert.deepEqual(statusesOf(replies), [...Array(60).fill(401), 429]);
});

test('the addresses of one IPv6 network share their limit', async () => {
  const guessFrom = ip =>
    post('/auth/login', {email: 'six@ongi.test', password: 'guess'}, from(ip));
  await times(10, index => guessFrom(`2001:db8:0:1::${index}`));
  assert.equal((await guessFrom('2001:db8:0:1:a:b:c:d')).status, 429);
  assert.equal((await guessFrom('2001:db8:0:2::1')).status, 401);
  assert.equal((await guessFrom('unknown')).status, 401);
});

test('bad input is refused with each field named', async () => {
  const {status, body} = await post('/auth/verify', {
    email: 'a@b\0',
    code: 123456,
    password: 'short',
    displayName: '\uD800',
    country: 'constructor',
  });
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.fields), [
    'email',
    'code',
    'password',
    'displayName',
    'country',
  ]);
});
