import answerRoutes from './answerRoutes.js';

export default async function desk(app) {
  app.register(answerRoutes);
}
