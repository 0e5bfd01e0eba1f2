import {resolve} from 'node:path';
import staticFiles from '@fastify/static';
import {z} from '@ongi/rules/fields';
import {found, Refusal, refusals} from '@ongi/rules/refusals';
import {idParams} from '../http/input.js';
import {drawMap} from './drawing.js';
import {keepMap} from './files.js';
import {mapFileNameOf} from './mapUrl.js';
import {openTileFile, tileFileOf} from './tileFile.js';

export default async function maps(app) {
  if (app.settings.MAP_TILES) {
    await openTileFile(app);
  }
  await app.register(staticFiles, {
    serve: false,
    immutable: true,
    maxAge: '1y',
  });

  app.get('/maps/:id/:name', {
    config: {access: 'anyone'},
    schema: {
      summary: "A place's street map, at the address in its mapUrl",
      params: idParams.extend({name: z.string()}),
    },
    async handler({params: {id, name}}, reply) {
      // Unpublished places too: whoever holds a booking must still find the door.
      const place = found(await app.catalog.place(id));
      if (name !== (await mapFileNameOf(app, place))) {
        throw new Refusal(refusals.notFound);
      }
      const folder = resolve(app.settings.PHOTO_DIR, 'maps', id);
      await keepMap(folder, name, () =>
        tileFileOf(app).tilesAround(place).then(drawMap),
      );
      return reply.sendFile(name, folder);
    },
  });
}
