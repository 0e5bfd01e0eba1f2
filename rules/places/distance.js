const EARTH_RADIUS_KM = 6371;

const radians = degrees => (degrees * Math.PI) / 180;
const haversine = degrees => Math.sin(radians(degrees) / 2) ** 2;

/** As the crow flies. Null without a position, or for a place with no pin. */
export function kilometersTo(place, position) {
  if (!position || place.lat === null) {
    return null;
  }
  const chord =
    haversine(place.lat - position.lat) +
    Math.cos(radians(place.lat)) *
      Math.cos(radians(position.lat)) *
      haversine(place.lng - position.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(chord));
}
