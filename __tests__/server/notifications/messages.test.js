import assert from 'node:assert/strict';
import {test} from 'node:test';
import {wording} from '@ongi/rules/bookings/wording';
import {topics} from '../../../server/notifications/topics.js';
import {english} from '../../../server/notifications/words/en.js';
import {korean} from '../../../server/notifications/words/ko.js';
import {serverForThisFile} from '../../support/testServer.js';
import {addPhone, addSceneWithPhones, calendarFields} from './helpers.js';

const server = await serverForThisFile();
const addScene = fields => addSceneWithPhones(server, fields);

const newTime = {date: '2027-03-18', slot: '14:00'};
const changeOf = ({id}, {date, slot} = newTime) => ({
  replacesId: id,
  options: [{date, slots: [slot]}],
});
const calendarIn = mail => calendarFields(mail.attachments[0].content);

test('the desk hears of a request, and the traveler of its confirmation', async () => {
  const {guest, desk, request, answer, place} = await addScene();
  const colleague = await addPhone(server, await server.addStaff(place));
  const elsewhere = await addScene();
  const booking = await request({
    note: 'Slipped disc',
    preferences: ['pregnant'],
  });
  await answer(booking, 'confirm', {date: '2027-03-16', slot: '15:00'});

  assert.deepEqual(desk.pushes(), [
    {
      token: desk.token,
      platform: 'android',
      channelId: 'bookings',
      title: 'New booking request',
      body: 'Warm Stone Ritual, 60 min · 2 guests · Tue 16 Mar, 10:00 Korea time (+1 more)',
      data: {bookingId: booking.id, audience: 'desk'},
    },
  ]);
  assert.deepEqual(guest.pushes(), [
    {
      token: guest.token,
      platform: 'ios',
      title: 'Booking confirmed',
      body: 'Pine Courtyard · Tue 16 Mar, 15:00 Korea time',
      data: {bookingId: booking.id, audience: 'traveler'},
    },
  ]);
  assert.deepEqual(colleague.titles(), ['New booking request']);
  assert.deepEqual([elsewhere.desk.pushes(), elsewhere.desk.mails()], [[], []]);
  assert.match(desk.mails()[0].text, new RegExp(`/app/inbox/${booking.id}`));
  const [confirmation, ...others] = guest.mails();
  assert.deepEqual(others, []);
  for (const fact of [booking.code, place.addressKo, place.refundPolicy]) {
    assert.ok(confirmation.text.includes(fact), fact);
  }
  for (const {text, attachments} of [confirmation, ...desk.mails()]) {
    assert.doesNotMatch(text + attachments[0]?.content, /disc|pregnan/i);
  }
});

test('two desks confirming at once send one confirmation', async () => {
  const {guest, request, answer} = await addScene();
  const booking = await request();
  await Promise.allSettled(
    ['10:00', '15:00'].map(slot =>
      answer(booking, 'confirm', {date: '2027-03-16', slot}),
    ),
  );
  assert.deepEqual(guest.titles(), ['Booking confirmed']);
  assert.equal(guest.mails().length, 1);
});

test('a decline gives its reason and the other times', async () => {
  const {guest, request, answer} = await addScene();
  await answer(await request(), 'decline', {
    reason: 'Fully booked',
    suggestedTimes: [newTime],
  });

  assert.deepEqual(guest.titles(), ['Request declined']);
  for (const text of [guest.pushes()[0].body, guest.mails()[0].text]) {
    assert.match(text, /Fully booked.*Thu 18 Mar, 14:00/s);
  }
});

test('a request that nobody answers is told as "No response"', async () => {
  const {guest, request} = await addScene();
  await request({options: [{date: '2027-03-11', slots: ['10:00']}]});
  server.clock.set('2027-03-11T22:00:00+09:00');
  await server.sweep();

  assert.deepEqual(
    guest.pushes().map(({body}) => body),
    ['Pine Courtyard · No response'],
  );
});

test('one calendar entry is added, moved and withdrawn', async () => {
  const {guest, desk, book, request, answer, cancel} = await addScene();
  const change = await request(changeOf(await book()));
  await answer(change, 'confirm', newTime);
  await cancel(change, {reason: 'I am not feeling well'});

  assert.deepEqual(guest.titles(), ['Booking confirmed', 'Time changed']);
  assert.deepEqual(desk.titles(), [
    'New booking request',
    'A guest asks to change their time',
    'Booking canceled',
  ]);
  assert.doesNotMatch(desk.pushes()[2].body, /feeling/);
  const entries = guest.mails().map(calendarIn);
  assert.deepEqual(
    entries.map(({METHOD, SEQUENCE, DTSTART, STATUS}) => [
      METHOD,
      SEQUENCE,
      DTSTART,
      STATUS,
    ]),
    [
      ['REQUEST', '0', '20270316T010000Z', 'CONFIRMED'],
      ['REQUEST', '1', '20270318T050000Z', 'CONFIRMED'],
      ['CANCEL', '2', '20270318T050000Z', 'CANCELLED'],
    ],
  );
  assert.equal(new Set(entries.map(({UID}) => UID)).size, 1);
});

test('a traveler downloads the calendar file of their own confirmed visit only', async () => {
  const {traveler, staff, guest, book, cancel} = await addScene();
  const booking = await book();
  const download = as =>
    server.call('GET', `/bookings/${booking.id}/calendar`, {as});

  const {headers, body} = await download(traveler);
  const {UID, DTEND, LOCATION} = calendarFields(body);
  assert.match(headers.get('content-type'), /^text\/calendar/);
  assert.deepEqual(
    [UID, DTEND, LOCATION],
    [
      calendarIn(guest.mails()[0]).UID,
      '20270316T020000Z',
      '서울 종로구 샘플길 12\\, 2층',
    ],
  );
  assert.equal((await download(staff)).status, 404);
  await cancel(booking, {reason: 'My plans changed'});
  assert.equal((await download(traveler)).status, 409);
});

