// A box round South Korea, from Marado to Goseong and Baengnyeong to Dokdo.
export const isInKorea = ({lat, lng}) =>
  lat >= 33 && lat <= 38.7 && lng >= 124.5 && lng <= 131.9;
