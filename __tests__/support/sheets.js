export const csv = (...lines) => lines.join('\r\n');

export const actionsOf = ({rows}) => rows.map(({action}) => action);

/** Imports as a new curator: `save` and `preview` give the body, and `attempt` the reply. */
export async function sheetCalls(server, profile) {
  const curator = await server.addCurator(profile);
  const through =
    (call, usualQuery = '') =>
    (kind, content, {mapping, query = usualQuery, as = curator} = {}) => {
      const body = new FormData();
      body.append('file', new Blob([content]), 'sheet');
      if (mapping) {
        body.append('mapping', JSON.stringify(mapping));
      }
      return call('POST', `/admin/import/${kind}?${query}`, {as, body});
    };
  return {
    save: through(server.succeed),
    preview: through(server.succeed, 'dryRun=true'),
    attempt: through(server.call),
    get: path => server.succeed('GET', `/admin${path}`, {as: curator}),
  };
}
