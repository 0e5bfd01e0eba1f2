import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {ACCESS_RULES} from '@ongi/rules/accounts/roles';
import {buildServer} from '../../../server/buildServer.js';
import {readSettings} from '../../../server/settings.js';
import {routesOf} from '../../support/routes.js';
import {tinyTown} from '../maps/tinyTown.js';

export async function startWithMaps({folder, startServer}) {
  const MAP_TILES = join(folder, 'tiles');
  await writeFile(MAP_TILES, tinyTown());
  return startServer({MAP_TILES});
}

/** The routes of a deployment's servers, each with an `actor` who may call it. */
export async function discoverRoutes({environment, clock}) {
  const app = await buildServer({settings: readSettings(environment), clock});
  await app.ready();
  await app.close();
  return routesOf(app).map(route => ({
    ...route,
    actor: ACCESS_RULES[route.config.access]?.[0] ?? 'stranger',
  }));
}
