import {readFile} from 'node:fs/promises';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {subjects} from '../buildServer.js';
import {readInputWithZod} from '../http/input.js';
import {readSettings} from '../settings.js';
import {createTransform} from './operations.js';
import {TAGS} from './replies/index.js';

const ignore = () => {};

// The routes are declared and never called, so nothing is connected to.
const idleServices = {
  settings: readSettings({
    DATABASE_URL: 'postgres://ongi.invalid',
    SECRET: 'nothing is ever signed or sealed with this',
    PUBLIC_URL: 'https://ongi.invalid',
    SMTP_URL: 'smtp://ongi.invalid',
    MAIL_FROM: 'hello@ongi.invalid',
    PHOTO_DIR: '.',
  }),
  bus: {on: ignore},
  jobs: {define: ignore},
  sweeps: {add: ignore},
  catalog: {rememberPerPlace: ignore, rememberCatalogWide: ignore},
};

/** The OpenAPI document of the server's routes. */
export async function openApiDocument() {
  const {version} = JSON.parse(
    await readFile(new URL('../package.json', import.meta.url)),
  );
  const {transform, schemas} = createTransform();
  const app = Fastify({exposeHeadRoutes: false});
  Object.entries(idleServices).forEach(service => app.decorate(...service));
  readInputWithZod(app);
  await app.register(swagger, {
    transform,
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Ongi',
        version,
        description:
          'docs/http.md gives the conventions that all routes share.',
      },
      tags: TAGS.map(name => ({name})),
      components: {
        securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}},
      },
    },
  });
  subjects.forEach(subject => app.register(subject));
  await app.ready();
  const document = app.swagger();
  await app.close();
  return {...document, components: {...document.components, schemas}};
}
