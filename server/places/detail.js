import {placeForTravelers} from './records.js';

export const placeDetail = async (app, place, bookedProgramId) =>
  placeForTravelers(place, bookedProgramId);
