import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE_MS} from '@ongi/rules/time';
import {accountSteps, PASSWORD} from '../../support/accounts.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile();
const {askForCode, lastMailTo, isSignedIn, link, post, proofOf, signInWith} =
  accountSteps(server);

const put = (path, user, body) => server.call('PUT', path, {as: user, body});
const refresh = ({refreshToken}) => post('/auth/refresh', {refreshToken});
const logIn = (email, password = PASSWORD) =>
  post('/auth/login', {email, password});

test('an access token lasts 15 minutes, and a refresh gives new tokens', async () => {
  const first = await server.signIn(await server.addUser());
  server.clock.advance(15 * MINUTE_MS);
  assert.ok(!(await isSignedIn(first)));

  const {body: second} = await refresh(first);
  assert.notEqual(second.refreshToken, first.refreshToken);
  assert.ok(await isSignedIn(second));
});

test('a refresh token works again until its successor is used, and then ends the sign-in', async () => {
  const user = await server.addUser();
  const [first, otherDevice] = [
    await server.signIn(user),
    await server.signIn(user),
  ];
  await refresh(first);
  const {body: second} = await refresh(first);
  const {body: third} = await refresh(second);
  assert.ok(await isSignedIn(third));

  assert.equal((await refresh(first)).status, 401);
  assert.equal((await refresh(third)).status, 401);
  assert.ok(!(await isSignedIn(third)));
  assert.ok(await isSignedIn(otherDevice));
});

test('a browser gets its refresh token only as a cookie that needs our header', async () => {
  const {email} = await server.addUser({password: PASSWORD});
  const headers = {'ongi-token-store': 'cookie'};
  const reply = await post(
    '/auth/login',
    {email, password: PASSWORD},
    {headers},
  );
  const setCookie = reply.headers.get('set-cookie');
  const [cookie] = setCookie.split(';');

  assert.equal(reply.body.refreshToken, undefined);
  assert.match(setCookie, /HttpOnly; SameSite=Strict/);
  assert.equal(
    (await post('/auth/refresh', {}, {headers: {cookie}})).status,
    401,
  );
  assert.equal(
    (await post('/auth/refresh', {}, {headers: {...headers, cookie}})).status,
    200,
  );
});

test('a profile changes only in the fields sent, and never in role or address', async () => {
  const user = await server.addUser();
  const {body} = await put('/me', user, {
    phone: '(415) 555-0132',
    role: 'curator',
    email: 'x@ongi.test',
  });
  assert.deepEqual(body, {...user, phone: '+14155550132'});
  assert.deepEqual((await put('/me', user, {})).body, body);

  const cleared = await put('/me', user, {
    phone: ' ',
    country: null,
    preferredLanguage: 'ja',
  });
  assert.deepEqual(cleared.body, {
    ...user,
    country: null,
    preferredLanguage: 'ja',
  });
});

test('a faulty profile field is named', async () => {
  const user = await server.addUser();
  for (const change of [
    {displayName: ' '},
    {displayName: null},
    {country: 'XX'},
    {preferredLanguage: 'elvish'},
    {phone: '12'},
    {phone: '\0'},
  ]) {
    const {body} = await put('/me', user, change);
    assert.deepEqual(Object.keys(body.fields), Object.keys(change));
  }
});

test('sensitive changes need a sign-in from the last 10 minutes, which a refresh is not', async () => {
  const tokens = await server.signIn(
    await server.addUser({password: PASSWORD}),
  );
  server.clock.advance(10 * MINUTE_MS + 1);
  const token = (await refresh(tokens)).body.accessToken;
  const body = {
    email: 'new@ongi.test',
    code: '123456',
    password: PASSWORD,
    accessToken: 'any',
  };

  for (const route of [
    'POST /me/email/code',
    'PUT /me/email',
    'PUT /me/password',
    'POST /me/methods/kakao',
    'DELETE /me',
  ]) {
    const reply = await server.call(...route.split(' '), {token, body});
    assert.deepEqual(
      [reply.status, reply.body.code],
      [403, 'recent_sign_in_needed'],
      route,
    );
  }
  const changePassword = async () =>
    (await server.call('PUT', '/me/password', {token, body})).status;
  assert.equal(
    (await post('/me/confirm/email', {password: 'a guess'}, {token})).status,
    400,
  );
  assert.equal(await changePassword(), 403);
  await post('/me/confirm/email', {password: PASSWORD}, {token});
  assert.equal(await changePassword(), 200);
});

