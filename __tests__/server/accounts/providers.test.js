import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PROVIDER_NAMES} from '@ongi/rules/accounts/methods';
import {HOUR_MS} from '@ongi/rules/time';
import {createProviders} from '../../../server/accounts/providers/index.js';
import {accountSteps} from '../../support/accounts.js';
import {retryNow} from '../../support/jobs.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile({environment: {LOG_LEVEL: 'silent'}});
const {apple, kakao, naver, setOutage} = server.standIns.logins;
const {dumpDatabase, isSignedIn, lastMailTo, link, post, proofOf, signInWith} =
  accountSteps(server);

const forAnotherApp = {
  apple: {audience: 'com.example.other'},
  kakao: {appId: 42},
  naver: {clientId: 'other'},
};

const notify = async (account, event) =>
  post('/auth/apple/notifications', await apple.notification(account, event));

for (const [provider, name] of Object.entries(PROVIDER_NAMES)) {
  test(`${name} makes one profile, also for two first sign-ins at once`, async () => {
    const person = {account: 'first', name: 'Lena Fischer'};
    const [a, b] = await Promise.all([
      signInWith(provider, person),
      signInWith(provider, person),
    ]);
    assert.equal(a.body.user.id, b.body.user.id);
    assert.deepEqual(a.body.user.methods, [provider]);
    assert.ok(await isSignedIn(a.body));
  });

  test(`${name} makes a profile when name and e-mail are withheld`, async () => {
    const {user} = (await signInWith(provider, {account: 'withheld'})).body;
    assert.deepEqual(
      [user.displayName, user.email, user.country],
      ['Traveler', null, null],
    );
  });

  test(`a token that ${name} issued to another app is refused`, async () => {
    const {status, body} = await signInWith(provider, {
      account: 'foreign',
      ...forAnotherApp[provider],
    });
    assert.deepEqual([status, body.code], [401, 'provider_refused']);
  });

  test(`a made-up or malformed ${name} token is refused`, async () => {
    const send = token =>
      post(`/auth/${provider}`, {
        accessToken: token,
        refreshToken: token,
        identityToken: token,
        authorizationCode: token,
        nonce: token,
      });
    assert.equal((await send('made.up.token')).status, 401);
    assert.equal((await send('line\r\nbreak')).status, 400);
  });

  test(`an outage at ${name} is a 503 that names it`, async t => {
    setOutage(true);
    t.after(() => setOutage(false));
    const {status, body} = await signInWith(provider, {account: 'unlucky'});
    assert.equal(status, 503);
    assert.match(body.message, new RegExp(`^${name} is not answering`));
  });

  test(`${name} is linked, signs in to the same profile, and is revoked on unlinking`, async () => {
    const user = await server.addUser();
    const person = {account: user.id};
    assert.deepEqual((await link(user, provider, person)).body.methods, [
      'email',
      provider,
    ]);
    assert.equal((await signInWith(provider, person)).body.user.id, user.id);

    const unlinked = await server.succeed('DELETE', `/me/methods/${provider}`, {
      as: user,
    });
    await server.finishJobs();
    assert.deepEqual(unlinked.methods, ['email']);
    assert.ok(server.standIns.logins[provider].revoked.includes(user.id));
  });
}

test('Kakao ids that differ only beyond 2^53 are different people', async () => {
  const a = await signInWith('kakao', {id: 9007199254740992n});
  const b = await signInWith('kakao', {id: 9007199254740993n});
  assert.notEqual(a.body.user.id, b.body.user.id);
});

test('one passing fault at Kakao is tried again', async () => {
  kakao.faults = 1;
  assert.equal((await signInWith('kakao', {account: 'retried'})).status, 200);
});

test('only an address that its provider has verified is kept', async () => {
  const email = 'maybe@provider.test';
  const emailFrom = async (provider, person) =>
    (await signInWith(provider, {email, ...person})).body.user.email;
  assert.equal(await emailFrom('kakao', {account: 'a'}), email);
  assert.equal(await emailFrom('kakao', {account: 'b', verified: false}), null);
  assert.equal(await emailFrom('naver', {account: 'c'}), null);
  assert.equal(
    await emailFrom('apple', {account: 'd', claims: {email_verified: true}}),
    email,
  );
  assert.equal(
    await emailFrom('apple', {account: 'e', claims: {email_verified: 'false'}}),
    null,
  );
});

test("a provider's address neither joins an account nor resets one", async () => {
  const user = await server.addUser();
  const twin = await signInWith('kakao', {account: 'twin', email: user.email});
  assert.notEqual(twin.body.user.id, user.id);

  await signInWith('kakao', {account: 'social', email: 'social@provider.test'});
  await post('/auth/forgot', {email: 'social@provider.test'});
  assert.equal(await lastMailTo('social@provider.test'), undefined);
});

