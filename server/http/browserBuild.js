import {extname} from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';

const open = {config: {access: 'anyone'}, schema: {hide: true}};

/** Serves the app's browser build under /app/. */
export default async function browserBuild(app, {dir}) {
  await app.register(staticFiles, {
    root: dir,
    serve: false,
    preCompressed: true,
  });
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        'connect-src': ["'self'", 'blob:'],
        'font-src': ["'self'"],
        'img-src': ["'self'", 'blob:', 'data:'],
        'style-src': ["'self'", "'unsafe-inline'"],
        'upgrade-insecure-requests': null,
      },
    },
  });

  for (const url of ['/', '/app']) {
    app.get(url, open, (request, reply) => reply.redirect('/app/'));
  }

  app.get('/app/*', open, (request, reply) => {
    const path = request.params['*'];
    if (path.startsWith('assets/')) {
      return reply.sendFile(path, {immutable: true, maxAge: '1y'});
    }
    // A path that names no file is a screen, which the app works out.
    return reply.sendFile(extname(path) ? path : 'index.html');
  });
}
