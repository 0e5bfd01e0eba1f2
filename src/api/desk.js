import {keyed, path} from './client.js';

export function deskCalls({signedIn}) {
  const answer =
    verb =>
    ({id, retryKey, ...input}) =>
      signedIn.post(
        path`/staff/bookings/${id}/${verb}`,
        input,
        keyed(retryKey),
      );

  return {
    list: query => signedIn.get('/staff/bookings', query),
    count: () => signedIn.get('/staff/counts'),
    get: id => signedIn.get(path`/staff/bookings/${id}`),
    confirm: answer('confirm'),
    decline: answer('decline'),
    complete: answer('complete'),
    cancel: answer('cancel'),
    listToday: query => signedIn.get('/staff/today', query),
    getAvailability: () => signedIn.get('/staff/availability'),
    setPaused: requestsPaused =>
      signedIn.put('/staff/availability', {requestsPaused}),
    getClosing: date => signedIn.get(path`/staff/closings/${date}`),
    closeDate: date => signedIn.put(path`/staff/closings/${date}`),
    reopenDate: date => signedIn.delete(path`/staff/closings/${date}`),
  };
}
