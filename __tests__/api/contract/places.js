import assert from 'node:assert/strict';
import {idsOf, refused, UNKNOWN_ID} from './world.js';

export const placeCases = {
  async 'anyone browses, filters and pages the published places'(world) {
    const {curator, place, program} = world;
    const {places} = world.connect();
    const add = fields =>
      curator.admin.places.save({
        category: 'holistic',
        area: place.area,
        ...fields,
      });
    const other = await add({name: 'Singing Bowls', published: true});
    const draft = await add({name: 'Not Open Yet'});
    const query = {area: [place.area], sort: 'price'};

    const first = await places.list({...query, limit: 1});
    const second = await places.list({...query, cursor: first.nextCursor});
    assert.deepEqual([idsOf(first), idsOf(second)], [[place.id], [other.id]]);
    assert.equal(first.items[0].fromPriceKrw, 120_000);
    assert.equal(second.nextCursor, null);
    assert.deepEqual(
      idsOf(await places.list({...query, concern: ['relaxation']})),
      [place.id],
    );
    assert.deepEqual(idsOf(await places.list({search: 'bowls'})), [other.id]);
    assert.equal((await places.get(place.id)).programs[0].id, program.id);
    await refused(places.get(draft.id), 404, 'not_found');
  },

  async 'a place is saved once and can be taken off'({
    traveler: {places},
    place,
  }) {
    await places.save(place.id);
    await places.save(place.id);
    await refused(places.save(UNKNOWN_ID), 404, 'not_found');
    assert.deepEqual(idsOf(await places.listSaved()), [place.id]);
    await places.unsave(place.id);
    assert.deepEqual(idsOf(await places.listSaved()), []);
  },
};
