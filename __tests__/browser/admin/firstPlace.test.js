import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {sql} from '../../../server/database/sql.js';
import {accountSteps, codeIn, PASSWORD} from '../../support/accounts.js';
import {
  appForThisFile,
  assertAccessible,
  see,
  tap,
} from '../../support/browser.js';
import {field, runCuratorCommand} from '../../support/curator.js';
import {daily} from '../../support/fixtures.js';

const {server, open} = await appForThisFile();
const {lastMailTo, askForCode} = accountSteps(server);

async function setPassword(page, email) {
  await tap(page, 'Send code');
  await see(page, 'Check your e-mail');
  await field(page, 'Code from the e-mail').fill(
    codeIn(await lastMailTo(email)),
  );
  await field(page, 'New password').fill(PASSWORD);
  await tap(page, 'Save and sign in');
}

async function addPhotos(page, ...colours) {
  const choosing = page.waitForEvent('filechooser');
  await tap(page, 'Add photos');
  const files = colours.map(async background => ({
    name: `${background}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await sharp({
      create: {width: 64, height: 64, channels: 3, background},
    })
      .jpeg()
      .toBuffer(),
  }));
  await (await choosing).setFiles(await Promise.all(files));
}

async function saveThroughLostReply(page, label, resource) {
  await page.route(
    `${server.url}/admin/${resource}`,
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await tap(page, label);
  await see(page, "You're offline – try again");
  await tap(page, label);
}

async function draftPlace(page) {
  await tap(page, 'Add a place');
  await field(page, 'Name').fill('Kiln House');
  await tap(page, 'Holistic', 'radio');
  await field(page, 'Highlights').fill('Pine-fired kiln\n\nBarley tea');
  await assertAccessible(page);

  await tap(page, 'Photos', 'tab');
  await addPhotos(page, 'teal', 'orange');
  await tap(page, 'Move photo 2 earlier');

  await tap(page, 'Location', 'tab');
  await field(page, 'Coordinates').fill('126.98, 37.58');

  await tap(page, 'Policies', 'tab');
  await tap(page, 'Tattoos are fine', 'radio');
  await assertAccessible(page);

  await tap(page, 'Hours', 'tab');
  await field(page, 'Monday opens').fill('930');
  await field(page, 'Monday closes').fill('9pm');
  await tap(page, 'Copy to all days');
  await tap(page, 'Mon: open', 'checkbox');
  await tap(page, 'Tue', 'checkbox');
  await tap(page, '4th Tuesday', 'checkbox');
  await tap(page, '2nd Tuesday', 'checkbox');
  await tap(page, 'Chuseok (harvest holiday)', 'checkbox');
  await tap(page, 'Fri 19 Mar', 'checkbox');
  await assertAccessible(page);

  await tap(page, 'Save draft');
  await see(page, 'These look swapped. Latitude comes first: 37.58, 126.98');
  await assertAccessible(page);
  await field(page, 'Coordinates').fill('37.58, 126.98');
  await saveThroughLostReply(page, 'Save draft', 'places');
}

async function workThroughChecklist(page) {
  await tap(page, 'Publish');
  await see(page, 'Publish anyway');
  await assertAccessible(page);
  await tap(page, /^No active program/);
  await tap(page, 'Add a program');
  await field(page, 'Title').fill('Kiln and Tea');
  await field(page, 'Price in won').fill('45,000');
  await tap(page, 'Jet lag care', 'checkbox');
  await assertAccessible(page);
  await saveThroughLostReply(page, 'Save', 'programs');
  await see(page, '₩45,000');

  await tap(page, 'Publish');
  await tap(page, /^No staff/);
  await tap(page, 'Invite staff');
  await field(page, 'E-mail').fill('minji@ongi.test');
  await field(page, 'Name').fill('Minji');
  await assertAccessible(page);
  await tap(page, 'Send invitation');
  await see(page, 'Invited');

  await tap(page, 'Publish');
  await tap(page, 'Publish now');
  await see(page, 'Published');
}

async function requestAsNewTraveler() {
  const email = 'maya@ongi.test';
  const code = await askForCode('/auth/signup', email);
  const {user} = await server.succeed('POST', '/auth/verify', {
    body: {email, code, password: PASSWORD, displayName: 'Maya Chen'},
  });
  const page = await open('discover', {as: user});
  await page.getByText('Kiln House').click();
  await page.getByText('Kiln and Tea').click();
  await tap(page, 'Request booking');
  await tap(page, 'Tue 16 Mar', 'checkbox');
  await tap(page, 'Tue 16 Mar, 09:30', 'checkbox');
  await tap(page, 'Send request');
  await page.waitForURL(/\/bookings\//);
  return page;
}

test('from an empty database, a curator publishes a place whose invited staff confirm a request', async () => {
  await runCuratorCommand(server.environment, 'hana@ongi.test');
  const curator = await open('reset-password');
  await field(curator, 'E-mail').fill('hana@ongi.test');
  await setPassword(curator, 'hana@ongi.test');
  await see(curator, 'Start your catalog');
  await draftPlace(curator);
  await workThroughChecklist(curator);

  const id = curator.url().split('/').pop();
  const place = await server.succeed('GET', `/places/${id}`);
  assert.deepEqual(await server.db.many(sql`select id from places`), [{id}]);
  assert.equal(place.programs.length, 1);
  assert.equal(place.photos.length, 2);
  assert.deepEqual(place, {
    ...place,
    highlights: ['Pine-fired kiln', 'Barley tea'],
    lat: 37.58,
    facts: {tattoos: 'welcome'},
    hours: {...daily('09:30', '21:00'), mon: null},
    closedWeeks: [{weekday: 'tue', weeks: [2, 4]}],
    closedHolidays: ['chuseok'],
    closedDates: ['2027-03-19'],
  });

  const traveler = await requestAsNewTraveler();
  const [invitation] = server.standIns.mail.sentTo('minji@ongi.test');
  const desk = await open(/reset-password\S+/.exec(invitation.text)[0]);
  await server.finishJobs();
  await setPassword(desk, 'minji@ongi.test');
  await tap(desk, /Maya Chen/);
  await tap(desk, /^Confirm /);
  await see(traveler, 'Add to calendar');
});
