import assert from 'node:assert/strict';
import {test} from 'node:test';
import {on} from '../../support/bookings.js';
import {
  appForThisFile,
  assertAccessible,
  LAPTOP,
  PHONE,
  see,
  SMALL_PHONE,
  tap,
} from '../../support/browser.js';

const {server, open} = await appForThisFile();

const row = (page, name) => page.getByRole('button', {name});
const focused = page => page.locator(':focus');
const travelerSees = ({traveler}, {id}) =>
  server.succeed('GET', `/bookings/${id}`, {as: traveler});

test('a new request is listed, counted, and confirmed in two taps', async () => {
  const scene = await server.addScene();
  const booking = await server.addBooking(scene, {
    note: 'Sore left shoulder',
    preferences: ['nutAllergy'],
  });
  const page = await open('inbox', {as: scene.staff});
  await page.getByRole('tab', {name: 'Inbox, 1 new'}).waitFor();
  await see(page, 'New 1');
  await see(page, 'Maya Chen');
  await assertAccessible(page);

  await row(page, 'Maya Chen').click();
  for (const text of [
    '2 guests · United States',
    'Sore left shoulder',
    'Nut allergy',
  ]) {
    await see(page, text);
  }
  await assertAccessible(page);
  await tap(page, 'Confirm Tue 16 Mar, 10:00');
  await see(page, 'Jisoo Park · Wed 10 Mar, 09:00');
  await page.getByRole('main').locator(':focus').waitFor();
  assert.equal(
    (await travelerSees(scene, booking)).confirmedStart,
    '2027-03-16T01:00:00.000Z',
  );

  await tap(page, 'Back');
  await see(page, 'No new requests');
  await tap(page, 'Upcoming 1', 'tab');
  await see(page, 'Maya Chen');
});

test('the second slot is confirmed in two taps, and stays picked through a lost connection', async () => {
  const scene = await server.addScene();
  await server.addConfirmedBooking(scene, on('2027-03-16', '10:30'));
  const booking = await server.addBooking(scene);
  const page = await open(`inbox/${booking.id}`, {as: scene.staff});
  await see(page, 'Overlaps 10:30–11:30 · 2 guests');
  await see(page, 'Overlaps 1 confirmed visit');

  await page.getByRole('radio', {name: 'Tue 16 Mar, 15:00'}).click();
  await page.route('**/confirm', route => route.abort(), {times: 1});
  await tap(page, 'Confirm Tue 16 Mar, 15:00');
  await see(page, "You're offline – try again");
  await tap(page, 'Confirm Tue 16 Mar, 15:00');
  await see(page, 'Request confirmed');
  assert.equal(
    (await travelerSees(scene, booking)).confirmedStart,
    '2027-03-16T06:00:00.000Z',
  );
});

test('a started slot is disabled, and a decline keeps typed words until told otherwise', async () => {
  const scene = await server.addScene();
  const booking = await server.addBooking(scene);
  server.clock.set('2027-03-16T11:00+09:00');
  const page = await open('inbox', {as: scene.staff, viewport: LAPTOP});
  await row(page, 'Maya Chen').click();
  await see(page, 'Confirm Tue 16 Mar, 15:00');
  assert.ok(await page.getByRole('radio', {name: '10:00'}).isDisabled());
  assert.match(
    await focused(page).innerText(),
    /^(?!.*New 1).*Requested times/s,
  );

  await tap(page, 'Decline');
  await tap(page, 'Another reason', 'radio');
  await page.getByLabel('Your reason').fill('x'.repeat(301));
  await tap(page, 'Decline request');
  await see(page, 'Use at most 300 characters');
  await assertAccessible(page);
  await page.keyboard.press('Escape');
  await tap(page, 'Keep editing');
  await page.setViewportSize(PHONE);
  await page.getByText('Back to the list').waitFor();
  await see(page, '301/300');

  await tap(page, 'Fully booked', 'radio');
  await tap(page, 'Decline request');
  await see(page, 'Request declined');
  await tap(page, 'Back to the list');
  await see(page, 'No new requests');
  const {status, declineReason} = await travelerSees(scene, booking);
  assert.deepEqual([status, declineReason], ['canceled', 'Fully booked']);
});

