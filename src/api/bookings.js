import {keyed, path} from './client.js';

export const bookingCalls = ({anyone, signedIn}) => ({
  request: ({retryKey, ...request}) =>
    signedIn.post('/bookings', request, keyed(retryKey)),
  list: query => signedIn.get('/bookings', query),
  get: id => signedIn.get(path`/bookings/${id}`),
  getPlace: id => signedIn.get(path`/bookings/${id}/place`),
  cancel: ({id, retryKey, ...input}) =>
    signedIn.post(path`/bookings/${id}/cancel`, input, keyed(retryKey)),
  sendMessage: ({id, retryKey, message}) =>
    signedIn.post(path`/bookings/${id}/messages`, {message}, keyed(retryKey)),
  countUnseen: () => signedIn.get('/bookings/unseen'),
  markSeen: ({id, status}) =>
    signedIn.post(path`/bookings/${id}/seen`, {status}),
  getAnswerTime: placeId => anyone.get(path`/places/${placeId}/answer-time`),
});
