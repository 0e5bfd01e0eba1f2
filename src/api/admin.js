import {keyed, path} from './client.js';

export function adminCalls({signedIn}) {
  const callsOn = resource => ({
    list: query => signedIn.get(path`/admin/${resource}`, query),
    get: id => signedIn.get(path`/admin/${resource}/${id}`),
    /** Changes the record with that `id`, and adds one when there is none. */
    save: ({id, retryKey, ...fields}) =>
      id
        ? signedIn.put(path`/admin/${resource}/${id}`, fields)
        : signedIn.post(path`/admin/${resource}`, fields, keyed(retryKey)),
  });

  return {
    places: callsOn('places'),
    programs: callsOn('programs'),
    staff: callsOn('staff'),
    removeStaff: id => signedIn.delete(path`/admin/staff/${id}`),
    previewPlace: ({id, ...changes}) =>
      signedIn.post(path`/admin/places/${id}/preview`, changes),
    /** `resource` is "places" or "programs". */
    findAffectedBookings: ({resource, id, changes}) =>
      signedIn.post(path`/admin/${resource}/${id}/affected-bookings`, changes),
    listBookings: query => signedIn.get('/admin/bookings', query),
    listFeedback: query => signedIn.get('/admin/feedback', query),
    markFeedback: ({id, handled}) =>
      signedIn.put(path`/admin/feedback/${id}`, {handled}),
    getSummary: () => signedIn.get('/admin/summary'),
    getOverview: query => signedIn.get('/admin/overview', query),
  };
}
