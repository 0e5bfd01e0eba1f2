import {isInKorea} from './korea.js';

export const coordinateProblems = {
  unreadable: 'Enter latitude and longitude like 37.5826, 126.9836',
  unpaired: 'Give both latitude and longitude, or neither',
  swapped: ({lat, lng}) =>
    `These look swapped. Latitude comes first: ${lng}, ${lat}`,
  outsideKorea: 'This point is outside Korea',
};

const PAIR =
  /^\(?(-?\d{1,3}(?:\.\d+)?)°? ?N?(?: ?, ?| )(-?\d{1,3}(?:\.\d+)?)°? ?E?\)?$/i;

/** Reads "lat, lng" as map apps copy it. Null for anything else. */
export function readCoordinates(text) {
  const [, lat, lng] = PAIR.exec(text.trim().replace(/\s+/g, ' ')) ?? [];
  return lat ? {lat: Number(lat), lng: Number(lng)} : null;
}

/** What is wrong with a place's position, or null. A draft may have none. */
export function coordinatesProblem({lat = null, lng = null}) {
  if (lat === null || lng === null) {
    return lat === lng ? null : coordinateProblems.unpaired;
  }
  if (isInKorea({lat, lng})) {
    return null;
  }
  return isInKorea({lat: lng, lng: lat})
    ? coordinateProblems.swapped({lat, lng})
    : coordinateProblems.outsideKorea;
}
