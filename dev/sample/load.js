import {placeSchema, programSchema} from '@ongi/rules/places/schemas';
import {DAY_MS} from '@ongi/rules/time';
import {ANNOUNCE_EVENT} from '../../server/bookings/history.js';
import {sql} from '../../server/database/sql.js';
import {storePhoto} from '../../server/photos/store.js';
import {
  insertPlace,
  insertProgram,
  withHolidayDates,
} from '../../server/places/records.js';
import {addFeedback} from './feedback.js';
import {addPeople} from './people.js';
import {renderScene} from './pictures/render.js';
import {SAMPLE_PLACES} from './places/index.js';
import {replayStories} from './replay.js';

const HISTORY_MS = 120 * DAY_MS;
const STILL_NEWS_MS = 3 * DAY_MS;

/** If the rest fails, the server clears these away like any unused upload. */
async function storePictures(app, draw) {
  const scenes = new Set(SAMPLE_PLACES.flatMap(place => place.scenes));
  const stored = [...scenes].map(async scene => {
    const bytes = await draw(scene);
    return [scene, {bytes, url: await storePhoto(app, bytes, null)}];
  });
  return Object.fromEntries(await Promise.all(stored));
}

async function addPlaces(tx, pictures, since) {
  const places = [];
  for (const sample of SAMPLE_PLACES) {
    const photos = sample.scenes.map(scene => pictures[scene].url);
    const place = await insertPlace(
      tx,
      placeSchema.parse({published: true, ...sample, photos}),
    );
    const programs = [];
    for (const program of sample.programs) {
      programs.push(
        await insertProgram(
          tx,
          programSchema.parse({...program, placeId: place.id}),
        ),
      );
    }
    places.push({
      ...withHolidayDates(place, since),
      programs,
      desk: sample.desk,
    });
  }
  return places;
}

/** Nobody is to be told now of what happened weeks ago. */
async function settleOldNews(tx, now) {
  await tx.many(sql`
    select 1 from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where task_identifier = ${ANNOUNCE_EVENT}))`);
  await tx.many(
    sql`update bookings set unseen = false where updated_at < ${new Date(now - STILL_NEWS_MS)}`,
  );
}

/** Fills a database that has no places yet, in one transaction. Call it before the jobs start. */
export async function loadSampleData(app, draw = renderScene) {
  const {db, clock, settings, catalog} = app;
  if (await db.one(sql`select id from places limit 1`)) {
    return;
  }
  const pictures = await storePictures(app, draw);
  const now = clock.now().getTime();
  const since = new Date(now - HISTORY_MS);
  await db.transaction(async tx => {
    const places = await addPlaces(tx, pictures, since);
    const people = await addPeople(tx, places, since);
    await replayStories({db: tx, settings}, {places, people, pictures, now});
    await addFeedback(tx, people, now);
    await settleOldNews(tx, now);
  });
  catalog.forget();
}
