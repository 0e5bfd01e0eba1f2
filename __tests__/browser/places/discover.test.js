import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from '../../../server/database/sql.js';
import {PASSWORD} from '../../support/accounts.js';
import {
  appForThisFile,
  assertAccessible,
  see,
  tap,
} from '../../support/browser.js';
import {eventually} from '../../support/eventually.js';
import {daily} from '../../support/fixtures.js';

const {server, open} = await appForThisFile();

async function addOffer(place, ...programs) {
  const added = await server.addPlace({ratingCount: 9, ...place});
  for (const program of programs) {
    await server.addProgram(added, program);
  }
}

const jetLag = {concerns: ['jet lag care']};
await addOffer(
  {
    name: 'Pine House',
    ratingAvg: 4.9,
    hours: {...daily('10:00', '21:00'), mon: null},
  },
  jetLag,
);
await addOffer(
  {
    name: 'Dew House',
    ratingAvg: 4.5,
    category: 'aesthetic',
    area: 'Gangnam, Seoul',
    lat: 37.4979,
    lng: 127.0276,
  },
  {concerns: ['puffiness'], priceKrw: 80_000},
  {...jetLag, active: false},
);
await addOffer(
  {
    name: 'Tide House',
    ratingCount: 0,
    category: 'bodycare',
    area: 'Haeundae, Busan',
    lat: 35.1587,
    lng: 129.1604,
  },
  {concerns: ['muscle tension', 'stress', 'jet lag care'], priceKrw: 45_000},
);
await addOffer({name: 'Draft House', published: false}, jetLag);

const cards = page => page.getByRole('button', {name: / House/});
const card = (page, name) => cards(page).filter({hasText: `${name} House`});
const heart = (page, name, checked) =>
  page.getByRole('checkbox', {name: `Save ${name} House`, checked});
const openSheet = (page, name) =>
  page.getByRole('button', {name: new RegExp(`^${name} `)}).click();
const hasFocus = element =>
  element.and(element.page().locator(':focus')).waitFor();

const assertListed = (page, names) =>
  eventually(async () => {
    const texts = await cards(page).allInnerTexts();
    assert.deepEqual(
      texts.map(text => /(\w+) House/.exec(text)[1]),
      names,
    );
  });

test('a visitor with no account finds places by chips and by their own words', async () => {
  const page = await open('');
  await assertListed(page, ['Pine', 'Dew', 'Tide']);
  await assertAccessible(page);

  await tap(page, 'Jet lag care', 'checkbox');
  await assertListed(page, ['Pine', 'Tide']);
  await see(page, '2 places');
  assert.match(
    await card(page, 'Tide').innerText(),
    /Haeundae, Busan\nJet lag care · Muscle tension\nfrom ₩45,000\nNEW/,
  );
  await tap(page, 'Aesthetic', 'checkbox');
  await see(page, 'No places match');
  await tap(page, 'Clear filters');
  await assertListed(page, ['Pine', 'Dew', 'Tide']);

  const search = page.getByRole('searchbox');
  await card(page, 'Tide').getByText('₩45,000').scrollIntoViewIfNeeded();
  await search.pressSequentially('sore sholders', {delay: 30});
  assert.equal(await search.inputValue(), 'sore sholders');
  await assertListed(page, ['Tide']);
  await search.fill('Puffy face');
  await assertListed(page, ['Dew']);

  await card(page, 'Dew').press('Enter');
  await see(page, 'Programs');
  await hasFocus(page.getByRole('main'));
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await assertListed(page, ['Dew']);
  await hasFocus(card(page, 'Dew'));
});

test('Tab reaches Sort before the cards, and its sheet holds the focus and gives it back', async () => {
  const page = await open('discover');
  const opener = page.getByRole('button', {name: /^Sort /});
  await opener.waitFor();
  await page.getByRole('searchbox').press('Tab');
  await hasFocus(opener);
  await page.keyboard.press('Enter');

  const inSheet = page.getByRole('dialog').locator(':focus');
  await inSheet.waitFor();
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let presses = 0; presses < 8; presses++) {
      await page.keyboard.press(key);
      await inSheet.waitFor();
    }
  }
  await page.keyboard.press('Escape');
  await hasFocus(opener);
});

