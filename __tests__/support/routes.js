import {subscribe} from 'node:diagnostics_channel';

const routesByApp = new WeakMap();

subscribe('fastify.initialization', ({fastify}) => {
  routesByApp.set(fastify, []);
  fastify.addHook('onRoute', route => routesByApp.get(fastify).push(route));
});

/** The options of Ongi's own routes on a ready server, each with a `name` like "GET /places/:id". */
export const routesOf = app =>
  routesByApp
    .get(app)
    .flatMap(route => [route.method].flat().map(method => ({...route, method})))
    .filter(({method, url}) => method !== 'HEAD' && !url.startsWith('/dev/'))
    .map(route => ({...route, name: `${route.method} ${route.url}`}));
