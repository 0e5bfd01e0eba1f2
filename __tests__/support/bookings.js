/** The fields of a request for some slots of one date. */
export const on = (date, ...slots) => ({options: [{date, slots}]});

/** The calls of a scene's traveler and staff. Each gives the whole reply, except `read` and `list`. */
export function bookingCalls(server, {traveler, staff, program}) {
  const post = (path, body, headers) =>
    server.call('POST', path, {as: traveler, body, headers});
  const get = path => server.succeed('GET', path, {as: traveler});
  return {
    request: (fields, headers) =>
      post(
        '/bookings',
        {
          programId: program.id,
          partySize: 1,
          ...on('2027-03-16', '10:00'),
          ...fields,
        },
        headers,
      ),
    traveler: (verb, {id}, body, headers) =>
      post(`/bookings/${id}/${verb}`, body, headers),
    desk: (verb, {id}, body) =>
      server.call('POST', `/staff/bookings/${id}/${verb}`, {as: staff, body}),
    read: ({id}) => get(`/bookings/${id}`),
    list: async (query = '') => (await get(`/bookings?${query}`)).items,
  };
}
