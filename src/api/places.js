import {path} from './client.js';

export const placeCalls = ({anyone, signedIn}) => ({
  list: query => anyone.get('/places', query),
  get: id => anyone.get(path`/places/${id}`),
  listSaved: query => signedIn.get('/me/saved-places', query),
  save: id => signedIn.put(path`/me/saved-places/${id}`),
  unsave: id => signedIn.delete(path`/me/saved-places/${id}`),
});
