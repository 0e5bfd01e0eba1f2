const withoutCuratorFields = ({ref, version, ...fields}) => fields;

/** What a traveler sees of a place. Somebody who booked a program still sees it. */
export const placeForTravelers = (place, bookedProgramId) => ({
  ...withoutCuratorFields(place),
  programs: place.programs
    .filter(({id, active}) => active || id === bookedProgramId)
    .map(withoutCuratorFields),
});

/** Enough of a place to list a booking and to find the door while offline. */
export const placeSummary = place => ({
  id: place.id,
  name: place.name,
  nameKo: place.nameKo,
  area: place.area,
  photo: place.photos[0] ?? null,
  address: place.address,
  addressKo: place.addressKo,
  phone: place.phone,
  nearestStation: place.nearestStation,
  lat: place.lat,
  lng: place.lng,
});

/** The fields of a place that its slots are worked out from. */
export const scheduleOf = place => ({
  hours: place.hours,
  slotMinutes: place.slotMinutes,
  closedDates: place.closedDates,
  closedWeeks: place.closedWeeks,
  holidayDates: place.holidayDates,
});
