import {
  ANSWERS_SAMPLED,
  typicalAnswerMinutes,
} from '@ongi/rules/bookings/answerTime';
import {found} from '@ongi/rules/refusals';
import {sql} from '../database/sql.js';
import {idParams} from '../http/input.js';

export default async function answerTimeRoutes(app) {
  app.get('/places/:id/answer-time', {
    config: {access: 'anyone'},
    schema: {
      summary: 'Within how many open minutes a place usually answers',
      params: idParams,
    },
    async handler({params}) {
      const place = await app.catalog.place(params.id);
      found(place?.published);
      const answered = await app.db.many(sql`
        select created_at, answered_at from bookings
        where place_id = ${place.id} and answered_at is not null
        order by answered_at desc limit ${ANSWERS_SAMPLED}`);
      return {typicalMinutes: typicalAnswerMinutes(place, answered)};
    },
  });
}
