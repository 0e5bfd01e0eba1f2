import placeRoutes from './routes.js';
import savedRoutes from './savedRoutes.js';

export default async function places(app) {
  app.register(placeRoutes);
  app.register(savedRoutes);
}