test('a declined change of time says that the booking still holds', async () => {
  const {guest, book, request, answer} = await addScene();
  await answer(await request(changeOf(await book())), 'decline', {
    reason: 'Fully booked',
  });

  const {title, body} = guest.pushes()[1];
  assert.equal(title, 'Change of time declined');
  assert.match(body, /Tue 16 Mar, 10:00 Korea time still holds/);
  assert.deepEqual(guest.mails()[1].attachments, []);
});

test('a change of time that ends with its booking takes one message', async () => {
  const {guest, book, request, answer} = await addScene();
  const canceled = await book();
  await request(changeOf(canceled));
  await answer(canceled, 'cancel', {reason: 'No therapist available'});
  assert.deepEqual(guest.titles().slice(1), ['Booking canceled']);
  assert.match(guest.mails()[1].text, /change of time that was waiting/);

  const completed = await book();
  await request(changeOf(completed));
  server.clock.set(completed.confirmedStart);
  await answer(completed, 'complete');
  assert.deepEqual(guest.titles().slice(3), ['Change of time canceled']);
});

test("curators stand in for missing staff, and a curator's cancel tells both sides", async () => {
  const curator = await server.addCurator();
  const phone = await addPhone(server, curator);
  const {traveler, guest, desk, book, answer} = await addScene();
  await answer(
    await book(),
    'cancel',
    {reason: 'The place has closed'},
    curator,
  );
  assert.deepEqual(phone.titles(), []);
  assert.equal(guest.titles()[1], 'Booking canceled');
  assert.match(desk.mails()[1].text, /Ongi canceled this confirmed visit/);

  const program = await server.addProgram(await server.addPlace());
  await server.addBooking({traveler, program});
  await server.finishJobs();
  assert.deepEqual(phone.titles(), ['New booking request']);
});

test('a Korean desk reads Korean, and its traveler English', async () => {
  const {traveler, guest, desk, book, request, cancel} = await addScene({
    staff: {preferredLanguage: 'ko'},
    traveler: {preferredLanguage: 'ko', displayName: '마야'},
  });
  await cancel(await request(), {reason: 'I booked by mistake'});
  const booking = await book();
  server.clock.set('2027-03-16T09:50:00+09:00');
  await server.succeed('POST', `/bookings/${booking.id}/messages`, {
    as: traveler,
    body: {message: 'late10'},
  });
  await server.finishJobs();

  assert.deepEqual(desk.titles(), [
    '새 예약 요청',
    '예약 요청 취소',
    '새 예약 요청',
    '고객 메시지',
  ]);
  assert.match(desk.mails()[1].text, /실수로 예약했습니다/);
  assert.match(desk.pushes()[3].body, /^10분 늦습니다/);
  for (const {subject = '', text, body} of [
    ...desk.mails(),
    ...desk.pushes(),
  ]) {
    assert.doesNotMatch(
      (subject + (text ?? body)).replace(/http\S+|Ongi/g, ''),
      /[a-z]/,
    );
  }
  assert.deepEqual(guest.titles(), ['Booking confirmed']);
});

test('the desk hears of a deleted account, without its name', async () => {
  const {traveler, guest, desk, book} = await addScene();
  await book();
  await server.succeed('DELETE', '/me', {as: traveler});
  await server.finishJobs();

  const {subject, text} = desk.mails()[1];
  assert.match(text, /Booking canceled.*Account deleted/s);
  assert.doesNotMatch(subject + text + desk.pushes()[1].body, /Maya|null/);
  assert.deepEqual(guest.titles(), ['Booking confirmed']);
});

test('what people typed stays text in e-mails and calendar files', async () => {
  const name = '<img src=x> {{code}}\r\nBcc: other@ongi.test\rX-EXTRA:1';
  const {guest, desk, book} = await addScene({
    place: {name, addressKo: name},
    traveler: {displayName: name},
  });
  await book();

  for (const {html, subject} of [guest.mails()[0], desk.mails()[0]]) {
    assert.doesNotMatch(html, /<img/);
    assert.match(subject, /\{\{code\}\}\s+Bcc/);
  }
  assert.doesNotMatch(
    String(guest.mails()[0].attachments[0].content),
    /^(Bcc|X-EXTRA)/m,
  );
});

test('everything that a desk is sent has Korean', () => {
  const isKorean = (words, key) =>
    assert.match(
      typeof words === 'function' ? words({}) : (words ?? ''),
      /[가-힣]/,
      key,
    );

  for (const [topic, {facts}] of Object.entries(topics.desk)) {
    isKorean(korean.desk[topic].title, topic);
    isKorean(korean.desk[topic].lead, topic);
    facts.forEach(fact => isKorean(korean.labels[fact], fact));
  }
  const {labels, desk, traveler, ...phrases} = english;
  Object.keys(phrases).forEach(key => isKorean(korean[key], key));
  Object.keys(desk)
    .filter(key => !topics.desk[key])
    .forEach(key => isKorean(korean.desk[key], key));
  for (const [list, entries] of Object.entries(wording.en)) {
    Object.keys(entries).forEach(key => isKorean(wording.ko[list][key], key));
  }
});
