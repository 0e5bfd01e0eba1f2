import {randomUUID} from 'node:crypto';
import {MAX_OPEN_REQUESTS} from '@ongi/rules/bookings/limits';
import {bookingRefusals} from '@ongi/rules/bookings/refusals';
import {checkReplacement, checkRequest} from '@ongi/rules/bookings/request';
import {timesOf} from '@ongi/rules/bookings/slots';
import {found, Refusal} from '@ongi/rules/refusals';
import {LRUCache} from 'lru-cache';
import {customAlphabet} from 'nanoid';
import {batched} from '../database/batches.js';
import {columnsOf, jsonb, rowsOf, sql} from '../database/sql.js';
import {lapseOverdue} from './changes.js';
import {writeWithEvents} from './history.js';
import {bookingColumns, findBooking, ownedBy} from './records.js';

// Read aloud at a desk: no look-alikes, and no vowels to spell words with.
const newVisitCode = customAlphabet('34679CDFGHJKMNPRTWXY', 6);

// A program never moves to another place, so this never goes stale.
const placeIdOfProgram = new LRUCache({
  max: 50_000,
  async fetchMethod(id, stale, {context: db}) {
    return (await db.one(sql`select place_id from programs where id = ${id}`))
      ?.placeId;
  },
});

async function findOffer({db, catalog, clock}, programId) {
  const placeId = found(await placeIdOfProgram.fetch(programId, {context: db}));
  const place = await catalog.place(placeId);
  const program = place.programs.find(({id}) => id === programId);
  return {place, program, now: clock.now()};
}

// PostgreSQL commits one notifying transaction at a time, so a rush must share them.
const storeRequest = batched(async (db, requests) => {
  // Travelers are always locked in this order, so two batches never deadlock.
  const bookings = requests
    .map(({fields}) => fields)
    .sort((a, b) => a.travelerId.localeCompare(b.travelerId));
  const columns = columnsOf(bookings[0]);
  const stored = await writeWithEvents(
    db,
    sql`
      insert into bookings as b (${columns})
      select ${columns} from ${rowsOf(sql`bookings`, bookings)}
      where lock_and_count_open_requests(traveler_id, created_at) < ${MAX_OPEN_REQUESTS}
      returning ${bookingColumns}`,
    {
      kind: 'requested',
      side: 'traveler',
      at: sql`created_at`,
      retries: Object.fromEntries(
        requests.map(({fields, retry}) => [fields.id, retry]),
      ),
    },
  );
  return requests.map(({fields}) => stored.find(({id}) => id === fields.id));
});

function insertRequest(db, {place, program, now}, traveler, request, retry) {
  const times = timesOf(request.options);
  const fields = {
    id: randomUUID(),
    code: newVisitCode(),
    travelerId: traveler.id,
    placeId: place.id,
    programId: program.id,
    replacesId: request.replacesId ?? null,
    options: request.options,
    firstStart: new Date(times[0].start),
    lastStart: new Date(times.at(-1).start),
    partySize: request.partySize,
    note: request.note ?? null,
    preferences: request.preferences ?? [],
    programTitle: program.title,
    programTitleKo: program.titleKo,
    priceKrw: program.priceKrw,
    durationMin: program.durationMin,
    refundPolicy: place.refundPolicy,
    createdAt: now,
    updatedAt: now,
  };
  return storeRequest(db, {fields, retry});
}

const insertChangeOfTime = ({db, clock}, offer, traveler, request, retry) =>
  db.transaction(async tx => {
    const {replacesId} = request;
    const lockedIfOwn = sql`${ownedBy(traveler)} for no key update`;
    checkReplacement(offer, await findBooking(tx, replacesId, lockedIfOwn));
    // An earlier change that has just lapsed must not count as waiting.
    await lapseOverdue({db: tx, clock}, sql`b.replaces_id = ${replacesId}`);
    return insertRequest(tx, offer, traveler, request, retry);
  });

async function explainClash({db}, error, traveler, request) {
  if (error.constraint === 'bookings_one_change_at_a_time') {
    const waiting = await db.one(
      sql`select id from bookings where replaces_id = ${request.replacesId} and status = 'request'`,
    );
    return new Refusal(bookingRefusals.changePending, {bookingId: waiting?.id});
  }
  if (error.constraint === 'bookings_no_identical_requests') {
    const twin = await db.one(sql`
      select b.id from bookings b
      where ${ownedBy(traveler)} and b.status = 'request' and b.program_id = ${request.programId}
        and b.party_size = ${request.partySize} and b.options = ${jsonb(request.options)}`);
    return new Refusal(bookingRefusals.duplicate, {bookingId: twin?.id});
  }
  return error;
}

export async function requestBooking(app, traveler, request, retry) {
  const offer = await findOffer(app, request.programId);
  checkRequest(offer, request);
  const inserting = request.replacesId
    ? insertChangeOfTime(app, offer, traveler, request, retry)
    : insertRequest(app.db, offer, traveler, request, retry);
  const booking = await inserting.catch(async error => {
    throw await explainClash(app, error, traveler, request);
  });
  if (!booking) {
    throw new Refusal(bookingRefusals.tooManyOpen);
  }
  return booking;
}
