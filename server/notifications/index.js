import {ANNOUNCE_EVENT} from '../bookings/history.js';
import {mailNotice, pushNotice} from './delivery.js';
import {announceEvents} from './events.js';
import {MAIL_NOTICE, pushTaskOf} from './fanOut.js';
import {createPace} from './pace.js';
import {openPushServices} from './push/services.js';
import {
  remindOfTomorrow,
  remindOfUnanswered,
  remindOfUncompleted,
} from './reminders.js';
import notificationRoutes from './routes.js';

export default async function notifications(app) {
  const {jobs, sweeps} = app;
  app.decorate('pushServices', openPushServices(app));
  app.register(notificationRoutes);

  const pace = createPace(app.server);
  jobs.define(ANNOUNCE_EVENT, payload => announceEvents(app, pace, payload), {
    lane: 'events',
  });
  jobs.define(
    MAIL_NOTICE,
    pace.watching(notice => mailNotice(app, notice)),
  );
  for (const platform of Object.keys(app.pushServices)) {
    jobs.define(
      pushTaskOf(platform),
      pace.watching(notice => pushNotice(app, platform, notice)),
      {lane: platform},
    );
  }

  sweeps.add(() => remindOfTomorrow(app));
  sweeps.add(() => remindOfUnanswered(app));
  sweeps.add(() => remindOfUncompleted(app));
}
