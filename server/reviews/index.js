import moderationRoutes from './moderationRoutes.js';
import readerRoutes from './readerRoutes.js';
import reviewRoutes from './routes.js';

export default async function reviews(app) {
  app.register(reviewRoutes);
  app.register(readerRoutes);
  app.register(moderationRoutes);
}
