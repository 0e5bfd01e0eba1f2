import {path} from './client.js';

export const reviewCalls = ({anyone, signedIn}) => ({
  listOfPlace: ({placeId, ...query}) =>
    anyone.get(path`/places/${placeId}/reviews`, query),
  listMine: query => signedIn.get('/reviews', query),
  add: review => signedIn.post('/reviews', review),
  edit: ({id, ...changes}) => signedIn.put(path`/reviews/${id}`, changes),
  remove: id => signedIn.delete(path`/reviews/${id}`),
  report: ({id, reason}) =>
    signedIn.post(path`/reviews/${id}/report`, {reason}),
  blockAuthorOf: id => signedIn.post(path`/reviews/${id}/block-author`),
  listBlocked: query => signedIn.get('/me/blocked-authors', query),
  unblock: authorId => signedIn.delete(path`/me/blocked-authors/${authorId}`),
  listQueue: query => signedIn.get('/admin/reviews', query),
  setHidden: ({id, hidden}) =>
    signedIn.put(path`/admin/reviews/${id}`, {hidden}),
  dismissReports: id => signedIn.delete(path`/admin/reviews/${id}/reports`),
});
