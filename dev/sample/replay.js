// Plays the stories through the server's own writes, with the clock turned
// back, so that every booking has a history that the rules allow.
import {changeBooking, lapseOverdue} from '../../server/bookings/changes.js';
import {requestBooking} from '../../server/bookings/requests.js';
import {writeReview} from './reviews.js';
import {storySteps} from './steps.js';

const writes = {requestBooking, changeBooking, lapseOverdue, writeReview};

export async function replayStories({db, settings}, world) {
  // The server's catalog cannot see into this transaction. In this one, the
  // programs that have since been withdrawn are still offered.
  const catalog = {
    place(placeId) {
      const place = world.places.find(({id}) => id === placeId);
      const programs = place.programs.map(program => ({
        ...program,
        active: true,
      }));
      return {...place, programs};
    },
    forget() {},
  };
  for (const [instant, act] of storySteps(world, writes)) {
    await act({db, settings, catalog, clock: {now: () => new Date(instant)}});
  }
}
