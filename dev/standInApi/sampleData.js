import {placeSchema, programSchema} from '@ongi/rules/places/schemas';
import {DAY_MS, millisOf} from '@ongi/rules/time';
import {TEST_LOGINS, TEST_PASSWORD} from '../sample/logins.js';
import {SAMPLE_PLACES} from '../sample/places/index.js';
import {PEOPLE} from '../sample/profiles.js';
import {storySteps} from '../sample/steps.js';
import {addRequest, changeBooking, lapseOverdue} from './bookingWrites.js';
import {pictureUrlOf} from './pictures.js';
import {addPlace, addProgram, addUser, emptyData} from './records.js';
import {addReview} from './reviews.js';

const addPlaces = data =>
  SAMPLE_PLACES.map(sample => {
    const photos = sample.scenes.map(pictureUrlOf);
    const place = addPlace(
      data,
      placeSchema.parse({published: true, ...sample, photos}),
    );
    const programs = sample.programs.map(program =>
      addProgram(data, programSchema.parse({...program, placeId: place.id})),
    );
    return {...place, programs, desk: sample.desk};
  });

const addPeople = (data, places, createdAt) =>
  Object.fromEntries(
    Object.entries(PEOPLE).map(([key, profile]) => {
      const login = TEST_LOGINS.find(({person}) => person === key);
      const user = addUser(data, {
        ...profile,
        email: login?.email ?? `${key}@ongi.test`,
        password: login ? TEST_PASSWORD : null,
        placeId: places.find(({desk}) => desk.staff.includes(key))?.id ?? null,
        createdAt,
      });
      return [key, user];
    }),
  );

const writes = {
  requestBooking: (context, user, request) =>
    addRequest({...context, user}, request),
  changeBooking: (context, booking, change) =>
    changeBooking({...context, user: {id: change.actorId}}, booking, change),
  lapseOverdue,
  writeReview(context, {people}, {guest, booking, review}) {
    const {scenes = [], reportedAs, hidden = false} = review;
    const written = addReview(
      {...context, user: guest},
      {...review, bookingId: booking.id, photos: scenes.map(pictureUrlOf)},
    );
    if (reportedAs) {
      const reports = {[people.amara.id]: reportedAs};
      Object.assign(written, {hidden, reported: !hidden, reports});
    }
  },
};

/** The places, people and stories of dev/sample, as they stand at `now`. */
export async function sampleData(now) {
  const data = emptyData();
  const places = addPlaces(data);
  const people = addPeople(data, places, now.toISOString());
  const steps = storySteps({places, people, now: millisOf(now)}, writes);
  for (const [instant, act] of steps) {
    await act({data, now: new Date(instant).toISOString(), announce() {}});
  }
  for (const booking of data.bookings) {
    booking.unseen &&= millisOf(booking.updatedAt) > now - 3 * DAY_MS;
  }
  return data;
}
