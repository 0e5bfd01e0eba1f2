import {renderScene} from '../sample/pictures/render.js';
import {SAMPLE_PLACES} from '../sample/places/index.js';
import {pictureUrlOf} from './pictures.js';

/** An origin of its own keeps its storage apart from the real dev app's. */
export const STAND_IN_HOST = 'standin.localhost';

const sceneAt = url =>
  SAMPLE_PLACES.flatMap(({scenes}) => scenes).find(
    scene => pictureUrlOf(scene) === url,
  );

/** A Vite plugin: on the stand-in's host, every page is standIn.html. */
export const standInPage = () => ({
  name: 'stand-in-page',
  configureServer({middlewares}) {
    const pictures = {};
    middlewares.use((request, response, next) => {
      const {host = '', accept = ''} = request.headers;
      const scene = sceneAt(request.url);
      if (scene) {
        pictures[scene] ??= renderScene(scene);
        pictures[scene].then(bytes => response.end(bytes), next);
        return;
      }
      if (host.startsWith(STAND_IN_HOST) && accept.includes('text/html')) {
        request.url = '/app/standIn.html';
      }
      next();
    });
  },
});
