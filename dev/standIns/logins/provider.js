import {hash, randomBytes} from 'node:crypto';
import Fastify from 'fastify';

export const newToken = () => randomBytes(24).toString('base64url');

/** The same account name always gives the same id, also after a restart. */
export const idOf = (account, encoding) => hash('sha256', account, encoding);

export const bearerOf = ({headers}) =>
  headers.authorization?.replace(/^Bearer /, '');

/** Serves `routes` on a free local port, reading forms as the providers do. */
export async function serveProvider(routes) {
  const server = Fastify({forceCloseConnections: true});
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    {parseAs: 'string'},
    async (request, form) => Object.fromEntries(new URLSearchParams(form)),
  );
  routes(server);
  const url = await server.listen({host: '127.0.0.1', port: 0});
  return {url, close: () => server.close()};
}
