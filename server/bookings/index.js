import {lapseOverdue} from './changes.js';
import bookingRoutes from './routes.js';

export default async function bookings(app) {
  app.register(bookingRoutes);
  app.sweeps.add(() => lapseOverdue(app));
}
