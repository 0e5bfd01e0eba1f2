import {found} from '@ongi/rules/refusals';
import {idParams} from '../http/input.js';
import {placeForTravelers} from './records.js';

export default async function places(app) {
  app.get('/places/:id', {
    config: {access: 'anyone'},
    schema: {summary: 'A published place with its programs', params: idParams},
    async handler({params}) {
      const place = await app.catalog.place(params.id);
      return placeForTravelers(found(place?.published && place));
    },
  });
}
