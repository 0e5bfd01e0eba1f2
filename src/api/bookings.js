import {keyed, path} from './client.js';

export const bookingCalls = ({signedIn}) => ({
  request: ({retryKey, ...request}) =>
    signedIn.post('/bookings', request, keyed(retryKey)),
  list: query => signedIn.get('/bookings', query),
  get: id => signedIn.get(path`/bookings/${id}`),
  getPlace: id => signedIn.get(path`/bookings/${id}/place`),
  cancel: ({id, retryKey, ...input}) =>
    signedIn.post(path`/bookings/${id}/cancel`, input, keyed(retryKey)),
});
