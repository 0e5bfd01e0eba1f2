import assert from 'node:assert/strict';
import {test} from 'node:test';
import {appForThisFile, see, shown, tap} from '../../support/browser.js';

const {server, open} = await appForThisFile();

const tapText = (page, text) => shown(page, text).first().click();

const seePhrase = (page, phrase) =>
  page.getByText(phrase).filter({visible: true}).first().waitFor();

const wordsOn = async (page, pattern) => [
  ...new Set((await page.innerText('body')).match(pattern)),
];

test('a request goes from Discover to the desk in seven taps, and its answer comes back', async () => {
  const scene = await server.addScene({place: {name: 'Cypress House'}});
  const traveler = await open('', {as: scene.traveler});
  const desk = await open('', {as: scene.staff});

  await tapText(traveler, 'Cypress House');
  await tapText(traveler, 'Warm Stone Ritual');
  await tap(traveler, 'Request booking');
  await tap(traveler, 'Tue 16 Mar', 'checkbox');
  await tap(traveler, 'Tue 16 Mar, 10:00', 'checkbox');
  await tap(traveler, 'Tue 16 Mar, 15:00', 'checkbox');
  await tap(traveler, 'Send request');
  await see(traveler, 'Waiting for an answer');

  await see(desk, 'New 1');
  await tapText(desk, 'Maya Chen');
  await desk.getByRole('radio').nth(1).click();
  await desk.getByRole('button', {name: /^Confirm .*15:00/}).click();

  await see(traveler, 'Tue 16 Mar, 15:00 Korea time');
  await see(traveler, 'Open visit pass');
});

test("an English traveler and a Korean desk settle a visit without reading each other's language", async () => {
  const scene = await server.addScene({
    staff: {preferredLanguage: 'ko', displayName: '박지수'},
  });
  const {place, program} = scene;
  const traveler = await open(
    `places/${place.id}/programs/${program.id}/request`,
    {as: scene.traveler},
  );
  const desk = await open('', {as: scene.staff});

  async function travelerReads(phrase) {
    await seePhrase(traveler, phrase);
    assert.deepEqual(await wordsOn(traveler, /[가-힣]+/g), []);
  }
  async function deskReads(phrase) {
    await seePhrase(desk, phrase);
    assert.deepEqual(await wordsOn(desk, /[A-Z]?[a-z]+/g), ['Maya', 'Chen']);
  }
  async function deskOpensNewRequest() {
    await see(desk, '새 요청 1');
    await tapText(desk, 'Maya Chen');
  }

  await tap(traveler, 'Tue 16 Mar', 'checkbox');
  await tap(traveler, 'Tue 16 Mar, 10:00', 'checkbox');
  await tapText(traveler, 'Preferences');
  await tapText(traveler, 'Light pressure');
  await tapText(traveler, 'Nut allergy');
  await tapText(traveler, 'Share my note and preferences');
  await tap(traveler, 'Send request');
  await travelerReads('Waiting for an answer');

  await deskOpensNewRequest();
  await deskReads('약한 압');
  await deskReads('견과류 알레르기');
  await tap(desk, '거절');
  await tap(desk, '예약 마감', 'radio');
  await tap(desk, '다른 시간 제안');
  await tap(desk, '3월 16일 (화), 14:00', 'checkbox');
  await tap(desk, '3월 16일 (화), 16:00', 'checkbox');
  await tap(desk, '요청 거절하기');
  await deskReads('제안한 다른 시간');
  await tap(desk, '뒤로');

  await travelerReads('Fully booked');
  await tap(traveler, 'Request Tue 16 Mar, 16:00');
  await travelerReads('Waiting for an answer');

  await deskOpensNewRequest();
  await deskReads('견과류 알레르기');
  await tap(desk, '3월 16일 (화), 16:00 확정');
  await deskReads('예약 확정');
  await tap(desk, '뒤로');

  await travelerReads('Tue 16 Mar, 16:00 Korea time');
  await tapText(traveler, 'Change time');
  await tap(traveler, 'Thu 18 Mar', 'checkbox');
  await tap(traveler, 'Thu 18 Mar, 11:00', 'checkbox');
  await tap(traveler, 'Send request');
  await travelerReads('still holds');

  await deskOpensNewRequest();
  await deskReads('시간 변경 요청입니다');
  await tap(desk, '3월 18일 (목), 11:00 확정');
  await travelerReads('Thu 18 Mar, 11:00 Korea time');

  const {
    items: [change, original],
  } = await server.succeed('GET', '/bookings', {as: scene.traveler});
  assert.equal(original.cancelReason, 'Time changed');

  await traveler.context().setOffline(true);
  await tap(traveler, 'Open visit pass');
  for (const text of ['Offline', change.code, place.nameKo, program.titleKo]) {
    await seePhrase(traveler, text);
  }
  await tap(traveler, 'Show the driver');
  await traveler.getByRole('dialog').getByText(place.addressKo).waitFor();
});
