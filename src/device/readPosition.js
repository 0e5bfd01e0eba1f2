const OPTIONS = {maximumAge: 300_000, timeout: 15_000};

/** Gives `{lat, lng}` or null. Browsers and phones share this `geolocation` interface. */
export const readPosition = geolocation =>
  new Promise(resolve =>
    geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(null),
      OPTIONS,
    ),
  );
