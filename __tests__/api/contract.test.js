import assert from 'node:assert/strict';
import {test} from 'node:test';
import {serverForThisFile} from '../support/testServer.js';
import {accountCases} from './contract/accounts.js';
import {adminCases} from './contract/admin.js';
import {bookingCases} from './contract/bookings.js';
import {deskCases} from './contract/desk.js';
import {placeCases} from './contract/places.js';
import {requestCases} from './contract/requests.js';
import {reviewCases} from './contract/reviews.js';
import {realSide, standInSide} from './contract/sides.js';
import {comparable, functionNamesOf} from './contract/transcript.js';
import {createWorld} from './contract/world.js';

const server = await serverForThisFile();
const sides = {server: () => realSide(server), 'stand-in': standInSide};

const cases = {
  ...placeCases,
  ...accountCases,
  ...requestCases,
  ...bookingCases,
  ...deskCases,
  ...reviewCases,
  ...adminCases,
};

test('the stand-in has exactly the functions of the real API', async () => {
  assert.deepEqual(
    functionNamesOf(standInSide().connect()),
    functionNamesOf((await realSide(server)).connect()),
  );
});

// Beyond a case's own assertions, each reply must be the same on both sides.
for (const [name, run] of Object.entries(cases)) {
  test(name, async t => {
    const transcripts = {server: [], 'stand-in': []};
    for (const [sideName, emptySide] of Object.entries(sides)) {
      await t.test(`on the ${sideName}`, async () =>
        run(await createWorld(await emptySide(), transcripts[sideName])),
      );
    }
    const expected = comparable(transcripts.server);
    comparable(transcripts['stand-in']).forEach((exchange, index) =>
      assert.deepEqual(exchange, expected[index]),
    );
  });
}
