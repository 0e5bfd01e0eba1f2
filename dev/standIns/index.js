import {startLoginStandIns} from './logins/index.js';
import {startMailStandIn} from './mail.js';
import {mailInbox} from './mailInbox.js';
import {startPushStandIns} from './push/index.js';

/**
 * Local servers that speak the outside services' protocols. Each brings the
 * `environment` that points Ongi at it, and maybe `routes` for the dev app.
 */
export async function startStandIns({clock}) {
  const [mail, push, logins] = await Promise.all([
    startMailStandIn(),
    startPushStandIns({clock}),
    startLoginStandIns({clock}),
  ]);
  const all = [mail, push, logins];
  return {
    mail,
    push,
    logins,
    environment: Object.assign({}, ...all.map(standIn => standIn.environment)),
    /** Adds the pages and calls under /dev to Ongi's server. */
    addRoutesTo(app) {
      for (const routes of [mailInbox(mail), push.routes, logins.routes].filter(
        Boolean,
      )) {
        app.register(routes, {prefix: '/dev'});
      }
    },
    close: () => Promise.all(all.map(standIn => standIn.close())),
  };
}
