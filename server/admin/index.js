import bookingRoutes from './bookingRoutes.js';
import {SEND_INVITATION, sendInvitation} from './invitations.js';
import overviewRoutes from './overviewRoutes.js';
import placeRoutes from './placeRoutes.js';
import programRoutes from './programRoutes.js';
import staffRoutes from './staffRoutes.js';

export default async function admin(app) {
  app.register(placeRoutes);
  app.register(programRoutes);
  app.register(staffRoutes);
  app.register(bookingRoutes);
  app.register(overviewRoutes);
  app.jobs.define(SEND_INVITATION, payload => sendInvitation(app, payload));
}
