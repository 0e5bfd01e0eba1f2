import {path} from './client.js';

export const placeCalls = ({anyone}) => ({
  get: id => anyone.get(path`/places/${id}`),
});
