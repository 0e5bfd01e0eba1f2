import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import Fastify from 'fastify';
import {openApiDocument} from '../../../server/openapi/document.js';
import {documentedRoutes} from '../../../server/openapi/replies/index.js';
import {watchReplies} from '../../support/replyCheck.js';

const document = JSON.parse(JSON.stringify(await openApiDocument()));
const {paths, components} = document;

test('docs/openapi.json is up to date', async () => {
  const file = new URL('../../../docs/openapi.json', import.meta.url);
  const written = JSON.stringify(JSON.parse(await readFile(file)));
  assert.ok(written === JSON.stringify(document), 'Run `npm run openapi`');
});

test('replies are documented for each route, and for no other', () => {
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  assert.deepEqual(routes.sort(), [...documentedRoutes.keys()].sort());
});

test('each reference names a schema of the document', () => {
  const references = JSON.stringify(document).matchAll(/"\$ref":"(.*?)"/g);
  assert.deepEqual(
    new Set(Array.from(references, ([, target]) => target)),
    new Set(
      Object.keys(components.schemas).map(id => `#/components/schemas/${id}`),
    ),
  );
});

test('an operation gives its access rule and its inputs', () => {
  const {security, description, parameters, requestBody} =
    paths['/bookings'].post;
  assert.deepEqual(security, [{accessToken: []}]);
  assert.equal(description, 'Roles: traveler.');
  assert.deepEqual(
    parameters.map(({name}) => name),
    ['idempotency-key'],
  );
  assert.deepEqual(requestBody.content['application/json'].schema.required, [
    'programId',
    'options',
    'partySize',
  ]);
  assert.deepEqual(paths['/places'].get.security, []);
  assert.deepEqual(
    paths['/photos'].post.requestBody.content['multipart/form-data'].schema
      .required,
    ['file'],
  );
});

test('a reply that differs from its documentation is noticed', async () => {
  const app = Fastify();
  const problems = watchReplies(app);
  app.get('/health', async ({query: {code = 200, ...more}}, reply) => {
    reply.code(Number(code));
    return {status: 'ok', ...more};
  });
  async function problemOf(query) {
    problems.clear();
    await app.inject(`/health?${query}`);
    return [...problems].join();
  }
  assert.equal(await problemOf(''), '');
  assert.match(await problemOf('uptime=1'), /uptime/);
  assert.match(await problemOf('code=202'), /not documented/);
  assert.match(await problemOf('code=503'), /message/);
});
