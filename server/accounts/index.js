import cookie from '@fastify/cookie';
import sessionRoutes from './sessionRoutes.js';
import {endIdleSessions} from './sessions.js';

export default async function accounts(app) {
  await app.register(cookie);
  app.register(sessionRoutes);
  app.sweeps.add(() => endIdleSessions(app));
}
