export const idsOf = bookings => bookings.map(({id}) => id);

export function deskCalls(server) {
  const read = (as, path) => server.succeed('GET', `/staff/${path}`, {as});
  const answer = (as, {id}, verb, body) =>
    server.call('POST', `/staff/bookings/${id}/${verb}`, {as, body});

  /** Reads a list one booking a page, so that every cursor is used. */
  async function walk(as, path) {
    const items = [];
    let cursor;
    do {
      const page = await read(
        as,
        `${path}&limit=1${cursor ? `&cursor=${cursor}` : ''}`,
      );
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return idsOf(items);
  }

  const group = (as, name) => walk(as, `bookings?group=${name}`);

  return {read, answer, walk, group};
}
