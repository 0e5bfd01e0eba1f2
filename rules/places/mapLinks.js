// Commas, slashes and brackets are separators in one link form or another.
const label = text => encodeURIComponent(text.replace(/[,/()]/g, ' '));

function linksToPin({lat, lng, name, nameKo}) {
  const at = `${lat},${lng}`;
  const localName = label(nameKo ?? name);
  return {
    ios: `https://maps.apple.com/?ll=${at}&q=${label(name)}`,
    android: `geo:${at}?q=${at}(${label(name)})`,
    web: `https://www.google.com/maps/search/?api=1&query=${at}`,
    naver: `https://map.naver.com/?lat=${lat}&lng=${lng}&title=${localName}`,
    kakao: `https://map.kakao.com/link/map/${localName},${at}`,
  };
}

const linksToSearch = query => ({
  ios: `https://maps.apple.com/?q=${query}`,
  android: `geo:0,0?q=${query}`,
  web: `https://www.google.com/maps/search/?api=1&query=${query}`,
  naver: `https://map.naver.com/p/search/${query}`,
  kakao: `https://map.kakao.com/link/search/${query}`,
});

/** Korean map and taxi apps know the Korean address best. */
export const localAddress = place => place.addressKo ?? place.address;

/** Links by platform or map app, or null for a place with no pin and no address. */
export function mapLinks(place) {
  if (typeof place.lat === 'number') {
    return linksToPin(place);
  }
  const address = localAddress(place);
  return address ? linksToSearch(label(address)) : null;
}