test('a second Apple sign-in, from Android and with no name, keeps the profile', async () => {
  const first = await signInWith('apple', {
    account: 'again',
    name: 'Lena Fischer',
    email: 'lena@provider.test',
  });
  const proof = await proofOf('apple', {
    account: 'again',
    audience: 'app.ongi.android',
  });
  assert.equal(first.body.user.displayName, 'Lena Fischer');
  assert.deepEqual(
    (await post('/auth/apple', proof)).body.user,
    first.body.user,
  );
});

test('an Apple token needs its own nonce and code, in time, and works once', async () => {
  const statusOf = async proof => (await post('/auth/apple', proof)).status;
  const codeOf = async account => ({
    authorizationCode: (await proofOf('apple', {account})).authorizationCode,
  });
  const proof = await proofOf('apple', {account: 'strict'});
  const stale = await proofOf('apple', {account: 'strict'});

  assert.equal(await statusOf({...proof, nonce: 'another'}), 401);
  assert.equal(
    await statusOf({...proof, ...(await codeOf('somebody else'))}),
    401,
  );
  assert.equal(await statusOf(proof), 200);
  assert.equal(await statusOf({...proof, ...(await codeOf('strict'))}), 401);
  server.clock.advance(HOUR_MS);
  assert.equal(await statusOf(stale), 401);
});

test("Apple's notifications stop mail, end sign-ins once, and delete an orphaned account", async () => {
  const person = {account: 'leaver', email: 'relay@privaterelay.appleid.com'};
  const {body: first} = await signInWith('apple', person);
  const mailAddress = async () =>
    (await server.succeed('GET', '/me', {as: first.user})).email;

  await notify('leaver', {type: 'email-disabled'});
  assert.equal(await mailAddress(), null);
  await notify('leaver', {type: 'email-enabled', email: person.email});
  assert.equal(await mailAddress(), person.email);

  const revocation = await apple.notification('leaver', {
    type: 'consent-revoked',
  });
  await post('/auth/apple/notifications', revocation);
  assert.ok(!(await isSignedIn(first)));
  const {body: second} = await signInWith('apple', person);
  await post('/auth/apple/notifications', revocation);
  assert.ok(await isSignedIn(second));
  assert.equal(second.user.id, first.user.id);

  await notify('leaver', {type: 'account-deleted'});
  assert.ok(!(await dumpDatabase()).includes(first.user.id));
});

test('a deleted Apple account only unlinks a profile that has another way in', async () => {
  const user = await server.addUser();
  await link(user, 'apple', {account: 'spare'});
  const {identityToken} = await proofOf('apple', {account: 'spare'});
  assert.equal(
    (await post('/auth/apple/notifications', {payload: identityToken})).status,
    401,
  );

  await notify('spare', {type: 'account-delete'});
  assert.deepEqual((await server.succeed('GET', '/me', {as: user})).methods, [
    'email',
  ]);
});

test("another profile's account, a second account and the last method are refused", async () => {
  const {user} = (await signInWith('kakao', {account: 'taken'})).body;
  const unlink = method =>
    server.call('DELETE', `/me/methods/${method}`, {as: user});

  assert.equal(
    (await link(await server.addUser(), 'kakao', {account: 'taken'})).body.code,
    'linked_elsewhere',
  );
  assert.equal(
    (await link(user, 'kakao', {account: 'second'})).body.code,
    'already_linked',
  );
  assert.equal((await unlink('naver')).status, 404);

  await link(user, 'naver', {account: 'taken'});
  const both = await Promise.all([unlink('kakao'), unlink('naver')]);
  assert.deepEqual(both.map(({body}) => body.code).sort(), [
    'last_method',
    undefined,
  ]);
});

test('a late revocation spares an account that was linked again, and no token is readable', async () => {
  const user = await server.addUser();
  const proof = await proofOf('naver', {account: 'back'});
  await post('/me/methods/naver', proof, {as: user});
  naver.down = true;
  await server.succeed('DELETE', '/me/methods/naver', {as: user});
  await server.finishJobs();
  naver.down = false;
  assert.ok(!(await dumpDatabase()).includes(proof.refreshToken));

  await link(user, 'naver', {account: 'back'});
  await retryNow(server);
  assert.ok(!naver.revoked.includes('back'));
});

test('the server names its operator and the providers that its settings switch on', async () => {
  assert.deepEqual(await server.succeed('GET', '/about'), {
    providers: ['apple', 'kakao', 'naver'],
    operator: {
      name: 'Ongi',
      email: 'hello@ongi.test',
      phone: null,
      address: null,
    },
  });
  const kakaoOnly = createProviders({settings: {KAKAO_APP_ID: '1'}});
  assert.deepEqual(kakaoOnly.enabled, ['kakao']);
  await assert.rejects(kakaoOnly.verify('naver', {}), {status: 404});
  assert.throws(
    () => createProviders({settings: {NAVER_CLIENT_ID: 'id'}}),
    /Set NAVER_CLIENT_SECRET/,
  );
});
