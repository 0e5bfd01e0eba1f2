import {sql} from '../database/sql.js';

export default async function health(app) {
  app.get('/health', {
    config: {access: 'anyone'},
    schema: {summary: 'Answers 200 when the database does'},
    async handler() {
      await app.db.one(sql`select 1`);
      return {status: 'ok'};
    },
  });
}
