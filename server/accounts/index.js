import cookie from '@fastify/cookie';
import aboutRoute from './aboutRoute.js';
import {TELL_OLD_ADDRESS, tellOldAddress} from './addressChange.js';
import appleNoticeRoute from './appleNoticeRoute.js';
import {dropExpiredCodes, MAIL_CODE, mailCode} from './codes.js';
import credentialRoutes from './credentialRoutes.js';
import emailRoutes from './emailRoutes.js';
import {REVOKE_LINK, revokeLink} from './methods.js';
import profileRoutes from './profileRoutes.js';
import providerRoutes from './providerRoutes.js';
import {createProviders} from './providers/index.js';
import sessionRoutes from './sessionRoutes.js';
import {endIdleSessions} from './sessions.js';
import {dropExpiredTokens} from './spentTokens.js';

export default async function accounts(app) {
  await app.register(cookie);
  app.decorate('providers', createProviders(app));

  app.register(aboutRoute);
  app.register(sessionRoutes);
  app.register(emailRoutes);
  app.register(providerRoutes);
  app.register(appleNoticeRoute);
  app.register(profileRoutes);
  app.register(credentialRoutes);

  // Somebody is waiting for a code, so it does not queue behind booking mail.
  const lane = 'accounts';
  app.jobs.define(MAIL_CODE, payload => mailCode(app, payload), {lane});
  app.jobs.define(TELL_OLD_ADDRESS, old => tellOldAddress(app, old), {lane});
  app.jobs.define(REVOKE_LINK, payload => revokeLink(app, payload), {lane});

  app.sweeps.add(() => endIdleSessions(app));
  app.sweeps.add(() => dropExpiredCodes(app));
  app.sweeps.add(() => dropExpiredTokens(app));
}
