import {ACCESS_RULES, mayAccess} from '@ongi/rules/accounts/roles';
import {Refusal, refusals} from '@ongi/rules/refusals';
import {findCaller} from '../accounts/sessions.js';

const bearerToken = ({headers}) =>
  /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];

/**
 * Every route names one of `ACCESS_RULES` as `config.access`. Unless that is
 * "anyone", its handler gets `request.user`, read afresh for each call.
 */
export function guardRoutes(app) {
  app.decorateRequest('user', null);

  app.addHook('onRoute', route => {
    const access = route.config?.access;
    if (!Object.hasOwn(ACCESS_RULES, access)) {
      throw new Error(`${route.method} ${route.url} declares no access rule`);
    }
    if (access === 'anyone') {
      return;
    }
    async function admit(request) {
      const token = bearerToken(request);
      request.user = token && (await findCaller(app, token));
      if (!request.user) {
        throw new Refusal(refusals.signedOut);
      }
      if (!mayAccess(request.user, access)) {
        throw new Refusal(refusals.wrongRole);
      }
    }
    route.onRequest = [admit].concat(route.onRequest ?? []);
  });
}
