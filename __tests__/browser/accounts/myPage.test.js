import assert from 'node:assert/strict';
import {test} from 'node:test';
import {accountProblems, accountRefusals} from '@ongi/rules/accounts/refusals';
import {refusals} from '@ongi/rules/refusals';
import {MINUTE_MS} from '@ongi/rules/time';
import {findUser} from '../../../server/accounts/users.js';
import {accountSteps, codeIn, PASSWORD} from '../../support/accounts.js';
import {chooseAtProvider, field, tapRow} from '../../support/accountScreens.js';
import {
  appForThisFile,
  assertAccessible,
  see,
  tap,
} from '../../support/browser.js';

const {server, open} = await appForThisFile({
  environment: {OPERATOR_NAME: 'Warm Room Ltd.'},
});
const {lastMailTo, post, signInWith} = accountSteps(server);

test('Terms, Privacy and Support are readable signed out, and name the operator', async () => {
  const page = await open('no-such-page');
  await see(page, "We couldn't find that");
  await assertAccessible(page);
  await tap(page, 'Go to the start');
  await tap(page, 'My Page', 'tab');
  await see(page, 'Make yourself at home');
  await assertAccessible(page);
  for (const name of ['Terms', 'Privacy', 'Support']) {
    await tap(page, name);
    await see(page, 'Warm Room Ltd.');
    await assertAccessible(page);
    await tap(page, 'Back');
  }
});

test('a profile is edited, and keeps its input through a bad number and being offline', async () => {
  const page = await open('me', {as: await server.addUser()});
  await tap(page, 'Edit profile');
  await field(page, 'Display name').fill('Mayu Chen');
  await tap(page, 'Country: United States');
  await page.getByRole('searchbox').fill('日本');
  await page.keyboard.press('Enter');
  await field(page, 'Phone').fill('090');
  await tap(page, 'Save');
  await see(page, accountProblems.notAPhone);
  await assertAccessible(page);

  await field(page, 'Phone').fill('090-1234-5678');
  await page.context().setOffline(true);
  await tap(page, 'Save');
  await see(page, refusals.offline.message);
  await page.context().setOffline(false);
  await tap(page, 'Save');
  for (const text of [
    'Profile saved',
    'Mayu Chen',
    'Japan',
    '+81 90 1234 5678',
  ]) {
    await see(page, text);
  }
  await assertAccessible(page);
  await tap(page, 'Sign out');
  await see(page, 'Stay signed in');
  await assertAccessible(page);
});

test('a Korean reader finds a country by its Korean name, even half typed', async () => {
  const page = await open('me/profile', {
    as: await server.addStaff(await server.addPlace(), {
      preferredLanguage: 'ko',
    }),
  });
  await tap(page, '국가: 대한민국');
  await see(page, '가나');
  await page.getByRole('searchbox').fill('독이');
  await tap(page, /^독일/);
  await page.getByRole('button', {name: '국가: 독일'}).waitFor();
});

test('a desk switches itself to Korean', async () => {
  const page = await open('me', {
    as: await server.addStaff(await server.addPlace()),
  });
  await tap(page, 'Edit profile');
  await tap(page, '한국어', 'radio');
  await tap(page, 'Save');
  await see(page, '프로필을 저장했습니다');
  await see(page, '로그인 방법');
});

test('an old sign-in is confirmed once, then password, address and links are changed', async () => {
  const user = await server.addUser({password: PASSWORD});
  const page = await open('me/sign-in-methods', {as: user});
  server.clock.advance(11 * MINUTE_MS);
  await tap(page, 'Change password');
  await field(page, 'New password').fill('a newer password');
  await assertAccessible(page);
  await tap(page, 'Save password');
  await field(page, 'Current password').fill(PASSWORD);
  await assertAccessible(page);
  await tap(page, 'Continue');

  await tap(page, 'Change e-mail');
  await field(page, 'E-mail').fill('moved@ongi.test');
  await tap(page, 'Send code');
  await see(page, 'Check your e-mail');
  await assertAccessible(page);
  await page.keyboard.type(`${codeIn(await lastMailTo('moved@ongi.test'))}\n`);
  await see(page, 'moved@ongi.test');

  await tap(page, 'Link Apple');
  await chooseAtProvider(page, 'Lena Fischer');
  await see(page, 'Apple is linked');
  await assertAccessible(page);
  await tap(page, 'Unlink Apple');
  await see(page, 'Keep it');
  await assertAccessible(page);
  await tap(page, 'Unlink');
  await see(page, accountRefusals.lastMethod.message);

  const {body} = await post('/auth/login', {
    email: 'moved@ongi.test',
    password: 'a newer password',
  });
  assert.deepEqual(body.user, {...user, email: 'moved@ongi.test'});
});

test('somebody signed in who has forgotten their password resets it and carries on', async () => {
  const user = await server.addUser();
  const page = await open('me/email', {as: user});
  server.clock.advance(11 * MINUTE_MS);
  await field(page, 'E-mail').fill('later@ongi.test');
  await tap(page, 'Send code');
  await tap(page, 'Forgot password?');
  await see(page, 'Set a new password');
  await tap(page, 'Send code');
  await field(page, 'New password').fill(PASSWORD);
  await field(page, 'Code from the e-mail').fill(
    codeIn(await lastMailTo(user.email)),
  );
  await tap(page, 'Save and sign in');
  await tap(page, 'Send code');
  await see(page, 'Use this address');
  assert.ok(codeIn(await lastMailTo('later@ongi.test')));
});

test('deletion says what goes, asks for the right provider account, and signs out', async () => {
  const {user} = (await signInWith('kakao', {account: 'haruto'})).body;
  await server.addBooking({...(await server.addScene()), traveler: user});
  const page = await open('delete-account', {as: user});
  server.clock.advance(11 * MINUTE_MS);
  await see(
    page,
    'Your open booking will be canceled, and the place will be told.',
  );
  await assertAccessible(page);
  await page.getByRole('checkbox').click();
  await tap(page, 'Delete my account');

  await tapRow(page, 'with Kakao');
  await chooseAtProvider(page, 'Lena Fischer');
  await see(page, accountRefusals.otherPerson.message);
  await tapRow(page, 'with Kakao');
  await chooseAtProvider(page, 'Haruto Sato');
  await see(page, 'Your account has been deleted');
  await tap(page, 'My Page', 'tab');
  await see(page, 'Make yourself at home');

  await server.finishJobs();
  assert.equal(await findUser(server.db, user.id), undefined);
  assert.deepEqual(server.standIns.logins.kakao.revoked, ['haruto']);
  assert.ok(
    !(await page.evaluate(() => JSON.stringify(localStorage))).includes(
      user.id,
    ),
  );
});
