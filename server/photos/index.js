import {keepClearingPhotos} from './clearing.js';
import servingRoutes from './serving.js';
import uploadRoute from './upload.js';

export default async function photos(app) {
  app.register(uploadRoute);
  app.register(servingRoutes);
  keepClearingPhotos(app);
}
