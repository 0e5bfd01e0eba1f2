import {readPosition} from '../readPosition.js';

export const location = {
  async current({ask}) {
    const {state} = await navigator.permissions.query({name: 'geolocation'});
    if (state !== 'granted' && !ask) {
      return null;
    }
    return readPosition(navigator.geolocation);
  },
};
