import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import pg from 'pg';

/** Gives `work` a relay to a database, with the `url` that leads through it. */
export async function withRelay(databaseUrl, work) {
  const {host, port} = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port, noDelay: true};
  const links = new Set();

  function sever(link) {
    link.client.destroy();
    link.database.destroy();
    links.delete(link);
  }

  const relay = {
    refuses: false,
    /** Sees what a client sends on a link, before the database does. */
    onRequest() {},
    cut: () => links.forEach(sever),
    /** The open connections carry nothing from now on, and neither end is told. */
    silence: () => links.forEach(link => (link.isSilent = true)),
  };

  const server = createServer({noDelay: true}, client => {
    if (relay.refuses) {
      client.destroy();
      return;
    }
    const link = {client, database: connect(target)};
    links.add(link);
    const pass = (from, to) =>
      from
        .on('data', bytes => link.isSilent || to.write(bytes))
        .on('close', () => link.isSilent || to.end())
        .on('error', () => {});
    client.on('data', bytes => relay.onRequest(String(bytes), link));
    pass(client, link.database);
    pass(link.database, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', server.address().port);
  relay.url = url.href;
  try {
    return await work(relay);
  } finally {
    server.close();
    relay.cut();
  }
}
