import {ANNOUNCE_EVENT} from '../bookings/history.js';

export default async function notifications(app) {
  app.jobs.define(ANNOUNCE_EVENT, async () => {});
}
