import {resolve} from 'node:path';
import staticFiles from '@fastify/static';
import {z} from '@ongi/rules/fields';
import {readPhotoUrl} from '@ongi/rules/photos';
import {found} from '@ongi/rules/refusals';
import {photoPath} from './files.js';

const routeOfSize = {full: '/photos/:name', card: '/photos/card/:name'};

export default async function servingRoutes(app) {
  await app.register(staticFiles, {
    serve: false,
    immutable: true,
    maxAge: '1y',
  });
  const root = resolve(app.settings.PHOTO_DIR);

  for (const [size, route] of Object.entries(routeOfSize)) {
    app.get(route, {
      config: {access: 'anyone'},
      schema: {
        summary: `A photo at its ${size} size`,
        params: z.object({name: z.string()}),
      },
      handler({params}, reply) {
        const {id} = found(readPhotoUrl(`/photos/${params.name}`));
        return reply.sendFile(photoPath(id, size), root);
      },
    });
  }
}