test('only the linked provider account confirms a sign-in', async () => {
  const token = (await signInWith('kakao', {account: 'mine'})).body.accessToken;
  await signInWith('kakao', {account: 'theirs'});
  server.clock.advance(11 * MINUTE_MS);
  const deleteAfterLoginAs = async account => {
    await post('/me/confirm/kakao', await proofOf('kakao', {account}), {token});
    return (await server.call('DELETE', '/me', {token})).status;
  };
  assert.equal(await deleteAfterLoginAs('theirs'), 403);
  assert.equal(await deleteAfterLoginAs('mine'), 200);
});

test('a new password ends every sign-in but this one', async () => {
  const user = await server.addUser({password: PASSWORD});
  const [here, elsewhere] = [
    await server.signIn(user),
    await server.signIn(user),
  ];
  await server.succeed('PUT', '/me/password', {
    token: here.accessToken,
    body: {password: ' spaces count '},
  });

  assert.deepEqual(
    [await isSignedIn(here), await isSignedIn(elsewhere)],
    [true, false],
  );
  assert.equal((await logIn(user.email, 'spaces count')).status, 401);
  assert.equal((await logIn(user.email, ' spaces count ')).status, 200);
});

test("a new address takes over by its asker's code, and the old one is told and loses its reset", async () => {
  const user = await server.addUser({password: PASSWORD});
  const email = 'moved@ongi.test';
  const resetCode = await askForCode('/auth/forgot', user.email);
  const code = await askForCode('/me/email/code', email, {as: user});

  assert.equal(
    (await put('/me/email', await server.addUser(), {email, code})).status,
    400,
  );
  assert.equal((await put('/me/email', user, {email, code})).body.email, email);
  assert.equal((await logIn(email)).body.user.id, user.id);
  assert.equal((await logIn(user.email)).status, 401);
  assert.match((await lastMailTo(user.email)).subject, /address was changed/);
  assert.equal(
    (
      await post('/auth/reset', {
        email: user.email,
        code: resetCode,
        password: PASSWORD,
      })
    ).status,
    400,
  );
});

test("somebody else's address gets no code, and the reply does not say so", async () => {
  const [user, other] = [await server.addUser(), await server.addUser()];
  assert.equal(
    await askForCode('/me/email/code', other.email, {as: user}),
    undefined,
  );
});

test("e-mail is added with a password, and mail returns to the provider's address when it goes", async () => {
  const {user} = (
    await signInWith('kakao', {account: 'adder', email: 'kakao@provider.test'})
  ).body;
  const email = 'added@ongi.test';
  const code = await askForCode('/me/email/code', email, {as: user});

  assert.equal(
    (await put('/me/password', user, {password: PASSWORD})).body.code,
    'no_email_method',
  );
  assert.ok((await put('/me/email', user, {email, code})).body.fields.password);
  await put('/me/email', user, {email, code, password: PASSWORD});
  assert.deepEqual((await logIn(email)).body.user, {
    ...user,
    email,
    methods: ['email', 'kakao'],
  });
  assert.deepEqual(
    await server.succeed('DELETE', '/me/methods/email', {as: user}),
    user,
  );
});

test('a desk keeps the address that its requests go to', async () => {
  const staff = await server.addStaff(await server.addPlace());
  await link(staff, 'naver', {account: 'desk'});
  const {body} = await server.call('DELETE', '/me/methods/email', {as: staff});
  assert.equal(body.code, 'desk_needs_email');
});
