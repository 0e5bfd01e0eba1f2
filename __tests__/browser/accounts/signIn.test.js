import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PROVIDER_NAMES} from '@ongi/rules/accounts/methods';
import {
  accountProblems,
  accountRefusals,
  providerRefusals,
} from '@ongi/rules/accounts/refusals';
import {endSessionsOf} from '../../../server/accounts/sessions.js';
import {sql} from '../../../server/database/sql.js';
import {
  accountSteps,
  codeIn,
  otherCodeThan,
  PASSWORD,
} from '../../support/accounts.js';
import {chooseAtProvider, field, tapRow} from '../../support/accountScreens.js';
import {
  appForThisFile,
  assertAccessible,
  see,
  tap,
} from '../../support/browser.js';

const {server, open} = await appForThisFile({
  environment: {LOG_LEVEL: 'silent'},
});
const {lastMailTo} = accountSteps(server);

const typeOnceFocused = (page, name, keys) =>
  field(page, name).and(page.locator(':focus')).pressSequentially(keys);

async function signOut(page) {
  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');
  await page.waitForURL(/discover/);
}

test('a visitor signs up by e-mail, and returns to the request that asked for it', async () => {
  const {place, program} = await server.addScene();
  const path = `places/${place.id}/programs/${program.id}`;
  const page = await open(path);
  await tap(page, 'Request booking');
  await see(page, 'Sign in to request a visit');
  await see(page, 'Login with Kakao');
  await assertAccessible(page);
  await field(page, 'E-mail').fill('noor@ongi.test');
  await tap(page, 'Create account');
  await see(page, 'Start with your e-mail');
  await assertAccessible(page);
  await tap(page, 'Send code');
  await see(page, 'Check your e-mail');
  const code = codeIn(await lastMailTo('noor@ongi.test'));

  await typeOnceFocused(
    page,
    'Code from the e-mail',
    `${otherCodeThan(code)}\n`,
  );
  await typeOnceFocused(page, 'Password', `${PASSWORD}\n`);
  await typeOnceFocused(page, 'Display name', 'Noor Haddad');
  await tap(page, 'Country: Choose');
  await page.getByRole('searchbox', {name: 'Search', exact: true}).fill('uae');
  await assertAccessible(page);
  await tapRow(page, 'United Arab Emirates');
  await tap(page, 'Create account');
  await see(page, accountProblems.wrongCode);
  await assertAccessible(page);
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await field(page, 'Code from the e-mail').fill(code);
  await tap(page, 'Create account');

  await page.waitForURL(`${path}/request`);
  await see(page, 'When would you like to go?');
  await page.goBack();
  await page.waitForURL(path);
  await page.goto('me');
  await see(page, 'Noor Haddad');
  await see(page, 'United Arab Emirates');
  assert.doesNotMatch(
    await page.evaluate(() => document.cookie + JSON.stringify(localStorage)),
    /refresh|accessToken/i,
  );
});

test('a Korean desk sets its password in Korean and lands on its inbox', async () => {
  const {email} = await server.addStaff(await server.addPlace(), {
    preferredLanguage: 'ko',
  });
  const page = await open('sign-in?lang=ko');
  await tap(page, 'English');
  await tap(page, '한국어');
  await field(page, '이메일').fill(email);
  await field(page, '비밀번호').fill('a guess');
  await tap(page, '로그인');
  await see(page, '이메일 또는 비밀번호가 올바르지 않습니다');

  await tap(page, '비밀번호를 잊으셨나요?');
  await tap(page, '인증번호 받기');
  await field(page, '새 비밀번호').fill('짧음');
  await field(page, '인증번호').fill(codeIn(await lastMailTo(email)));
  await tap(page, '저장하고 로그인');
  await see(page, '8자 이상 입력해 주세요');
  await assertAccessible(page);
  await field(page, '새 비밀번호').fill(PASSWORD);
  await tap(page, '저장하고 로그인');
  await page.waitForURL(/inbox/);
  await see(page, '예약함');
});

test('Apple, Kakao and Naver each make a profile that My Page shows as linked', async () => {
  const page = await open('me');
  for (const name of Object.values(PROVIDER_NAMES)) {
    await tap(page, 'My Page', 'tab');
    await tap(page, 'Sign in');
    await tapRow(page, `with ${name}`);
    await chooseAtProvider(page, 'Haruto Sato');
    await page.waitForURL(/discover/);
    await tap(page, 'My Page', 'tab');
    await see(page, 'Haruto Sato');
    await page
      .getByRole('button', {name: `Sign-in methods ${name}`, exact: true})
      .waitFor();
    await signOut(page);
  }
});

test('a canceled provider login shows nothing, and an outage names the provider', async t => {
  const page = await open('bookings');
  await tap(page, 'Log in with Naver');
  await chooseAtProvider(page, 'Cancel');
  await page.locator('[aria-busy=true]').waitFor({state: 'detached'});
  assert.equal(await page.getByRole('alert').count(), 0);

  server.standIns.logins.setOutage(true);
  t.after(() => server.standIns.logins.setOutage(false));
  await tap(page, 'Log in with Naver');
  await chooseAtProvider(page, 'Lena Fischer');
  await see(page, providerRefusals.down('Naver').message);
});

test('what was typed is still there after an expired sign-in', async () => {
  const user = await server.addUser({password: PASSWORD});
  const page = await open('me/feedback', {as: user});
  await tap(page, 'I have an idea', 'radio');
  await field(page, 'Your feedback').fill('More places on Jeju, please');
  await assertAccessible(page);
  await page.route(
    '**/feedback',
    async route => {
      await endSessionsOf(server.db, user.id);
      await route.continue();
    },
    {times: 1},
  );
  await tap(page, 'Send');

  await see(page, 'Please sign in again');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await field(page, 'E-mail').fill(user.email);
  await field(page, 'Password').fill('a guess');
  await tap(page, 'Sign in');
  await see(page, accountRefusals.wrongCredentials.message);
  await field(page, 'Password').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await tap(page, 'Send');
  await see(page, 'Thank you. Your feedback is with us');
  assert.deepEqual(
    await server.db.many(sql`select category, text from feedback`),
    [{category: 'idea', text: 'More places on Jeju, please'}],
  );
});

test('a screen that loads after the sign-in has expired opens once its owner is back', async () => {
  const user = await server.addUser({password: PASSWORD});
  const page = await open('about:blank', {as: user});
  await endSessionsOf(server.db, user.id);
  await page.route('**/EditProfile*', async route => {
    await see(page, 'Please sign in again');
    await route.continue();
  });
  const screenArrived = page.waitForResponse('**/EditProfile*');
  await page.goto('me/profile');
  await screenArrived;

  await field(page, 'E-mail').fill(user.email);
  await field(page, 'Password').fill(PASSWORD);
  await tap(page, 'Sign in');
  assert.equal(await field(page, 'Display name').inputValue(), 'Maya Chen');
});

test('on a bad connection, sign-in shows that it is loading and can fetch the providers again', async () => {
  const page = await open('about:blank');
  const held = new Promise(resolve => page.route('**/Welcome-*.js', resolve));
  await page.route('**/about', route => route.abort());
  await page.goto('sign-in', {waitUntil: 'commit'});
  await page.getByRole('progressbar', {name: 'Loading'}).waitFor();
  await (await held).continue();

  await see(page, "You're offline – try again");
  await page.unroute('**/about');
  await tap(page, 'Load the other ways to sign in');
  await page.getByRole('button', {name: /Kakao/}).waitFor();
});
