const OPTIONS = {maximumAge: 300_000, timeout: 15_000};

export const location = {
  async current({ask}) {
    const {state} = await navigator.permissions.query({name: 'geolocation'});
    if (state !== 'granted' && !ask) {
      return null;
    }
    return new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
        () => resolve(null),
        OPTIONS,
      ),
    );
  },
};
