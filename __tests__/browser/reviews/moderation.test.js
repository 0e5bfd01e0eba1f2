import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  appForThisFile,
  assertAccessible,
  LAPTOP,
  see,
  shown,
  tap,
} from '../../support/browser.js';
import {reviewFixtures} from '../../support/reviews.js';

const {server, open} = await appForThisFile();
const {addPhoto, addReview, withGuest, publicPlace, report} =
  reviewFixtures(server);
const curator = await server.addCurator();

const SPAM = 'Cheap watches at my shop next door';

async function sceneWithSpam(name) {
  const scene = await server.addScene({
    place: {name},
    traveler: {password: 'warm-stones'},
  });
  const seller = await withGuest(scene, {displayName: 'Rex Doyle'});
  const spam = await addReview(seller, {
    rating: 1,
    text: SPAM,
    photos: [await addPhoto(seller.traveler)],
  });
  return {scene, spam, honest: await addReview(scene)};
}

test('a reader signs in to report a review, blocks its author and unblocks them', async () => {
  const {scene, honest} = await sceneWithSpam('Cedar Loft');
  const page = await open(`places/${scene.place.id}`);
  await tap(page, 'View all reviews');
  await page.waitForURL('**/reviews');
  await see(page, SPAM);
  await see(page, 'Guest photos');
  await assertAccessible(page);

  await tap(page, 'Report or block Rex');
  await tap(page, 'Sign in');
  await page.getByLabel('E-mail', {exact: true}).fill(scene.traveler.email);
  await page.getByLabel('Password', {exact: true}).fill('warm-stones');
  await tap(page, 'Sign in');
  await tap(page, 'Spam or advertising', 'radio');
  await page.getByRole('checkbox', {name: 'Block Rex'}).click();
  await assertAccessible(page);
  await tap(page, 'Report and block');
  await shown(page, SPAM).waitFor({state: 'detached'});

  await tap(page, 'Back');
  await see(page, 'View all reviews');
  await see(page, honest.text);
  assert.equal(await shown(page, SPAM).count(), 0);
  assert.equal(await shown(page, 'Guest photos').count(), 0);
  const {items} = await server.succeed('GET', '/admin/reviews?search=cedar', {
    as: curator,
  });
  assert.deepEqual(items[0].reports, [{reason: 'spam', count: 1}]);

  await page.goto('me/blocked');
  await see(page, 'Rex');
  await assertAccessible(page);
  await tap(page, 'Unblock Rex');
  await see(page, 'Nobody is blocked');
  await page.goto(`places/${scene.place.id}`);
  await see(page, SPAM);
});

test('a curator dismisses reports, hides a review and brings it back', async () => {
  const {scene, spam, honest} = await sceneWithSpam('Moss House');
  await report(scene.traveler, spam);
  await report(scene.staff, honest, 'untrue');
  const page = await open('admin?section=reviews', {as: curator});
  const card = ({text}) =>
    page
      .getByRole('article')
      .filter({hasText: 'Moss House'})
      .filter({hasText: text});

  await card(honest).getByText('Untrue or not about the visit').waitFor();
  await assertAccessible(page);
  await tap(card(honest), 'Dismiss reports');
  await see(page, 'Reports dismissed');
  await tap(card(spam), 'Hide');
  await see(page, 'Review hidden');
  assert.equal((await publicPlace(scene)).ratingAvg, 5);

  await page.setViewportSize(LAPTOP);
  await page.getByRole('searchbox', {name: 'Search by place'}).fill('moss');
  await tap(page, 'Reported', 'radio');
  await see(page, 'No reviews match');
  await tap(page, 'Hidden', 'radio');
  await see(page, SPAM);
  await assertAccessible(page);
  await tap(page, 'Unhide');
  await see(page, 'Review is public again');
  assert.equal((await publicPlace(scene)).ratingAvg, 3);
});