test('the filter sheet counts before it applies, and the list can be sorted', async () => {
  const page = await open('discover');
  await openSheet(page, 'Filter');
  await tap(page, 'Seoul', 'checkbox');
  await see(page, 'Show 2 places');
  await tap(page, 'Pick a date');
  await see(page, 'March 2027');
  await assertAccessible(page);
  await tap(page, 'Mon 15 Mar', 'checkbox');
  await tap(page, 'Show 1 place');
  await assertListed(page, ['Dew']);

  await tap(page, 'Filter Mon 15 Mar · Seoul');
  await tap(page, 'Reset');
  await tap(page, 'Up to ₩100,000', 'radio');
  await tap(page, 'Show 2 places');
  await openSheet(page, 'Sort');
  await assertAccessible(page);
  await tap(page, 'Lowest price', 'radio');
  await assertListed(page, ['Tide', 'Dew']);
});

async function askForNearest(page) {
  await openSheet(page, 'Sort');
  await page.getByRole('radio', {name: 'Nearest'}).click();
}

test('cards show distances without the position ever being sent', async () => {
  const page = await open('discover', {
    permissions: ['geolocation'],
    geolocation: {latitude: 37.50241, longitude: 127.0276},
  });
  const sent = [];
  page.on('request', request => sent.push(request.url(), request.postData()));
  await see(page, '500 m · Gangnam, Seoul');
  await see(page, '9.7 km · Bukchon, Seoul');
  await askForNearest(page);
  await assertListed(page, ['Dew', 'Pine', 'Tide']);
  assert.doesNotMatch(sent.join(), /37\.502/);
});

test('there are no distances when location is refused, or outside Korea', async () => {
  const page = await open('discover', {
    permissions: [],
    geolocation: {latitude: 34.05, longitude: -118.24},
  });
  await askForNearest(page);
  await page.getByText("We couldn't get your location").waitFor();
  await tap(page, 'Close');

  await page.context().grantPermissions(['geolocation']);
  await askForNearest(page);
  await see(page, 'Distances show once you are in Korea.');
  await tap(page, 'Close');
  await see(page, 'Gangnam, Seoul');
  await see(page, 'Recommended');
});

test('a heart tapped while signed out saves the place after signing in', async () => {
  const user = await server.addUser({password: PASSWORD});
  const page = await open('discover');
  await heart(page, 'Dew', false).click();
  await page.getByLabel('E-mail', {exact: true}).fill(user.email);
  await page.getByLabel('Password', {exact: true}).fill(PASSWORD);
  await tap(page, 'Sign in');
  await heart(page, 'Dew', true).waitFor();

  await card(page, 'Pine').click();
  await see(page, 'Programs');
  await heart(page, 'Pine', false).click();
  await tap(page, 'Back');
  await tap(page, 'Saved places');
  await assertListed(page, ['Pine', 'Dew']);
  await assertAccessible(page);

  await page.context().setOffline(true);
  await heart(page, 'Dew', true).click();
  await see(page, "You're offline – try again");
  await assertListed(page, ['Pine', 'Dew']);
  await page.context().setOffline(false);
  await heart(page, 'Dew', true).click();
  await heart(page, 'Pine', true).click();
  await see(page, 'No saved places yet');
  await eventually(async () =>
    assert.deepEqual(
      (await server.succeed('GET', '/me/saved-places', {as: user})).items,
      [],
    ),
  );
});

test('the whole catalog is kept, and can be searched while the server is out of reach', async t => {
  await server.db.many(sql`
    insert into places (name, category, published, rating_avg, rating_count)
    select 'Filler ' || n, 'spa', true, 5, 500 - n from generate_series(1, 300) n`);
  t.after(() =>
    server.db.many(sql`delete from places where name like 'Filler %'`),
  );
  server.app.catalog.forget();

  const page = await open('discover');
  await see(page, '303 places');
  await see(page, 'Filler 1');
  await page.mouse.move(200, 500);
  await eventually(async () => {
    await page.mouse.wheel(0, 500);
    assert.ok(await page.getByText(/^Filler [2-9][1-9]$/).count());
  });

  await page.route('**/places?*', route => route.abort());
  await page.reload();
  await see(page, 'Offline');
  await tap(page, 'Jet lag care', 'checkbox');
  await page.getByRole('searchbox').fill('pusan');
  await assertListed(page, ['Tide']);

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await page.getByText('Connect to the internet').waitFor();
  await page.unrouteAll();
  await tap(page, 'Try again');
  await see(page, '303 places');
});
