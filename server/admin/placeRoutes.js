import {losesTime, withdrawsOffer} from '@ongi/rules/admin/affected';
import {z} from '@ongi/rules/fields';
import {coordinatesProblem} from '@ongi/rules/places/coordinates';
import {placeSchema} from '@ongi/rules/places/schemas';
import {found, invalidFields} from '@ongi/rules/refusals';
import {retryHeaders} from '../bookings/retries.js';
import {sql} from '../database/sql.js';
import {idParams} from '../http/input.js';
import {checkAttachable} from '../photos/store.js';
import {placeDetail} from '../places/detail.js';
import {
  insertPlace,
  loadPlace,
  storedPlaceFields,
  withHolidayDates,
} from '../places/records.js';
import {affectedBookings} from './affected.js';
import {
  claimNewId,
  editOf,
  editRecord,
  explainTakenRef,
  updateRow,
} from './editing.js';
import {alphabeticalPage, alphabeticalQuery} from './lists.js';
import {placeMatches} from './search.js';

const config = {access: 'curator'};

const counts = sql`
  (select count(*)::int from programs where place_id = p.id and active) as active_program_count,
  (select count(*)::int from users where place_id = p.id) as staff_count`;

async function checkChanges(tx, {user, changes, place = {photos: []}}) {
  const moves = 'lat' in changes || 'lng' in changes;
  const problem = moves && coordinatesProblem({...place, ...changes});
  if (problem) {
    throw invalidFields({lat: problem, lng: problem});
  }
  if (changes.photos) {
    await checkAttachable(tx, user.id, changes.photos, place.photos);
  }
}

export default async function placeRoutes(app) {
  const {db, catalog, clock} = app;

  // Read past the cache, which can lag a moment behind another server's write.
  async function showPlace(id) {
    const [place, counted] = await Promise.all([
      loadPlace(app, id),
      db.one(sql`select ${counts} from places p where p.id = ${id}`),
    ]);
    return {...found(place), ...counted};
  }

  function showWritten({id}) {
    catalog.forget(id);
    return showPlace(id);
  }

  app.get('/admin/places', {
    config,
    schema: {
      summary: 'All places by name, drafts included',
      querystring: alphabeticalQuery.extend({
        published: z.stringbool().optional(),
      }),
    },
    handler: ({query: {search, published, ...page}}) =>
      alphabeticalPage(
        db,
        {
          columns: sql`
            p.id, p.name, p.name_ko, p.category, p.area, p.photos[:1], p.hours,
            p.published, p.requests_paused, ${counts}`,
          from: sql`places p`,
          name: 'p.name',
          conditions: [
            search && placeMatches(search),
            published !== undefined && sql`p.published = ${published}`,
          ],
        },
        page,
      ),
  });

  app.get('/admin/places/:id', {
    config,
    schema: {summary: 'A place with all its programs', params: idParams},
    handler: ({params}) => showPlace(params.id),
  });

  app.post('/admin/places', {
    config,
    schema: {summary: 'Add a place', headers: retryHeaders, body: placeSchema},
    async handler(request, reply) {
      const {user, body} = request;
      const place = await db
        .transaction(async tx => {
          const {id, earlier} = await claimNewId(tx, 'places', request);
          await checkChanges(tx, {user, changes: body, place: earlier});
          return earlier
            ? updateRow(tx, 'places', id, storedPlaceFields(body))
            : insertPlace(tx, {...body, id});
        })
        .catch(explainTakenRef);
      reply.code(201);
      return showWritten(place);
    },
  });

  app.put('/admin/places/:id', {
    config,
    schema: {
      summary: 'Change, publish or unpublish a place',
      params: idParams,
      body: editOf(placeSchema),
    },
    handler: ({user, params, body: {version, ...changes}}) =>
      editRecord(db, {
        table: 'places',
        id: params.id,
        version,
        async prepare(tx, place) {
          await checkChanges(tx, {user, changes, place});
          return storedPlaceFields(changes);
        },
        show: showWritten,
      }),
  });

  async function tryOut({params, body}) {
    const now = clock.now();
    const before = found(await loadPlace(app, params.id));
    return {before, after: withHolidayDates({...before, ...body}, now), now};
  }

  app.post('/admin/places/:id/preview', {
    config,
    schema: {
      summary: 'A place as travelers would see it after an edit. Saves nothing',
      params: idParams,
      body: placeSchema.partial(),
    },
    async handler(request) {
      const {before, after} = await tryOut(request);
      const detail = await placeDetail(app, after);
      // A street map is drawn only round a saved pin.
      const hasMoved = before.lat !== after.lat || before.lng !== after.lng;
      return hasMoved ? {...detail, mapUrl: null} : detail;
    },
  });

  app.post('/admin/places/:id/affected-bookings', {
    config,
    schema: {
      summary: 'The live bookings that an edit would touch. Saves nothing',
      params: idParams,
      body: placeSchema.partial(),
    },
    async handler(request) {
      const edit = await tryOut(request);
      return affectedBookings(
        app,
        sql`b.place_id = ${request.params.id}`,
        booking => withdrawsOffer(request.body) || losesTime(booking, edit),
      );
    },
  });
}
