import {withdrawsOffer} from '@ongi/rules/admin/affected';
import {adminProblems} from '@ongi/rules/admin/refusals';
import {z} from '@ongi/rules/fields';
import {programSchema} from '@ongi/rules/places/schemas';
import {found, invalidFields} from '@ongi/rules/refusals';
import {retryHeaders} from '../bookings/retries.js';
import {sql} from '../database/sql.js';
import {idParams} from '../http/input.js';
import {insertProgram, programColumns} from '../places/records.js';
import {affectedBookings} from './affected.js';
import {
  checkPlaceExists,
  claimNewId,
  editOf,
  editRecord,
  explainTakenRef,
  updateRow,
} from './editing.js';
import {alphabeticalPage, alphabeticalQuery, placeLabel} from './lists.js';
import {belongsToMatchingPlace, matches} from './search.js';

const config = {access: 'curator'};

const programsWithPlaces = sql`
  (select ${programColumns} from programs) g join places p on p.id = g.place_id`;

export default async function programRoutes(app) {
  const {db, catalog} = app;

  const showProgram = async id =>
    found(
      await db.one(
        sql`select g.*, ${placeLabel} from ${programsWithPlaces} where g.id = ${id}`,
      ),
    );

  function showWritten({id, placeId}) {
    catalog.forget(placeId);
    return showProgram(id);
  }

  app.get('/admin/programs', {
    config,
    schema: {
      summary: 'All programs by title',
      querystring: alphabeticalQuery.extend({
        active: z.stringbool().optional(),
      }),
    },
    handler: async ({query: {search, active, ...page}}) =>
      alphabeticalPage(
        db,
        {
          columns: sql`g.*, ${placeLabel}`,
          from: programsWithPlaces,
          name: 'g.title',
          conditions: [
            search &&
              sql`(${matches(search, 'g.title', 'g.title_ko')}
                or ${await belongsToMatchingPlace(db, sql`g.place_id`, search)})`,
            active !== undefined && sql`g.active = ${active}`,
          ],
        },
        page,
      ),
  });

  app.get('/admin/programs/:id', {
    config,
    schema: {summary: 'A program, active or not', params: idParams},
    handler: ({params}) => showProgram(params.id),
  });

  app.post('/admin/programs', {
    config,
    schema: {
      summary: 'Add a program to a place',
      headers: retryHeaders,
      body: programSchema,
    },
    async handler(request, reply) {
      const {body} = request;
      await checkPlaceExists(db, body.placeId);
      const program = await db
        .transaction(async tx => {
          const {id, earlier} = await claimNewId(tx, 'programs', request);
          return earlier
            ? updateRow(tx, 'programs', id, body)
            : insertProgram(tx, {...body, id});
        })
        .catch(explainTakenRef);
      reply.code(201);
      return showWritten(program);
    },
  });

  app.put('/admin/programs/:id', {
    config,
    schema: {
      summary: 'Change, activate or deactivate a program',
      params: idParams,
      body: editOf(programSchema),
    },
    handler: ({params, body: {version, placeId, ...changes}}) =>
      editRecord(db, {
        table: 'programs',
        id: params.id,
        version,
        prepare(tx, program) {
          if (placeId && placeId !== program.placeId) {
            throw invalidFields({placeId: adminProblems.programStays});
          }
          return changes;
        },
        show: showWritten,
      }),
  });

  app.post('/admin/programs/:id/affected-bookings', {
    config,
    schema: {
      summary: 'The live bookings that an edit would touch. Saves nothing',
      params: idParams,
      body: programSchema.partial(),
    },
    async handler({params, body}) {
      const {id, placeId} = await showProgram(params.id);
      return affectedBookings(
        app,
        sql`b.place_id = ${placeId} and b.program_id = ${id}`,
        () => withdrawsOffer(body),
      );
    },
  });
}