test('the slower of two desks is told, and sees what the other did', async () => {
  const scene = await server.addScene();
  const colleague = await server.addStaff(scene.place, {
    displayName: 'Minho Kim',
  });
  const booking = await server.addBooking(scene);
  const page = await open('inbox', {as: scene.staff, viewport: LAPTOP});
  // With a silent socket, only the refusal can bring the reload.
  await page.routeWebSocket(/./, () => {});
  await page.reload();
  await row(page, 'Maya Chen').click();
  await see(page, 'Requested times');
  await see(page, 'New 1');
  await server.succeed('POST', `/staff/bookings/${booking.id}/confirm`, {
    as: colleague,
    body: {date: '2027-03-16', slot: '15:00'},
  });

  await tap(page, 'Confirm Tue 16 Mar, 10:00');
  await see(page, 'This request was already updated');
  await see(page, 'Minho Kim · Wed 10 Mar, 09:00');
  await see(page, 'No new requests');
  await assertAccessible(page);

  await tap(page, /signed in as Jisoo Park/i);
  await see(page, 'Sign out');
});

test('a curator can only cancel a request at a place that has staff', async () => {
  const scene = await server.addScene();
  const booking = await server.addBooking(scene);
  const page = await open(`inbox/${booking.id}`, {
    as: await server.addCurator(),
  });
  await see(page, 'Pine Courtyard');
  assert.equal(
    await row(page, /Confirm|Decline/)
      .or(page.getByRole('radio'))
      .count(),
    0,
  );

  await tap(page, 'Cancel with a reason');
  await tap(page, 'Another reason', 'radio');
  await page.getByLabel('Your reason').fill('The place is being rebuilt');
  await tap(page, 'Cancel booking');
  await see(page, 'Hana Lee · Wed 10 Mar, 09:00');
  assert.equal(
    (await travelerSees(scene, booking)).cancelReason,
    'The place is being rebuilt',
  );
});

test('a Korean desk reads no English, problems included', async () => {
  const scene = await server.addScene({
    staff: {preferredLanguage: 'ko', displayName: '박지수'},
    traveler: {displayName: '마야'},
  });
  const original = await server.addConfirmedBooking(scene);
  const change = await server.addBooking(scene, {
    ...on('2027-03-17', '10:00'),
    replacesId: original.id,
    preferences: ['pregnant', 'back'],
  });
  const page = await open('inbox', {as: scene.staff, viewport: SMALL_PHONE});
  async function seeInKorean(text) {
    await see(page, text);
    // A visit's code has capitals only.
    assert.doesNotMatch(
      await page.locator('body').innerText(),
      /\b(?!Ongi)\w*[a-z]/,
    );
  }

  await seeInKorean('온석 테라피 · 60분');
  await row(page, '마야').click();
  await seeInKorean('임신 중');
  await see(page, '2명 · 미국');
  await see(
    page,
    '시간 변경 요청입니다. 기존 예약: 3월 16일 (화), 10:00 한국 시간',
  );

  await tap(page, '거절');
  await tap(page, '직접 입력', 'radio');
  await page.getByText('번역되지 않고 그대로 전달됩니다').waitFor();
  await tap(page, '예약 마감', 'radio');
  await tap(page, '다른 시간 제안');
  await tap(page, '3월 17일 (수), 11:00', 'checkbox');
  await tap(page, '3월 18일 (목)', 'checkbox');
  for (const slot of ['14:00', '12:00', '16:00']) {
    await tap(page, `3월 18일 (목), ${slot}`, 'checkbox');
  }
  await seeInKorean('다른 시간은 3개까지 제안할 수 있습니다');
  await assertAccessible(page);

  await server.succeed('PUT', '/staff/closings/2027-03-17', {as: scene.staff});
  await tap(page, '요청 거절하기');
  await seeInKorean(
    '더 이상 예약할 수 없는 시간입니다: 3월 17일 (수), 11:00. 삭제하거나 다른 시간을 선택해 주세요.',
  );
  await tap(page, '3월 17일 (수), 11:00', 'checkbox');
  await tap(page, '요청 거절하기');
  await seeInKorean('요청 거절');
  const {declineReason, suggestedTimes} = await travelerSees(scene, change);
  assert.equal(declineReason, 'Fully booked');
  assert.deepEqual(suggestedTimes, [
    {date: '2027-03-18', slot: '12:00'},
    {date: '2027-03-18', slot: '14:00'},
  ]);

  await tap(page, '뒤로');
  await tap(page, '휴무 관리', 'tab');
  await seeInKorean('임시 휴무일');
  server.clock.set('2027-03-16T09:50+09:00');
  await server.succeed('POST', `/bookings/${original.id}/messages`, {
    as: scene.traveler,
    body: {message: 'late10'},
  });
  await tap(page, '오늘', 'tab');
  await seeInKorean('10분 늦습니다');
});
