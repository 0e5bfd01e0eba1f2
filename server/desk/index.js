import answerRoutes from './answerRoutes.js';
import availabilityRoutes from './availabilityRoutes.js';
import readRoutes from './readRoutes.js';

export default async function desk(app) {
  app.register(readRoutes);
  app.register(answerRoutes);
  app.register(availabilityRoutes);
}
