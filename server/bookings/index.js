import answerTimeRoutes from './answerTimeRoutes.js';
import {lapseOverdue} from './changes.js';
import messageRoutes from './messageRoutes.js';
import bookingRoutes from './routes.js';
import unseenRoutes from './unseenRoutes.js';

export default async function bookings(app) {
  app.register(bookingRoutes);
  app.register(messageRoutes);
  app.register(unseenRoutes);
  app.register(answerTimeRoutes);
  app.sweeps.add(() => lapseOverdue(app));
}
